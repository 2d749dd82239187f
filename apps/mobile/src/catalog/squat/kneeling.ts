import { STANDING, aimLimb, extendPose, plantFoot, plantKnee } from '@repless/figure';
import { CLASPED_HANDS, HANDS_ON_HIPS, TALL_KNEELING } from '../common/poses';
import type { CatalogExercise } from '../types';

const bothKneesDown = extendPose(TALL_KNEELING, {
  ...CLASPED_HANDS,
  legs: plantKnee(0, 10, { heel: 85 }),
});
const oneKneeDown = extendPose(bothKneesDown, { x: 4, pitch: 6, rightLeg: plantFoot(54, 11) });
const footPassing = {
  pose: extendPose(bothKneesDown, {
    z: -4,
    lean: -8,
    rightLeg: aimLimb(62, { spread: 22, bend: 135, endAngle: 30 }),
  }),
  moveSeconds: 0.4,
  holdSeconds: 0,
};
const rising = {
  pose: extendPose(oneKneeDown, {
    x: 18,
    y: 77,
    pitch: 16,
    leftLeg: plantFoot(-48, 10, { heel: 62 }),
  }),
  moveSeconds: 0.55,
  holdSeconds: 0,
};

const kneelToStand: CatalogExercise = {
  id: 'kneel_to_stand',
  pattern: 'squat',
  level: 'both',
  sided: true,
  minSec: 20,
  posture: 'floor',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 20,
    posterIndex: 0,
    keyframes: [
      { pose: bothKneesDown, moveSeconds: 0.4 },
      footPassing,
      { pose: oneKneeDown, moveSeconds: 0.4 },
      rising,
      {
        pose: extendPose(STANDING, {
          ...CLASPED_HANDS,
          x: 44,
          legs: plantFoot(54, 11, { bend: 5 }),
        }),
        moveSeconds: 0.7,
        holdSeconds: 0.4,
      },
      rising,
      { pose: oneKneeDown, moveSeconds: 0.7 },
      footPassing,
    ],
  },
};

const kneelingSquat: CatalogExercise = {
  id: 'kneeling_squat',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['kneeLoad', 'hinge'],
  animation: {
    cameraYaw: 18,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(TALL_KNEELING, { arms: HANDS_ON_HIPS }), holdSeconds: 0.5 },
      {
        pose: extendPose(TALL_KNEELING, {
          x: -33,
          y: 34,
          pitch: 28,
          curl: -8,
          headNod: -14,
          arms: HANDS_ON_HIPS,
        }),
        moveSeconds: 1.2,
      },
    ],
  },
};

const reverseNordic: CatalogExercise = {
  id: 'reverse_nordic',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 12,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(TALL_KNEELING, { arms: aimLimb(88, { endAngle: 75 }) }),
        moveSeconds: 1.4,
      },
      {
        pose: extendPose(TALL_KNEELING, {
          x: -27,
          y: 40,
          pitch: -37,
          headNod: 16,
          arms: aimLimb(56, { endAngle: 75 }),
        }),
        moveSeconds: 1.8,
      },
    ],
  },
};

export const KNEELING_SQUATS: CatalogExercise[] = [kneelToStand, kneelingSquat, reverseNordic];
