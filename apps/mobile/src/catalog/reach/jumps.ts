import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { createAlternatingKeyframes, createKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { aimArmSideways } from './poses';

const JACK_TIMING = { moveSeconds: 0.42, holdSeconds: 0.05, jumpHeight: 8 };
const jackClosed = extendPose(STANDING, {
  arms: aimLimb(0, { spread: 10, rotation: 60, bend: 8 }),
  legs: plantFoot(10, 8, { turn: 10, bend: 14 }),
});
const jackOpen = extendPose(STANDING, {
  y: 88,
  arms: aimArmSideways(150, 24),
  legs: plantFoot(10, 45, { turn: 30, bend: 12, flare: 40 }),
});
const jumpingJack: CatalogExercise = {
  id: 'jumping_jack',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 90,
    posterIndex: 1,
    keyframes: createKeyframes([jackClosed, jackOpen], JACK_TIMING),
  },
};

const footTappedOut = extendPose(jackClosed, {
  y: 90,
  z: -3,
  arms: aimArmSideways(150, 24),
  leftLeg: plantFoot(10, 8, { turn: 10, bend: 26 }),
  rightLeg: plantFoot(10, 58, { turn: 25, heel: 35 }),
});
const stepJack: CatalogExercise = {
  id: 'step_jack',
  pattern: 'reach',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cardio'],
  animation: {
    cameraYaw: 90,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([jackClosed, footTappedOut], {
      moveSeconds: 0.6,
      holdSeconds: 0.05,
    }),
  },
};

const sealJack: CatalogExercise = {
  id: 'seal_jack',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 60,
    posterIndex: 1,
    keyframes: createKeyframes(
      [
        extendPose(jackClosed, { arms: aimLimb(88, { spread: -12, endAngle: 0 }) }),
        extendPose(jackOpen, { arms: aimLimb(88, { spread: 88, endAngle: 0 }) }),
      ],
      JACK_TIMING,
    ),
  },
};

const crouch = extendPose(STANDING, {
  x: -20,
  y: 62,
  pitch: 36,
  headNod: -22,
  arms: aimLimb(40, { spread: 2, bend: 10 }),
  legs: plantFoot(10, 11, { turn: 8 }),
});
const starInFlight = extendPose(STANDING, {
  y: 118,
  arms: aimArmSideways(130),
  legs: plantFoot(10, 62, { height: 30, turn: 40, heel: 40, bend: 4 }),
});
const starJump: CatalogExercise = {
  id: 'star_jump',
  pattern: 'reach',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 76,
    posterIndex: 1,
    keyframes: [
      { pose: crouch, moveSeconds: 0.55, holdSeconds: 0.45, jumpHeight: 2 },
      { pose: starInFlight, moveSeconds: 0.5, holdSeconds: 0.03, jumpHeight: 2 },
    ],
  },
};

const onForefeet = extendPose(STANDING, {
  y: 96,
  grip: 1,
  arms: aimLimb(-8, { spread: 8, bend: 90 }),
  legs: plantFoot(10, 8, { heel: 16, bend: 24 }),
});
const hopPeak = extendPose(onForefeet, {
  y: 112,
  arms: aimLimb(8, { spread: 8, bend: 95 }),
  legs: plantFoot(10, 8, { height: 11, heel: 48, bend: 4 }),
});
const pogoHops: CatalogExercise = {
  id: 'pogo_hops',
  pattern: 'reach',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 24,
    posterIndex: 1,
    keyframes: createKeyframes([onForefeet, hopPeak], {
      moveSeconds: 0.22,
      holdSeconds: 0.02,
      jumpHeight: 1,
    }),
  },
};

export const JUMP_EXERCISES: CatalogExercise[] = [
  jumpingJack,
  stepJack,
  sealJack,
  starJump,
  pogoHops,
];
