import { PRONE, aimLimb, extendPose, reachTo } from '@repless/figure';
import type { CatalogExercise } from '../types';

const faceDown = extendPose(PRONE, { arms: reachTo(-2, 15, 13, 85) });
const backExtension: CatalogExercise = {
  id: 'back_extension',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 26,
    posterIndex: 1,
    keyframes: [
      { pose: faceDown, moveSeconds: 1.3 },
      {
        pose: extendPose(faceDown, {
          y: 10,
          pitch: 67,
          curl: -40,
          headNod: 4,
          legs: aimLimb(-1, { spread: 2, bend: 4, endAngle: 68 }),
        }),
        moveSeconds: 1.2,
        holdSeconds: 0.6,
      },
    ],
  },
};

export const BACK_EXTENSIONS: CatalogExercise[] = [backExtension];
