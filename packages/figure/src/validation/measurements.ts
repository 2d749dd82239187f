/** Physical quantities of a skeleton that the rules compare with their limits. */
import { isArm } from '../anatomy/bones';
import { ABDOMEN_INDEX, CHEST_INDEX, PELVIS_INDEX, TRUNK_SECTIONS } from '../anatomy/trunk';
import { LIMB_NAMES } from '../authoring/types';
import {
  ZERO_VECTOR,
  addScaled,
  dot,
  getAngle,
  getLength,
  lerpVector,
  subtract,
  type Vector,
} from '../math/vector';
import type { Skeleton, SolvedLimb } from '../skeleton/types';

/** Extent of the seat below the hip joints. */
const SEAT_DEPTH = 9;
/** Each trunk section counts as an ellipsoid with this radius along the spine. */
const SECTION_AXIAL_RADIUS = 10;
/** A trunk section with less clearance than this rests on the floor. */
const MAX_RESTING_CLEARANCE = 3;
const MASS_SHARES = { abdomen: 0.26, chest: 0.24, head: 0.08, arm: 0.05, leg: 0.16 };
const SHIN_SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Flexion of the elbow or knee, in degrees. */
export function getFlexion({ root, middle }: SolvedLimb): number {
  return getAngle(root.basis.up, middle.basis.up);
}

/** Height of the lowest surface point of each trunk section. */
export function getTrunkClearances({ spine }: Skeleton): number[] {
  return spine.map(({ position, basis }, index) => {
    const { front, back, halfWidth } = TRUNK_SECTIONS[index];
    const sagittalDrop = basis.forward.y * (basis.forward.y < 0 ? front : back);
    const axialDrop = index === PELVIS_INDEX ? basis.up.y * SEAT_DEPTH : 0;
    return position.y - getLength({ x: sagittalDrop, y: axialDrop, z: basis.right.y * halfWidth });
  });
}

/** Depth of `point` inside the trunk as a fraction of the section's radius; negative outside. */
export function getTrunkPenetration({ spine }: Skeleton, point: Vector): number {
  const squaredRadii = spine.map(({ position, basis }, index) => {
    const { front, back, halfWidth } = TRUNK_SECTIONS[index];
    const offset = subtract(point, position);
    const forward = dot(offset, basis.forward);
    const sagittal = forward / (forward > 0 ? front : back);
    const lateral = dot(offset, basis.right) / halfWidth;
    const axial = dot(offset, basis.up) / SECTION_AXIAL_RADIUS;
    return sagittal * sagittal + lateral * lateral + axial * axial;
  });
  return 1 - Math.sqrt(Math.min(...squaredRadii));
}

function sampleShin({ middle, end }: SolvedLimb): Vector[] {
  return SHIN_SAMPLE_FRACTIONS.map(fraction => lerpVector(middle.position, end.position, fraction));
}

/** Smallest distance between the axes of the two shins. */
export function getShinDistance({ leftLeg, rightLeg }: Skeleton): number {
  const rightPoints = sampleShin(rightLeg);
  const gaps = sampleShin(leftLeg).flatMap(left => rightPoints.map(right => subtract(left, right)));
  return Math.sqrt(Math.min(...gaps.map(gap => dot(gap, gap))));
}

/** The points that carry weight; none during a jump. */
export function getSupportPoints(skeleton: Skeleton): Vector[] {
  const trunkPoints = getTrunkClearances(skeleton).flatMap((clearance, index) =>
    clearance < MAX_RESTING_CLEARANCE ? [skeleton.spine[index].position] : [],
  );
  const limbPoints = LIMB_NAMES.flatMap(name => {
    const { end, goal, isPlanted } = skeleton[name];
    return isPlanted ? [end.position, goal.pivot ?? end.position] : [];
  });
  return [...trunkPoints, ...limbPoints];
}

function getCenterOfMass(skeleton: Skeleton): Vector {
  const masses = [
    { joint: skeleton.spine[ABDOMEN_INDEX], share: MASS_SHARES.abdomen },
    { joint: skeleton.spine[CHEST_INDEX], share: MASS_SHARES.chest },
    { joint: skeleton.head, share: MASS_SHARES.head },
    ...LIMB_NAMES.map(name => ({
      joint: skeleton[name].middle,
      share: isArm(name) ? MASS_SHARES.arm : MASS_SHARES.leg,
    })),
  ];
  return masses.reduce(
    (sum, { joint, share }) => addScaled(sum, joint.position, share),
    ZERO_VECTOR,
  );
}

/** Distance from the centre of mass to the bounding box of the supports; Infinity without any. */
export function getImbalance(skeleton: Skeleton): number {
  const center = getCenterOfMass(skeleton);
  const supports = getSupportPoints(skeleton);
  const getOverhang = (axis: 'x' | 'z'): number => {
    const coordinates = supports.map(point => point[axis]);
    return Math.max(
      Math.min(...coordinates) - center[axis],
      center[axis] - Math.max(...coordinates),
    );
  };
  return Math.max(getOverhang('x'), getOverhang('z'));
}
