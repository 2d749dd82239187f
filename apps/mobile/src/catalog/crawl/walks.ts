import { STANDING, aimLimb, extendPose, mirrorPose, plantFoot } from '@repless/figure';
import {
  createAlternatingKeyframes,
  createKeyframes,
  createRoundTripKeyframes,
} from '../common/keyframes';
import { CLASPED_HANDS } from '../common/poses';
import type { CatalogExercise } from '../types';

const duckStart = extendPose(STANDING, {
  ...CLASPED_HANDS,
  x: -8,
  y: 48,
  pitch: 24,
  headNod: -16,
  rightLeg: plantFoot(34, 16, { turn: 14, flare: 10 }),
  leftLeg: plantFoot(2, 16, { turn: 14, heel: 36, flare: 10 }),
});
const duckMiddle = extendPose(duckStart, {
  x: 24,
  rightLeg: plantFoot(34, 16, { turn: 14, heel: 36, flare: 10 }),
  leftLeg: plantFoot(66, 16, { turn: 14, flare: 10 }),
});
const duckEnd = extendPose(duckMiddle, {
  x: 56,
  rightLeg: plantFoot(98, 16, { turn: 14, flare: 10 }),
  leftLeg: plantFoot(66, 16, { turn: 14, heel: 36, flare: 10 }),
});
const duckWalk: CatalogExercise = {
  id: 'duck_walk',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 18,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes([duckStart, duckMiddle, duckEnd], {
      moveSeconds: 0.75,
      holdSeconds: 0.05,
    }),
  },
};

const KNEE_OUT = { turn: 12, flare: 16 };
const monsterStart = extendPose(STANDING, {
  ...CLASPED_HANDS,
  x: -8,
  y: 74,
  pitch: 26,
  headNod: -18,
  rightLeg: plantFoot(32, 32, KNEE_OUT),
  leftLeg: plantFoot(4, 32, KNEE_OUT),
});
const monsterMiddle = extendPose(monsterStart, { x: 20, leftLeg: plantFoot(60, 32, KNEE_OUT) });
const monsterEnd = extendPose(monsterMiddle, { x: 48, rightLeg: plantFoot(88, 32, KNEE_OUT) });
const monsterWalk: CatalogExercise = {
  id: 'monster_walk',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 48,
    posterIndex: 1,
    keyframes: createRoundTripKeyframes([monsterStart, monsterMiddle, monsterEnd], {
      moveSeconds: 0.7,
      holdSeconds: 0.1,
    }),
  },
};

const shuffleStart = extendPose(STANDING, {
  x: -20,
  y: 72,
  z: -24,
  pitch: 30,
  headNod: -18,
  arms: aimLimb(28, { spread: 18, bend: 105, rotation: 10 }),
  leftLeg: plantFoot(10, 38, { turn: 8 }),
  rightLeg: plantFoot(10, -10, { turn: 8 }),
});
const shuffleWide = extendPose(shuffleStart, {
  y: 67,
  z: 0,
  legs: plantFoot(10, 38, { turn: 8, flare: 14 }),
});
const lateralShuffle: CatalogExercise = {
  id: 'lateral_shuffle',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'cardio', 'jumping'],
  animation: {
    cameraYaw: 72,
    posterIndex: 1,
    keyframes: createKeyframes([shuffleStart, shuffleWide, mirrorPose(shuffleStart), shuffleWide], {
      moveSeconds: 0.35,
      holdSeconds: 0.03,
    }),
  },
};

const ON_HEEL = { heel: -28, bend: 4 };
const FRONT_ARM = aimLimb(18, { spread: 6, bend: 45 });
const BACK_ARM = aimLimb(-22, { spread: 6, bend: 30 });
const PASSING_LEG = aimLimb(24, { bend: 28, endAngle: -24 });
const heelStart = extendPose(STANDING, {
  x: 4,
  y: 94,
  pitch: 3,
  leftArm: FRONT_ARM,
  rightArm: BACK_ARM,
  rightLeg: plantFoot(34, 9, ON_HEEL),
  leftLeg: plantFoot(6, 9, ON_HEEL),
});
const heelPassing = extendPose(heelStart, {
  x: 18,
  y: 97,
  arms: aimLimb(0, { spread: 6, bend: 35 }),
  leftLeg: PASSING_LEG,
});
const heelMiddle = extendPose(heelStart, {
  x: 32,
  leftArm: BACK_ARM,
  rightArm: FRONT_ARM,
  leftLeg: plantFoot(62, 9, ON_HEEL),
});
const heelPassingAgain = extendPose(heelPassing, {
  x: 46,
  leftLeg: plantFoot(62, 9, ON_HEEL),
  rightLeg: PASSING_LEG,
});
const heelEnd = extendPose(heelStart, {
  x: 60,
  rightLeg: plantFoot(90, 9, ON_HEEL),
  leftLeg: plantFoot(62, 9, ON_HEEL),
});
const heelWalk: CatalogExercise = {
  id: 'heel_walk',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 10,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes(
      [heelStart, heelPassing, heelMiddle, heelPassingAgain, heelEnd],
      { moveSeconds: 0.35, holdSeconds: 0 },
    ),
  },
};

const grapevineStart = extendPose(STANDING, {
  y: 93,
  z: -50,
  arms: aimLimb(8, { spread: 26, bend: 35 }),
  leftLeg: plantFoot(10, 59),
  rightLeg: plantFoot(10, -41),
});
const grapevineOpen = extendPose(grapevineStart, { y: 90, z: -30, rightLeg: plantFoot(10, -4) });
const grapevineCrossed = extendPose(grapevineOpen, {
  x: -8,
  y: 88,
  z: 4,
  pitch: 5,
  leftLeg: plantFoot(-36, -26, { heel: 40 }),
});
const grapevineReopened = extendPose(grapevineCrossed, {
  y: 90,
  z: 40,
  rightLeg: plantFoot(10, 59),
});
const grapevineSteps = [grapevineStart, grapevineOpen, grapevineCrossed, grapevineReopened];
const grapevine: CatalogExercise = {
  id: 'grapevine',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cardio'],
  animation: {
    cameraYaw: 90,
    posterIndex: 2,
    keyframes: createAlternatingKeyframes(grapevineSteps, { moveSeconds: 0.5, holdSeconds: 0.05 }),
  },
};

export const WALKS: CatalogExercise[] = [
  duckWalk,
  monsterWalk,
  lateralShuffle,
  heelWalk,
  grapevine,
];
