import { aimLimb, extendPose, plantFoot, plantPalm } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { PUSH_UP_BOTTOM, PUSH_UP_TOP } from './poses';

const archerTop = extendPose(PUSH_UP_TOP, {
  x: 3,
  y: 36,
  pitch: 76,
  arms: plantPalm(44, 47, { turn: 55, flare: 45, bend: 4 }),
});

const archerPushUp: CatalogExercise = {
  id: 'archer_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 50,
    cameraPitch: 24,
    posterIndex: 3,
    keyframes: alternateSides([
      { pose: archerTop },
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          x: 6,
          y: 21,
          z: 11,
          pitch: 85,
          lean: 7,
          leftArm: plantPalm(44, 47, { turn: 55, flare: 45 }),
          rightLeg: plantFoot(-86, 8, { heel: 82 }),
          rightArm: plantPalm(44, 47, { turn: 55, flare: 45 }),
        }),
        moveSeconds: 1.2,
      },
    ]),
  },
};

const staggeredHands = {
  rightArm: plantPalm(26, 22, { flare: 15 }),
  leftArm: plantPalm(62, 22, { flare: 25 }),
};

const staggeredPushUp: CatalogExercise = {
  id: 'staggered_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 0,
    keyframes: [
      { pose: extendPose(PUSH_UP_TOP, { x: 2, y: 39, pitch: 73, ...staggeredHands }) },
      { pose: extendPose(PUSH_UP_BOTTOM, { y: 22, pitch: 84, ...staggeredHands }) },
    ],
  },
};

const spiderPushUp: CatalogExercise = {
  id: 'spider_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: -10,
    cameraPitch: 38,
    posterIndex: 1,
    keyframes: alternateSides([
      {
        pose: extendPose(PUSH_UP_TOP, {
          legs: plantFoot(-86, 8, { heel: 72, flare: 78, bend: 2 }),
        }),
      },
      {
        pose: extendPose(PUSH_UP_BOTTOM, {
          y: 27,
          pitch: 86,
          sideBend: 10,
          rightLeg: plantFoot(-26, 38, { heel: 90, turn: 60, height: 14, flare: 78 }),
        }),
        moveSeconds: 1.1,
      },
    ]),
  },
};

const singleLegPushUp: CatalogExercise = {
  id: 'single_leg_push_up',
  pattern: 'push',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(PUSH_UP_TOP, { rightLeg: aimLimb(-26, { bend: 2, endAngle: 40 }) }) },
      { pose: extendPose(PUSH_UP_BOTTOM, { rightLeg: aimLimb(-16, { bend: 2, endAngle: 40 }) }) },
    ],
  },
};

export const ASYMMETRIC_PUSH_UPS: CatalogExercise[] = [
  archerPushUp,
  staggeredPushUp,
  spiderPushUp,
  singleLegPushUp,
];
