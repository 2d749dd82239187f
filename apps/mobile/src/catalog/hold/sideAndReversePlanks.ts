import {
  SEATED,
  SIDE_LYING,
  aimLimb,
  extendPose,
  plantFoot,
  plantKnee,
  plantPalm,
} from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import { HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';

const TOP_ARM_RAISED = aimLimb(0, { spread: 94, endAngle: -70 });

const sidePlank: CatalogExercise = {
  id: 'side_plank',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 0,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      SIDE_LYING,
      extendPose(SIDE_LYING, {
        y: 34,
        pitch: 75,
        sideBend: -2,
        rightArm: TOP_ARM_RAISED,
        leftLeg: plantFoot(-92, -12, { heel: 78, edge: 90, bend: 2 }),
        rightLeg: plantFoot(-92, 12, { heel: 78, edge: 90, height: 9 }),
      }),
    ),
  },
};

const sideLyingKneesBent = extendPose(SIDE_LYING, {
  x: 4,
  leftLeg: plantKnee(-38, 0, { turn: -65, heel: 100, edge: 90 }),
  rightLeg: plantKnee(-38, 0, { turn: 65, heel: 100, edge: 90, height: 11 }),
});

const kneeSidePlank: CatalogExercise = {
  id: 'knee_side_plank',
  pattern: 'hold',
  level: 'beginner',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: -10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      sideLyingKneesBent,
      extendPose(sideLyingKneesBent, { y: 27, pitch: 67, sideBend: 0, rightArm: HANDS_ON_HIPS }),
    ),
  },
};

const highSidePlank = extendPose(SIDE_LYING, {
  y: 49,
  pitch: 64,
  sideBend: 0,
  leftArm: plantPalm(48, 0, { turn: -20, bend: 4 }),
  leftLeg: plantFoot(-82, -12, { heel: 68, edge: 90, bend: 2 }),
  rightLeg: aimLimb(0, { spread: -1, bend: 2, endAngle: 5 }),
});

const starSidePlank: CatalogExercise = {
  id: 'star_side_plank',
  pattern: 'hold',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 0,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      highSidePlank,
      extendPose(highSidePlank, {
        rightArm: aimLimb(0, { spread: 108, endAngle: -70 }),
        rightLeg: aimLimb(0, { spread: 42, bend: 2, endAngle: 5 }),
      }),
    ),
  },
};

const seatedHandsBehind = extendPose(SEATED, {
  x: 3,
  y: 11,
  pitch: -28,
  headNod: 18,
  arms: plantPalm(-24, 22),
  legs: plantFoot(105, 8, { heel: -45 }),
});

const reversePlank: CatalogExercise = {
  id: 'reverse_plank',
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
      seatedHandsBehind,
      extendPose(seatedHandsBehind, {
        x: 13,
        y: 38,
        pitch: -66,
        headNod: 14,
        arms: plantPalm(-24, 22, { bend: 4 }),
        legs: plantFoot(105, 8, { heel: -18, bend: 2 }),
      }),
    ),
  },
};

const seatedKneesBent = extendPose(seatedHandsBehind, { legs: plantFoot(72, 11) });

const crabHold: CatalogExercise = {
  id: 'crab_hold',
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
      seatedKneesBent,
      extendPose(seatedKneesBent, {
        x: 20,
        y: 48,
        pitch: -78,
        headNod: 22,
        arms: plantPalm(-24, 22, { bend: 4 }),
      }),
    ),
  },
};

export const SIDE_AND_REVERSE_PLANKS: CatalogExercise[] = [
  sidePlank,
  kneeSidePlank,
  starSidePlank,
  reversePlank,
  crabHold,
];
