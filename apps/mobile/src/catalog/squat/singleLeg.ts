import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import type { CatalogExercise } from '../types';

const skaterTop = extendPose(STANDING, {
  z: 7,
  arms: aimLimb(15, { spread: 8, bend: 30 }),
  leftLeg: aimLimb(-4, { bend: 85 }),
});

const skaterSquat: CatalogExercise = {
  id: 'skater_squat',
  pattern: 'squat',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 16,
    posterIndex: 1,
    keyframes: [
      { pose: skaterTop, moveSeconds: 1.2 },
      {
        pose: extendPose(skaterTop, {
          x: -24,
          y: 53,
          pitch: 48,
          headNod: -26,
          arms: aimLimb(128, { endAngle: 75 }),
          rightLeg: plantFoot(10, 11, { turn: 8 }),
          leftLeg: aimLimb(38, { bend: 104, endAngle: 40 }),
        }),
        moveSeconds: 1.5,
      },
    ],
  },
};

const pistolTop = extendPose(STANDING, {
  z: 7,
  arms: aimLimb(85, { endAngle: 75 }),
  leftLeg: aimLimb(38),
});

const pistolSquat: CatalogExercise = {
  id: 'pistol_squat',
  pattern: 'squat',
  level: 'advanced',
  sided: true,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 18,
    posterIndex: 1,
    keyframes: [
      { pose: pistolTop, moveSeconds: 1.4 },
      {
        pose: extendPose(pistolTop, {
          x: -25,
          y: 31,
          pitch: 36,
          curl: 24,
          headNod: -32,
          arms: aimLimb(132, { endAngle: 75 }),
          rightLeg: plantFoot(10, 11, { turn: 8, flare: 8 }),
          leftLeg: aimLimb(110, { endAngle: 10 }),
        }),
        moveSeconds: 1.6,
      },
    ],
  },
};

export const SINGLE_LEG_SQUATS: CatalogExercise[] = [skaterSquat, pistolSquat];
