import { HAND_LENGTH, WRIST_HEIGHT } from '../anatomy/arm';
import { isArm } from '../anatomy/bones';
import { SHOE_HULL, SOLE_HULL } from '../anatomy/leg';
import type { LimbName } from '../authoring/types';
import type { Basis } from '../math/basis';

const FINGERTIP_RADIUS = 1;
/** One side of the symmetric shoe. The toe is left out, because it flexes. */
const RIGID_FOOT_HULL = [...SOLE_HULL, ...SHOE_HULL].filter(({ right }) => right > 0);

function getAnkleClearance({ forward, up, right }: Basis): number {
  const sideTilt = Math.abs(right.y);
  let lowestHeight = 0;
  for (const vertex of RIGID_FOOT_HULL) {
    const height = forward.y * vertex.forward + up.y * vertex.up - sideTilt * vertex.right;
    if (height < lowestHeight) lowestHeight = height;
  }
  return -lowestHeight;
}

/** Minimum wrist or ankle height at which a hand or shoe oriented by `endBasis` clears the floor. */
export function getEndClearance(name: LimbName, endBasis: Basis): number {
  if (!isArm(name)) return getAnkleClearance(endBasis);
  return Math.max(WRIST_HEIGHT, endBasis.up.y * HAND_LENGTH + FINGERTIP_RADIUS);
}
