import {
  HIGH_PLANK,
  PRONE,
  QUADRUPED,
  aimLimb,
  extendPose,
  plantFoot,
  plantPalm,
} from '@repless/figure';
import { createKeyframes, createRoundTripKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { BEAR } from './poses';

// Diagonal pairs step in turn: two steps forward, then two steps back.
const bearStart = extendPose(BEAR, {
  y: 59,
  rightArm: plantPalm(60, 18),
  leftArm: plantPalm(38, 18),
  rightLeg: plantFoot(-50, 10, { heel: 68 }),
  leftLeg: plantFoot(-28, 10, { heel: 64 }),
});
const bearMiddle = extendPose(bearStart, {
  x: 22,
  leftArm: plantPalm(82, 18),
  rightLeg: plantFoot(-6, 10, { heel: 64 }),
});
const bearEnd = extendPose(bearMiddle, {
  x: 44,
  rightArm: plantPalm(104, 18),
  leftLeg: plantFoot(16, 10, { heel: 64 }),
});
const bearCrawl: CatalogExercise = {
  id: 'bear_crawl',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 10,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes([bearStart, bearMiddle, bearEnd], {
      moveSeconds: 0.65,
      holdSeconds: 0.05,
    }),
  },
};

// Foot contacts on the instep: a stepping knee contact would lift the trunk off the other knee.
const INSTEP = { heel: 158 };
const kneelingStart = extendPose(QUADRUPED, {
  y: 48.8,
  rightArm: plantPalm(55, 17),
  leftArm: plantPalm(35, 17),
  rightLeg: plantFoot(-67, 9, INSTEP),
  leftLeg: plantFoot(-47, 9, INSTEP),
});
const kneelingMiddle = extendPose(kneelingStart, {
  x: 20,
  leftArm: plantPalm(75, 17),
  rightLeg: plantFoot(-27, 9, INSTEP),
});
const kneelingEnd = extendPose(kneelingMiddle, {
  x: 40,
  rightArm: plantPalm(95, 17),
  leftLeg: plantFoot(-7, 9, INSTEP),
});
const handsAndKneesCrawl: CatalogExercise = {
  id: 'hands_and_knees_crawl',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'warmup'],
  animation: {
    cameraYaw: 10,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes([kneelingStart, kneelingMiddle, kneelingEnd], {
      moveSeconds: 0.8,
      holdSeconds: 0.1,
    }),
  },
};

const bearNarrow = extendPose(BEAR, {
  arms: plantPalm(45, 12),
  legs: plantFoot(-42, 8, { heel: 68 }),
});
const bearWide = extendPose(bearNarrow, {
  y: 56,
  z: 17,
  rightArm: plantPalm(45, 46),
  rightLeg: plantFoot(-42, 42, { heel: 68 }),
});
const bearShifted = extendPose(bearWide, {
  y: 58,
  z: 34,
  leftArm: plantPalm(45, -22),
  leftLeg: plantFoot(-42, -26, { heel: 68 }),
});
const lateralBearCrawl: CatalogExercise = {
  id: 'lateral_bear_crawl',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 56,
    cameraPitch: 20,
    posterIndex: 1,
    keyframes: createRoundTripKeyframes([bearNarrow, bearWide, bearShifted], {
      moveSeconds: 0.6,
      holdSeconds: 0.1,
    }),
  },
};

const pikeStart = extendPose(BEAR, {
  y: 90,
  pitch: 134,
  headNod: 4,
  rightArm: plantPalm(54, 18),
  leftArm: plantPalm(36, 18),
  rightLeg: plantFoot(-32, 10, { heel: 36, bend: 8 }),
  leftLeg: plantFoot(-14, 10, { heel: 8 }),
});
const pikeMiddle = extendPose(pikeStart, {
  x: 18,
  leftArm: plantPalm(72, 18),
  rightLeg: plantFoot(4, 10, { heel: 8 }),
  leftLeg: plantFoot(-14, 10, { heel: 36, bend: 8 }),
});
const pikeEnd = extendPose(pikeMiddle, {
  x: 36,
  rightArm: plantPalm(90, 18),
  rightLeg: plantFoot(4, 10, { heel: 36, bend: 8 }),
  leftLeg: plantFoot(22, 10, { heel: 8 }),
});
const straightLegBearWalk: CatalogExercise = {
  id: 'straight_leg_bear_walk',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes([pikeStart, pikeMiddle, pikeEnd], {
      moveSeconds: 0.75,
      holdSeconds: 0.05,
    }),
  },
};

const KNEE_DRAWN_UP = aimLimb(-12, { spread: 100, rotation: 84, bend: 100, endAngle: 30 });
const LEG_TRAILING = aimLimb(-11, { spread: 4, rotation: 70, bend: 4, endAngle: 60 });
const armyStart = extendPose(PRONE, {
  y: 11,
  pitch: 63,
  curl: -32,
  headNod: 10,
  leftArm: plantPalm(80, 14, { flare: 30 }),
  rightArm: plantPalm(62, 14, { flare: 30 }),
  rightLeg: KNEE_DRAWN_UP,
  leftLeg: LEG_TRAILING,
});
const armyEnd = extendPose(armyStart, {
  x: 18,
  rightArm: plantPalm(98, 14, { flare: 30 }),
  rightLeg: LEG_TRAILING,
  leftLeg: KNEE_DRAWN_UP,
});
const armyCrawl: CatalogExercise = {
  id: 'army_crawl',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['kneeLoad', 'upperBack'],
  animation: {
    cameraYaw: 10,
    cameraPitch: 40,
    posterIndex: 0,
    keyframes: createKeyframes([armyStart, armyEnd], { moveSeconds: 1.1 }),
  },
};

const lizardStart = extendPose(HIGH_PLANK, {
  y: 34,
  pitch: 88,
  headNod: -16,
  leftArm: plantPalm(68, 26, { flare: 30 }),
  rightArm: plantPalm(28, 26, { flare: 30 }),
  rightLeg: plantFoot(-32, 28, { heel: 70, turn: 50, flare: 76 }),
  leftLeg: plantFoot(-76, 14, { heel: 72, flare: 30 }),
});
const lizardEnd = extendPose(lizardStart, {
  x: 42,
  rightArm: plantPalm(110, 26, { flare: 30 }),
  rightLeg: plantFoot(-32, 28, { heel: 72, flare: 30 }),
  leftLeg: plantFoot(10, 28, { heel: 70, turn: 50, flare: 76 }),
});
const lizardCrawl: CatalogExercise = {
  id: 'lizard_crawl',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: -12,
    cameraPitch: 34,
    posterIndex: 0,
    keyframes: createKeyframes([lizardStart, lizardEnd], { moveSeconds: 1.2, holdSeconds: 0.3 }),
  },
};

export const CRAWLS: CatalogExercise[] = [
  bearCrawl,
  handsAndKneesCrawl,
  lateralBearCrawl,
  straightLegBearWalk,
  armyCrawl,
  lizardCrawl,
];
