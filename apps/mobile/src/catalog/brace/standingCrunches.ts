import { STANDING, aimLimb, extendPose, reachTo } from '@repless/figure';
import { createAlternatingKeyframes } from '../common/keyframes';
import { HANDS_BEHIND_HEAD } from '../common/poses';
import type { CatalogExercise } from '../types';

const standingTall = extendPose(STANDING, { arms: HANDS_BEHIND_HEAD });

const elbowToOppositeKnee = extendPose(standingTall, {
  x: -6,
  z: -6,
  pitch: 22,
  curl: 44,
  twist: 50,
  leftArm: reachTo(0, 15, 12, 25),
  rightLeg: aimLimb(118, { spread: -8, bend: 112 }),
});
const standingCrossCrunch: CatalogExercise = {
  id: 'standing_cross_crunch',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 48,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([standingTall, elbowToOppositeKnee], {
      moveSeconds: 0.7,
      holdSeconds: 0.1,
    }),
  },
};

const elbowToSideKnee = extendPose(standingTall, {
  z: -10,
  lean: 4,
  sideBend: 38,
  rightLeg: aimLimb(96, { spread: 66, bend: 108 }),
});
const standingSideCrunch: CatalogExercise = {
  id: 'standing_side_crunch',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 90,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([standingTall, elbowToSideKnee], {
      moveSeconds: 0.7,
      holdSeconds: 0.1,
    }),
  },
};

export const STANDING_CRUNCHES: CatalogExercise[] = [standingCrossCrunch, standingSideCrunch];
