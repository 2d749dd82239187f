import {
  HIGH_PLANK,
  PRONE,
  SEATED,
  SIDE_LYING,
  aimLimb,
  extendPose,
  plantFoot,
  plantPalm,
  reachTo,
} from '@repless/figure';
import { SUPINE_FROM_PELVIS } from '../common/poses';
import type { CatalogExercise } from '../types';

const sphinxPushUp: CatalogExercise = {
  id: 'sphinx_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(HIGH_PLANK, { x: 4, y: 27, pitch: 82, arms: plantPalm(72, 16) }),
        moveSeconds: 1.2,
      },
      {
        pose: extendPose(HIGH_PLANK, {
          x: 2,
          y: 37,
          pitch: 76,
          arms: plantPalm(72, 16, { bend: 14 }),
        }),
      },
    ],
  },
};

const cobraStart = extendPose(PRONE, { arms: plantPalm(34, 24, { flare: 12 }) });

const cobraPushUp: CatalogExercise = {
  id: 'cobra_push_up',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: [
      { pose: cobraStart, moveSeconds: 1.2 },
      {
        pose: extendPose(cobraStart, {
          y: 10.5,
          pitch: 46,
          curl: -58,
          headNod: 4,
          legs: aimLimb(-11, { spread: 2, bend: 4, endAngle: 68 }),
        }),
        moveSeconds: 1.2,
        holdSeconds: 0.4,
      },
    ],
  },
};

const dipTop = extendPose(SEATED, {
  y: 29,
  pitch: -50,
  headNod: 26,
  arms: plantPalm(-34, 20, { bend: 5 }),
  legs: plantFoot(62, 10),
});

const floorTricepsDip: CatalogExercise = {
  id: 'floor_triceps_dip',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 0,
    keyframes: [
      { pose: dipTop, moveSeconds: 0.8 },
      {
        pose: extendPose(dipTop, { x: -1, y: 14, pitch: -52, arms: plantPalm(-34, 20) }),
        moveSeconds: 0.9,
      },
    ],
  },
};

const sidePressStart = extendPose(SIDE_LYING, {
  pitch: 88,
  sideBend: 2,
  leftArm: reachTo(17, -24, -6, -10),
  rightArm: plantPalm(40, 29, { turn: -10, flare: 30 }),
});

const sideLyingTricepsPress: CatalogExercise = {
  id: 'side_lying_triceps_press',
  pattern: 'push',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 4,
    posterIndex: 1,
    keyframes: [
      { pose: sidePressStart, moveSeconds: 1.1 },
      { pose: extendPose(sidePressStart, { pitch: 76, sideBend: 32 }) },
    ],
  },
};

const elbowsDown = extendPose(SUPINE_FROM_PELVIS, {
  grip: 1,
  arms: aimLimb(-7, { spread: 28, bend: 98 }),
});

const reverseElbowPushUp: CatalogExercise = {
  id: 'reverse_elbow_push_up',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: elbowsDown },
      {
        pose: extendPose(elbowsDown, {
          pitch: -74,
          curl: -14,
          headNod: 12,
          arms: aimLimb(-30, { spread: 16, bend: 128 }),
        }),
        holdSeconds: 0.7,
      },
    ],
  },
};

export const FLOOR_PRESSES: CatalogExercise[] = [
  sphinxPushUp,
  cobraPushUp,
  floorTricepsDip,
  sideLyingTricepsPress,
  reverseElbowPushUp,
];
