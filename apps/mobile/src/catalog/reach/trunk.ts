import { STANDING, aimLimb, extendPose, mirrorPose, plantFoot } from '@repless/figure';
import {
  createAlternatingKeyframes,
  createCircleKeyframes,
  createKeyframes,
} from '../common/keyframes';
import { HANDS_BEHIND_HEAD, HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';
import { SHOULDER_WIDTH_STANCE, aimArmSideways } from './poses';

const sideBendStart = extendPose(SHOULDER_WIDTH_STANCE, { arms: aimArmSideways(14) });
const bentToRight = extendPose(SHOULDER_WIDTH_STANCE, {
  z: -5,
  lean: 4,
  sideBend: 36,
  rightArm: aimArmSideways(44),
  leftArm: aimArmSideways(168, 28),
  legs: plantFoot(10, 20, { turn: 10 }),
});
const standingSideBend: CatalogExercise = {
  id: 'standing_side_bend',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cooldown'],
  animation: {
    cameraYaw: 90,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([sideBendStart, bentToRight], {
      moveSeconds: 1.4,
      holdSeconds: 0.4,
    }),
  },
};

const twisted = extendPose(SHOULDER_WIDTH_STANCE, {
  turn: 14,
  twist: 52,
  headTurn: 12,
  grip: 1,
  arms: aimLimb(60, { spread: 52, bend: 118, rotation: -58 }),
  legs: plantFoot(10, 20, { turn: 10 }),
});
const torsoTwist: CatalogExercise = {
  id: 'torso_twist',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 80,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([twisted], { moveSeconds: 1, holdSeconds: 0.1 }),
  },
};

const hipsCentred = extendPose(STANDING, {
  y: 91,
  arms: HANDS_ON_HIPS,
  legs: plantFoot(10, 22, { turn: 10 }),
});
const hipsRight = extendPose(hipsCentred, { z: 13, lean: -16, sideBend: 8 });
const hipsForward = extendPose(hipsCentred, { x: 10, y: 92, pitch: -11, headNod: 8 });
const hipsBack = extendPose(hipsCentred, { x: -18, y: 92, pitch: 20, headNod: -14 });

const hipCircles: CatalogExercise = {
  id: 'hip_circles',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup'],
  animation: {
    cameraYaw: 68,
    posterIndex: 0,
    keyframes: createCircleKeyframes(
      [hipsRight, hipsForward, mirrorPose(hipsRight), hipsBack],
      2.4,
    ),
  },
};

const windmillStart = extendPose(STANDING, {
  y: 88,
  arms: aimLimb(0, { spread: 88, endAngle: 0 }),
  legs: plantFoot(10, 40, { turn: 12, bend: 8 }),
});
const windmillReach = extendPose(windmillStart, {
  x: -16,
  y: 85,
  pitch: 98,
  lean: 12,
  turn: 10,
  twist: 62,
  legs: plantFoot(10, 40, { turn: 12, bend: 20 }),
  leftArm: aimLimb(82, { spread: 58, bend: 29, rotation: -70 }),
  rightArm: aimLimb(0, { spread: 98, endAngle: 0 }),
});
const windmillToeTouch: CatalogExercise = {
  id: 'windmill_toe_touch',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['hinge'],
  animation: {
    cameraYaw: 36,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([windmillStart, windmillReach], {
      moveSeconds: 1.1,
      holdSeconds: 0.1,
    }),
  },
};

const handsBehindHead = extendPose(STANDING, {
  arms: HANDS_BEHIND_HEAD,
  legs: plantFoot(10, 14, { turn: 8, bend: 6 }),
});
const goodMorning: CatalogExercise = {
  id: 'good_morning',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'hinge'],
  animation: {
    cameraYaw: 24,
    posterIndex: 1,
    keyframes: createKeyframes(
      [
        handsBehindHead,
        extendPose(handsBehindHead, {
          x: -20,
          y: 91,
          pitch: 76,
          curl: -8,
          legs: plantFoot(10, 14, { turn: 8, bend: 22 }),
        }),
      ],
      { moveSeconds: 1.5 },
    ),
  },
};

const chopHigh = extendPose(STANDING, {
  y: 91,
  z: -3,
  turn: -14,
  twist: -30,
  headNod: -12,
  grip: 1,
  legs: plantFoot(10, 28, { turn: 14, flare: 10 }),
  rightArm: aimLimb(132, { spread: -16, bend: 9, rotation: -27 }),
  leftArm: aimLimb(126, { spread: -3, bend: 24, rotation: -31 }),
});
const chopLow = extendPose(chopHigh, {
  x: -20,
  y: 70,
  z: 4,
  pitch: 38,
  turn: 12,
  twist: 36,
  headNod: 0,
  rightArm: aimLimb(65, { spread: -9 }),
  leftArm: aimLimb(58, { spread: -5, bend: 29, rotation: -49 }),
});
const woodchop: CatalogExercise = {
  id: 'woodchop',
  pattern: 'reach',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 86,
    posterIndex: 0,
    keyframes: [{ pose: chopHigh }, { pose: chopLow, moveSeconds: 0.75 }],
  },
};

export const TRUNK_EXERCISES: CatalogExercise[] = [
  standingSideBend,
  torsoTwist,
  hipCircles,
  windmillToeTouch,
  goodMorning,
  woodchop,
];
