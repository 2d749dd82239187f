import {
  QUADRUPED,
  SIDE_LYING,
  SUPINE,
  aimLimb,
  extendPose,
  plantFoot,
  reachTo,
} from '@repless/figure';
import { createAlternatingKeyframes, createKeyframes } from '../common/keyframes';
import { BRIDGE_TOP } from '../common/poses';
import type { CatalogExercise } from '../types';

const gluteBridge: CatalogExercise = {
  id: 'glute_bridge',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['hinge', 'warmup'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [{ pose: SUPINE }, { pose: BRIDGE_TOP, holdSeconds: 0.6 }],
  },
};

const singleLegGluteBridge: CatalogExercise = {
  id: 'single_leg_glute_bridge',
  pattern: 'brace',
  level: 'advanced',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['hinge'],
  animation: {
    cameraYaw: 8,
    posterIndex: 1,
    keyframes: [
      { pose: extendPose(SUPINE, { leftLeg: aimLimb(48) }) },
      { pose: extendPose(BRIDGE_TOP, { leftLeg: aimLimb(2) }), holdSeconds: 0.5 },
    ],
  },
};

const bridgeKneeLift = extendPose(BRIDGE_TOP, { rightLeg: aimLimb(66, { bend: 90 }) });
const gluteBridgeMarch: CatalogExercise = {
  id: 'glute_bridge_march',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 15,
  posture: 'floor',
  tags: ['hinge'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: createAlternatingKeyframes([BRIDGE_TOP, bridgeKneeLift], { moveSeconds: 0.8 }),
  },
};

const SOLES_TOGETHER = {
  leftLeg: plantFoot(56, 1, { turn: -90, heel: -70, edge: -70, flare: 52 }),
  rightLeg: plantFoot(56, 1, { turn: -90, heel: -70, edge: 70, flare: 52 }),
};
const frogPump: CatalogExercise = {
  id: 'frog_pump',
  pattern: 'brace',
  level: 'both',
  sided: false,
  minSec: 10,
  posture: 'floor',
  tags: ['hinge'],
  animation: {
    cameraYaw: 38,
    cameraPitch: 26,
    posterIndex: 1,
    keyframes: createKeyframes(
      [
        extendPose(SUPINE, SOLES_TOGETHER),
        extendPose(BRIDGE_TOP, { pitch: -115, headNod: 30, ...SOLES_TOGETHER }),
      ],
      { moveSeconds: 0.65 },
    ),
  },
};

const kneeHover = extendPose(QUADRUPED, { rightLeg: aimLimb(72, { bend: 96, endAngle: 40 }) });

const donkeyKick: CatalogExercise = {
  id: 'donkey_kick',
  pattern: 'brace',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: 10,
    posterIndex: 1,
    keyframes: [
      { pose: kneeHover },
      {
        pose: extendPose(QUADRUPED, { rightLeg: aimLimb(-8, { bend: 88, endAngle: 0 }) }),
        moveSeconds: 0.8,
        holdSeconds: 0.4,
      },
    ],
  },
};

const fireHydrant: CatalogExercise = {
  id: 'fire_hydrant',
  pattern: 'brace',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: ['wristLoad', 'kneeLoad'],
  animation: {
    cameraYaw: -54,
    cameraPitch: 16,
    posterIndex: 1,
    keyframes: [
      { pose: kneeHover },
      {
        pose: extendPose(QUADRUPED, {
          rightLeg: aimLimb(72, { spread: 90, rotation: 22, bend: 92, endAngle: 40 }),
        }),
        moveSeconds: 0.8,
        holdSeconds: 0.4,
      },
    ],
  },
};

const HAND_ON_TOP_HIP = reachTo(2, -27, 24, 75);

const clamshellClosed = extendPose(SIDE_LYING, {
  rightArm: HAND_ON_TOP_HIP,
  leftLeg: plantFoot(-66, -12, { heel: 88, edge: 90, turn: -25, flare: -8 }),
  rightLeg: reachTo(0, -58, 13, 2),
});
const clamshell: CatalogExercise = {
  id: 'clamshell',
  pattern: 'brace',
  level: 'both',
  sided: true,
  minSec: 15,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 0,
    cameraPitch: 24,
    posterIndex: 1,
    keyframes: [
      { pose: clamshellClosed },
      {
        pose: extendPose(clamshellClosed, { rightLeg: reachTo(0, -58, 13, 60) }),
        holdSeconds: 0.4,
      },
    ],
  },
};

const sideLyingLegRaise: CatalogExercise = {
  id: 'side_lying_leg_raise',
  pattern: 'brace',
  level: 'both',
  sided: true,
  minSec: 10,
  posture: 'floor',
  tags: [],
  animation: {
    cameraYaw: 0,
    posterIndex: 1,
    keyframes: [
      {
        pose: extendPose(SIDE_LYING, {
          rightArm: HAND_ON_TOP_HIP,
          rightLeg: aimLimb(0, { spread: 9 }),
        }),
        moveSeconds: 1.2,
      },
      {
        pose: extendPose(SIDE_LYING, {
          rightArm: HAND_ON_TOP_HIP,
          rightLeg: aimLimb(0, { spread: 46 }),
        }),
      },
    ],
  },
};

export const GLUTE_EXERCISES: CatalogExercise[] = [
  gluteBridge,
  singleLegGluteBridge,
  gluteBridgeMarch,
  frogPump,
  donkeyKick,
  fireHydrant,
  clamshell,
  sideLyingLegRaise,
];
