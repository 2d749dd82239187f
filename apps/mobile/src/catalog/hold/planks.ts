import {
  FOREARM_PLANK,
  HIGH_PLANK,
  QUADRUPED,
  aimLimb,
  extendPose,
  plantFoot,
  plantKnee,
  plantPalm,
} from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import { DOWNWARD_DOG } from '../common/poses';
import type { CatalogExercise } from '../types';

const forearmPlank: CatalogExercise = {
  id: 'forearm_plank',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(FOREARM_PLANK, { x: -1, y: 26, legs: plantFoot(-86, 8, { heel: 72, bend: 36 }) }),
      FOREARM_PLANK,
    ),
  },
};

const highPlank: CatalogExercise = {
  id: 'high_plank',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(HIGH_PLANK, {
        x: -9,
        y: 38,
        pitch: 66,
        legs: plantFoot(-86, 8, { heel: 72, bend: 56 }),
      }),
      HIGH_PLANK,
    ),
  },
};

const kneePlankTop = extendPose(FOREARM_PLANK, { y: 23, pitch: 77, legs: plantKnee(-39, 8) });

const kneePlank: CatalogExercise = {
  id: 'knee_plank',
  pattern: 'hold',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(kneePlankTop, { x: 5, y: 11, pitch: 62, curl: -30 }),
      kneePlankTop,
    ),
  },
};

const singleLegPlank: CatalogExercise = {
  id: 'single_leg_plank',
  pattern: 'hold',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      FOREARM_PLANK,
      extendPose(FOREARM_PLANK, { rightLeg: aimLimb(-20, { bend: 2 }) }),
    ),
  },
};

const lowPushUpHold: CatalogExercise = {
  id: 'low_push_up_hold',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(HIGH_PLANK, { arms: plantPalm(34, 21, { bend: 4, flare: 8 }) }),
      extendPose(HIGH_PLANK, {
        x: 5,
        y: 28,
        pitch: 82,
        arms: plantPalm(34, 21, { bend: 98, flare: 8 }),
        legs: plantFoot(-86, 8, { heel: 84, bend: 2 }),
      }),
    ),
  },
};

const toesTucked = extendPose(QUADRUPED, { y: 49.5, legs: plantFoot(-45, 9, { heel: 76 }) });

const bearHold: CatalogExercise = {
  id: 'bear_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(toesTucked, extendPose(toesTucked, { x: 1, y: 58, pitch: 90 })),
  },
};

const dolphinStart = extendPose(FOREARM_PLANK, {
  x: 4,
  y: 49,
  pitch: 110,
  headNod: -14,
  legs: plantFoot(-42, 8, { heel: 72 }),
});

const dolphinPose: CatalogExercise = {
  id: 'dolphin_pose',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['upperBack', 'kneeLoad'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      dolphinStart,
      extendPose(dolphinStart, {
        x: 12,
        y: 74,
        pitch: 146,
        curl: -4,
        headNod: -18,
        legs: plantFoot(-42, 8, { heel: 42, bend: 4 }),
      }),
    ),
  },
};

const threeLeggedDog: CatalogExercise = {
  id: 'three_legged_dog',
  pattern: 'hold',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      DOWNWARD_DOG,
      extendPose(DOWNWARD_DOG, { rightLeg: aimLimb(4, { bend: 2, endAngle: 45 }) }),
    ),
  },
};

export const PLANKS: CatalogExercise[] = [
  forearmPlank,
  highPlank,
  kneePlank,
  singleLegPlank,
  lowPushUpHold,
  bearHold,
  dolphinPose,
  threeLeggedDog,
];
