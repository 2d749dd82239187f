import { STANDING, extendPose, plantFoot } from '@repless/figure';
import { alternateSides } from '../common/keyframes';
import { CLASPED_HANDS } from '../common/poses';
import type { CatalogExercise } from '../types';

const wideStance = extendPose(STANDING, {
  y: 85,
  ...CLASPED_HANDS,
  legs: plantFoot(10, 48, { turn: 15, bend: 5 }),
});

const lateralLunge: CatalogExercise = {
  id: 'lateral_lunge',
  pattern: 'squat',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 72,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: wideStance },
      {
        pose: extendPose(wideStance, {
          x: -20,
          y: 58,
          z: 26,
          pitch: 30,
          headNod: -20,
          rightLeg: plantFoot(10, 48, { turn: 15, flare: 10 }),
        }),
      },
    ]),
  },
};

const cossackStance = extendPose(wideStance, {
  y: 82,
  legs: plantFoot(10, 54, { turn: 25, flare: 20, bend: 5 }),
});

const cossackSquat: CatalogExercise = {
  id: 'cossack_squat',
  pattern: 'squat',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'standing',
  tags: ['kneeLoad'],
  animation: {
    cameraYaw: 80,
    posterIndex: 1,
    keyframes: alternateSides([
      { pose: cossackStance, moveSeconds: 1.2 },
      {
        pose: extendPose(cossackStance, {
          x: -18,
          y: 35,
          z: 32,
          pitch: 30,
          headNod: -20,
          rightLeg: plantFoot(10, 54, { turn: 25, flare: 25 }),
          leftLeg: plantFoot(10, 54, { turn: 50, heel: -55, bend: 4 }),
        }),
        moveSeconds: 1.4,
      },
    ]),
  },
};

export const LATERAL_LUNGES: CatalogExercise[] = [lateralLunge, cossackSquat];
