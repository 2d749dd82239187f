import { QUADRUPED, SIDE_LYING, aimLimb, extendPose, plantPalm } from '@repless/figure';
import { createKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

const armRaised = extendPose(QUADRUPED, {
  pitch: 72,
  twist: 64,
  headTurn: 25,
  leftArm: plantPalm(47, 14, { bend: 6 }),
  rightArm: aimLimb(202, { spread: 64 }),
});
const handAtChest = extendPose(armRaised, {
  pitch: 84,
  twist: 0,
  headTurn: 0,
  leftArm: plantPalm(47, 14),
  rightArm: aimLimb(66, { spread: 19, bend: 82, rotation: -90 }),
});
const armThreaded = extendPose(armRaised, {
  pitch: 114,
  twist: -62,
  headNod: -4,
  headTurn: -25,
  leftArm: plantPalm(47, 14, { flare: 30 }),
  rightArm: plantPalm(30, -38, { turn: -90 }),
});
const threadTheNeedle: CatalogExercise = {
  id: 'thread_the_needle',
  pattern: 'reach',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['upperBack', 'cooldown', 'kneeLoad', 'wristLoad'],
  animation: {
    cameraYaw: 134,
    posterIndex: 2,
    keyframes: [
      { pose: armRaised, moveSeconds: 1.2, holdSeconds: 0.5 },
      { pose: handAtChest, moveSeconds: 1.2, holdSeconds: 0 },
      { pose: armThreaded, moveSeconds: 1.2, holdSeconds: 1.5 },
      { pose: handAtChest, moveSeconds: 1.2, holdSeconds: 0 },
    ],
  },
};

const bookClosed = extendPose(SIDE_LYING, {
  y: 16,
  pitch: 88,
  turn: 90,
  sideBend: 0,
  leftArm: plantPalm(44, -53, { turn: -90 }),
  rightArm: aimLimb(89, { spread: -21 }),
  leftLeg: aimLimb(84, { spread: 1, bend: 109, rotation: 2 }),
  rightLeg: aimLimb(84, { spread: -4, bend: 108, rotation: 2 }),
});
const bookHalfOpen = extendPose(bookClosed, {
  z: -2,
  lean: -3,
  twist: 25,
  headTurn: 25,
  rightArm: aimLimb(95, { spread: 65 }),
});
const bookOpen = extendPose(bookClosed, {
  z: -5,
  lean: -8,
  twist: 66,
  headNod: 22,
  headTurn: 30,
  rightArm: aimLimb(92, { spread: 106 }),
});
const openBook: CatalogExercise = {
  id: 'open_book',
  pattern: 'reach',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['upperBack', 'cooldown'],
  animation: {
    cameraYaw: 44,
    cameraPitch: 30,
    posterIndex: 1,
    keyframes: [
      { pose: bookClosed, moveSeconds: 1.2, holdSeconds: 0.4 },
      { pose: bookHalfOpen, moveSeconds: 1.2, holdSeconds: 0 },
      { pose: bookOpen, moveSeconds: 1.2, holdSeconds: 1.2 },
      { pose: bookHalfOpen, moveSeconds: 1.2, holdSeconds: 0 },
    ],
  },
};

const elbowDown = extendPose(QUADRUPED, {
  pitch: 86,
  twist: -24,
  leftArm: plantPalm(47, 14, { bend: 8 }),
  rightArm: aimLimb(128, { spread: 34, bend: 138, rotation: -30 }),
});
const elbowUp = extendPose(elbowDown, {
  pitch: 72,
  twist: 62,
  headTurn: 15,
  rightArm: aimLimb(165, { spread: 58, bend: 138, rotation: -84 }),
});
const allFoursSpineRotation: CatalogExercise = {
  id: 'all_fours_spine_rotation',
  pattern: 'reach',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['upperBack', 'warmup', 'kneeLoad', 'wristLoad'],
  animation: {
    cameraYaw: 24,
    posterIndex: 1,
    keyframes: createKeyframes([elbowDown, elbowUp], { moveSeconds: 1.5, holdSeconds: 0.4 }),
  },
};

export const ROTATION_EXERCISES: CatalogExercise[] = [
  threadTheNeedle,
  openBook,
  allFoursSpineRotation,
];
