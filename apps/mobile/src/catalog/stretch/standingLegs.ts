import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import { FORWARD_FOLD, HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';

const handsAtAnkles = extendPose(FORWARD_FOLD, {
  arms: aimLimb(165, { spread: 10, bend: 60, rotation: -160 }),
});
const standingForwardFold: CatalogExercise = {
  id: 'standing_forward_fold',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown', 'hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(STANDING, handsAtAnkles),
  },
};

const wideStance = extendPose(STANDING, {
  y: 84,
  arms: HANDS_ON_HIPS,
  legs: plantFoot(10, 50, { bend: 5 }),
});
const wideFold = extendPose(wideStance, {
  x: -12,
  pitch: 122,
  curl: 24,
  headNod: 12,
  arms: aimLimb(118, { spread: 17, bend: 55, rotation: -23, endAngle: 80 }),
});
const wideLegForwardFold: CatalogExercise = {
  id: 'wide_leg_forward_fold',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['cooldown', 'hinge'],
  animation: {
    cameraYaw: 45,
    posterIndex: 1,
    keyframes: createHoldKeyframes(wideStance, wideFold),
  },
};

const heelRaised = extendPose(STANDING, {
  z: -7,
  leftArm: aimLimb(40, { spread: 15 }),
  rightLeg: aimLimb(4, { bend: 75, endAngle: 35 }),
});
const heelHeld = extendPose(heelRaised, {
  pitch: 3,
  leftArm: aimLimb(85, { spread: 12, endAngle: 80 }),
  rightLeg: aimLimb(-6, { bend: 146, endAngle: 55 }),
  rightArm: aimLimb(-55, { spread: -1, bend: 58, rotation: -2 }),
});
const standingQuadStretch: CatalogExercise = {
  id: 'standing_quad_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['cooldown', 'kneeLoad'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: createHoldKeyframes(heelRaised, heelHeld),
  },
};

const heelForward = extendPose(STANDING, {
  x: -6,
  y: 89,
  arms: HANDS_ON_HIPS,
  leftLeg: plantFoot(10, 11, { turn: 8 }),
  rightLeg: plantFoot(45, 10, { heel: -20, bend: 3 }),
});
const hamstringHinge = extendPose(heelForward, {
  x: -19,
  y: 83,
  pitch: 54,
  curl: -8,
  headNod: -12,
  rightLeg: plantFoot(45, 10, { heel: -40, bend: 3 }),
  leftArm: aimLimb(9, { spread: 10, bend: 64, rotation: -27 }),
  rightArm: aimLimb(14, { spread: -6, bend: 53, rotation: -34 }),
});
const standingHamstringStretch: CatalogExercise = {
  id: 'standing_hamstring_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown', 'hinge'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: createHoldKeyframes(heelForward, hamstringHinge),
  },
};

const splitStance = extendPose(STANDING, {
  x: -24,
  y: 85,
  pitch: 4,
  arms: HANDS_ON_HIPS,
  leftLeg: plantFoot(26, 11),
  rightLeg: plantFoot(-50, 11, { bend: 2 }),
});
const calfLean = extendPose(splitStance, { x: -9, y: 77, pitch: 24, headNod: -12 });
const standingCalfStretch: CatalogExercise = {
  id: 'standing_calf_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: createHoldKeyframes(splitStance, calfLean),
  },
};

export const STANDING_LEG_STRETCHES: CatalogExercise[] = [
  standingForwardFold,
  wideLegForwardFold,
  standingQuadStretch,
  standingHamstringStretch,
  standingCalfStretch,
];
