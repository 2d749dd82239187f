import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';
import { CLASPED_HANDS, HANDS_ON_HIPS, SQUAT_BOTTOM, SQUAT_TOP } from '../common/poses';
import type { CatalogExercise } from '../types';
import { CLASPED_SQUAT } from './poses';

const squat: CatalogExercise = {
  id: 'squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 22,
    posterIndex: 1,
    keyframes: [{ pose: SQUAT_TOP }, { pose: SQUAT_BOTTOM }],
  },
};

const halfSquat: CatalogExercise = {
  id: 'half_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 22,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SQUAT_TOP, { arms: HANDS_ON_HIPS }), moveSeconds: 0.9 },
      {
        pose: extendPose(SQUAT_BOTTOM, {
          x: -17,
          y: 75,
          pitch: 24,
          headNod: -12,
          arms: HANDS_ON_HIPS,
        }),
        moveSeconds: 0.9,
      },
    ],
  },
};

const sumoTop = extendPose(STANDING, {
  y: 89,
  ...CLASPED_HANDS,
  legs: plantFoot(10, 42, { turn: 38, flare: 35, bend: 5 }),
});

const sumoSquat: CatalogExercise = {
  id: 'sumo_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 76,
    posterIndex: 1,
    keyframes: [
      { pose: sumoTop },
      {
        pose: extendPose(sumoTop, {
          x: -14,
          y: 52,
          pitch: 20,
          headNod: -12,
          legs: plantFoot(10, 42, { turn: 38, flare: 42 }),
        }),
      },
    ],
  },
};

const narrowSquat: CatalogExercise = {
  id: 'narrow_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 52,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(STANDING, { ...CLASPED_HANDS, legs: plantFoot(10, 6, { bend: 5 }) }) },
      { pose: extendPose(CLASPED_SQUAT, { x: -26, y: 55, legs: plantFoot(10, 6) }) },
    ],
  },
};

const handsBehindHead = reachTo(-6, 18, 11, 80);

const prisonerSquat: CatalogExercise = {
  id: 'prisoner_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 55,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SQUAT_TOP, { arms: handsBehindHead }) },
      { pose: extendPose(SQUAT_BOTTOM, { pitch: 30, headNod: -10, arms: handsBehindHead }) },
    ],
  },
};

const overheadSquat: CatalogExercise = {
  id: 'overhead_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'upperBack'],
  animation: {
    cameraYaw: 48,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SQUAT_TOP, { arms: aimLimb(176, { spread: 24 }) }), moveSeconds: 1.2 },
      {
        pose: extendPose(SQUAT_BOTTOM, { x: -21, pitch: 28, arms: aimLimb(186, { spread: 24 }) }),
        moveSeconds: 1.2,
      },
    ],
  },
};

const plieTop = extendPose(STANDING, {
  x: 3,
  y: 96,
  arms: aimLimb(0, { spread: 76, bend: 14, endAngle: 0 }),
  legs: plantFoot(10, 38, { turn: 50, heel: 40, flare: 50, bend: 5 }),
});

const plieSquat: CatalogExercise = {
  id: 'plie_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 86,
    posterIndex: 1,
    keyframes: [
      { pose: plieTop, moveSeconds: 1.2 },
      {
        pose: extendPose(plieTop, {
          x: -2,
          y: 66,
          pitch: 4,
          legs: plantFoot(10, 38, { turn: 50, heel: 40, flare: 58 }),
        }),
        moveSeconds: 1.2,
      },
    ],
  },
};

const hinduBottom = extendPose(STANDING, {
  x: -8,
  y: 40,
  pitch: 12,
  headNod: -6,
  arms: aimLimb(-18, { spread: 16 }),
  legs: plantFoot(10, 11, { turn: 8, heel: 42, flare: 8 }),
});

const hinduSquat: CatalogExercise = {
  id: 'hindu_squat',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 18,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(STANDING, { arms: aimLimb(88, { endAngle: 75 }) }), moveSeconds: 0.7 },
      { pose: hinduBottom, moveSeconds: 1.1, holdSeconds: 0 },
      {
        pose: extendPose(hinduBottom, { y: 52, arms: aimLimb(70, { spread: 14, endAngle: 75 }) }),
        moveSeconds: 0.5,
        holdSeconds: 0,
      },
    ],
  },
};

const toeHoldSquat = extendPose(SQUAT_BOTTOM, {
  x: -22,
  y: 37,
  pitch: 42,
  curl: 6,
  headNod: -28,
  arms: aimLimb(40, { spread: -2, bend: 20 }),
  legs: plantFoot(10, 18, { turn: 14, flare: 26 }),
});

const squatToStand: CatalogExercise = {
  id: 'squat_to_stand',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'hinge'],
  animation: {
    cameraYaw: 24,
    posterIndex: 2,
    keyframes: [
      { pose: SQUAT_TOP, moveSeconds: 1.2 },
      {
        pose: extendPose(SQUAT_BOTTOM, {
          x: -20,
          y: 87,
          pitch: 108,
          curl: 36,
          headNod: 6,
          arms: aimLimb(110, { bend: 20 }),
        }),
        moveSeconds: 1.4,
      },
      { pose: toeHoldSquat, moveSeconds: 1.2, holdSeconds: 0.4 },
      {
        pose: extendPose(toeHoldSquat, {
          pitch: 28,
          curl: -10,
          headNod: -16,
          arms: aimLimb(172, { spread: 18 }),
        }),
      },
    ],
  },
};

export const SQUATS: CatalogExercise[] = [
  squat,
  halfSquat,
  sumoSquat,
  narrowSquat,
  prisonerSquat,
  overheadSquat,
  plieSquat,
  hinduSquat,
  squatToStand,
];
