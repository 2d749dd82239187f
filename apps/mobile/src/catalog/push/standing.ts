import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { FISTS_AT_CHIN } from '../common/poses';
import type { CatalogExercise } from '../types';

const standingPalmPress: CatalogExercise = {
  id: 'standing_palm_press',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 34,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(STANDING, { arms: reachTo(22, -10, 4, 60) }),
        moveSeconds: 1.4,
        holdSeconds: 0.5,
      },
      {
        pose: extendPose(STANDING, { arms: reachTo(50, -6, 3, 60) }),
        moveSeconds: 1.4,
        holdSeconds: 0.4,
      },
    ],
  },
};

const standingShoulderPress: CatalogExercise = {
  id: 'standing_shoulder_press',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 80,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(STANDING, {
          grip: 1,
          arms: aimLimb(0, { spread: 72, rotation: 85, bend: 105 }),
        }),
      },
      {
        pose: extendPose(STANDING, {
          grip: 1,
          arms: aimLimb(0, { spread: 164, rotation: 85, bend: 12 }),
        }),
      },
    ],
  },
};

const boxingStance = extendPose(STANDING, {
  y: 88,
  pitch: 6,
  turn: 20,
  headTurn: -20,
  grip: 1,
  arms: FISTS_AT_CHIN,
  leftLeg: plantFoot(34, 12),
  rightLeg: plantFoot(-18, 18, { turn: 30, heel: 15, flare: 10 }),
});
const straightPunch = reachTo(49, 7, 30, 20);

const jabCross: CatalogExercise = {
  id: 'jab_cross',
  pattern: 'push',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['cardio'],
  animation: {
    cameraYaw: 22,
    posterIndex: 3,
    keyframes: [
      { pose: boxingStance, moveSeconds: 0.35, holdSeconds: 0.3 },
      {
        pose: extendPose(boxingStance, { x: 3, twist: 14, headTurn: -34, leftArm: straightPunch }),
        moveSeconds: 0.28,
        holdSeconds: 0.08,
      },
      { pose: boxingStance, moveSeconds: 0.28, holdSeconds: 0 },
      {
        pose: extendPose(boxingStance, {
          x: 7,
          pitch: 9,
          turn: -8,
          twist: -24,
          headTurn: 30,
          rightArm: straightPunch,
          rightLeg: plantFoot(-18, 18, { heel: 42 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0.1,
      },
    ],
  },
};

const squareGuard = extendPose(STANDING, {
  x: -3,
  y: 88,
  pitch: 6,
  grip: 1,
  arms: FISTS_AT_CHIN,
  legs: plantFoot(10, 24, { turn: 12, flare: 10 }),
});

const uppercuts: CatalogExercise = {
  id: 'uppercuts',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cardio'],
  animation: {
    cameraYaw: 34,
    posterIndex: 1,
    keyframes: alternateSides([
      {
        pose: extendPose(squareGuard, {
          x: -8,
          y: 81,
          pitch: 14,
          twist: 18,
          headTurn: -16,
          rightArm: reachTo(24, -24, 17),
        }),
        moveSeconds: 0.45,
        holdSeconds: 0,
      },
      {
        pose: extendPose(squareGuard, {
          y: 91,
          pitch: 0,
          turn: -10,
          twist: -20,
          headTurn: 26,
          rightArm: reachTo(34, 19, 20),
          rightLeg: plantFoot(10, 24, { heel: 25 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0.12,
      },
    ]),
  },
};

const hooks: CatalogExercise = {
  id: 'hooks',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cardio'],
  animation: {
    cameraYaw: 82,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: squareGuard, moveSeconds: 0.35, holdSeconds: 0.1 },
      {
        pose: extendPose(squareGuard, {
          twist: 10,
          headTurn: -10,
          rightArm: aimLimb(92, { spread: 84, bend: 92, rotation: -62 }),
        }),
        moveSeconds: 0.28,
        holdSeconds: 0,
      },
      {
        pose: extendPose(squareGuard, {
          turn: -12,
          twist: -14,
          headTurn: 22,
          rightArm: aimLimb(104, { spread: 58, bend: 100, rotation: -72 }),
          rightLeg: plantFoot(10, 24, { turn: -15, heel: 28 }),
        }),
        moveSeconds: 0.22,
        holdSeconds: 0.12,
      },
    ]),
  },
};

export const STANDING_PUSHES: CatalogExercise[] = [
  standingPalmPress,
  standingShoulderPress,
  jabCross,
  uppercuts,
  hooks,
];
