import { HIGH_PLANK, aimLimb, extendPose, plantFoot } from '@repless/figure';
import {
  alternateSides,
  createAlternatingKeyframes,
  createRoundTripKeyframes,
} from '../common/keyframes';
import { DOWNWARD_DOG } from '../common/poses';
import type { CatalogExercise } from '../types';
import { RAISED_PLANK } from './poses';

const kneeToChest = extendPose(RAISED_PLANK, {
  rightLeg: aimLimb(118, { bend: 125, endAngle: 40 }),
});
const mountainClimber: CatalogExercise = {
  id: 'mountain_climber',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'cardio', 'jumping', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([kneeToChest], { moveSeconds: 0.4, holdSeconds: 0.05 }),
  },
};

const kneeAcross = extendPose(RAISED_PLANK, {
  turn: -22,
  twist: 22,
  curl: 14,
  rightLeg: aimLimb(116, { spread: -16, bend: 118, endAngle: 40 }),
});
const crossBodyMountainClimber: CatalogExercise = {
  id: 'cross_body_mountain_climber',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'cardio'],
  animation: {
    cameraYaw: 40,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([RAISED_PLANK, kneeAcross], {
      moveSeconds: 0.45,
      holdSeconds: 0.05,
    }),
  },
};

const kneeOutside = extendPose(RAISED_PLANK, {
  rightLeg: aimLimb(104, { spread: 40, bend: 112, endAngle: 10 }),
});
const footBesideHand = extendPose(HIGH_PLANK, {
  y: 40,
  pitch: 70,
  headNod: -14,
  rightLeg: plantFoot(44, 35, { turn: 15, flare: 8 }),
});
const kneePassing = { pose: kneeOutside, moveSeconds: 0.45, holdSeconds: 0 };
const spiderClimber: CatalogExercise = {
  id: 'spider_climber',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 6,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: HIGH_PLANK, moveSeconds: 0.45, holdSeconds: 0.3 },
      kneePassing,
      { pose: footBesideHand, moveSeconds: 0.45, holdSeconds: 0.3 },
      kneePassing,
    ]),
  },
};

const feetInFlight = extendPose(HIGH_PLANK, {
  x: -1,
  y: 49,
  pitch: 80,
  legs: plantFoot(-85, 23, { heel: 80, height: 10, bend: 2 }),
});
const feetApart = extendPose(HIGH_PLANK, { legs: plantFoot(-82, 38, { heel: 72, bend: 2 }) });

const plankJack: CatalogExercise = {
  id: 'plank_jack',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'cardio', 'jumping', 'kneeLoad'],
  animation: {
    cameraYaw: -26,
    cameraPitch: 28,
    posterIndex: 2,
    keyframes: createRoundTripKeyframes([HIGH_PLANK, feetInFlight, feetApart], {
      moveSeconds: 0.2,
      holdSeconds: 0,
    }),
  },
};

const feetToSide = extendPose(HIGH_PLANK, {
  x: 0,
  y: 66,
  z: 12,
  pitch: 104,
  lean: -14,
  curl: 20,
  headNod: -16,
  rightLeg: plantFoot(-22, 42, { heel: 62 }),
  leftLeg: plantFoot(-22, -28, { heel: 62 }),
});
const plankSkiHops: CatalogExercise = {
  id: 'plank_ski_hops',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio', 'jumping'],
  animation: {
    cameraYaw: 36,
    posterIndex: 3,
    keyframes: createAlternatingKeyframes([HIGH_PLANK, feetToSide], {
      moveSeconds: 0.45,
      holdSeconds: 0.1,
    }),
  },
};

const downwardDogKneeDrive: CatalogExercise = {
  id: 'downward_dog_knee_drive',
  pattern: 'crawl',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(DOWNWARD_DOG, { rightLeg: aimLimb(-2, { endAngle: 45 }) }),
        moveSeconds: 1.3,
        holdSeconds: 0.3,
      },
      {
        pose: extendPose(HIGH_PLANK, {
          x: -6,
          y: 58,
          pitch: 92,
          curl: 40,
          headNod: 10,
          rightLeg: aimLimb(122, { bend: 135, endAngle: 55 }),
        }),
        moveSeconds: 1.3,
        holdSeconds: 0.4,
      },
    ],
  },
};

const pikeTap = extendPose(HIGH_PLANK, {
  x: -40,
  y: 82,
  pitch: 138,
  curl: 16,
  twist: -30,
  headNod: 20,
  legs: plantFoot(-86, 8, { heel: 26, bend: 4 }),
  rightArm: aimLimb(88, { spread: -4, bend: 2 }),
});
const pikeToeTap: CatalogExercise = {
  id: 'pike_toe_tap',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([HIGH_PLANK, pikeTap]),
  },
};

export const CLIMBERS: CatalogExercise[] = [
  mountainClimber,
  crossBodyMountainClimber,
  spiderClimber,
  plankJack,
  plankSkiHops,
  downwardDogKneeDrive,
  pikeToeTap,
];
