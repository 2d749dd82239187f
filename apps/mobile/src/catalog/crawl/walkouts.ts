import {
  HIGH_PLANK,
  QUADRUPED,
  STANDING,
  aimLimb,
  extendPose,
  plantFoot,
  plantPalm,
} from '@repless/figure';
import {
  createAlternatingKeyframes,
  createKeyframes,
  createRoundTripKeyframes,
} from '../common/keyframes';
import type { CatalogExercise } from '../types';

const HAND_STEP_TIMING = { moveSeconds: 0.5, holdSeconds: 0 };

const inchwormStanding = extendPose(STANDING, { x: -96, legs: plantFoot(-86, 8, { bend: 5 }) });
const inchwormHinge = extendPose(inchwormStanding, {
  x: -112,
  y: 77,
  pitch: 110,
  curl: 26,
  arms: aimLimb(120, { bend: 55, endAngle: 80 }),
  legs: plantFoot(-86, 8),
});
const inchwormFold = extendPose(inchwormHinge, {
  x: -110,
  y: 76,
  pitch: 120,
  curl: 30,
  arms: plantPalm(-56, 20),
});
const inchwormNear = extendPose(inchwormFold, {
  x: -84,
  y: 84,
  pitch: 130,
  curl: 22,
  rightArm: plantPalm(-28, 20),
  legs: plantFoot(-86, 8, { heel: 16 }),
});
const inchwormPike = extendPose(inchwormNear, {
  x: -50,
  y: 86,
  pitch: 132,
  curl: 10,
  leftArm: plantPalm(6, 20),
  legs: plantFoot(-86, 8, { heel: 34, bend: 4 }),
});
const inchwormFar = extendPose(inchwormPike, {
  x: -20,
  y: 68,
  pitch: 106,
  curl: 4,
  rightArm: plantPalm(42, 20),
  legs: plantFoot(-86, 8, { heel: 58, bend: 2 }),
});
const inchwormSteps = [
  inchwormFold,
  inchwormNear,
  inchwormPike,
  inchwormFar,
  HIGH_PLANK,
  inchwormFar,
  inchwormPike,
  inchwormNear,
  inchwormFold,
  inchwormHinge,
];
const inchworm: CatalogExercise = {
  id: 'inchworm',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 20,
  posture: 'floor',
  tags: ['wristLoad', 'hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 4,
    keyframes: [
      { pose: inchwormStanding, moveSeconds: 0.9 },
      { pose: inchwormHinge, moveSeconds: 0.9, holdSeconds: 0 },
      ...createKeyframes(inchwormSteps, HAND_STEP_TIMING),
    ],
  },
};

const walkoutNear = extendPose(QUADRUPED, {
  x: 13,
  y: 47,
  pitch: 81,
  leftArm: plantPalm(47, 17),
  rightArm: plantPalm(72, 17, { bend: 4 }),
});
const walkoutFar = extendPose(walkoutNear, {
  x: 30,
  y: 37,
  pitch: 70,
  rightArm: plantPalm(72, 17),
  leftArm: plantPalm(98, 17, { bend: 4 }),
});
const walkoutEnd = extendPose(walkoutFar, {
  x: 36,
  y: 30,
  pitch: 60,
  arms: plantPalm(98, 17, { bend: 4 }),
});
const kneelingWalkout: CatalogExercise = {
  id: 'kneeling_walkout',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 2,
    keyframes: [
      { pose: QUADRUPED, moveSeconds: 0.5, holdSeconds: 0.4 },
      ...createKeyframes([walkoutNear, walkoutFar], HAND_STEP_TIMING),
      { pose: walkoutEnd, moveSeconds: 0.5, holdSeconds: 0.6 },
      ...createKeyframes([walkoutFar, walkoutNear], HAND_STEP_TIMING),
    ],
  },
};

const plankNarrow = extendPose(HIGH_PLANK, { arms: plantPalm(42, 13, { bend: 4 }) });
const plankWide = extendPose(plankNarrow, {
  y: 39,
  z: 18,
  rightArm: plantPalm(42, 49, { bend: 4 }),
  rightLeg: plantFoot(-86, 44, { heel: 72, bend: 2 }),
});
const plankShifted = extendPose(plankWide, {
  y: 42,
  z: 36,
  leftArm: plantPalm(42, -23, { bend: 4 }),
  leftLeg: plantFoot(-86, -28, { heel: 72, bend: 2 }),
});
const lateralPlankWalk: CatalogExercise = {
  id: 'lateral_plank_walk',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: -42,
    cameraPitch: 26,
    posterIndex: 1,
    keyframes: createRoundTripKeyframes([plankNarrow, plankWide, plankShifted], {
      moveSeconds: 0.65,
      holdSeconds: 0.1,
    }),
  },
};

const elephantStep = extendPose(STANDING, {
  x: 12,
  y: 92,
  pitch: 142,
  curl: 20,
  headNod: 10,
  arms: plantPalm(70, 18),
  leftLeg: plantFoot(10, 11, { bend: 3 }),
  rightLeg: plantFoot(10, 11, { heel: 40 }),
});
const elephantWalk: CatalogExercise = {
  id: 'elephant_walk',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['hinge', 'wristLoad', 'cooldown'],
  animation: {
    cameraYaw: 10,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([elephantStep], { moveSeconds: 1, holdSeconds: 0.5 }),
  },
};

export const WALKOUTS: CatalogExercise[] = [
  inchworm,
  kneelingWalkout,
  lateralPlankWalk,
  elephantWalk,
];
