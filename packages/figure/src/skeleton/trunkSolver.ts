/** Corrects the trunk's position and pitch so that each contact limb has its required length. */
import { getBones } from '../anatomy/bones';
import {
  LIMB_NAMES,
  type ContactLimb,
  type Limb,
  type LimbName,
  type Origin,
  type TrunkPose,
} from '../authoring/types';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { subtract, type Vector } from '../math/vector';
import { getLimbGoal } from './limbGoal';
import { getReach } from './limbSolver';
import { buildTrunk, getRootPosition } from './trunk';
import type { Trunk } from './types';

/** Keeps a limb's root at `length` from `anchor`, or within `length` unless `isExact`. */
type Constraint = { rootOffset: Vector; anchor: Vector; length: number; isExact: boolean };
/** Position of the trunk's origin, and the pitch added to the pose. */
type Placement = Vector & { pitchRadians: number };

const LENGTH_TOLERANCE = 0.005;
/** Conflicting constraints never meet the tolerance; their steps cancel to less than this, in cm. */
const MIN_STEP_LENGTH = 1e-5;
/** Weight of pitch relative to translation: 1 radian costs as much as this many cm. */
const PITCH_LEVER = 35;

function createConstraint(
  trunk: Trunk,
  pose: TrunkPose,
  name: LimbName,
  limb: ContactLimb,
): Constraint {
  const { pivot, target } = getLimbGoal(trunk, name, limb);
  return {
    rootOffset: subtract(getRootPosition(trunk, name), pose),
    anchor: pivot ?? target,
    length: pivot ? getBones(name).upperLength : getReach(name, limb.bend ?? 0),
    isExact: pivot !== undefined || limb.bend !== undefined,
  };
}

/**
 * One Jacobi iteration: moves `placement` by the mean correction of the violated constraints, and
 * returns the length of that step. It uses scalars because it runs thousands of times per pose.
 */
function relaxPlacement(placement: Placement, constraints: Constraint[]): number {
  const cos = Math.cos(placement.pitchRadians);
  const sin = Math.sin(placement.pitchRadians);
  const { x, y, z } = placement;
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  let sumPitchArc = 0;
  let violatedCount = 0;
  for (let index = 0; index < constraints.length; index++) {
    const { rootOffset, anchor, length, isExact } = constraints[index];
    const rootX = rootOffset.x * cos + rootOffset.y * sin;
    const rootY = rootOffset.y * cos - rootOffset.x * sin;
    const deltaX = x + rootX - anchor.x;
    const deltaY = y + rootY - anchor.y;
    const deltaZ = z + rootOffset.z - anchor.z;
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
    const error = length - distance;
    if (error > -LENGTH_TOLERANCE && (!isExact || error < LENGTH_TOLERANCE)) continue;
    const pitchGradient = (deltaX * rootY - deltaY * rootX) / distance / PITCH_LEVER;
    const correction = error / (1 + pitchGradient * pitchGradient);
    sumX += (correction * deltaX) / distance;
    sumY += (correction * deltaY) / distance;
    sumZ += (correction * deltaZ) / distance;
    sumPitchArc += correction * pitchGradient;
    violatedCount += 1;
  }
  if (violatedCount === 0) return 0;
  placement.x += sumX / violatedCount;
  placement.y += sumY / violatedCount;
  placement.z += sumZ / violatedCount;
  placement.pitchRadians += sumPitchArc / PITCH_LEVER / violatedCount;
  return (
    Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ + sumPitchArc * sumPitchArc) / violatedCount
  );
}

export function solveTrunk(
  pose: TrunkPose,
  origin: Origin,
  limbs: Partial<Record<LimbName, Limb>>,
  maxIterations: number,
): TrunkPose {
  const trunk = buildTrunk(pose, origin);
  const constraints = LIMB_NAMES.flatMap(name => {
    const limb = limbs[name];
    return limb?.kind === 'contact' ? [createConstraint(trunk, pose, name, limb)] : [];
  });
  const placement = { x: pose.x, y: pose.y, z: pose.z, pitchRadians: 0 };
  for (let iteration = 0; iteration < maxIterations; iteration++) {
    if (relaxPlacement(placement, constraints) < MIN_STEP_LENGTH) break;
  }
  const { x, y, z, pitchRadians } = placement;
  return { ...pose, x, y, z, pitch: pose.pitch + pitchRadians / RADIANS_PER_DEGREE };
}
