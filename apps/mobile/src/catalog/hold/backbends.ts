import {
  PRONE,
  aimLimb,
  extendPose,
  plantFoot,
  plantForearm,
  plantKnee,
  plantPalm,
} from '@repless/figure';
import { createHoldKeyframes } from '../common/keyframes';
import { HANDS_ON_HIPS, TALL_KNEELING } from '../common/poses';
import type { CatalogExercise } from '../types';

const proneArmsOverhead = extendPose(PRONE, { arms: aimLimb(168, { spread: 16, endAngle: 80 }) });

const supermanHold: CatalogExercise = {
  id: 'superman_hold',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 4,
    cameraPitch: 28,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      proneArmsOverhead,
      extendPose(proneArmsOverhead, {
        y: 10.5,
        pitch: 76,
        curl: -36,
        headNod: 0,
        arms: aimLimb(162, { spread: 16, endAngle: 80 }),
        legs: aimLimb(-10, { spread: 4, endAngle: 60 }),
      }),
    ),
  },
};

const proneArmsAtSides = extendPose(PRONE, { arms: aimLimb(4, { spread: 10 }) });

const locustPose: CatalogExercise = {
  id: 'locust_pose',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      proneArmsAtSides,
      extendPose(proneArmsAtSides, {
        y: 10.5,
        pitch: 71,
        curl: -42,
        headNod: 4,
        arms: aimLimb(-42, { spread: 8 }),
        legs: aimLimb(-12, { endAngle: 60 }),
      }),
    ),
  },
};

const anklesHeld = extendPose(PRONE, {
  pitch: 80,
  curl: -16,
  grip: 0.6,
  arms: aimLimb(-34, { spread: -2 }),
  legs: aimLimb(-3, { spread: 3, bend: 142, endAngle: 55 }),
});

const bowPose: CatalogExercise = {
  id: 'bow_pose',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      anklesHeld,
      extendPose(anklesHeld, {
        y: 11,
        pitch: 64,
        curl: -60,
        headNod: -8,
        arms: aimLimb(-88, { spread: -2 }),
        legs: aimLimb(-22, { spread: 3, bend: 108, endAngle: 55 }),
      }),
    ),
  },
};

const sphinxRelaxed = extendPose(PRONE, {
  y: 10,
  pitch: 63,
  curl: -30,
  headNod: 26,
  arms: plantForearm(43, 16),
  legs: plantFoot(-100, 8, { heel: 160, bend: 4 }),
});

const sphinxPose: CatalogExercise = {
  id: 'sphinx_pose',
  pattern: 'hold',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['cooldown'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      sphinxRelaxed,
      extendPose(sphinxRelaxed, { pitch: 60, curl: -48, headNod: -18 }),
    ),
  },
};

const proneHandsByRibs = extendPose(PRONE, {
  y: 10.5,
  pitch: 80,
  arms: plantPalm(27, 23, { flare: 10 }),
  legs: plantFoot(-100, 8, { heel: 160, bend: 3 }),
});

const upwardDog: CatalogExercise = {
  id: 'upward_dog',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      proneHandsByRibs,
      extendPose(proneHandsByRibs, {
        x: -1,
        y: 23,
        pitch: 40,
        curl: -62,
        headNod: -12,
        arms: plantPalm(27, 23, { flare: 10, bend: 5 }),
      }),
    ),
  },
};

const kneelingToesTucked = extendPose(TALL_KNEELING, {
  arms: HANDS_ON_HIPS,
  legs: plantKnee(0, 10, { heel: 85 }),
});

const camelPose: CatalogExercise = {
  id: 'camel_pose',
  pattern: 'hold',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createHoldKeyframes(
      kneelingToesTucked,
      extendPose(kneelingToesTucked, {
        x: 3,
        pitch: -40,
        curl: -62,
        headNod: 14,
        arms: aimLimb(-84),
      }),
    ),
  },
};

export const BACKBENDS: CatalogExercise[] = [
  supermanHold,
  locustPose,
  bowPose,
  sphinxPose,
  upwardDog,
  camelPose,
];
