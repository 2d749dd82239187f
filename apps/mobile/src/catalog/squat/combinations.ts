import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { CLASPED_HANDS, FISTS_AT_CHIN, SQUAT_BOTTOM, SQUAT_TOP } from '../common/poses';
import type { CatalogExercise } from '../types';
import { CLASPED_SQUAT } from './poses';

const squatToCalfRaise: CatalogExercise = {
  id: 'squat_to_calf_raise',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 24,
    posterIndex: 2,
    keyframes: [
      { pose: SQUAT_BOTTOM },
      {
        pose: extendPose(SQUAT_TOP, { arms: aimLimb(125, { spread: 8 }) }),
        moveSeconds: 0.8,
        holdSeconds: 0,
      },
      {
        pose: extendPose(SQUAT_TOP, {
          x: 7,
          y: 101,
          arms: aimLimb(168, { spread: 18 }),
          legs: plantFoot(10, 18, { turn: 14, heel: 45, bend: 5 }),
        }),
        moveSeconds: 0.5,
        holdSeconds: 0.4,
      },
      {
        pose: extendPose(SQUAT_TOP, { arms: aimLimb(125, { spread: 8 }) }),
        moveSeconds: 0.5,
        holdSeconds: 0,
      },
    ],
  },
};

const feetTogether = extendPose(STANDING, CLASPED_HANDS);
const sideSquat = extendPose(CLASPED_SQUAT, {
  x: -20,
  y: 61,
  z: 22,
  pitch: 28,
  leftLeg: plantFoot(10, 11, { turn: 8, flare: 26 }),
  rightLeg: plantFoot(10, 55, { turn: 12, flare: 26 }),
});
const sideStep = extendPose(feetTogether, {
  x: -6,
  y: 86,
  z: 16,
  pitch: 8,
  leftLeg: sideSquat.leftLeg,
  rightLeg: sideSquat.rightLeg,
});

const sideStepSquat: CatalogExercise = {
  id: 'side_step_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['warmup', 'kneeLoad'],
  animation: {
    cameraYaw: 86,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: feetTogether, moveSeconds: 0.8 },
      { pose: sideStep, moveSeconds: 0.5, holdSeconds: 0 },
      { pose: sideSquat, moveSeconds: 0.6 },
    ]),
  },
};

const upright = extendPose(SQUAT_TOP, {
  ...CLASPED_HANDS,
  x: -3,
  y: 91,
  z: -5,
  pitch: 5,
  legs: plantFoot(10, 18, { turn: 14 }),
});
const kneeRaised = extendPose(SQUAT_TOP, {
  ...CLASPED_HANDS,
  z: -13,
  rightLeg: aimLimb(100, { bend: 105 }),
});

const squatToKneeDrive: CatalogExercise = {
  id: 'squat_to_knee_drive',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 35,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: CLASPED_SQUAT, moveSeconds: 0.6 },
      { pose: upright, moveSeconds: 0.6, holdSeconds: 0 },
      { pose: kneeRaised, moveSeconds: 0.4 },
      { pose: upright, moveSeconds: 0.4, holdSeconds: 0 },
    ]),
  },
};

const kickChamber = extendPose(kneeRaised, {
  arms: FISTS_AT_CHIN,
  rightLeg: aimLimb(75, { bend: 100 }),
});

const squatToFrontKick: CatalogExercise = {
  id: 'squat_to_front_kick',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad', 'cardio'],
  animation: {
    cameraYaw: 24,
    posterIndex: 3,
    keyframes: alternateSides([
      { pose: extendPose(CLASPED_SQUAT, { arms: FISTS_AT_CHIN }), moveSeconds: 0.6 },
      { pose: extendPose(upright, { arms: FISTS_AT_CHIN }), moveSeconds: 0.6, holdSeconds: 0 },
      { pose: kickChamber, moveSeconds: 0.3, holdSeconds: 0 },
      {
        pose: extendPose(kickChamber, {
          pitch: -12,
          headNod: 10,
          rightLeg: aimLimb(72, { bend: 8, endAngle: 0 }),
        }),
        moveSeconds: 0.3,
        holdSeconds: 0.1,
      },
      { pose: extendPose(upright, { arms: FISTS_AT_CHIN }), moveSeconds: 0.55, holdSeconds: 0 },
    ]),
  },
};

const squatToSideLegLift: CatalogExercise = {
  id: 'squat_to_side_leg_lift',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 84,
    posterIndex: 2,
    keyframes: alternateSides([
      { pose: CLASPED_SQUAT, moveSeconds: 0.6 },
      { pose: upright, moveSeconds: 0.6, holdSeconds: 0 },
      {
        pose: extendPose(kneeRaised, {
          lean: -8,
          rightLeg: aimLimb(0, { spread: 36, bend: 12, endAngle: 0 }),
        }),
        moveSeconds: 0.5,
      },
      { pose: upright, moveSeconds: 0.5, holdSeconds: 0 },
    ]),
  },
};

export const SQUAT_COMBINATIONS: CatalogExercise[] = [
  squatToCalfRaise,
  sideStepSquat,
  squatToKneeDrive,
  squatToFrontKick,
  squatToSideLegLift,
];
