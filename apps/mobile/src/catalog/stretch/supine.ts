import { SUPINE, aimLimb, extendPose } from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

const kneeRaised = extendPose(SUPINE, {
  arms: aimLimb(0, { spread: 88, rotation: 90 }),
  rightLeg: aimLimb(3),
  leftLeg: aimLimb(85, { bend: 105 }),
});
const kneeAcross = extendPose(kneeRaised, {
  y: 10,
  pitch: -97,
  turn: 54,
  twist: -54,
  headTurn: -45,
  rightLeg: aimLimb(-4, { spread: 6 }),
  leftLeg: aimLimb(83, { spread: -30, bend: 93, rotation: 29 }),
});
const lyingSpinalTwist: CatalogExercise = {
  id: 'lying_spinal_twist',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 20,
    cameraPitch: 42,
    posterIndex: 1,
    keyframes: createHoldKeyframes(kneeRaised, kneeAcross),
  },
};

const ankleCrossed = extendPose(SUPINE, {
  rightLeg: aimLimb(91, { spread: 31, bend: 114, rotation: 61, endAngle: 0 }),
});
const thighHeld = extendPose(SUPINE, {
  leftLeg: aimLimb(108, { bend: 98 }),
  rightLeg: aimLimb(140, { spread: 35, bend: 119, rotation: 75, endAngle: 0 }),
  rightArm: aimLimb(16, { spread: -7, bend: 40, rotation: -45 }),
  leftArm: aimLimb(16, { spread: 24, bend: 60, rotation: -47 }),
});
const lyingFigureFour: CatalogExercise = {
  id: 'lying_figure_four',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 38,
    posterIndex: 1,
    keyframes: createHoldKeyframes(ankleCrossed, thighHeld),
  },
};

const kneesHugged = extendPose(SUPINE, {
  pitch: -97,
  grip: 0.7,
  curl: 14,
  headNod: 0,
  legs: aimLimb(128, { spread: 4, bend: 138, endAngle: 40 }),
  arms: aimLimb(29, { spread: 38, bend: 98, rotation: -36 }),
});
const kneesToChest: CatalogExercise = {
  id: 'knees_to_chest',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(SUPINE, kneesHugged),
  },
};

const feetLifted = extendPose(SUPINE, {
  arms: aimLimb(50, { spread: 20 }),
  legs: aimLimb(105, { spread: 12, bend: 100 }),
});
const feetHeld = extendPose(SUPINE, {
  pitch: -99,
  curl: 20,
  headNod: 0,
  legs: aimLimb(146, { spread: 34, bend: 81, rotation: 2, endAngle: 0 }),
  arms: aimLimb(78, { spread: 27 }),
});
const happyBaby: CatalogExercise = {
  id: 'happy_baby',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 30,
    posterIndex: 1,
    keyframes: createHoldKeyframes(feetLifted, feetHeld),
  },
};

const thighRaised = extendPose(SUPINE, {
  rightLeg: aimLimb(100, { bend: 95 }),
  rightArm: aimLimb(19, { spread: 20, bend: 47, rotation: -49 }),
  leftArm: aimLimb(20, { spread: -3, bend: 44, rotation: -47 }),
});
const lyingHamstringStretch: CatalogExercise = {
  id: 'lying_hamstring_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      thighRaised,
      extendPose(thighRaised, { rightLeg: aimLimb(100, { bend: 4, endAngle: 0 }) }),
    ),
  },
};

const lyingFlat = extendPose(SUPINE, {
  arms: aimLimb(10, { spread: 8 }),
  legs: aimLimb(-1, { spread: 1, bend: 3 }),
});
const fullBodyStretch: CatalogExercise = {
  id: 'full_body_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 26,
    cameraPitch: 30,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      lyingFlat,
      extendPose(lyingFlat, {
        arms: aimLimb(172, { spread: 8 }),
        legs: aimLimb(-1, { spread: 1, bend: 3, endAngle: 62 }),
      }),
    ),
  },
};

export const SUPINE_STRETCHES: CatalogExercise[] = [
  lyingSpinalTwist,
  lyingFigureFour,
  kneesToChest,
  happyBaby,
  lyingHamstringStretch,
  fullBodyStretch,
];
