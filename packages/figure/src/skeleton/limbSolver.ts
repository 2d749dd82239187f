/** Two-bone inverse kinematics. */
import { getBones } from '../anatomy/bones';
import type { LimbName } from '../authoring/types';
import { createBasis, pitchBasis } from '../math/basis';
import { RADIANS_PER_DEGREE, clamp, getArcCosine } from '../math/scalar';
import { addScaled, getLength, normalize, subtract } from '../math/vector';
import { getRootPosition } from './trunk';
import type { LimbGoal, LimbJoints, Trunk } from './types';

/** Keeps the triangle of the two bones from degenerating. */
const MIN_REACH = 5;

/** Root-to-end distance of a limb whose middle joint is flexed by `bend` degrees. */
export function getReach(name: LimbName, bend: number): number {
  const { upperLength, lowerLength } = getBones(name);
  const cosine = Math.cos(bend * RADIANS_PER_DEGREE);
  return Math.sqrt(upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * cosine);
}

/** Law of cosines: the angle between the sides `bone` and `reach`. */
function getChordAngle(bone: number, otherBone: number, reach: number): number {
  return getArcCosine((bone ** 2 + reach ** 2 - otherBone ** 2) / (2 * bone * reach));
}

/** Preserves the bone lengths, so an unreachable target leaves `end` short of `goal.target`. */
export function solveLimb(trunk: Trunk, name: LimbName, goal: LimbGoal): LimbJoints {
  const { upperLength, lowerLength, bendSign } = getBones(name);
  const root = getRootPosition(trunk, name);
  const targetToRoot = subtract(root, goal.target);
  const reach = clamp(getLength(targetToRoot), MIN_REACH, upperLength + lowerLength);
  const chord = createBasis(normalize(targetToRoot), goal.hinge);
  const upperBasis = pitchBasis(chord, -bendSign * getChordAngle(upperLength, lowerLength, reach));
  const lowerBasis = pitchBasis(chord, bendSign * getChordAngle(lowerLength, upperLength, reach));
  const middle = addScaled(root, upperBasis.up, -upperLength);
  return {
    root: { position: root, basis: upperBasis },
    middle: { position: middle, basis: lowerBasis },
    end: { position: addScaled(middle, lowerBasis.up, -lowerLength), basis: goal.endBasis },
  };
}
