import { STANDING, aimLimb, extendPose, reachTo } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { LEFT_STANCE, STANDING_HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';
import { ARMS_OUT, KNEE_LIFTED } from './poses';

const sideRaiseStart = extendPose(KNEE_LIFTED, {
  rightLeg: aimLimb(0, { spread: 8, bend: 8, endAngle: 0 }),
});

const standingSideLegRaise: CatalogExercise = {
  id: 'standing_side_leg_raise',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: [],
  animation: {
    cameraYaw: 84,
    posterIndex: 1,
    keyframes: [
      { pose: sideRaiseStart },
      {
        pose: extendPose(sideRaiseStart, {
          lean: -5,
          sideBend: 4,
          rightLeg: aimLimb(0, { spread: 36, bend: 2, endAngle: 0 }),
        }),
        holdSeconds: 0.4,
      },
    ],
  },
};

const standingGluteKickback: CatalogExercise = {
  id: 'standing_glute_kickback',
  pattern: 'balance',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: [],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: extendPose(STANDING_HANDS_ON_HIPS, { x: -2, pitch: 7 }), moveSeconds: 0.8 },
      {
        pose: extendPose(KNEE_LIFTED, {
          pitch: 18,
          headNod: -10,
          rightLeg: aimLimb(-22, { bend: 3, endAngle: 5 }),
        }),
        moveSeconds: 0.8,
        holdSeconds: 0.4,
      },
    ]),
  },
};

const standingLegExtension: CatalogExercise = {
  id: 'standing_leg_extension',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: [],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(KNEE_LIFTED, { rightLeg: aimLimb(78, { bend: 92 }) }), moveSeconds: 0.9 },
      {
        pose: extendPose(KNEE_LIFTED, {
          pitch: -3,
          rightLeg: aimLimb(75, { bend: 3, endAngle: 5 }),
        }),
        moveSeconds: 0.9,
        holdSeconds: 0.4,
      },
    ],
  },
};

const standingHamstringCurl: CatalogExercise = {
  id: 'standing_hamstring_curl',
  pattern: 'balance',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 16,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: STANDING_HANDS_ON_HIPS, moveSeconds: 0.7, holdSeconds: 0.1 },
      {
        pose: extendPose(KNEE_LIFTED, {
          pitch: 3,
          rightLeg: aimLimb(-3, { bend: 118, endAngle: 10 }),
        }),
        moveSeconds: 0.7,
      },
    ]),
  },
};

const SWING_TIMING = { moveSeconds: 0.75, holdSeconds: 0.05 };

const frontLegSwing: CatalogExercise = {
  id: 'front_leg_swing',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 14,
    posterIndex: 0,
    keyframes: [
      {
        pose: extendPose(LEFT_STANCE, {
          pitch: -4,
          leftArm: aimLimb(55, { spread: 10, bend: 20 }),
          rightArm: aimLimb(-40, { spread: 12, bend: 15 }),
          rightLeg: aimLimb(58, { spread: 4, bend: 14, endAngle: 0 }),
        }),
        ...SWING_TIMING,
      },
      {
        pose: extendPose(LEFT_STANCE, {
          pitch: 12,
          leftArm: aimLimb(-25, { spread: 10, bend: 15 }),
          rightArm: aimLimb(55, { spread: 12, bend: 20 }),
          rightLeg: aimLimb(-22, { spread: 4, bend: 34, endAngle: 0 }),
        }),
        ...SWING_TIMING,
      },
    ],
  },
};

const sideLegSwing: CatalogExercise = {
  id: 'side_leg_swing',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 84,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(LEFT_STANCE, {
          lean: -6,
          arms: ARMS_OUT,
          rightLeg: aimLimb(14, { spread: 42, endAngle: 5 }),
        }),
        ...SWING_TIMING,
      },
      {
        pose: extendPose(LEFT_STANCE, {
          lean: 3,
          arms: ARMS_OUT,
          rightLeg: aimLimb(28, { spread: -30, endAngle: 5 }),
        }),
        ...SWING_TIMING,
      },
    ],
  },
};

const hipOpener: CatalogExercise = {
  id: 'hip_opener',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 78,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: STANDING_HANDS_ON_HIPS, moveSeconds: 0.7 },
      { pose: KNEE_LIFTED, moveSeconds: 0.6, holdSeconds: 0 },
      {
        pose: extendPose(KNEE_LIFTED, {
          lean: -4,
          rightLeg: aimLimb(72, { spread: 68, bend: 92, rotation: 14 }),
        }),
        moveSeconds: 0.7,
        holdSeconds: 0,
      },
    ]),
  },
};

const standingKneeHug: CatalogExercise = {
  id: 'standing_knee_hug',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cooldown'],
  animation: {
    cameraYaw: 22,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: STANDING },
      {
        pose: extendPose(LEFT_STANCE, {
          curl: 8,
          grip: 0.5,
          leftArm: reachTo(39, -30, -1, 35),
          rightArm: reachTo(38, -31, 15, 35),
          rightLeg: aimLimb(120, { bend: 135, endAngle: 30 }),
        }),
        holdSeconds: 0.9,
      },
    ]),
  },
};

const marchInPlace: CatalogExercise = {
  id: 'march_in_place',
  pattern: 'balance',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cardio'],
  animation: {
    cameraYaw: 22,
    posterIndex: 1,
    keyframes: alternateSides([
      {
        pose: extendPose(STANDING, { grip: 1, arms: aimLimb(0, { spread: 8, bend: 80 }) }),
        moveSeconds: 0.38,
        holdSeconds: 0,
      },
      {
        pose: extendPose(LEFT_STANCE, {
          z: -3,
          grip: 1,
          leftArm: aimLimb(38, { spread: 6, bend: 88 }),
          rightArm: aimLimb(-36, { spread: 8, bend: 78 }),
          rightLeg: aimLimb(78, { bend: 90 }),
        }),
        moveSeconds: 0.38,
        holdSeconds: 0.05,
      },
    ]),
  },
};

export const LEG_LIFTS: CatalogExercise[] = [
  standingSideLegRaise,
  standingGluteKickback,
  standingLegExtension,
  standingHamstringCurl,
  frontLegSwing,
  sideLegSwing,
  hipOpener,
  standingKneeHug,
  marchInPlace,
];
