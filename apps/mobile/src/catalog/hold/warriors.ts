import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

const warriorOneStance = extendPose(STANDING, {
  y: 85,
  leftLeg: plantFoot(-40, 20, { turn: 55, bend: 4, flare: 25 }),
  rightLeg: plantFoot(68, 11),
});

const warriorOne: CatalogExercise = {
  id: 'warrior_one',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 26,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(warriorOneStance, { x: 1, y: 80 }),
      extendPose(warriorOneStance, {
        x: 14,
        y: 67,
        pitch: 6,
        curl: -16,
        headNod: -6,
        arms: aimLimb(180, { spread: 12 }),
      }),
    ),
  },
};

const ARMS_WIDE = aimLimb(0, { spread: 90, bend: 2, endAngle: 0 });

/** Chest facing +z, left foot pointing along +x. */
const wideStance = extendPose(STANDING, {
  y: 79,
  turn: 62,
  twist: 28,
  arms: ARMS_WIDE,
  leftLeg: plantFoot(73, 2, { flare: 50 }),
  rightLeg: plantFoot(-55, 14, { turn: 80, bend: 3 }),
});
const warriorTwoHeld = extendPose(wideStance, { x: 13, y: 66, headTurn: -75 });

const warriorTwo: CatalogExercise = {
  id: 'warrior_two',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 4,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(wideStance, { arms: aimLimb(0, { spread: 16 }) }),
      warriorTwoHeld,
    ),
  },
};

const reverseWarrior: CatalogExercise = {
  id: 'reverse_warrior',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 4,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      warriorTwoHeld,
      extendPose(warriorTwoHeld, {
        pitch: -10,
        sideBend: 28,
        headTurn: -45,
        leftArm: aimLimb(0, { spread: 168, rotation: 90, bend: 14, endAngle: 0 }),
        rightArm: aimLimb(0, { spread: 58, endAngle: 0 }),
      }),
    ),
  },
};

const triangleStance = extendPose(wideStance, {
  y: 84,
  leftLeg: plantFoot(60, 2, { bend: 4 }),
  rightLeg: plantFoot(-46, 14, { turn: 80, bend: 3 }),
});

const trianglePose: CatalogExercise = {
  id: 'triangle_pose',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 4,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      triangleStance,
      extendPose(triangleStance, {
        x: -7,
        y: 81,
        pitch: 68,
        sideBend: -14,
        headTurn: 20,
        leftArm: aimLimb(6, { spread: 80, endAngle: -40 }),
        rightArm: aimLimb(0, { spread: 98, endAngle: -70 }),
      }),
    ),
  },
};

const extendedSideAngle: CatalogExercise = {
  id: 'extended_side_angle',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 4,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      warriorTwoHeld,
      extendPose(warriorTwoHeld, {
        x: 11,
        y: 64,
        pitch: 46,
        headTurn: 10,
        leftArm: aimLimb(0, { spread: 48, bend: 85, rotation: -25 }),
        rightArm: aimLimb(0, { spread: 176, rotation: 90, endAngle: 0 }),
        leftLeg: plantFoot(73, 2, { flare: 5 }),
      }),
    ),
  },
};

export const WARRIORS: CatalogExercise[] = [
  warriorOne,
  warriorTwo,
  reverseWarrior,
  trianglePose,
  extendedSideAngle,
];
