import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import type { CatalogExercise } from '../types';
import { PUSH_UP_BOTTOM, PUSH_UP_TOP } from './poses';

const upright = extendPose(STANDING, { x: -10, legs: plantFoot(0, 11, { turn: 8, bend: 5 }) });
const crouch = extendPose(PUSH_UP_BOTTOM, {
  x: -15,
  y: 44,
  pitch: 80,
  curl: 20,
  headNod: -24,
  legs: plantFoot(0, 11, { turn: 8, heel: 42, flare: 10 }),
});
const plank = extendPose(PUSH_UP_TOP, { legs: plantFoot(-86, 11, { heel: 72, bend: 2 }) });
const feetInFlight = extendPose(crouch, {
  x: -4,
  y: 72,
  pitch: 112,
  curl: 10,
  legs: plantFoot(-46, 11, { heel: 88, height: 22 }),
});
const reachingDown = extendPose(crouch, {
  x: -26,
  y: 52,
  pitch: 70,
  arms: aimLimb(72, { spread: 12, bend: 62, endAngle: 80 }),
  legs: plantFoot(0, 11, { turn: 8, heel: 12, flare: 10 }),
});
const descent = { pose: reachingDown, moveSeconds: 0.5, holdSeconds: 0 };
const ascent = { ...descent, moveSeconds: 0.2 };
const jumpBack = [
  descent,
  { pose: crouch, moveSeconds: 0.2, holdSeconds: 0.05 },
  { pose: feetInFlight, moveSeconds: 0.28, holdSeconds: 0 },
  { pose: plank, moveSeconds: 0.28, holdSeconds: 0.15 },
];
const jumpIn = [
  { pose: feetInFlight, moveSeconds: 0.28, holdSeconds: 0 },
  { pose: crouch, moveSeconds: 0.28, holdSeconds: 0.1 },
  ascent,
];

const burpee: CatalogExercise = {
  id: 'burpee',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['jumping', 'wristLoad', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 16,
    posterIndex: 3,
    keyframes: [
      {
        pose: extendPose(upright, {
          x: -16,
          y: 86,
          pitch: 12,
          arms: aimLimb(45, { bend: 25 }),
          legs: plantFoot(0, 11, { turn: 8 }),
        }),
        moveSeconds: 0.32,
        holdSeconds: 0,
      },
      ...jumpBack,
      {
        pose: extendPose(PUSH_UP_BOTTOM, { legs: plantFoot(-86, 11, { heel: 82, bend: 2 }) }),
        moveSeconds: 0.55,
        holdSeconds: 0.05,
      },
      { pose: plank, moveSeconds: 0.55, holdSeconds: 0.05 },
      ...jumpIn,
      {
        pose: extendPose(upright, {
          x: -14,
          y: 88,
          pitch: 14,
          arms: aimLimb(90),
          legs: plantFoot(0, 11, { turn: 8, heel: 10 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0,
      },
      {
        pose: extendPose(upright, {
          x: -6,
          y: 122,
          arms: aimLimb(168, { spread: 16 }),
          legs: plantFoot(0, 11, { turn: 8, heel: 45, height: 22 }),
        }),
        moveSeconds: 0.28,
        holdSeconds: 0,
      },
    ],
  },
};

const oneFootBack = extendPose(crouch, {
  x: -8,
  y: 55,
  pitch: 89,
  curl: 10,
  rightLeg: plantFoot(-86, 11, { heel: 66 }),
});
const passingFoot = plantFoot(-44, 11, { heel: 88, height: 12 });
const firstFootPassing = {
  pose: extendPose(crouch, { x: -8, y: 64, pitch: 101, curl: 12, rightLeg: passingFoot }),
  moveSeconds: 0.35,
  holdSeconds: 0,
};
const secondFootPassing = {
  ...firstFootPassing,
  pose: extendPose(oneFootBack, { y: 60, pitch: 96, leftLeg: passingFoot }),
};

const stepBackBurpee: CatalogExercise = {
  id: 'step_back_burpee',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 20,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 16,
    posterIndex: 4,
    keyframes: [
      { pose: extendPose(upright, { arms: aimLimb(168, { spread: 14 }) }), holdSeconds: 0.3 },
      { ...descent, moveSeconds: 1 },
      { pose: crouch, moveSeconds: 0.25 },
      firstFootPassing,
      { pose: oneFootBack, moveSeconds: 0.35, holdSeconds: 0.05 },
      secondFootPassing,
      { pose: plank, moveSeconds: 0.35, holdSeconds: 0.3 },
      secondFootPassing,
      { pose: oneFootBack, moveSeconds: 0.35, holdSeconds: 0.05 },
      firstFootPassing,
      { pose: crouch, moveSeconds: 0.35 },
      ascent,
    ],
  },
};

const squatThrust: CatalogExercise = {
  id: 'squat_thrust',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['jumping', 'wristLoad', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 16,
    posterIndex: 2,
    keyframes: [{ pose: upright, moveSeconds: 0.55 }, ...jumpBack, ...jumpIn],
  },
};

export const BURPEES: CatalogExercise[] = [burpee, stepBackBurpee, squatThrust];
