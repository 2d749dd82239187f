/** Named starting poses. Exercises override only the fields that differ. */
import { aimLimb, plantFoot, plantForearm, plantKnee, plantPalm } from './limbBuilders';
import { extendPose } from './poseBuilders';
import type { Pose } from './types';

export const STANDING: Pose = {
  origin: 'pelvis',
  x: 0,
  y: 95,
  z: 0,
  pitch: 0,
  lean: 0,
  turn: 0,
  curl: 0,
  sideBend: 0,
  twist: 0,
  protraction: 0,
  headNod: 0,
  headTurn: 0,
  grip: 0,
  leftArm: aimLimb(-3, { spread: 8, bend: 16 }),
  rightArm: aimLimb(-3, { spread: 8, bend: 16 }),
  leftLeg: plantFoot(10, 11, { turn: 8, bend: 5 }),
  rightLeg: plantFoot(10, 11, { turn: 8, bend: 5 }),
};

export const HIGH_PLANK = extendPose(STANDING, {
  y: 42,
  pitch: 71,
  headNod: -6,
  arms: plantPalm(42, 20, { bend: 4 }),
  legs: plantFoot(-86, 8, { heel: 72, bend: 2 }),
});

export const FOREARM_PLANK = extendPose(HIGH_PLANK, {
  y: 27,
  x: 2,
  pitch: 83,
  arms: plantForearm(47, 15),
});

export const QUADRUPED = extendPose(STANDING, {
  y: 49,
  pitch: 80,
  headNod: -4,
  arms: plantPalm(47, 17, { bend: 4 }),
  legs: plantKnee(0, 9),
});

/** Lying on the back with the knees bent, head toward -x. */
export const SUPINE = extendPose(STANDING, {
  origin: 'shoulders',
  x: -46,
  y: 9.5,
  pitch: -92,
  headNod: 4,
  arms: plantPalm(6, 24, { flare: 80 }),
  legs: plantFoot(57, 11),
});

export const PRONE = extendPose(STANDING, {
  y: 9.5,
  pitch: 85,
  headNod: -14,
  arms: plantForearm(68, 28, { turn: -20 }),
  legs: aimLimb(-3, { spread: 2, bend: 4, endAngle: 68 }),
});

export const SEATED = extendPose(STANDING, {
  y: 10,
  pitch: -8,
  arms: aimLimb(25, { spread: 12, bend: 45 }),
  legs: plantFoot(74, 10),
});

/** Left foot in front, right knee on the floor. */
export const HALF_KNEELING = extendPose(STANDING, {
  y: 49,
  leftLeg: plantFoot(56, 10),
  rightLeg: plantKnee(-3, 9, { heel: 85 }),
});

/** Lying on the left side, propped on the forearm, facing +z. */
export const SIDE_LYING = extendPose(STANDING, {
  y: 17,
  pitch: 76,
  turn: 90,
  sideBend: 28,
  leftArm: plantForearm(47, 0, { turn: -65 }),
  rightArm: aimLimb(0, { spread: 30, bend: 22, rotation: -70, endAngle: -60 }),
  leftLeg: plantFoot(-92, -12, { heel: 88, edge: 90 }),
  rightLeg: plantFoot(-92, 12, { heel: 88, edge: 90, height: 9 }),
});
