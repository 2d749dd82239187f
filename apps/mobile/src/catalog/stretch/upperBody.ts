import { QUADRUPED, STANDING, aimLimb, extendPose, plantFoot, plantPalm } from '@repless/figure';
import { createAlternatingKeyframes, createHoldKeyframes } from '../common/keyframes';
import { STANDING_HANDS_ON_HIPS } from '../common/poses';
import type { CatalogExercise } from '../types';

const headTurned = extendPose(STANDING_HANDS_ON_HIPS, { headTurn: 75 });
const neckTurns: CatalogExercise = {
  id: 'neck_turns',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'cooldown'],
  animation: {
    cameraYaw: 90,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([headTurned], { moveSeconds: 2, holdSeconds: 1 }),
  },
};

const handsOnBreastbone = extendPose(STANDING, {
  arms: aimLimb(14, { spread: 16, bend: 132, rotation: -58 }),
});
const chinToChestStretch: CatalogExercise = {
  id: 'chin_to_chest_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      handsOnBreastbone,
      extendPose(handsOnBreastbone, { curl: 10, headNod: 50 }),
    ),
  },
};

const handOnHead = extendPose(STANDING, {
  rightArm: aimLimb(155, { spread: 38, bend: 109, rotation: -62, endAngle: 0 }),
  leftArm: aimLimb(-22, { spread: 14, bend: 75, rotation: -95 }),
});
const lookingDown = extendPose(handOnHead, {
  curl: 10,
  sideBend: 7,
  headNod: 38,
  headTurn: 42,
  rightArm: aimLimb(132, { spread: 37, bend: 115, rotation: -51, endAngle: 0 }),
});
const diagonalNeckStretch: CatalogExercise = {
  id: 'diagonal_neck_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 80,
    posterIndex: 1,
    keyframes: createHoldKeyframes(handOnHead, lookingDown),
  },
};

const armAcrossChest = extendPose(STANDING, {
  headTurn: 15,
  rightArm: aimLimb(88, { spread: -58, bend: 18, rotation: -90 }),
  leftArm: aimLimb(42, { spread: 4, bend: 128 }),
});
const crossBodyShoulderStretch: CatalogExercise = {
  id: 'cross_body_shoulder_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 88,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      extendPose(STANDING, { rightArm: aimLimb(70, { spread: 10 }) }),
      armAcrossChest,
    ),
  },
};

const armOverhead = extendPose(STANDING, {
  rightArm: aimLimb(170, { spread: 12 }),
  leftArm: aimLimb(140, { spread: 35, bend: 70, rotation: -40 }),
});
const elbowOverhead = extendPose(STANDING, {
  headNod: 8,
  rightArm: aimLimb(186, { spread: 6, bend: 146, rotation: -48 }),
  leftArm: aimLimb(184, { spread: 21, bend: 93, rotation: -89 }),
});
const overheadTricepsStretch: CatalogExercise = {
  id: 'overhead_triceps_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: -80,
    posterIndex: 1,
    keyframes: createHoldKeyframes(armOverhead, elbowOverhead),
  },
};

const handsBehindBack = extendPose(STANDING, {
  grip: 1,
  arms: aimLimb(-26, { spread: -6, bend: 16, rotation: -70 }),
});
const standingChestStretch: CatalogExercise = {
  id: 'standing_chest_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      handsBehindBack,
      extendPose(handsBehindBack, { curl: -24, headNod: -6, arms: aimLimb(-60, { spread: -12 }) }),
    ),
  },
};

const handsAtChest = extendPose(STANDING, {
  grip: 1,
  arms: aimLimb(35, { spread: 14, bend: 95, rotation: -45 }),
});
const backRounded = extendPose(handsAtChest, {
  x: -8,
  y: 91,
  pitch: 10,
  curl: 52,
  headNod: 22,
  arms: aimLimb(119, { spread: -12 }),
  legs: plantFoot(10, 11, { turn: 8, bend: 30 }),
});
const upperBackStretch: CatalogExercise = {
  id: 'upper_back_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['cooldown', 'upperBack'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(handsAtChest, backRounded),
  },
};

const fingersBack = extendPose(QUADRUPED, {
  x: 4,
  arms: plantPalm(46, 17, { turn: 165, bend: 4 }),
});
const wristStretch: CatalogExercise = {
  id: 'wrist_stretch',
  pattern: 'stretch',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 24,
    posterIndex: 1,
    keyframes: createHoldKeyframes(fingersBack, extendPose(fingersBack, { x: -12, y: 47 })),
  },
};

export const UPPER_BODY_STRETCHES: CatalogExercise[] = [
  neckTurns,
  chinToChestStretch,
  diagonalNeckStretch,
  crossBodyShoulderStretch,
  overheadTricepsStretch,
  standingChestStretch,
  upperBackStretch,
  wristStretch,
];
