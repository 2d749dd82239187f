import {
  STANDING,
  aimLimb,
  extendPose,
  mirrorPose,
  plantFoot,
  type Keyframe,
  type Pose,
} from '@repless/figure';
import { createAlternatingKeyframes, createKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

const betweenStrides = extendPose(STANDING, {
  y: 101,
  pitch: 3,
  grip: 1,
  arms: aimLimb(-4, { spread: 7, bend: 90 }),
  legs: plantFoot(10, 9, { height: 5, heel: 30, bend: 26 }),
});

/** Passes through a low flight pose, so that one leg is down before the other rises. */
function createRunningKeyframes(stridePose: Pose): Keyframe[] {
  return createKeyframes([stridePose, betweenStrides, mirrorPose(stridePose), betweenStrides], {
    moveSeconds: 0.2,
    holdSeconds: 0,
  });
}

const stride = extendPose(STANDING, {
  y: 97,
  pitch: 3,
  grip: 1,
  leftArm: aimLimb(24, { spread: 6, bend: 95 }),
  rightArm: aimLimb(-32, { spread: 8, bend: 85 }),
  leftLeg: plantFoot(10, 9, { heel: 18, bend: 16 }),
  rightLeg: aimLimb(38, { bend: 78, endAngle: 25 }),
});
const jogInPlace: CatalogExercise = {
  id: 'jog_in_place',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 16,
    posterIndex: 0,
    keyframes: createRunningKeyframes(stride),
  },
};

const kneeLifted = extendPose(stride, {
  pitch: -2,
  leftArm: aimLimb(48, { spread: 6, bend: 95 }),
  rightArm: aimLimb(-48, { spread: 8, bend: 85 }),
  rightLeg: aimLimb(98, { bend: 102, endAngle: 15 }),
});
const highKnees: CatalogExercise = {
  id: 'high_knees',
  pattern: 'reach',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 16,
    posterIndex: 0,
    keyframes: createRunningKeyframes(kneeLifted),
  },
};

const heelKicked = extendPose(stride, {
  pitch: 7,
  leftArm: aimLimb(-28, { spread: 8, bend: 90 }),
  rightArm: aimLimb(22, { spread: 6, bend: 95 }),
  rightLeg: aimLimb(2, { bend: 136, endAngle: 35 }),
});
const buttKicks: CatalogExercise = {
  id: 'butt_kicks',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 0,
    keyframes: createRunningKeyframes(heelKicked),
  },
};

const quickStep = extendPose(STANDING, {
  x: -14,
  y: 83,
  pitch: 28,
  headNod: -20,
  arms: aimLimb(25, { spread: 18, bend: 85 }),
  leftLeg: plantFoot(10, 27, { turn: 10, heel: 20, flare: 10 }),
  rightLeg: plantFoot(10, 27, { turn: 10, heel: 20, flare: 10, height: 10 }),
});
const fastFeet: CatalogExercise = {
  id: 'fast_feet',
  pattern: 'reach',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['jumping', 'cardio', 'kneeLoad'],
  animation: {
    cameraYaw: 52,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([quickStep], { moveSeconds: 0.17, holdSeconds: 0.01 }),
  },
};

export const RUNNING_EXERCISES: CatalogExercise[] = [jogInPlace, highKnees, buttKicks, fastFeet];
