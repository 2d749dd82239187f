import type { LimbName } from '../authoring/types';
import type { Offset } from '../math/basis';
import { createOffset } from './primitives';
import { PELVIS_INDEX, SHOULDER_INDEX } from './trunk';

/** A two-bone chain: root (shoulder or hip), middle (elbow or knee) and end (wrist or ankle). */
type Bones = {
  upperLength: number;
  lowerLength: number;
  middleRadius: number;
  /** 1 when flexion moves the end backward (knee), -1 when it moves it forward (elbow). */
  bendSign: number;
  /** The spine joint that carries the limb. */
  parentIndex: number;
  /** The root of the right limb, relative to the parent joint. */
  rootOffset: Offset;
};

export const ARM_BONES: Bones = {
  upperLength: 29,
  lowerLength: 25,
  middleRadius: 3.7,
  bendSign: -1,
  parentIndex: SHOULDER_INDEX,
  rootOffset: createOffset(-1, -2, 14.8),
};

export const LEG_BONES: Bones = {
  upperLength: 44,
  lowerLength: 43,
  middleRadius: 5.3,
  bendSign: 1,
  parentIndex: PELVIS_INDEX,
  rootOffset: createOffset(0, 0, 8.2),
};

export function isArm(name: LimbName): boolean {
  return name === 'leftArm' || name === 'rightArm';
}

/** 1 for the right side, -1 for the left. */
export function getSideSign(name: LimbName): number {
  return name === 'rightArm' || name === 'rightLeg' ? 1 : -1;
}

export function getBones(name: LimbName): Bones {
  return isArm(name) ? ARM_BONES : LEG_BONES;
}
