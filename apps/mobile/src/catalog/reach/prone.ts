import { PRONE, aimLimb, extendPose, plantKnee } from '@repless/figure';
import { createAlternatingKeyframes, createKeyframes } from '../common/keyframes';
import type { CatalogExercise } from '../types';
import { aimArmSideways } from './poses';

const faceDown = extendPose(PRONE, { y: 10, pitch: 85, headNod: -10, legs: plantKnee(-43.7, 9) });
const chestLifted = extendPose(faceDown, { y: 10.5, pitch: 76, curl: -22, headNod: 4 });

const proneYRaise: CatalogExercise = {
  id: 'prone_y_raise',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: -6,
    cameraPitch: 46,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(faceDown, { arms: aimLimb(163, { spread: 34, endAngle: 0 }) }) },
      {
        pose: extendPose(chestLifted, { arms: aimLimb(176, { spread: 34, endAngle: 0 }) }),
        holdSeconds: 0.8,
      },
    ],
  },
};

const proneTRaise: CatalogExercise = {
  id: 'prone_t_raise',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: -50,
    cameraPitch: 36,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(faceDown, { arms: aimLimb(90, { spread: 80, endAngle: 0 }) }) },
      {
        pose: extendPose(chestLifted, { arms: aimLimb(90, { spread: 106, endAngle: 0 }) }),
        holdSeconds: 0.8,
      },
    ],
  },
};

const reverseSnowAngel: CatalogExercise = {
  id: 'reverse_snow_angel',
  pattern: 'reach',
  level: 'advanced',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 14,
    cameraPitch: 50,
    posterIndex: 0,
    keyframes: createKeyframes(
      [
        extendPose(chestLifted, { arms: aimLimb(-24, { spread: 24, rotation: 88, endAngle: 0 }) }),
        extendPose(chestLifted, { arms: aimLimb(-12, { spread: 160, rotation: 88, endAngle: 0 }) }),
      ],
      { moveSeconds: 1.9 },
    ),
  },
};

const pronePulldown: CatalogExercise = {
  id: 'prone_pulldown',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 4,
    cameraPitch: 45,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(chestLifted, { arms: aimArmSideways(165, 8) }), moveSeconds: 1.3 },
      {
        pose: extendPose(chestLifted, {
          pitch: 68,
          curl: -36,
          grip: 1,
          arms: aimLimb(-44, { spread: 32, bend: 128, rotation: 48, endAngle: 0 }),
        }),
        moveSeconds: 1.3,
        holdSeconds: 0.6,
      },
    ],
  },
};

const swimStroke = extendPose(chestLifted, {
  rightArm: aimLimb(184, { spread: 10, endAngle: 80 }),
  leftArm: aimLimb(154, { spread: 10, endAngle: 80 }),
  leftLeg: aimLimb(-20, { spread: 2, endAngle: 62 }),
  rightLeg: aimLimb(-3, { spread: 2, endAngle: 62 }),
});
const swimmer: CatalogExercise = {
  id: 'swimmer',
  pattern: 'reach',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['upperBack'],
  animation: {
    cameraYaw: 14,
    posterIndex: 0,
    keyframes: createAlternatingKeyframes([swimStroke], { moveSeconds: 0.6, holdSeconds: 0.05 }),
  },
};

export const PRONE_EXERCISES: CatalogExercise[] = [
  proneYRaise,
  proneTRaise,
  reverseSnowAngel,
  pronePulldown,
  swimmer,
];
