import { SUPINE, aimLimb, extendPose, plantPalm } from '@repless/figure';
import { createAlternatingKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { CRUNCH_TOP, RAISED_BENT_LEG } from './poses';

const legRaise: CatalogExercise = {
  id: 'leg_raise',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SUPINE, { legs: aimLimb(8, { endAngle: 35 }) }), moveSeconds: 1.7 },
      { pose: extendPose(SUPINE, { legs: aimLimb(82, { endAngle: 35 }) }), moveSeconds: 1.2 },
    ],
  },
};

const singleLegRaise: CatalogExercise = {
  id: 'single_leg_raise',
  pattern: 'brace',
  level: 'beginner',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SUPINE, { rightLeg: aimLimb(4) }), moveSeconds: 1.4 },
      { pose: extendPose(SUPINE, { rightLeg: aimLimb(68) }), moveSeconds: 1.1 },
    ],
  },
};

const flutterKick = extendPose(CRUNCH_TOP, {
  pitch: -78,
  curl: 32,
  arms: plantPalm(8, 24, { flare: 60 }),
  rightLeg: aimLimb(28, { endAngle: 55 }),
  leftLeg: aimLimb(8, { endAngle: 55 }),
});
const flutterKicks: CatalogExercise = {
  id: 'flutter_kicks',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([flutterKick], { moveSeconds: 0.32, holdSeconds: 0 }),
  },
};

const scissorOpen = extendPose(SUPINE, { legs: aimLimb(26, { spread: 25, endAngle: 50 }) });
const scissorCrossed = extendPose(SUPINE, {
  rightLeg: aimLimb(34, { spread: -16, endAngle: 50 }),
  leftLeg: aimLimb(18, { spread: -16, endAngle: 50 }),
});
const scissorKicks: CatalogExercise = {
  id: 'scissor_kicks',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    cameraPitch: 45,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([scissorOpen, scissorCrossed], {
      moveSeconds: 0.55,
      holdSeconds: 0.05,
    }),
  },
};

const deadBugStart = extendPose(SUPINE, { arms: aimLimb(90), legs: RAISED_BENT_LEG });
const deadBugReach = extendPose(deadBugStart, { leftArm: aimLimb(160), rightLeg: aimLimb(12) });
const deadBug: CatalogExercise = {
  id: 'dead_bug',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['warmup'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([deadBugStart, deadBugReach], { moveSeconds: 1.3 }),
  },
};

const kneesRaised = extendPose(SUPINE, { legs: RAISED_BENT_LEG });
const toeTap = extendPose(kneesRaised, { rightLeg: aimLimb(47, { bend: 90, endAngle: 62 }) });
const lyingToeTaps: CatalogExercise = {
  id: 'lying_toe_taps',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([kneesRaised, toeTap], { moveSeconds: 0.9 }),
  },
};

const legsVertical = extendPose(SUPINE, {
  arms: plantPalm(-44, 66, { turn: 90, flare: 90 }),
  legs: aimLimb(84, { spread: -2, bend: 8 }),
});
const legsTilted = extendPose(legsVertical, { y: 10.5, pitch: -95, turn: -52, twist: 52 });
const windscreenWipers: CatalogExercise = {
  id: 'windscreen_wipers',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 58,
    cameraPitch: 26,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([legsTilted], { moveSeconds: 2 }),
  },
};

export const LEG_RAISES: CatalogExercise[] = [
  legRaise,
  singleLegRaise,
  flutterKicks,
  scissorKicks,
  deadBug,
  lyingToeTaps,
  windscreenWipers,
];
