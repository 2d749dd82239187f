import { SEATED, SUPINE, aimLimb, extendPose, reachTo } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import { BRIDGE_TOP, SUPINE_FROM_PELVIS } from '../common/poses';
import type { CatalogExercise } from '../types';

const hollowHold: CatalogExercise = {
  id: 'hollow_hold',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(SUPINE_FROM_PELVIS, {
        arms: aimLimb(176, { spread: 10 }),
        legs: aimLimb(-1, { bend: 2, endAngle: 40 }),
      }),
      extendPose(SUPINE_FROM_PELVIS, {
        pitch: -77,
        curl: 34,
        headNod: 26,
        arms: aimLimb(192, { spread: 10 }),
        legs: aimLimb(16, { bend: 2, endAngle: 55 }),
      }),
    ),
  },
};

const supineKneesBent = extendPose(SUPINE_FROM_PELVIS, { arms: aimLimb(2, { spread: 12 }) });

const tuckHollowHold: CatalogExercise = {
  id: 'tuck_hollow_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      supineKneesBent,
      extendPose(supineKneesBent, {
        pitch: -73,
        curl: 44,
        headNod: 10,
        arms: aimLimb(46, { spread: 10 }),
        legs: aimLimb(100, { bend: 108, endAngle: 45 }),
      }),
    ),
  },
};

const boatPose: CatalogExercise = {
  id: 'boat_pose',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(SEATED, { y: 10.5, pitch: -14, arms: aimLimb(55, { spread: 10 }) }),
      extendPose(SEATED, {
        y: 11,
        pitch: -36,
        curl: -4,
        headNod: 24,
        arms: aimLimb(52, { spread: 8 }),
        legs: aimLimb(96, { bend: 6, endAngle: 50 }),
      }),
    ),
  },
};

const gluteBridgeHold: CatalogExercise = {
  id: 'glute_bridge_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['hinge'],
  animation: {
    cameraYaw: 22,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      SUPINE,
      extendPose(BRIDGE_TOP, { pitch: -120, curl: 6, headNod: 34 }),
    ),
  },
};

const exhaled = extendPose(SUPINE, {
  leftArm: reachTo(11, -16, 10, 84),
  rightArm: reachTo(9, -29, 13, 120),
});

const bellyBreathing: CatalogExercise = {
  id: 'belly_breathing',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 20,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 14,
    posterIndex: 0,
    keyframes: [
      { pose: exhaled, moveSeconds: 3.5, holdSeconds: 0.5 },
      {
        pose: extendPose(exhaled, { curl: -10, headNod: 9, rightArm: reachTo(12, -29, 13, 120) }),
        moveSeconds: 3,
        holdSeconds: 0.5,
      },
    ],
  },
};

export const SUPINE_HOLDS: CatalogExercise[] = [
  hollowHold,
  tuckHollowHold,
  boatPose,
  gluteBridgeHold,
  bellyBreathing,
];
