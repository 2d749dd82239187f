import {
  FOREARM_PLANK,
  HIGH_PLANK,
  aimLimb,
  extendPose,
  mirrorPose,
  plantFoot,
  plantPalm,
} from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { DOWNWARD_DOG } from '../common/poses';
import type { CatalogExercise } from '../types';
import { PUSH_UP_BOTTOM, PUSH_UP_TOP } from './poses';

const pikePushUp: CatalogExercise = {
  id: 'pike_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(PUSH_UP_TOP, {
          x: -9,
          y: 86,
          pitch: 138,
          headNod: 6,
          legs: plantFoot(-56, 8, { heel: 48, bend: 2 }),
        }),
      },
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          x: 14,
          y: 69,
          pitch: 143,
          headNod: 0,
          legs: plantFoot(-56, 8, { heel: 70, bend: 2 }),
        }),
        moveSeconds: 1.2,
      },
    ],
  },
};

const downwardDog = extendPose(DOWNWARD_DOG, { y: 78, pitch: 134, arms: PUSH_UP_TOP.leftArm });

const hinduPushUp: CatalogExercise = {
  id: 'hindu_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 3,
    keyframes: [
      { pose: downwardDog, moveSeconds: 1.3 },
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          x: -7,
          y: 49,
          pitch: 122,
          curl: -18,
          headNod: -24,
          legs: plantFoot(-86, 8, { heel: 55, bend: 2 }),
        }),
        moveSeconds: 0.8,
        holdSeconds: 0,
      },
      { pose: extendPose(PUSH_UP_BOTTOM, { y: 23, curl: -20 }), moveSeconds: 0.5, holdSeconds: 0 },
      {
        pose: extendPose(PUSH_UP_TOP, {
          x: 7,
          y: 23,
          pitch: 40,
          curl: -52,
          headNod: 0,
          legs: PUSH_UP_BOTTOM.leftLeg,
        }),
        moveSeconds: 0.7,
        holdSeconds: 0.3,
      },
    ],
  },
};

const pushUpToDownwardDog: CatalogExercise = {
  id: 'push_up_to_downward_dog',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 3,
    keyframes: [
      { pose: PUSH_UP_TOP },
      { pose: PUSH_UP_BOTTOM, moveSeconds: 0.9 },
      { pose: PUSH_UP_TOP, moveSeconds: 0.9, holdSeconds: 0.1 },
      { pose: downwardDog, holdSeconds: 0.5 },
    ],
  },
};

const sideReach = extendPose(PUSH_UP_TOP, {
  x: -3,
  y: 49,
  z: -13,
  pitch: 65,
  lean: -7,
  turn: 78,
  rightArm: aimLimb(0, { spread: 106, bend: 12, endAngle: -70 }),
  leftLeg: plantFoot(-86, 8, { heel: 70, edge: 65, bend: 2 }),
  rightLeg: plantFoot(-86, 8, { heel: 70, edge: 65 }),
});
const handLifted = {
  pose: extendPose(PUSH_UP_TOP, {
    y: 44,
    z: -4,
    turn: 16,
    rightArm: aimLimb(65, { spread: 20, bend: 55 }),
  }),
  moveSeconds: 0.3,
  holdSeconds: 0,
};

const tPushUp: CatalogExercise = {
  id: 't_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 20,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 4,
    keyframes: alternateSides([
      { pose: PUSH_UP_TOP, moveSeconds: 0.3, holdSeconds: 0.05 },
      { pose: PUSH_UP_BOTTOM, moveSeconds: 0.7, holdSeconds: 0.05 },
      { pose: PUSH_UP_TOP, moveSeconds: 0.7, holdSeconds: 0 },
      handLifted,
      { pose: sideReach, moveSeconds: 0.7, holdSeconds: 0.4 },
      { ...handLifted, moveSeconds: 0.7 },
    ]),
  },
};

const dolphinPushUp: CatalogExercise = {
  id: 'dolphin_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 12,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(FOREARM_PLANK, {
          x: -1,
          y: 57,
          pitch: 127,
          headNod: 0,
          legs: plantFoot(-68, 8, { heel: 30, bend: 2 }),
        }),
        moveSeconds: 1.1,
      },
      {
        pose: extendPose(FOREARM_PLANK, {
          x: 22,
          y: 32,
          pitch: 95,
          headNod: -14,
          legs: plantFoot(-68, 8, { heel: 78, bend: 2 }),
        }),
        moveSeconds: 1.1,
      },
    ],
  },
};

const oneHandPlanted = extendPose(FOREARM_PLANK, {
  y: 31,
  pitch: 81,
  twist: 20,
  rightArm: plantPalm(38, 20, { flare: 20 }),
});

const plankUpDown: CatalogExercise = {
  id: 'plank_up_down',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 34,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: FOREARM_PLANK, moveSeconds: 0.55 },
      { pose: oneHandPlanted, moveSeconds: 0.55, holdSeconds: 0.05 },
      {
        pose: extendPose(HIGH_PLANK, { arms: plantPalm(38, 20, { flare: 20, bend: 4 }) }),
        moveSeconds: 0.65,
      },
      { pose: mirrorPose(oneHandPlanted), moveSeconds: 0.65, holdSeconds: 0.05 },
    ]),
  },
};

export const PUSH_UP_FLOWS: CatalogExercise[] = [
  pikePushUp,
  hinduPushUp,
  pushUpToDownwardDog,
  tPushUp,
  dolphinPushUp,
  plankUpDown,
];
