import { STANDING, aimLimb, extendPose, plantFoot, type Limb } from '@repless/figure';
import { createCircleKeyframes, createRoundTripKeyframes } from '../common/keyframes';
import { STANDING_HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';
import { ARMS_OUT, KNEE_LIFTED } from './poses';

const calfRaise: CatalogExercise = {
  id: 'calf_raise',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 20,
    posterIndex: 1,
    keyframes: [
      { pose: STANDING_HANDS_ON_HIPS, moveSeconds: 1.1 },
      {
        pose: extendPose(STANDING_HANDS_ON_HIPS, {
          x: 7,
          y: 101,
          legs: plantFoot(10, 11, { turn: 8, heel: 48, bend: 3 }),
        }),
        moveSeconds: 0.8,
        holdSeconds: 0.5,
      },
    ],
  },
};

const rightFootLifted = extendPose(STANDING, {
  z: 7,
  arms: aimLimb(8, { spread: 30, bend: 12 }),
  leftLeg: aimLimb(4, { bend: 88, endAngle: 30 }),
});

const singleLegCalfRaise: CatalogExercise = {
  id: 'single_leg_calf_raise',
  pattern: 'balance',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: [],
  animation: {
    cameraYaw: 20,
    posterIndex: 1,
    keyframes: [
      { pose: rightFootLifted, moveSeconds: 1.1 },
      {
        pose: extendPose(rightFootLifted, {
          x: 8,
          y: 101,
          rightLeg: plantFoot(10, 11, { turn: 8, heel: 48, bend: 3 }),
        }),
        moveSeconds: 0.8,
        holdSeconds: 0.4,
      },
    ],
  },
};

const heelToeRock: CatalogExercise = {
  id: 'heel_toe_rock',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cooldown'],
  animation: {
    cameraYaw: 12,
    posterIndex: 2,
    keyframes: [
      {
        pose: extendPose(STANDING, {
          x: 8,
          y: 100,
          arms: aimLimb(-22, { spread: 8 }),
          legs: plantFoot(10, 11, { turn: 8, heel: 42, bend: 5 }),
        }),
        moveSeconds: 0.6,
        holdSeconds: 0.3,
      },
      { pose: STANDING, moveSeconds: 0.6, holdSeconds: 0 },
      {
        pose: extendPose(STANDING, {
          x: -12,
          y: 96,
          pitch: 13,
          headNod: -8,
          arms: aimLimb(58, { spread: 8 }),
          legs: plantFoot(10, 11, { turn: 8, heel: -28, bend: 5 }),
        }),
        moveSeconds: 0.6,
        holdSeconds: 0.3,
      },
      { pose: STANDING, moveSeconds: 0.6, holdSeconds: 0 },
    ],
  },
};

const PASSING_LEG = aimLimb(20, { spread: 5, bend: 48, endAngle: 5 });
const tandemStart = extendPose(STANDING, {
  x: 2,
  y: 93,
  arms: ARMS_OUT,
  leftLeg: plantFoot(0, 1),
  rightLeg: plantFoot(27, 1),
});
const leftFootPassing = extendPose(tandemStart, { x: 15, y: 94, leftLeg: PASSING_LEG });
const tandemMiddle = extendPose(tandemStart, { x: 29, leftLeg: plantFoot(54, 1) });
const rightFootPassing = extendPose(tandemMiddle, { x: 42, y: 94, rightLeg: PASSING_LEG });
const tandemEnd = extendPose(tandemMiddle, { x: 56, rightLeg: plantFoot(81, 1) });

const tandemWalk: CatalogExercise = {
  id: 'tandem_walk',
  pattern: 'balance',
  level: 'beginner',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 35,
    posterIndex: 0,
    keyframes: [
      tandemStart,
      leftFootPassing,
      tandemMiddle,
      rightFootPassing,
      tandemEnd,
      rightFootPassing,
      tandemMiddle,
      leftFootPassing,
    ].map((pose, index) => ({ pose, moveSeconds: 0.65, holdSeconds: index % 2 === 0 ? 0.3 : 0 })),
  },
};

const plantToes = (x: number): Limb => plantFoot(x, 9, { heel: 48 });
const tiptoeStart = extendPose(STANDING, {
  x: 12,
  y: 101,
  arms: aimLimb(176, { spread: 16 }),
  leftLeg: plantToes(0),
  rightLeg: plantToes(30),
});
const tiptoeMiddle = extendPose(tiptoeStart, { x: 42, leftLeg: plantToes(60) });
const tiptoeEnd = extendPose(tiptoeMiddle, { x: 72, rightLeg: plantToes(90) });

const tiptoeWalk: CatalogExercise = {
  id: 'tiptoe_walk',
  pattern: 'balance',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 30,
    posterIndex: 0,
    keyframes: createRoundTripKeyframes([tiptoeStart, tiptoeMiddle, tiptoeEnd], {
      moveSeconds: 0.7,
      holdSeconds: 0.1,
    }),
  },
};

const ankleCirclePoses = [
  { rotation: 0, endAngle: 52 },
  { rotation: 44, endAngle: 15 },
  { rotation: 0, endAngle: -22 },
  { rotation: -44, endAngle: 15 },
].map(footAngles => extendPose(KNEE_LIFTED, { rightLeg: aimLimb(40, { bend: 4, ...footAngles }) }));

const ankleCircles: CatalogExercise = {
  id: 'ankle_circles',
  pattern: 'balance',
  level: 'beginner',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cooldown'],
  animation: {
    cameraYaw: 30,
    posterIndex: 0,
    keyframes: createCircleKeyframes(ankleCirclePoses, 1.8),
  },
};

const clockCenter = extendPose(KNEE_LIFTED, {
  x: -3,
  y: 92,
  pitch: 4,
  leftLeg: plantFoot(10, 11, { turn: 8 }),
  rightLeg: aimLimb(28, { spread: 4, bend: 58 }),
});
const clockTaps = [
  extendPose(clockCenter, { x: -8, y: 84, rightLeg: plantFoot(58, 2, { heel: 14 }) }),
  extendPose(clockCenter, {
    x: -12,
    y: 84,
    pitch: 18,
    rightLeg: plantFoot(0, 54, { heel: 42, turn: 30 }),
  }),
  extendPose(clockCenter, { x: -14, y: 85, pitch: 28, rightLeg: plantFoot(-66, 6, { heel: 65 }) }),
];

const clockReach: CatalogExercise = {
  id: 'clock_reach',
  pattern: 'balance',
  level: 'both',
  sided: true,
  minSec: 20,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 52,
    cameraPitch: 26,
    posterIndex: 3,
    keyframes: clockTaps.flatMap(pose => [
      { pose: clockCenter, moveSeconds: 0.7, holdSeconds: 0.1 },
      { pose, moveSeconds: 0.8 },
    ]),
  },
};

export const FOOTWORK: CatalogExercise[] = [
  calfRaise,
  singleLegCalfRaise,
  heelToeRock,
  tandemWalk,
  tiptoeWalk,
  ankleCircles,
  clockReach,
];
