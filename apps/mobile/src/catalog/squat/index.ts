import { STANDING, aimLimb, extendPose, plantFoot } from '@repless/figure';
import type { CatalogExercise } from '../types';

const squat: CatalogExercise = {
  id: 'squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 22,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(STANDING, { legs: plantFoot(10, 18, { turn: 14, bend: 5 }) }) },
      {
        pose: extendPose(STANDING, {
          x: -24,
          y: 50,
          pitch: 36,
          curl: -12,
          headNod: -20,
          arms: aimLimb(120, { endAngle: 75 }),
          legs: plantFoot(10, 18, { turn: 14, flare: 12 }),
        }),
      },
    ],
  },
};

export const SQUAT_EXERCISES: CatalogExercise[] = [squat];
