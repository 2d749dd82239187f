import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';
import { alternateSides, createKeyframes } from '../common/keyframes';
import {
  CLASPED_HANDS,
  SPLIT_SQUAT_BOTTOM,
  SPLIT_SQUAT_TOP,
  STANDING_HANDS_ON_HIPS,
} from '../common/poses';
import type { CatalogExercise } from '../types';

const splitSquat: CatalogExercise = {
  id: 'split_squat',
  pattern: 'squat',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: createKeyframes([SPLIT_SQUAT_TOP, SPLIT_SQUAT_BOTTOM]),
  },
};

const backStep = extendPose(STANDING, {
  x: -28,
  y: 80,
  pitch: 8,
  headNod: -5,
  grip: 1,
  rightArm: aimLimb(15, { bend: 75, spread: 6 }),
  leftArm: aimLimb(-25, { bend: 60, spread: 6 }),
  leftLeg: plantFoot(10, 11, { turn: 8 }),
  rightLeg: plantFoot(-92, 11, { heel: 58 }),
});
const backLunge = extendPose(backStep, {
  x: -40,
  y: 55,
  rightArm: aimLimb(28, { bend: 100, spread: 6 }),
  leftArm: aimLimb(-48, { bend: 70, spread: 6 }),
  rightLeg: plantFoot(-92, 11, { heel: 74 }),
});
const backStepKeyframe = { pose: backStep, moveSeconds: 0.65, holdSeconds: 0 };

const reverseLunge: CatalogExercise = {
  id: 'reverse_lunge',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: STANDING, moveSeconds: 0.7 },
      backStepKeyframe,
      { pose: backLunge, moveSeconds: 0.7 },
      backStepKeyframe,
    ]),
  },
};

const frontStep = extendPose(STANDING_HANDS_ON_HIPS, {
  x: 52,
  y: 82,
  pitch: 3,
  leftLeg: plantFoot(10, 11, { turn: 8, heel: 42 }),
  rightLeg: plantFoot(110, 11),
});
const frontLunge = extendPose(frontStep, {
  x: 61,
  y: 54,
  leftLeg: plantFoot(10, 11, { turn: 8, heel: 74 }),
});
const frontStepKeyframe = { pose: frontStep, moveSeconds: 0.65, holdSeconds: 0 };

const forwardLunge: CatalogExercise = {
  id: 'forward_lunge',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 32,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: STANDING_HANDS_ON_HIPS, moveSeconds: 0.7 },
      frontStepKeyframe,
      { pose: frontLunge, moveSeconds: 0.6 },
      frontStepKeyframe,
    ]),
  },
};

const curtsyStep = extendPose(STANDING_HANDS_ON_HIPS, {
  x: -14,
  y: 86,
  z: -8,
  pitch: 8,
  leftLeg: plantFoot(10, 11, { turn: 8 }),
  rightLeg: plantFoot(-42, 2, { heel: 50, height: 6 }),
});
const curtsyStepKeyframe = { pose: curtsyStep, moveSeconds: 0.6, holdSeconds: 0 };

const curtsyLunge: CatalogExercise = {
  id: 'curtsy_lunge',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 90,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: STANDING_HANDS_ON_HIPS, moveSeconds: 0.5 },
      curtsyStepKeyframe,
      {
        pose: extendPose(curtsyStep, {
          x: -24,
          y: 62,
          z: -10,
          pitch: 12,
          rightLeg: plantFoot(-58, -48, { heel: 65 }),
        }),
        moveSeconds: 0.7,
      },
      curtsyStepKeyframe,
    ]),
  },
};

const reverseLungeToKneeDrive: CatalogExercise = {
  id: 'reverse_lunge_to_knee_drive',
  pattern: 'squat',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 14,
    posterIndex: 2,
    keyframes: [
      { pose: backLunge, moveSeconds: 0.5 },
      { pose: backStep, moveSeconds: 0.45, holdSeconds: 0 },
      {
        pose: extendPose(STANDING, {
          z: -6,
          grip: 1,
          leftArm: aimLimb(40, { bend: 95 }),
          rightArm: aimLimb(-40, { bend: 80 }),
          rightLeg: aimLimb(98, { bend: 105 }),
        }),
        moveSeconds: 0.65,
        holdSeconds: 0.3,
      },
      { pose: backStep, moveSeconds: 0.8, holdSeconds: 0 },
    ],
  },
};

const claspedLunge = extendPose(frontLunge, CLASPED_HANDS);
const claspedStepKeyframe = { ...frontStepKeyframe, pose: extendPose(frontStep, CLASPED_HANDS) };

const lungeWithTwist: CatalogExercise = {
  id: 'lunge_with_twist',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 16,
    posterIndex: 3,
    keyframes: alternateSides([
      { pose: extendPose(STANDING, CLASPED_HANDS), moveSeconds: 0.6 },
      claspedStepKeyframe,
      { pose: claspedLunge, moveSeconds: 0.45, holdSeconds: 0 },
      {
        pose: extendPose(frontLunge, {
          turn: 6,
          twist: 58,
          headTurn: 10,
          arms: reachTo(2, -3, 68),
        }),
        moveSeconds: 0.7,
      },
      { pose: claspedLunge, moveSeconds: 0.6, holdSeconds: 0 },
      claspedStepKeyframe,
    ]),
  },
};

const pendulumPass = {
  pose: extendPose(STANDING, {
    ...CLASPED_HANDS,
    z: -5,
    rightLeg: plantFoot(2, 11, { heel: 30, height: 16 }),
  }),
  moveSeconds: 0.5,
  holdSeconds: 0,
};
const pendulumBackStep = { ...backStepKeyframe, pose: extendPose(backStep, CLASPED_HANDS) };

const pendulumLunge: CatalogExercise = {
  id: 'pendulum_lunge',
  pattern: 'squat',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 4,
    keyframes: [
      { pose: extendPose(backLunge, CLASPED_HANDS), moveSeconds: 0.5 },
      pendulumBackStep,
      pendulumPass,
      claspedStepKeyframe,
      { pose: claspedLunge, moveSeconds: 0.5 },
      claspedStepKeyframe,
      pendulumPass,
      pendulumBackStep,
    ],
  },
};

export const LUNGES: CatalogExercise[] = [
  splitSquat,
  reverseLunge,
  forwardLunge,
  curtsyLunge,
  reverseLungeToKneeDrive,
  lungeWithTwist,
  pendulumLunge,
];
