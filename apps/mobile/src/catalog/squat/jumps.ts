import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { SQUAT_BOTTOM } from '../common/poses';
import type { CatalogExercise } from '../types';

const armsBack = aimLimb(-35, { spread: 12, bend: 15 });
const jumpLanding = extendPose(SQUAT_BOTTOM, {
  x: -8,
  y: 86,
  pitch: 12,
  headNod: -6,
  arms: aimLimb(60, { spread: 10, bend: 30 }),
});

const jumpSquat: CatalogExercise = {
  id: 'jump_squat',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 26,
    posterIndex: 2,
    keyframes: [
      { pose: extendPose(SQUAT_BOTTOM, { y: 54, arms: armsBack }), moveSeconds: 0.5 },
      { pose: jumpLanding, moveSeconds: 0.3, holdSeconds: 0 },
      {
        pose: extendPose(STANDING, {
          x: 3,
          y: 117,
          arms: aimLimb(150, { spread: 14, bend: 15 }),
          legs: plantFoot(10, 18, { turn: 14, heel: 45, height: 16 }),
        }),
        moveSeconds: 0.28,
        holdSeconds: 0,
      },
      { pose: jumpLanding, moveSeconds: 0.28, holdSeconds: 0 },
    ],
  },
};

const popTiming = { moveSeconds: 0.55, holdSeconds: 0.1, jumpHeight: 10 };

const popSquat: CatalogExercise = {
  id: 'pop_squat',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 58,
    posterIndex: 1,
    keyframes: alternateSides([
      {
        pose: extendPose(STANDING, {
          y: 93,
          arms: aimLimb(5, { spread: 10, bend: 70 }),
          legs: plantFoot(10, 8, { turn: 8 }),
        }),
        ...popTiming,
      },
      {
        pose: extendPose(SQUAT_BOTTOM, {
          y: 47,
          pitch: 48,
          twist: -16,
          headNod: -30,
          rightArm: aimLimb(52, { spread: -2 }),
          leftArm: aimLimb(-25, { spread: 30, bend: 20 }),
          legs: plantFoot(10, 36, { turn: 25, flare: 28 }),
        }),
        ...popTiming,
      },
    ]),
  },
};

const tuckLanding = extendPose(jumpLanding, { legs: plantFoot(10, 11, { turn: 8 }) });

const tuckJump: CatalogExercise = {
  id: 'tuck_jump',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 20,
    posterIndex: 2,
    keyframes: [
      {
        pose: extendPose(tuckLanding, { x: -19, y: 68, pitch: 34, headNod: -20, arms: armsBack }),
        moveSeconds: 0.4,
        holdSeconds: 0.3,
      },
      { pose: tuckLanding, moveSeconds: 0.25, holdSeconds: 0 },
      {
        pose: extendPose(tuckLanding, {
          y: 122,
          arms: aimLimb(60, { spread: 22, bend: 45, endAngle: 80 }),
          legs: plantFoot(10, 11, { turn: 8, heel: 35, height: 76 }),
        }),
        moveSeconds: 0.36,
        holdSeconds: 0,
      },
      { pose: tuckLanding, moveSeconds: 0.36, holdSeconds: 0 },
    ],
  },
};

const frogCrouch = extendPose(SQUAT_BOTTOM, {
  x: -21,
  y: 40,
  pitch: 48,
  curl: 0,
  headNod: -32,
  arms: aimLimb(55, { spread: -6 }),
  legs: plantFoot(10, 32, { turn: 35, flare: 38 }),
});
const frogLanding = extendPose(frogCrouch, {
  x: -7,
  y: 82,
  pitch: 14,
  headNod: -8,
  arms: aimLimb(80, { spread: 12, bend: 20 }),
});

const frogJump: CatalogExercise = {
  id: 'frog_jump',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 62,
    posterIndex: 0,
    keyframes: [
      { pose: frogCrouch, moveSeconds: 0.55, holdSeconds: 0.25 },
      { pose: frogLanding, moveSeconds: 0.35, holdSeconds: 0 },
      {
        pose: extendPose(STANDING, {
          y: 118,
          arms: aimLimb(165, { spread: 20 }),
          legs: plantFoot(10, 32, { turn: 35, heel: 45, flare: 45, height: 28 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0,
      },
      { pose: frogLanding, moveSeconds: 0.3, holdSeconds: 0 },
    ],
  },
};

const broadLanding = extendPose(SQUAT_BOTTOM, {
  x: 78,
  y: 60,
  legs: plantFoot(110, 11, { turn: 8 }),
});

const broadJump: CatalogExercise = {
  id: 'broad_jump',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 12,
    posterIndex: 2,
    keyframes: [
      { pose: STANDING, moveSeconds: 0.55 },
      {
        pose: extendPose(tuckLanding, { x: -20, y: 66, pitch: 48, headNod: -28, arms: armsBack }),
        moveSeconds: 0.6,
      },
      {
        pose: extendPose(STANDING, {
          x: 11,
          y: 99,
          pitch: 22,
          headNod: -14,
          arms: aimLimb(135, { spread: 10 }),
          legs: plantFoot(10, 11, { turn: 8, heel: 50 }),
        }),
        moveSeconds: 0.48,
        holdSeconds: 0,
      },
      { pose: broadLanding, moveSeconds: 0.5, holdSeconds: 0.3, jumpHeight: 30 },
      {
        pose: extendPose(STANDING, { x: 100, legs: plantFoot(110, 11, { turn: 8, bend: 5 }) }),
        moveSeconds: 0.6,
      },
      {
        pose: extendPose(STANDING, {
          x: 74,
          y: 90,
          leftLeg: plantFoot(110, 11, { turn: 8 }),
          rightLeg: plantFoot(60, 11, { turn: 8 }),
        }),
        moveSeconds: 0.55,
        holdSeconds: 0,
      },
      {
        pose: extendPose(STANDING, {
          x: 24,
          y: 90,
          leftLeg: plantFoot(10, 11, { turn: 8 }),
          rightLeg: plantFoot(60, 11, { turn: 8 }),
        }),
        moveSeconds: 0.7,
        holdSeconds: 0,
      },
    ],
  },
};

const lungeLanding = extendPose(STANDING, {
  y: 58,
  pitch: 8,
  grip: 1,
  leftArm: aimLimb(35, { bend: 95 }),
  rightArm: aimLimb(-45, { bend: 75 }),
  rightLeg: plantFoot(50, 11),
  leftLeg: plantFoot(-52, 11, { heel: 72 }),
});
const lungeTakeoff = extendPose(lungeLanding, {
  y: 88,
  pitch: 3,
  leftArm: aimLimb(60, { bend: 90 }),
  rightArm: aimLimb(-55, { bend: 70 }),
  rightLeg: plantFoot(50, 11, { heel: 28 }),
  leftLeg: plantFoot(-52, 11, { heel: 66 }),
});

const jumpingLunge: CatalogExercise = {
  id: 'jumping_lunge',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 14,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: lungeTakeoff, moveSeconds: 0.45, holdSeconds: 0, jumpHeight: 22 },
      { pose: lungeLanding, moveSeconds: 0.35, holdSeconds: 0.1 },
      { pose: lungeTakeoff, moveSeconds: 0.3, holdSeconds: 0 },
    ]),
  },
};

export const JUMPS: CatalogExercise[] = [
  jumpSquat,
  popSquat,
  tuckJump,
  frogJump,
  broadJump,
  jumpingLunge,
];
