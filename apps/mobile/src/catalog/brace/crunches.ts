import { SUPINE, aimLimb, extendPose, plantFoot } from '@repless/figure';
import { createAlternatingKeyframes } from '../common/keyframes';
import { HANDS_BEHIND_HEAD, SUPINE_FROM_PELVIS } from '../common/poses';
import type { CatalogExercise } from '../types';
import { CRUNCH_TOP, RAISED_BENT_LEG } from './poses';

const headSupported = extendPose(SUPINE_FROM_PELVIS, { arms: HANDS_BEHIND_HEAD });
const headSupportedTop = extendPose(CRUNCH_TOP, { arms: HANDS_BEHIND_HEAD });

const crunch: CatalogExercise = {
  id: 'crunch',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 26,
    posterIndex: 1,
    keyframes: [
      { pose: headSupported },
      { pose: headSupportedTop, moveSeconds: 0.8, holdSeconds: 0.4 },
    ],
  },
};

const reverseCrunch: CatalogExercise = {
  id: 'reverse_crunch',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SUPINE, { legs: RAISED_BENT_LEG }), moveSeconds: 1.3 },
      {
        pose: extendPose(SUPINE, {
          y: 10.5,
          pitch: -114,
          curl: 56,
          headNod: 0,
          legs: aimLimb(92, { bend: 85 }),
        }),
      },
    ],
  },
};

const bicycleTwist = extendPose(headSupportedTop, {
  y: 12,
  pitch: -66,
  twist: 42,
  rightLeg: aimLimb(112, { bend: 105 }),
  leftLeg: aimLimb(20, { endAngle: 40 }),
});
const bicycleCrunch: CatalogExercise = {
  id: 'bicycle_crunch',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 16,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([bicycleTwist], { moveSeconds: 0.8 }),
  },
};

const crossBodyTwist = extendPose(headSupportedTop, {
  pitch: -64,
  twist: 44,
  rightLeg: aimLimb(112, { bend: 115 }),
});
const crossBodyCrunch: CatalogExercise = {
  id: 'cross_body_crunch',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 16,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([headSupported, crossBodyTwist], { moveSeconds: 0.9 }),
  },
};

const heelReach = extendPose(CRUNCH_TOP, {
  pitch: -74,
  curl: 40,
  lean: 10,
  sideBend: 30,
  rightArm: aimLimb(26, { spread: 32, bend: 2 }),
  leftArm: aimLimb(14, { spread: 8, bend: 22 }),
  legs: plantFoot(46, 17),
});
const heelTouches: CatalogExercise = {
  id: 'heel_touches',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 12,
    cameraPitch: 34,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([heelReach], { moveSeconds: 0.7 }),
  },
};

const toeTouchCrunch: CatalogExercise = {
  id: 'toe_touch_crunch',
  pattern: 'brace',
  level: 'advanced',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(SUPINE_FROM_PELVIS, { arms: aimLimb(88), legs: aimLimb(86, { bend: 8 }) }),
      },
      {
        pose: extendPose(CRUNCH_TOP, {
          pitch: -62,
          curl: 54,
          headNod: 0,
          arms: aimLimb(104),
          legs: aimLimb(92, { bend: 8 }),
        }),
        moveSeconds: 0.8,
      },
    ],
  },
};

const hundredCurl = extendPose(CRUNCH_TOP, { legs: aimLimb(84, { bend: 90, endAngle: 55 }) });
const pilatesHundred: CatalogExercise = {
  id: 'pilates_hundred',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 20,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [34, 52].map(swing => ({
      pose: extendPose(hundredCurl, {
        arms: aimLimb(swing, { spread: 14, bend: 2, endAngle: 85 }),
      }),
      moveSeconds: 0.28,
      holdSeconds: 0,
    })),
  },
};

export const CRUNCHES: CatalogExercise[] = [
  crunch,
  reverseCrunch,
  bicycleCrunch,
  crossBodyCrunch,
  heelTouches,
  toeTouchCrunch,
  pilatesHundred,
];
