import {
  HIGH_PLANK,
  PRONE,
  QUADRUPED,
  extendPose,
  plantFoot,
  plantKnee,
  plantPalm,
} from '@repless/figure';
import type { CatalogExercise } from '../types';
import { createStretchKeyframes } from './poses';

const handsForward = extendPose(QUADRUPED, { arms: plantPalm(58, 17), legs: plantKnee(0, 13) });
const childsPose: CatalogExercise = {
  id: 'childs_pose',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createStretchKeyframes(
      handsForward,
      extendPose(handsForward, {
        x: -36,
        y: 29,
        pitch: 98,
        curl: 36,
        headNod: -8,
        arms: plantPalm(58, 17, { flare: 40 }),
      }),
    ),
  },
};

const chestLowered = extendPose(QUADRUPED, {
  x: -3,
  pitch: 122,
  curl: -22,
  headNod: -22,
  arms: plantPalm(84, 19, { flare: 40 }),
});
const puppyPose: CatalogExercise = {
  id: 'puppy_pose',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad', 'upperBack'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createStretchKeyframes(QUADRUPED, chestLowered),
  },
};

const catCow: CatalogExercise = {
  id: 'cat_cow',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['warmup', 'cooldown', 'wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      extendPose(QUADRUPED, { curl: -62, headNod: -26 }),
      extendPose(QUADRUPED, { curl: 76, headNod: 14 }),
    ].map(pose => ({ pose, moveSeconds: 1.8, holdSeconds: 0.5 })),
  },
};

const handsUnderShoulders = extendPose(PRONE, {
  y: 10.5,
  pitch: 82,
  arms: plantPalm(42, 25, { flare: 10 }),
  legs: plantKnee(-43.5, 9),
});
const cobraStretch: CatalogExercise = {
  id: 'cobra_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown', 'wristLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createStretchKeyframes(
      handsUnderShoulders,
      extendPose(handsUnderShoulders, { y: 11.5, pitch: 48, curl: -56, headNod: -8 }),
    ),
  },
};

const hipsLifted = extendPose(HIGH_PLANK, {
  x: -36,
  y: 80,
  pitch: 136,
  curl: -8,
  headNod: 14,
  legs: plantFoot(-86, 8, { heel: 22, bend: 2 }),
});
const downwardDog: CatalogExercise = {
  id: 'downward_dog',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown', 'wristLoad'],
  animation: {
    cameraYaw: 6,
    posterIndex: 1,
    keyframes: createStretchKeyframes(HIGH_PLANK, hipsLifted),
  },
};

export const SPINE_STRETCHES: CatalogExercise[] = [
  childsPose,
  puppyPose,
  catCow,
  cobraStretch,
  downwardDog,
];
