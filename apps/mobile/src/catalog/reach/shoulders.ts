import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';
import {
  createAlternatingKeyframes,
  createCircleKeyframes,
  createKeyframes,
} from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { HIP_HINGE, SHOULDER_WIDTH_STANCE, aimArmSideways } from './poses';

/** Wrist offsets (forward, up) around a circle at the side of each shoulder. */
const CIRCLE_OFFSETS = [
  [0, 22],
  [24, -2],
  [0, -26],
  [-24, -2],
] as const;
const circlePoses = CIRCLE_OFFSETS.map(([forward, up]) =>
  extendPose(SHOULDER_WIDTH_STANCE, { arms: reachTo(forward - 1, up, 63.1) }),
);
const armCircles: CatalogExercise = {
  id: 'arm_circles',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 50,
    posterIndex: 0,
    keyframes: createCircleKeyframes(circlePoses, 1.4),
  },
};

const armsOpen = extendPose(SHOULDER_WIDTH_STANCE, {
  curl: -10,
  arms: aimLimb(85, { spread: 98, rotation: -90, endAngle: -60 }),
});
const armsCrossed = extendPose(SHOULDER_WIDTH_STANCE, {
  curl: 10,
  rightArm: aimLimb(78, { spread: -26, bend: 82, rotation: -82 }),
  leftArm: aimLimb(58, { spread: -24, bend: 80, rotation: -76 }),
});
const armSwings: CatalogExercise = {
  id: 'arm_swings',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 78,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([armsOpen, armsCrossed], {
      moveSeconds: 0.75,
      holdSeconds: 0.05,
    }),
  },
};

const reachingUp = extendPose(STANDING, {
  y: 100,
  curl: -10,
  headNod: -14,
  arms: aimLimb(168, { spread: 8, endAngle: 0 }),
  legs: plantFoot(10, 11, { turn: 8, heel: 30, bend: 3 }),
});
const overheadReach: CatalogExercise = {
  id: 'overhead_reach',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cooldown'],
  animation: {
    cameraYaw: 52,
    posterIndex: 1,
    keyframes: [
      { pose: STANDING, moveSeconds: 1.6 },
      { pose: reachingUp, moveSeconds: 1.6, holdSeconds: 1 },
    ],
  },
};

const armsInW = extendPose(STANDING, {
  curl: -8,
  arms: aimLimb(-16, { spread: 42, bend: 112, rotation: 92, endAngle: 0 }),
});
const standingWSqueeze: CatalogExercise = {
  id: 'standing_w_squeeze',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'upperBack'],
  animation: {
    cameraYaw: 72,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(STANDING, {
          arms: aimLimb(45, { spread: 10, bend: 105, rotation: 5, endAngle: 0 }),
        }),
      },
      { pose: armsInW, holdSeconds: 1.2 },
    ],
  },
};

const standingSnowAngel: CatalogExercise = {
  id: 'standing_snow_angel',
  pattern: 'reach',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'upperBack'],
  animation: {
    cameraYaw: 84,
    posterIndex: 1,
    keyframes: createKeyframes(
      [
        extendPose(STANDING, { arms: aimArmSideways(16) }),
        extendPose(STANDING, { arms: aimArmSideways(152, 14) }),
      ],
      { moveSeconds: 1.9 },
    ),
  },
};

const bentOverReverseFly: CatalogExercise = {
  id: 'bent_over_reverse_fly',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['upperBack', 'hinge'],
  animation: {
    cameraYaw: 55,
    posterIndex: 1,
    keyframes: [
      { pose: HIP_HINGE },
      {
        pose: extendPose(HIP_HINGE, { arms: aimLimb(58, { spread: 94, bend: 10 }) }),
        holdSeconds: 0.5,
      },
    ],
  },
};

const shallowHinge = extendPose(HIP_HINGE, { x: -17, pitch: 47, arms: aimLimb(46, { bend: 10 }) });
const bentOverYRaise: CatalogExercise = {
  id: 'bent_over_y_raise',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['upperBack', 'hinge'],
  animation: {
    cameraYaw: 66,
    posterIndex: 1,
    keyframes: [
      { pose: shallowHinge, moveSeconds: 1.3 },
      {
        pose: extendPose(shallowHinge, { arms: aimLimb(178, { spread: 36, endAngle: 0 }) }),
        moveSeconds: 1.3,
        holdSeconds: 0.5,
      },
    ],
  },
};

const bentOverRow: CatalogExercise = {
  id: 'bent_over_row',
  pattern: 'reach',
  level: 'beginner',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['upperBack', 'hinge'],
  animation: {
    cameraYaw: 16,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(HIP_HINGE, { grip: 1 }) },
      {
        pose: extendPose(HIP_HINGE, { grip: 1, arms: aimLimb(-42, { spread: 12, bend: 100 }) }),
        holdSeconds: 0.6,
      },
    ],
  },
};

export const SHOULDER_EXERCISES: CatalogExercise[] = [
  armCircles,
  armSwings,
  overheadReach,
  standingWSqueeze,
  standingSnowAngel,
  bentOverReverseFly,
  bentOverYRaise,
  bentOverRow,
];
