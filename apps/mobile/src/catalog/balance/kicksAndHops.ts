import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { alternateSides, createRoundTripKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

const guard = extendPose(STANDING, {
  grip: 1,
  arms: aimLimb(32, { spread: 14, bend: 128, rotation: -16 }),
});
const frontKickChamber = {
  pose: extendPose(guard, { z: -7, pitch: -4, rightLeg: aimLimb(92, { bend: 115 }) }),
  moveSeconds: 0.35,
  holdSeconds: 0,
};

const frontKick: CatalogExercise = {
  id: 'front_kick',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cardio'],
  animation: {
    cameraYaw: 18,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: guard, moveSeconds: 0.4 },
      frontKickChamber,
      {
        pose: extendPose(guard, {
          z: -7,
          pitch: -14,
          headNod: 12,
          rightLeg: aimLimb(76, { bend: 10, endAngle: 10 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0.1,
      },
      frontKickChamber,
    ]),
  },
};

const sideKickStance = extendPose(guard, {
  y: 94,
  legs: plantFoot(10, 16, { turn: 35, bend: 14, flare: 25 }),
});
const sideKickChamber = {
  pose: extendPose(sideKickStance, {
    z: -8,
    lean: -14,
    headTurn: 45,
    rightLeg: aimLimb(92, { spread: 36, bend: 108, rotation: 10 }),
  }),
  moveSeconds: 0.4,
  holdSeconds: 0,
};

const sideKick: CatalogExercise = {
  id: 'side_kick',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['cardio'],
  animation: {
    cameraYaw: 86,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: sideKickStance, moveSeconds: 0.45 },
      sideKickChamber,
      {
        pose: extendPose(sideKickStance, {
          y: 98,
          z: -8,
          lean: -36,
          sideBend: 10,
          headTurn: 55,
          rightLeg: aimLimb(8, { spread: 44, bend: 8, endAngle: 0 }),
        }),
        moveSeconds: 0.35,
        holdSeconds: 0.1,
      },
      sideKickChamber,
    ]),
  },
};

const skaterLanding = extendPose(STANDING, {
  x: -18,
  y: 76,
  z: -42,
  pitch: 36,
  twist: -18,
  headNod: -24,
  leftArm: aimLimb(-20, { spread: 40, bend: 20 }),
  rightArm: aimLimb(62, { spread: -10, bend: 60, rotation: -50 }),
  leftLeg: plantFoot(10, 46, { turn: 8 }),
  rightLeg: aimLimb(12, { spread: -34, bend: 36, rotation: 25, endAngle: 20 }),
});
const skaterFlight = extendPose(STANDING, {
  x: -10,
  y: 102,
  pitch: 18,
  headNod: -12,
  arms: aimLimb(45, { spread: 22, bend: 45 }),
  legs: plantFoot(0, 30, { heel: 35, height: 14 }),
});

const skaterJump: CatalogExercise = {
  id: 'skater_jump',
  pattern: 'balance',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 90,
    posterIndex: 0,
    keyframes: alternateSides([
      { pose: skaterLanding, moveSeconds: 0.38, jumpHeight: 2 },
      { pose: skaterFlight, moveSeconds: 0.38, holdSeconds: 0, jumpHeight: 2 },
    ]),
  },
};

const hopLanding = extendPose(STANDING, {
  x: -6,
  y: 85,
  z: 7,
  pitch: 14,
  headNod: -10,
  grip: 1,
  arms: aimLimb(-15, { spread: 10, bend: 80 }),
  leftLeg: aimLimb(28, { bend: 100, endAngle: 30 }),
  rightLeg: plantFoot(10, 9, { bend: 52 }),
});
const hopExtension = extendPose(hopLanding, {
  x: 4,
  y: 99,
  pitch: 3,
  headNod: 0,
  arms: aimLimb(22, { spread: 10, bend: 88 }),
  rightLeg: plantFoot(10, 9, { heel: 38, bend: 10 }),
});
const hopApex = extendPose(hopExtension, {
  y: 112,
  leftLeg: aimLimb(42, { bend: 105, endAngle: 30 }),
  rightLeg: plantFoot(10, 9, { heel: 38, bend: 10, height: 13 }),
});

const singleLegHop: CatalogExercise = {
  id: 'single_leg_hop',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 20,
    posterIndex: 2,
    keyframes: createRoundTripKeyframes([hopLanding, hopExtension, hopApex], {
      moveSeconds: 0.18,
      holdSeconds: 0,
    }),
  },
};

const sideHopLanding = extendPose(STANDING, {
  x: -11,
  y: 80,
  z: 12,
  pitch: 20,
  lean: -9,
  headNod: -10,
  grip: 1,
  arms: aimLimb(8, { spread: 26, bend: 100 }),
  leftLeg: plantFoot(10, -18, { heel: 10 }),
  rightLeg: plantFoot(10, 32, { heel: 10 }),
});

const sideToSideHops: CatalogExercise = {
  id: 'side_to_side_hops',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 76,
    posterIndex: 0,
    keyframes: alternateSides([
      { pose: sideHopLanding, moveSeconds: 0.45, holdSeconds: 0.08, jumpHeight: 14 },
    ]),
  },
};

export const KICKS_AND_HOPS: CatalogExercise[] = [
  frontKick,
  sideKick,
  skaterJump,
  singleLegHop,
  sideToSideHops,
];
