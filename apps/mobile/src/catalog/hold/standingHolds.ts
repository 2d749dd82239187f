import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';
import type { CatalogExercise } from '../types';
import { createHoldAnimation } from './holdAnimation';
import { HANDS_ON_HIPS } from './poses';

const CLASPED_HANDS = { arms: reachTo(27, -4, 4, 25), grip: 1 };

const squatHold: CatalogExercise = {
  id: 'squat_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: createHoldAnimation(
    28,
    extendPose(STANDING, { ...CLASPED_HANDS, legs: plantFoot(10, 18, { turn: 14, bend: 5 }) }),
    extendPose(STANDING, {
      ...CLASPED_HANDS,
      x: -26,
      y: 55,
      pitch: 34,
      curl: -12,
      headNod: -20,
      legs: plantFoot(10, 18, { turn: 14, flare: 12 }),
    }),
  ),
};

const deepSquatHold: CatalogExercise = {
  id: 'deep_squat_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: createHoldAnimation(
    78,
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
};

const goddessPose: CatalogExercise = {
  id: 'goddess_pose',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: createHoldAnimation(
    86,
    extendPose(STANDING, { y: 87, legs: plantFoot(8, 52, { turn: 55, bend: 5, flare: 55 }) }),
    extendPose(STANDING, {
      x: -6,
      y: 62,
      pitch: 4,
      arms: aimLimb(0, { spread: 86, rotation: 90, bend: 90, endAngle: 80 }),
      legs: plantFoot(8, 52, { turn: 55, flare: 60 }),
    }),
  ),
};

const splitStance = extendPose(STANDING, {
  x: -36,
  y: 84,
  pitch: 3,
  arms: HANDS_ON_HIPS,
  leftLeg: plantFoot(-88, 11, { heel: 56 }),
  rightLeg: plantFoot(12, 11),
});

const lungeHold: CatalogExercise = {
  id: 'lunge_hold',
  pattern: 'hold',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: createHoldAnimation(
    12,
    splitStance,
    extendPose(splitStance, { x: -40, y: 55, leftLeg: plantFoot(-88, 11, { heel: 74 }) }),
  ),
};

const tArmHold: CatalogExercise = {
  id: 't_arm_hold',
  pattern: 'hold',
  level: 'beginner',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['upperBack'],
  animation: createHoldAnimation(
    84,
    STANDING,
    extendPose(STANDING, { arms: aimLimb(0, { spread: 90, bend: 2, endAngle: 0 }) }),
  ),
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
  animation: createHoldAnimation(
    70,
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
};

export const STANDING_HOLDS: CatalogExercise[] = [
  squatHold,
  deepSquatHold,
  goddessPose,
  lungeHold,
  tArmHold,
  mountainPose,
];
