import {
  QUADRUPED,
  aimLimb,
  extendPose,
  mirrorPose,
  plantFoot,
  plantPalm,
  reachTo,
} from '@repless/figure';
import { createAlternatingKeyframes, createKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { BEAR } from './poses';

const bearTap = extendPose(BEAR, { rightArm: reachTo(15, -4, -4, 10) });
const bearShoulderTap: CatalogExercise = {
  id: 'bear_shoulder_tap',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 36,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([BEAR, bearTap], { moveSeconds: 0.55 }),
  },
};

const oneLegBack = extendPose(BEAR, {
  y: 55,
  pitch: 88,
  rightLeg: plantFoot(-82, 11, { heel: 72 }),
});
const bothLegsBack = extendPose(BEAR, {
  x: 4,
  y: 42,
  pitch: 71,
  headNod: -6,
  legs: plantFoot(-82, 11, { heel: 72, bend: 2 }),
});
const bearToPlank: CatalogExercise = {
  id: 'bear_to_plank',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: BEAR, moveSeconds: 0.6, holdSeconds: 0.4 },
      { pose: oneLegBack, moveSeconds: 0.6, holdSeconds: 0.05 },
      { pose: bothLegsBack, moveSeconds: 0.6, holdSeconds: 0.4 },
      { pose: mirrorPose(oneLegBack), moveSeconds: 0.6, holdSeconds: 0.05 },
    ],
  },
};

const allFoursRockBack: CatalogExercise = {
  id: 'all_fours_rock_back',
  pattern: 'crawl',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'warmup', 'cooldown'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createKeyframes(
      [QUADRUPED, extendPose(QUADRUPED, { x: -31, y: 36, pitch: 86, headNod: -6 })],
      { moveSeconds: 1.4, holdSeconds: 0.3 },
    ),
  },
};

const beastForward = extendPose(BEAR, {
  x: 8,
  y: 54,
  pitch: 86,
  arms: plantPalm(52, 18, { bend: 4 }),
  legs: plantFoot(-50, 12, { heel: 74 }),
});
const loadedBeastRock: CatalogExercise = {
  id: 'loaded_beast_rock',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: beastForward, moveSeconds: 0.8 },
      {
        pose: extendPose(beastForward, {
          x: -36,
          y: 44,
          pitch: 100,
          curl: -6,
          headNod: 6,
          legs: plantFoot(-50, 12, { heel: 56, flare: 14 }),
        }),
        moveSeconds: 1.2,
        holdSeconds: 0.4,
      },
    ],
  },
};

const legTucked = extendPose(BEAR, {
  x: 2,
  y: 52,
  z: -4,
  pitch: 78,
  turn: 40,
  grip: 1,
  leftArm: plantPalm(45, 17),
  rightArm: reachTo(22, -6, 20, 40),
  rightLeg: plantFoot(-42, 11, { heel: 50, turn: 35, flare: 40 }),
  leftLeg: aimLimb(126, { spread: -12, rotation: 16, bend: 125, endAngle: 40 }),
});
const legThrough = extendPose(legTucked, {
  x: 0,
  y: 33,
  z: -8,
  pitch: 50,
  turn: 78,
  headNod: 8,
  rightArm: reachTo(20, -2, 22, 70),
  rightLeg: plantFoot(-42, 11, { heel: 14, turn: 70, flare: 50 }),
  leftLeg: aimLimb(88, { spread: -10, rotation: 10, endAngle: 45 }),
});
const kickThroughSteps = [BEAR, legTucked, legThrough, legTucked];
const kickThrough: CatalogExercise = {
  id: 'kick_through',
  pattern: 'crawl',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 40,
    posterIndex: 6,
    keyframes: createAlternatingKeyframes(kickThroughSteps, { moveSeconds: 0.5, holdSeconds: 0 }),
  },
};

export const QUADRUPED_EXERCISES: CatalogExercise[] = [
  bearShoulderTap,
  bearToPlank,
  allFoursRockBack,
  loadedBeastRock,
  kickThrough,
];
