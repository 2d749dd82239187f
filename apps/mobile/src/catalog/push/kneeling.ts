import { QUADRUPED, extendPose, plantKnee, plantPalm } from '@repless/figure';
import type { CatalogExercise } from '../types';
import { PUSH_UP_BOTTOM, PUSH_UP_TOP } from './poses';

const kneeTop = extendPose(PUSH_UP_TOP, { y: 31, pitch: 55, legs: plantKnee(-36, 8) });
const kneeBottom = extendPose(PUSH_UP_BOTTOM, { y: 15, pitch: 77, legs: plantKnee(-36, 8) });

const kneePushUp: CatalogExercise = {
  id: 'knee_push_up',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 16,
    posterIndex: 0,
    keyframes: [{ pose: kneeTop }, { pose: kneeBottom }],
  },
};

const kneeDiamondPushUp: CatalogExercise = {
  id: 'knee_diamond_push_up',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 46,
    posterIndex: 0,
    keyframes: [
      { pose: extendPose(kneeTop, { arms: plantPalm(35, 7, { turn: -30, flare: 25, bend: 4 }) }) },
      {
        pose: extendPose(kneeBottom, {
          y: 18,
          pitch: 73,
          arms: plantPalm(35, 7, { turn: -30, flare: 35 }),
        }),
      },
    ],
  },
};

const allFoursPushUp: CatalogExercise = {
  id: 'all_fours_push_up',
  pattern: 'push',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 18,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(QUADRUPED, { arms: plantPalm(47, 24, { flare: 30, bend: 4 }) }) },
      {
        pose: extendPose(QUADRUPED, {
          x: 9,
          y: 48,
          pitch: 114,
          headNod: -20,
          arms: plantPalm(47, 24, { flare: 30 }),
        }),
      },
    ],
  },
};

const glideForward = {
  pose: extendPose(QUADRUPED, {
    x: 14,
    y: 47,
    pitch: 78,
    arms: plantPalm(59, 22, { flare: 20, bend: 4 }),
  }),
  moveSeconds: 0.9,
  holdSeconds: 0,
};

const childsPosePushUp: CatalogExercise = {
  id: 'childs_pose_push_up',
  pattern: 'push',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 14,
    posterIndex: 2,
    keyframes: [
      {
        pose: extendPose(glideForward.pose, { x: -33, y: 34, pitch: 101, curl: 10, headNod: -4 }),
        holdSeconds: 0.4,
      },
      glideForward,
      {
        pose: extendPose(QUADRUPED, {
          x: 36,
          y: 30,
          pitch: 94,
          headNod: -10,
          arms: plantPalm(59, 22, { flare: 20 }),
        }),
        moveSeconds: 0.9,
      },
      glideForward,
    ],
  },
};

export const KNEELING_PUSH_UPS: CatalogExercise[] = [
  kneePushUp,
  kneeDiamondPushUp,
  allFoursPushUp,
  childsPosePushUp,
];
