import {
  HALF_KNEELING,
  HIGH_PLANK,
  QUADRUPED,
  aimLimb,
  extendPose,
  plantFoot,
  plantForearm,
  plantKnee,
  plantPalm,
} from '@repless/figure';
import { createHoldKeyframes, createKeyframes } from '../common/keyframes';
import { HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';

const halfKneeling = extendPose(HALF_KNEELING, {
  leftArm: HANDS_ON_HIPS,
  leftLeg: plantFoot(66, 10),
});
const kneelingHipFlexorStretch: CatalogExercise = {
  id: 'kneeling_hip_flexor_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad'],
  animation: {
    cameraYaw: 15,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      halfKneeling,
      extendPose(halfKneeling, {
        x: 16,
        y: 45,
        pitch: -2,
        curl: -12,
        rightArm: aimLimb(176, { spread: 8 }),
      }),
    ),
  },
};

const legExtended = extendPose(HALF_KNEELING, {
  arms: HANDS_ON_HIPS,
  leftLeg: plantKnee(0, 9),
  rightLeg: plantFoot(88, 10, { heel: -45, bend: 4 }),
});
const halfSplitFold = extendPose(legExtended, {
  x: -4,
  pitch: 68,
  curl: 12,
  headNod: 0,
  rightLeg: plantFoot(88, 10, { heel: -66, bend: 4 }),
  rightArm: aimLimb(70, { spread: 10, bend: 29, rotation: 1 }),
  leftArm: aimLimb(67, { spread: -3, bend: 35 }),
});
const halfSplit: CatalogExercise = {
  id: 'half_split',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad', 'hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(legExtended, halfSplitFold),
  },
};

const lowLunge = extendPose(QUADRUPED, {
  y: 35,
  pitch: 62,
  curl: -10,
  arms: plantPalm(48, 13, { bend: 5 }),
  leftLeg: plantKnee(-33, 9),
  rightLeg: plantFoot(54, 34, { turn: 18, flare: 18 }),
});
const lizardPose: CatalogExercise = {
  id: 'lizard_pose',
  pattern: 'stretch',
  level: 'advanced',
  sided: true,
  minSec: 20,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad', 'wristLoad'],
  animation: {
    cameraYaw: 30,
    cameraPitch: 16,
    posterIndex: 0,
    keyframes: createHoldKeyframes(
      lowLunge,
      extendPose(lowLunge, {
        x: 2,
        y: 32,
        pitch: 85,
        curl: 4,
        headNod: -14,
        arms: plantForearm(50, 13),
      }),
    ),
  },
};

const pigeonUpright = extendPose(QUADRUPED, {
  y: 19,
  pitch: 30,
  curl: -42,
  headNod: -4,
  arms: aimLimb(-12, { spread: 30, bend: 36, rotation: 7 }),
  leftLeg: plantKnee(-41, 8),
  rightLeg: plantKnee(38, 23, { turn: 62 }),
});
const pigeonFolded = extendPose(pigeonUpright, {
  pitch: 72,
  curl: 10,
  headNod: 10,
  arms: plantForearm(56, 16, { turn: -15 }),
});
const pigeonPose: CatalogExercise = {
  id: 'pigeon_pose',
  pattern: 'stretch',
  level: 'advanced',
  sided: true,
  minSec: 20,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad'],
  animation: {
    cameraYaw: 38,
    cameraPitch: 26,
    posterIndex: 0,
    keyframes: createHoldKeyframes(pigeonUpright, pigeonFolded),
  },
};

const lungeBase = extendPose(HIGH_PLANK, {
  y: 45,
  pitch: 78,
  leftArm: plantPalm(46, 10),
  leftLeg: plantFoot(-80, 9, { heel: 66, bend: 6 }),
  rightLeg: plantFoot(54, 30, { turn: 12, flare: 12 }),
});
const elbowToInstep = extendPose(lungeBase, {
  y: 43,
  pitch: 92,
  twist: -22,
  rightArm: aimLimb(92, { spread: 31, bend: 102, rotation: -59 }),
});
const armToCeiling = extendPose(lungeBase, {
  pitch: 70,
  turn: 12,
  twist: 66,
  headTurn: 30,
  rightArm: aimLimb(188, { spread: 70 }),
});
const worldsGreatestStretch: CatalogExercise = {
  id: 'worlds_greatest_stretch',
  pattern: 'stretch',
  level: 'advanced',
  sided: true,
  minSec: 20,
  posture: 'floor',
  tags: ['kneeLoad', 'wristLoad', 'upperBack'],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: createKeyframes([elbowToInstep, armToCeiling], { moveSeconds: 1.7, holdSeconds: 1 }),
  },
};

export const HIP_STRETCHES: CatalogExercise[] = [
  kneelingHipFlexorStretch,
  halfSplit,
  lizardPose,
  pigeonPose,
  worldsGreatestStretch,
];
