import { STANDING, aimLimb, extendPose, plantFoot, plantPalm, reachTo } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import { LEFT_STANCE, STANDING_HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';
import { KNEE_LIFTED } from './poses';

const singleLegStand: CatalogExercise = {
  id: 'single_leg_stand',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: [],
  animation: {
    cameraYaw: 35,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      STANDING_HANDS_ON_HIPS,
      extendPose(KNEE_LIFTED, { rightLeg: aimLimb(62, { bend: 88 }) }),
    ),
  },
};

const treePose: CatalogExercise = {
  id: 'tree_pose',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 82,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      STANDING,
      extendPose(LEFT_STANCE, {
        arms: aimLimb(0, { spread: 160, rotation: 90, bend: 48, endAngle: 0 }),
        rightLeg: aimLimb(25, { spread: 36, rotation: 55, bend: 93, endAngle: 42 }),
      }),
    ),
  },
};

const warriorThree: CatalogExercise = {
  id: 'warrior_three',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 6,
    cameraPitch: 22,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(STANDING, { arms: aimLimb(178, { spread: 14 }) }),
      extendPose(LEFT_STANCE, {
        x: -6,
        pitch: 82,
        headNod: -10,
        arms: aimLimb(172, { spread: 14 }),
        rightLeg: aimLimb(-7, { bend: 2, endAngle: 40 }),
      }),
    ),
  },
};

const halfMoon: CatalogExercise = {
  id: 'half_moon',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 4,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(STANDING, {
        x: -8,
        y: 92,
        z: -6,
        pitch: 45,
        arms: aimLimb(45),
        leftLeg: plantFoot(10, 11, { bend: 22 }),
        rightLeg: aimLimb(2, { bend: 8 }),
      }),
      extendPose(STANDING, {
        x: -4,
        y: 101,
        z: -7,
        pitch: 104,
        turn: 58,
        twist: 32,
        leftArm: aimLimb(0, { spread: 104, endAngle: -70 }),
        rightArm: aimLimb(0, { spread: 76, endAngle: -70 }),
        leftLeg: plantFoot(10, 11, { bend: 5 }),
        rightLeg: aimLimb(5, { spread: -8, bend: 2, endAngle: 10 }),
      }),
    ),
  },
};

const ankleHeld = extendPose(LEFT_STANCE, {
  pitch: 3,
  leftArm: aimLimb(80),
  rightArm: aimLimb(-27, { spread: -4 }),
  rightLeg: aimLimb(-12, { bend: 138, endAngle: 55 }),
});

const dancerPose: CatalogExercise = {
  id: 'dancer_pose',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      ankleHeld,
      extendPose(ankleHeld, {
        x: -4,
        pitch: 30,
        curl: -35,
        headNod: -6,
        leftArm: aimLimb(135, { endAngle: 70 }),
        rightArm: aimLimb(-64, { spread: -3 }),
        rightLeg: aimLimb(-22, { bend: 120, endAngle: 55 }),
      }),
    ),
  },
};

const kneesBent = extendPose(STANDING, {
  x: -16,
  y: 80,
  z: -7,
  pitch: 16,
  headNod: -12,
  arms: aimLimb(90, { spread: 45, bend: 85 }),
  leftLeg: plantFoot(10, 9),
  rightLeg: aimLimb(104, { bend: 75 }),
});

const eaglePose: CatalogExercise = {
  id: 'eagle_pose',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 36,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      kneesBent,
      extendPose(kneesBent, {
        x: -19,
        y: 75,
        leftArm: aimLimb(100, { spread: -36, bend: 96, rotation: 10 }),
        rightArm: aimLimb(86, { spread: -38, bend: 106, rotation: 10 }),
        rightLeg: aimLimb(90, { spread: -38, rotation: 16, bend: 100, endAngle: 50 }),
      }),
    ),
  },
};

const standingFigureFour: CatalogExercise = {
  id: 'standing_figure_four',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 74,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      KNEE_LIFTED,
      extendPose(STANDING, {
        x: -24,
        y: 73,
        z: -7,
        pitch: 30,
        headNod: -20,
        grip: 1,
        arms: reachTo(27, -3, 4, 25),
        leftLeg: plantFoot(10, 11, { turn: 8 }),
        rightLeg: aimLimb(111, { spread: 34, rotation: 86, bend: 128, endAngle: 0 }),
      }),
    ),
  },
};

const forwardFold = extendPose(STANDING, {
  x: -8,
  y: 92,
  z: -4,
  pitch: 138,
  curl: 20,
  arms: plantPalm(38, 20),
  leftLeg: plantFoot(10, 9, { bend: 16 }),
  rightLeg: aimLimb(100, { bend: 10 }),
});

const standingSplit: CatalogExercise = {
  id: 'standing_split',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['hinge', 'wristLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      forwardFold,
      extendPose(forwardFold, {
        x: -6,
        pitch: 142,
        rightLeg: aimLimb(-6, { bend: 2, endAngle: 55 }),
      }),
    ),
  },
};

export const STATIC_BALANCES: CatalogExercise[] = [
  singleLegStand,
  treePose,
  warriorThree,
  halfMoon,
  dancerPose,
  eaglePose,
  standingFigureFour,
  standingSplit,
];
