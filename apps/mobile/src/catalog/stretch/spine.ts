import { HIGH_PLANK, PRONE, QUADRUPED, extendPose, plantKnee, plantPalm } from '@repless/figure';
import { createHoldKeyframes, createKeyframes } from '../common/keyframes';
import { DOWNWARD_DOG } from '../common/poses';
import type { CatalogExercise } from '../types';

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
    keyframes: createHoldKeyframes(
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
    keyframes: createHoldKeyframes(QUADRUPED, chestLowered),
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
    keyframes: createKeyframes(
      [
        extendPose(QUADRUPED, { curl: -62, headNod: -26 }),
        extendPose(QUADRUPED, { curl: 76, headNod: 14 }),
      ],
      { moveSeconds: 1.8, holdSeconds: 0.5 },
    ),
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
    keyframes: createHoldKeyframes(
      handsUnderShoulders,
      extendPose(handsUnderShoulders, { y: 11.5, pitch: 48, curl: -56, headNod: -8 }),
    ),
  },
};

const downwardDog: CatalogExercise = {
  id: 'downward_dog',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 6,
    posterIndex: 1,
    keyframes: createHoldKeyframes(HIGH_PLANK, DOWNWARD_DOG),
  },
};

export const SPINE_STRETCHES: CatalogExercise[] = [
  childsPose,
  puppyPose,
  catCow,
  cobraStretch,
  downwardDog,
];
