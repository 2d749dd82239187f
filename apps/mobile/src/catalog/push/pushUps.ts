import { HIGH_PLANK, extendPose, plantPalm } from '@repless/figure';
import type { CatalogExercise } from '../types';
import { PUSH_UP_BOTTOM, PUSH_UP_TOP } from './poses';

const pushUp: CatalogExercise = {
  id: 'push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 18,
    posterIndex: 1,
    keyframes: [{ pose: PUSH_UP_TOP }, { pose: PUSH_UP_BOTTOM }],
  },
};

const widePushUp: CatalogExercise = {
  id: 'wide_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 48,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(PUSH_UP_TOP, {
          y: 39,
          pitch: 74,
          arms: plantPalm(42, 40, { turn: 20, flare: 60, bend: 4 }),
        }),
      },
      { pose: extendPose(PUSH_UP_BOTTOM, { arms: plantPalm(42, 40, { turn: 20, flare: 60 }) }) },
    ],
  },
};

const diamondPushUp: CatalogExercise = {
  id: 'diamond_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 48,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(PUSH_UP_TOP, {
          arms: plantPalm(36, 7, { turn: -30, flare: 25, bend: 4 }),
        }),
      },
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          y: 24,
          pitch: 82,
          arms: plantPalm(36, 7, { turn: -30, flare: 35 }),
        }),
      },
    ],
  },
};

const chestDown = extendPose(PUSH_UP_BOTTOM, {
  y: 11,
  pitch: 87,
  headNod: -14,
  arms: plantPalm(34, 27, { flare: 15 }),
});

const handReleasePushUp: CatalogExercise = {
  id: 'hand_release_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'upperBack'],
  animation: {
    cameraYaw: 20,
    posterIndex: 2,
    keyframes: [
      { pose: extendPose(PUSH_UP_TOP, { arms: plantPalm(34, 27, { flare: 15, bend: 4 }) }) },
      { pose: chestDown, moveSeconds: 1.2 },
      {
        pose: extendPose(chestDown, { arms: plantPalm(34, 27, { flare: 15, height: 11 }) }),
        moveSeconds: 0.35,
        holdSeconds: 0.4,
      },
      { pose: chestDown, moveSeconds: 0.35 },
    ],
  },
};

const scapularPushUp: CatalogExercise = {
  id: 'scapular_push_up',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'upperBack'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(HIGH_PLANK, { y: 37, pitch: 75, curl: -12, protraction: -5, headNod: 0 }),
        moveSeconds: 0.8,
      },
      {
        pose: extendPose(HIGH_PLANK, { y: 46, pitch: 69, curl: 22, protraction: 6, headNod: -10 }),
        moveSeconds: 0.8,
        holdSeconds: 0.4,
      },
    ],
  },
};

const plyometricPushUp: CatalogExercise = {
  id: 'plyometric_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'jumping'],
  animation: {
    cameraYaw: 18,
    posterIndex: 2,
    keyframes: [
      { pose: PUSH_UP_BOTTOM, moveSeconds: 0.7 },
      {
        pose: extendPose(PUSH_UP_TOP, { y: 40, pitch: 73, arms: PUSH_UP_BOTTOM.leftArm }),
        moveSeconds: 0.3,
        holdSeconds: 0,
      },
      {
        pose: extendPose(PUSH_UP_TOP, {
          x: -5,
          y: 52,
          pitch: 64,
          arms: plantPalm(38, 24, { flare: 25, height: 22 }),
        }),
        moveSeconds: 0.22,
        holdSeconds: 0,
      },
      {
        pose: extendPose(PUSH_UP_TOP, { y: 40, pitch: 73, arms: PUSH_UP_BOTTOM.leftArm }),
        moveSeconds: 0.22,
        holdSeconds: 0,
      },
    ],
  },
};

const pseudoPlanchePushUp: CatalogExercise = {
  id: 'pseudo_planche_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          x: 5,
          y: 37,
          pitch: 75,
          curl: 12,
          arms: plantPalm(22, 24, { turn: 100, bend: 4 }),
        }),
        moveSeconds: 1.2,
      },
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          y: 22,
          pitch: 84,
          arms: plantPalm(22, 24, { turn: 100 }),
        }),
        moveSeconds: 1.2,
      },
    ],
  },
};

export const PUSH_UPS: CatalogExercise[] = [
  pushUp,
  widePushUp,
  diamondPushUp,
  handReleasePushUp,
  scapularPushUp,
  plyometricPushUp,
  pseudoPlanchePushUp,
];
