import {
  HIGH_PLANK,
  STANDING,
  aimLimb,
  extendPose,
  mirrorPose,
  plantFoot,
  plantPalm,
} from '@repless/figure';
import { createKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { BEAR } from './poses';

// These hops omit jumpHeight: it lifts every contact, and the hands must stay planted.
const froggerFlight = {
  pose: extendPose(HIGH_PLANK, {
    x: 12,
    y: 74,
    pitch: 114,
    headNod: -16,
    legs: aimLimb(128, { spread: 24, bend: 110, endAngle: 20 }),
  }),
  moveSeconds: 0.3,
  holdSeconds: 0,
};
const frogger: CatalogExercise = {
  id: 'frogger',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio', 'jumping'],
  animation: {
    cameraYaw: 28,
    posterIndex: 2,
    keyframes: [
      { pose: HIGH_PLANK, moveSeconds: 0.3, holdSeconds: 0.3 },
      froggerFlight,
      {
        pose: extendPose(HIGH_PLANK, {
          x: -2,
          y: 42,
          pitch: 68,
          headNod: -28,
          legs: plantFoot(36, 38, { turn: 22, flare: 18 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0.5,
      },
      froggerFlight,
    ],
  },
};

const bunnyReach = extendPose(BEAR, {
  x: -14,
  y: 44,
  pitch: 82,
  curl: 16,
  headNod: -24,
  arms: plantPalm(52, 20),
  legs: plantFoot(-16, 8, { heel: 45 }),
});
const bunnyFlight = {
  pose: extendPose(bunnyReach, {
    x: 24,
    y: 84,
    pitch: 128,
    curl: 14,
    legs: aimLimb(126, { bend: 122, endAngle: 40 }),
  }),
  moveSeconds: 0.35,
  holdSeconds: 0,
};
const bunnyHop: CatalogExercise = {
  id: 'bunny_hop',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio', 'jumping'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: bunnyReach, moveSeconds: 0.35, holdSeconds: 0.35 },
      bunnyFlight,
      {
        pose: extendPose(bunnyReach, {
          x: 10,
          y: 46,
          pitch: 76,
          curl: 26,
          legs: plantFoot(26, 8, { heel: 36 }),
        }),
        moveSeconds: 0.35,
        holdSeconds: 0.35,
      },
      bunnyFlight,
    ],
  },
};

const apeSquat = extendPose(STANDING, {
  x: -22,
  y: 40,
  z: -30,
  pitch: 59,
  curl: 14,
  headNod: -30,
  arms: aimLimb(56, { bend: 65 }),
  leftLeg: plantFoot(10, 56, { turn: 20, flare: 18 }),
  rightLeg: plantFoot(10, -12, { turn: 20, flare: 18 }),
});
const apeHandsDown = extendPose(apeSquat, {
  x: -17,
  y: 46,
  z: -26,
  pitch: 74,
  lean: 8,
  arms: plantPalm(35, 14),
});
const apeFlight = extendPose(apeHandsDown, {
  x: 6,
  y: 76,
  z: 0,
  pitch: 118,
  lean: 0,
  legs: aimLimb(126, { spread: 20, bend: 114, endAngle: 25 }),
});
const apeHop = createKeyframes([apeHandsDown, apeFlight, mirrorPose(apeHandsDown)], {
  moveSeconds: 0.38,
  holdSeconds: 0,
});
const lateralApe: CatalogExercise = {
  id: 'lateral_ape',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio', 'jumping'],
  animation: {
    cameraYaw: 42,
    posterIndex: 2,
    keyframes: [
      { pose: apeSquat, moveSeconds: 0.5 },
      ...apeHop,
      { pose: mirrorPose(apeSquat), moveSeconds: 0.5 },
      ...[...apeHop].reverse(),
    ],
  },
};

export const HOPS: CatalogExercise[] = [frogger, bunnyHop, lateralApe];
