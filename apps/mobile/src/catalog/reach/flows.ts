import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { createAlternatingKeyframes, createRoundTripKeyframes } from '../common/keyframes';
import { FORWARD_FOLD } from '../common/poses';
import type { CatalogExercise } from '../types';

const scoopBack = extendPose(STANDING, {
  x: -19,
  y: 83,
  pitch: 62,
  headNod: -10,
  arms: aimLimb(15, { spread: 14 }),
  leftLeg: plantFoot(10, 11, { turn: 8 }),
  rightLeg: plantFoot(45, 11, { heel: -38 }),
});
const scoopForward = extendPose(scoopBack, {
  pitch: 76,
  curl: 14,
  arms: aimLimb(108, { spread: 6, endAngle: -60 }),
});
const scoopEnd = extendPose(STANDING, { arms: aimLimb(75, { bend: 25, endAngle: -60 }) });
const hamstringScoop: CatalogExercise = {
  id: 'hamstring_scoop',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'hinge'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([scoopBack, scoopForward, scoopEnd], {
      moveSeconds: 0.9,
      holdSeconds: 0,
    }),
  },
};

const legKicked = extendPose(STANDING, {
  x: -2,
  z: -5,
  pitch: 2,
  curl: 12,
  twist: 14,
  rightLeg: aimLimb(84, { bend: 4, endAngle: 0 }),
  leftArm: aimLimb(76, { spread: -4, endAngle: 80 }),
  rightArm: aimLimb(-30, { spread: 10 }),
});
const toySoldier: CatalogExercise = {
  id: 'toy_soldier',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: [],
  animation: {
    cameraYaw: 18,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([STANDING, legKicked], {
      moveSeconds: 0.6,
      holdSeconds: 0.05,
    }),
  },
};

const upwardSalute = extendPose(STANDING, {
  curl: -14,
  headNod: -16,
  arms: aimLimb(168, { spread: 4, endAngle: 0 }),
});
const halfLift = extendPose(FORWARD_FOLD, {
  x: -17,
  pitch: 92,
  curl: -6,
  headNod: -8,
  arms: aimLimb(47, { spread: 4, bend: 35, rotation: -26 }),
});
const palmsTogether = extendPose(STANDING, {
  arms: aimLimb(12, { spread: 14, bend: 122, rotation: -48, endAngle: 0 }),
});
const halfSunSalutation: CatalogExercise = {
  id: 'half_sun_salutation',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 20,
  posture: 'standing',
  tags: ['warmup', 'cooldown', 'hinge'],
  animation: {
    cameraYaw: 14,
    posterIndex: 3,
    keyframes: createRoundTripKeyframes([palmsTogether, upwardSalute, FORWARD_FOLD, halfLift], {
      moveSeconds: 1.3,
      holdSeconds: 0.1,
    }),
  },
};

export const FLOW_EXERCISES: CatalogExercise[] = [hamstringScoop, toySoldier, halfSunSalutation];
