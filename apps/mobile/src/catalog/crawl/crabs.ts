import { SEATED, aimLimb, extendPose, plantFoot, plantPalm, reachTo } from '@repless/figure';
import {
  alternateSides,
  createAlternatingKeyframes,
  createRoundTripKeyframes,
} from '../common/keyframes';
import type { CatalogExercise } from '../types';

const FINGERS_OUT = { turn: 95 };
/** Face up on the hands and feet, head toward -x. */
const crab = extendPose(SEATED, {
  y: 32,
  pitch: -58,
  curl: 6,
  headNod: 28,
  arms: plantPalm(-44, 20, { ...FINGERS_OUT, bend: 6 }),
  legs: plantFoot(56, 12),
});

const crabStart = extendPose(crab, {
  rightArm: plantPalm(-52, 20, FINGERS_OUT),
  leftArm: plantPalm(-32, 20, FINGERS_OUT),
  rightLeg: plantFoot(68, 12),
  leftLeg: plantFoot(48, 12),
});
const crabMiddle = extendPose(crabStart, {
  x: 20,
  rightArm: plantPalm(-12, 20, FINGERS_OUT),
  leftLeg: plantFoot(88, 12),
});
const crabEnd = extendPose(crabMiddle, {
  x: 40,
  leftArm: plantPalm(8, 20, FINGERS_OUT),
  rightLeg: plantFoot(108, 12),
});
const crabWalk: CatalogExercise = {
  id: 'crab_walk',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes([crabStart, crabMiddle, crabEnd], {
      moveSeconds: 0.65,
      holdSeconds: 0.05,
    }),
  },
};

const crabLimbsLifted = extendPose(crab, {
  rightArm: reachTo(14, -34, 30, 10),
  leftLeg: aimLimb(66, { bend: 70 }),
});
const crabToeReach = extendPose(crab, {
  x: -6,
  y: 27,
  pitch: -44,
  curl: 20,
  twist: -22,
  headNod: 6,
  rightArm: aimLimb(96, { spread: -2 }),
  leftLeg: aimLimb(104, { spread: -4, bend: 12 }),
});
const toeTouchSteps = [crab, crabLimbsLifted, crabToeReach, crabLimbsLifted];
const crabToeTouch: CatalogExercise = {
  id: 'crab_toe_touch',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 2,
    keyframes: createAlternatingKeyframes(toeTouchSteps, { moveSeconds: 0.4, holdSeconds: 0 }),
  },
};

const crabLow = extendPose(crab, { y: 22, x: -6, pitch: -42, headNod: 18 });
const crabHandLifted = extendPose(crabLow, { rightArm: aimLimb(40, { spread: 14, bend: 95 }) });
const crabArch = extendPose(crab, {
  x: 0,
  y: 58,
  z: -4,
  pitch: -84,
  curl: -22,
  twist: -48,
  headNod: 4,
  headTurn: -30,
  rightArm: aimLimb(140, { spread: 34, bend: 30 }),
});
const crabReachKeyframes = [
  { pose: crabLow, moveSeconds: 0.5 },
  { pose: crabHandLifted, moveSeconds: 0.5, holdSeconds: 0 },
  { pose: crabArch, holdSeconds: 0.5 },
  { pose: crabHandLifted, holdSeconds: 0 },
];
const crabReach: CatalogExercise = {
  id: 'crab_reach',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 2,
    keyframes: alternateSides(crabReachKeyframes),
  },
};

const crabKick = extendPose(crab, { rightLeg: aimLimb(72, { endAngle: 30 }) });
const crabKicks: CatalogExercise = {
  id: 'crab_kicks',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'cardio'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([crab, crabKick], {
      moveSeconds: 0.5,
      holdSeconds: 0.05,
    }),
  },
};

export const CRAB_EXERCISES: CatalogExercise[] = [crabWalk, crabToeTouch, crabReach, crabKicks];
