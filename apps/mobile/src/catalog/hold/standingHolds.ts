import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import {
  CLASPED_HANDS,
  SPLIT_SQUAT_BOTTOM,
  SPLIT_SQUAT_TOP,
  SQUAT_BOTTOM,
  SQUAT_TOP,
} from '../common/poses';
import type { CatalogExercise } from '../types';

const squatHold: CatalogExercise = {
  id: 'squat_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 28,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(SQUAT_TOP, CLASPED_HANDS),
      extendPose(SQUAT_BOTTOM, { ...CLASPED_HANDS, x: -26, y: 55, pitch: 34 }),
    ),
  },
};

const deepSquatHold: CatalogExercise = {
  id: 'deep_squat_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 78,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(STANDING, {
        ...CLASPED_HANDS,
        y: 93,
        legs: plantFoot(10, 27, { turn: 28, bend: 5 }),
      }),
      extendPose(STANDING, {
        x: -19,
        y: 29,
        pitch: 26,
        headNod: -20,
        grip: 1,
        arms: reachTo(27, -8, 4, 45),
        legs: plantFoot(10, 27, { turn: 28, flare: 22 }),
      }),
    ),
  },
};

const goddessPose: CatalogExercise = {
  id: 'goddess_pose',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 86,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(STANDING, { y: 87, legs: plantFoot(8, 52, { turn: 55, bend: 5, flare: 55 }) }),
      extendPose(STANDING, {
        x: -6,
        y: 62,
        pitch: 4,
        arms: aimLimb(0, { spread: 86, rotation: 90, bend: 90, endAngle: 80 }),
        legs: plantFoot(8, 52, { turn: 55, flare: 60 }),
      }),
    ),
  },
};

const lungeHold: CatalogExercise = {
  id: 'lunge_hold',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 34,
    posterIndex: 1,
    keyframes: createHoldKeyframes(SPLIT_SQUAT_TOP, extendPose(SPLIT_SQUAT_BOTTOM, CLASPED_HANDS)),
  },
};

const tArmHold: CatalogExercise = {
  id: 't_arm_hold',
  pattern: 'hold',
  level: 'beginner',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 84,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      STANDING,
      extendPose(STANDING, { arms: aimLimb(0, { spread: 90, bend: 2, endAngle: 0 }) }),
    ),
  },
};

const feetTogether = extendPose(STANDING, { legs: plantFoot(10, 7, { bend: 4 }) });

const mountainPose: CatalogExercise = {
  id: 'mountain_pose',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 70,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(feetTogether, {
        pitch: 3,
        curl: 18,
        headNod: 8,
        arms: aimLimb(12, { spread: 6, bend: 14 }),
      }),
      extendPose(feetTogether, {
        curl: -6,
        arms: aimLimb(0, { spread: 18, rotation: 70, endAngle: -15 }),
      }),
    ),
  },
};

export const STANDING_HOLDS: CatalogExercise[] = [
  squatHold,
  deepSquatHold,
  goddessPose,
  lungeHold,
  tArmHold,
  mountainPose,
];
