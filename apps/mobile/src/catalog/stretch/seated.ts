import { SEATED, aimLimb, extendPose, mirrorPose, plantFoot, plantPalm } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

/** Seated with the heels on the floor and the knees straight. */
const EXTENDED_SEATED_LEG = plantFoot(98, 9, { heel: -72 });

const solesTogether = extendPose(SEATED, {
  pitch: 10,
  curl: 8,
  legs: plantFoot(44, 7, { heel: 10, flare: 48 }),
  arms: aimLimb(59, { spread: 38, bend: 82, rotation: -90 }),
});
const butterflyLean = extendPose(solesTogether, {
  pitch: 26,
  curl: 12,
  headNod: -8,
  legs: plantFoot(44, 7, { heel: 10, flare: 70 }),
  arms: aimLimb(68, { spread: 44, bend: 101, rotation: -90 }),
});
const butterflyStretch: CatalogExercise = {
  id: 'butterfly_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown', 'kneeLoad'],
  animation: {
    cameraYaw: 80,
    cameraPitch: 20,
    posterIndex: 1,
    keyframes: createHoldKeyframes(solesTogether, butterflyLean),
  },
};

const longSitting = extendPose(SEATED, {
  pitch: 0,
  arms: aimLimb(24, { spread: 2, bend: 30, endAngle: 80 }),
  legs: EXTENDED_SEATED_LEG,
});
const seatedForwardFold: CatalogExercise = {
  id: 'seated_forward_fold',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown', 'hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      longSitting,
      extendPose(longSitting, {
        pitch: 44,
        curl: 36,
        headNod: 6,
        arms: aimLimb(125, { spread: 3 }),
      }),
    ),
  },
};

const straddle = extendPose(SEATED, {
  pitch: 0,
  arms: aimLimb(25, { spread: 22, bend: 25, endAngle: 80 }),
  legs: plantFoot(68, 80, { heel: -72, turn: 45, flare: 10 }),
});
const seatedStraddleStretch: CatalogExercise = {
  id: 'seated_straddle_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown', 'hinge'],
  animation: {
    cameraYaw: 80,
    cameraPitch: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      straddle,
      extendPose(straddle, {
        pitch: 36,
        curl: 8,
        headNod: -8,
        arms: aimLimb(66, { spread: 25, bend: 51, rotation: -50, endAngle: 85 }),
      }),
    ),
  },
};

const kneeUp = extendPose(SEATED, {
  pitch: -8,
  leftLeg: EXTENDED_SEATED_LEG,
  rightLeg: plantFoot(52, 8),
  rightArm: plantPalm(-24, 22, { turn: 130 }),
  leftArm: aimLimb(40, { spread: -5, bend: 96, rotation: -37 }),
});
const seatedTwist = extendPose(kneeUp, {
  pitch: -2,
  turn: 8,
  twist: 56,
  headTurn: 55,
  leftArm: aimLimb(78, { spread: 44, bend: 116, rotation: -99 }),
});
const seatedSpinalTwist: CatalogExercise = {
  id: 'seated_spinal_twist',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 20,
    posterIndex: 1,
    keyframes: createHoldKeyframes(kneeUp, seatedTwist),
  },
};

const kneesUp = extendPose(SEATED, {
  pitch: -18,
  headNod: 12,
  arms: plantPalm(-32, 26, { turn: 120 }),
  legs: plantFoot(62, 32, { heel: -15, flare: 20 }),
});
const kneesDropped = extendPose(kneesUp, {
  turn: 16,
  rightLeg: plantFoot(62, 32, { heel: -15, flare: 62 }),
  leftLeg: plantFoot(62, 32, { heel: -15, flare: -88 }),
});
const ninetyNinetyHipSwitch: CatalogExercise = {
  id: 'ninety_ninety_hip_switch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['warmup', 'kneeLoad', 'wristLoad'],
  animation: {
    cameraYaw: 76,
    cameraPitch: 32,
    posterIndex: 0,
    keyframes: [kneesDropped, mirrorPose(kneesDropped)].flatMap(pose => [
      { pose, moveSeconds: 1.2, holdSeconds: 0.8 },
      { pose: kneesUp, moveSeconds: 1.2, holdSeconds: 0 },
    ]),
  },
};

export const SEATED_STRETCHES: CatalogExercise[] = [
  butterflyStretch,
  seatedForwardFold,
  seatedStraddleStretch,
  seatedSpinalTwist,
  ninetyNinetyHipSwitch,
];
