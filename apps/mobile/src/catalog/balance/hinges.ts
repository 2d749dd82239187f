import { QUADRUPED, STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { LEFT_STANCE } from '../common/poses';
import type { CatalogExercise } from '../types';
import { KNEE_LIFTED } from './poses';

const SOFT_LEFT_LEG = plantFoot(10, 11, { turn: 8, bend: 20 });

const singleLegDeadlift: CatalogExercise = {
  id: 'single_leg_deadlift',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: STANDING, moveSeconds: 1.4 },
      {
        pose: extendPose(LEFT_STANCE, {
          x: -12,
          pitch: 78,
          headNod: -10,
          arms: aimLimb(80),
          leftLeg: SOFT_LEFT_LEG,
          rightLeg: aimLimb(-4, { bend: 3 }),
        }),
        moveSeconds: 1.4,
      },
    ],
  },
};

const kickstand = extendPose(STANDING, {
  x: -5,
  y: 93,
  z: 4,
  arms: aimLimb(8, { spread: 4 }),
  leftLeg: plantFoot(-32, 11, { heel: 52 }),
  rightLeg: plantFoot(10, 11, { bend: 12 }),
});

const kickstandDeadlift: CatalogExercise = {
  id: 'kickstand_deadlift',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: [
      { pose: kickstand, moveSeconds: 1.3 },
      {
        pose: extendPose(kickstand, {
          x: -24,
          y: 89,
          pitch: 72,
          curl: -6,
          headNod: -6,
          arms: aimLimb(56),
          rightLeg: plantFoot(10, 11, { bend: 26 }),
        }),
        moveSeconds: 1.3,
      },
    ],
  },
};

const airplane = extendPose(LEFT_STANCE, {
  x: -8,
  y: 91,
  pitch: 74,
  turn: -14,
  headNod: -8,
  arms: aimLimb(0, { spread: 88, endAngle: 0 }),
  leftLeg: SOFT_LEFT_LEG,
  rightLeg: aimLimb(-6, { bend: 3 }),
});

const hipAirplane: CatalogExercise = {
  id: 'hip_airplane',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 20,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 38,
    posterIndex: 1,
    keyframes: [
      { pose: airplane, moveSeconds: 1.7, holdSeconds: 0.4 },
      { pose: extendPose(airplane, { y: 98, turn: 42 }), moveSeconds: 1.7, holdSeconds: 0.4 },
    ],
  },
};

const standingBirdDog: CatalogExercise = {
  id: 'standing_bird_dog',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(KNEE_LIFTED, {
          leftArm: aimLimb(30, { bend: 95 }),
          rightArm: aimLimb(-20, { spread: 10, bend: 30 }),
        }),
        moveSeconds: 1.3,
      },
      {
        pose: extendPose(LEFT_STANCE, {
          x: -5,
          pitch: 48,
          leftArm: aimLimb(170),
          rightArm: aimLimb(-18, { spread: 12 }),
          leftLeg: SOFT_LEFT_LEG,
          rightLeg: aimLimb(-8, { bend: 3, endAngle: 35 }),
        }),
        moveSeconds: 1.3,
        holdSeconds: 0.7,
      },
    ],
  },
};

const birdDog: CatalogExercise = {
  id: 'bird_dog',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: QUADRUPED },
      {
        pose: extendPose(QUADRUPED, {
          leftArm: aimLimb(172, { endAngle: 60 }),
          rightLeg: aimLimb(-12, { bend: 2, endAngle: 35 }),
        }),
        holdSeconds: 0.7,
      },
    ]),
  },
};

export const HINGES: CatalogExercise[] = [
  singleLegDeadlift,
  kickstandDeadlift,
  hipAirplane,
  standingBirdDog,
  birdDog,
];
