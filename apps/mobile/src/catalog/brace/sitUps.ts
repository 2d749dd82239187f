import { SEATED, aimLimb, extendPose, plantPalm, reachTo } from '@repless/figure';
import { createAlternatingKeyframes, createKeyframes } from '../common/keyframes';
import { SUPINE_FROM_PELVIS } from '../common/poses';
import type { CatalogExercise } from '../types';
import { CRUNCH_TOP } from './poses';

const sitUpMidpoint = {
  pose: extendPose(CRUNCH_TOP, { pitch: -56, curl: 56, arms: aimLimb(66, { spread: 8 }) }),
  moveSeconds: 0.7,
  holdSeconds: 0,
};
const sitUp: CatalogExercise = {
  id: 'sit_up',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 2,
    keyframes: [
      {
        pose: extendPose(SUPINE_FROM_PELVIS, { arms: aimLimb(18, { spread: 10 }) }),
        moveSeconds: 0.7,
      },
      sitUpMidpoint,
      {
        pose: extendPose(SUPINE_FROM_PELVIS, {
          y: 10.5,
          pitch: -8,
          curl: 26,
          headNod: 0,
          arms: aimLimb(92, { spread: 8 }),
        }),
        moveSeconds: 0.7,
      },
      sitUpMidpoint,
    ],
  },
};

const OVERHEAD_ARM = aimLimb(172, { spread: 10 });
const vUp: CatalogExercise = {
  id: 'v_up',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(SUPINE_FROM_PELVIS, {
          arms: OVERHEAD_ARM,
          legs: aimLimb(2, { endAngle: 40 }),
        }),
        moveSeconds: 1.1,
      },
      {
        pose: extendPose(SUPINE_FROM_PELVIS, {
          pitch: -38,
          curl: 22,
          arms: aimLimb(104),
          legs: aimLimb(96, { endAngle: 40 }),
        }),
        moveSeconds: 0.8,
      },
    ],
  },
};

const lyingExtended = extendPose(SUPINE_FROM_PELVIS, { arms: OVERHEAD_ARM, legs: aimLimb(-2) });
const singleLegReach = extendPose(lyingExtended, {
  pitch: -46,
  curl: 36,
  twist: 14,
  arms: aimLimb(104),
  rightLeg: aimLimb(98, { endAngle: 35 }),
  leftLeg: aimLimb(26),
});
const singleLegVUp: CatalogExercise = {
  id: 'single_leg_v_up',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([lyingExtended, singleLegReach]),
  },
};

const seatedRecline = extendPose(SEATED, {
  y: 11,
  pitch: -50,
  curl: 10,
  headNod: 24,
  arms: plantPalm(-30, 25),
  legs: aimLimb(54, { endAngle: 40 }),
});
const seatedKneeTuck: CatalogExercise = {
  id: 'seated_knee_tuck',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: [
      { pose: seatedRecline },
      {
        pose: extendPose(seatedRecline, {
          pitch: -36,
          curl: 16,
          headNod: 12,
          legs: aimLimb(124, { bend: 102, endAngle: 35 }),
        }),
        moveSeconds: 0.8,
      },
    ],
  },
};

const seatedTwist = extendPose(SEATED, {
  y: 10.5,
  pitch: -34,
  curl: 10,
  twist: 66,
  headNod: 16,
  headTurn: 16,
  grip: 1,
  leftArm: reachTo(37, -24, -11, 15),
  rightArm: reachTo(36, -23, 16, 0),
  legs: aimLimb(89, { bend: 60, endAngle: 25 }),
});
const russianTwist: CatalogExercise = {
  id: 'russian_twist',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 50,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([seatedTwist], { moveSeconds: 0.8 }),
  },
};

const hollowBody = extendPose(SUPINE_FROM_PELVIS, {
  y: 11,
  curl: 40,
  headNod: 10,
  arms: aimLimb(162, { spread: 10 }),
  legs: aimLimb(14, { bend: 2, endAngle: 55 }),
});
const hollowRock: CatalogExercise = {
  id: 'hollow_rock',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 0,
    keyframes: createKeyframes(
      [
        extendPose(hollowBody, { x: 3, pitch: -64 }),
        extendPose(hollowBody, { x: -3, y: 15, pitch: -90 }),
      ],
      { moveSeconds: 0.7, holdSeconds: 0 },
    ),
  },
};

export const SIT_UPS: CatalogExercise[] = [
  sitUp,
  vUp,
  singleLegVUp,
  seatedKneeTuck,
  russianTwist,
  hollowRock,
];
