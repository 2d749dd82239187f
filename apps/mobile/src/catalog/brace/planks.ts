import {
  FOREARM_PLANK,
  HIGH_PLANK,
  SIDE_LYING,
  extendPose,
  plantFoot,
  plantPalm,
  reachTo,
} from '@repless/figure';
import { createAlternatingKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';

const widePlank = extendPose(HIGH_PLANK, {
  arms: plantPalm(42, 16, { bend: 4 }),
  legs: plantFoot(-86, 17, { heel: 72, bend: 2 }),
});
const shoulderTap = extendPose(widePlank, { rightArm: reachTo(13, -4, -4, 10) });
const plankShoulderTap: CatalogExercise = {
  id: 'plank_shoulder_tap',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad'],
  animation: {
    cameraYaw: 38,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([widePlank, shoulderTap], {
      moveSeconds: 0.5,
      holdSeconds: 0.15,
    }),
  },
};

// `twist` cancels `turn`, which keeps the shoulders level for the two planted forearms.
const hipDip = extendPose(FOREARM_PLANK, {
  y: 18.7,
  z: 10,
  pitch: 76.6,
  turn: -52,
  twist: 52,
  sideBend: -5,
  curl: -6,
  legs: plantFoot(-89.5, 6, { heel: 80, edge: -40 }),
});
const hipsLevel = extendPose(FOREARM_PLANK, {
  x: 0,
  y: 32,
  pitch: 89,
  legs: plantFoot(-89.5, 6, { heel: 76, bend: 3 }),
});
const plankHipDip: CatalogExercise = {
  id: 'plank_hip_dip',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: -45,
    cameraPitch: 26,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([hipsLevel, hipDip], {
      moveSeconds: 0.65,
      holdSeconds: 0.05,
    }),
  },
};

const sidePlankLow = extendPose(SIDE_LYING, {
  y: 22,
  pitch: 76,
  sideBend: 20,
  rightArm: reachTo(3, -32, 19, 75),
});
const sidePlankHipLift: CatalogExercise = {
  id: 'side_plank_hip_lift',
  pattern: 'brace',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 0,
    posterIndex: 1,
    keyframes: [
      { pose: sidePlankLow },
      {
        pose: extendPose(sidePlankLow, {
          y: 41,
          pitch: 76,
          sideBend: -16,
          leftLeg: plantFoot(-92, -12, { heel: 74, edge: 90, bend: 2 }),
          rightLeg: plantFoot(-92, 12, { heel: 74, edge: 90, height: 9 }),
        }),
        moveSeconds: 0.8,
        holdSeconds: 0.4,
      },
    ],
  },
};

export const PLANK_EXERCISES: CatalogExercise[] = [plankShoulderTap, plankHipDip, sidePlankHipLift];
