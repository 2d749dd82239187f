import {
  FOREARM_PLANK,
  HIGH_PLANK,
  SIDE_LYING,
  extendPose,
  mirrorPose,
  plantFoot,
  plantPalm,
  reachTo,
} from '@repless/figure';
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
    keyframes: [widePlank, shoulderTap, widePlank, mirrorPose(shoulderTap)].map(pose => ({
      pose,
      moveSeconds: 0.5,
      holdSeconds: 0.15,
    })),
  },
};

const hipDip = extendPose(FOREARM_PLANK, {
  x: 0,
  y: 18,
  z: 10,
  pitch: 70,
  lean: -12,
  turn: -55,
  twist: 55,
  curl: -6,
  leftLeg: plantFoot(-88, 6, { heel: 80, edge: -40 }),
  rightLeg: plantFoot(-88, 6, { heel: 80, edge: -40, bend: 6 }),
});
const hipsLevel = extendPose(FOREARM_PLANK, {
  y: 37,
  pitch: 95,
  legs: plantFoot(-88, 6, { heel: 76, bend: 3 }),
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
    cameraYaw: 24,
    posterIndex: 1,
    keyframes: [hipsLevel, hipDip, hipsLevel, mirrorPose(hipDip)].map(pose => ({
      pose,
      moveSeconds: 0.65,
      holdSeconds: 0.05,
    })),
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
