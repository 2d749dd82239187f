/** Converts each kind of authored limb to a goal in world space. */
import { getBones, getSideSign, isArm } from '../anatomy/bones';
import { BALL_OF_FOOT } from '../anatomy/leg';
import { createOffset } from '../anatomy/primitives';
import type { ContactLimb, FreeLimb, Limb, LimbName, ReachLimb } from '../authoring/types';
import {
  WORLD_BASIS,
  applyOffset,
  createBasis,
  getJointPoint,
  pitchBasis,
  rotateBasis,
  yawBasis,
  type Basis,
} from '../math/basis';
import { addScaled, cross, normalize, subtract, type Vector } from '../math/vector';
import { getEndClearance } from './clearance';
import { solveLimb } from './limbSolver';
import { getParentJoint, getRootPosition } from './trunk';
import type { LimbGoal, Trunk } from './types';

/** Rotations that lay a hanging hand on the floor, palm down. */
const PLANTED_HAND_PITCH = -86;
const PLANTED_HAND_PRONATION = 90;
const ANKLE_FROM_BALL = createOffset(-BALL_OF_FOOT.forward, -BALL_OF_FOOT.up);

/**
 * Rotates the trunk's lateral axis about the root-to-target axis by `flare`.
 * A fixed pole vector would be singular whenever the limb is parallel to it.
 */
function getHinge(trunk: Trunk, name: LimbName, target: Vector, flare: number): Vector {
  const direction = normalize(subtract(getRootPosition(trunk, name), target));
  const chord = createBasis(direction, getParentJoint(trunk, name).basis.right);
  return yawBasis(chord, flare * getSideSign(name) * getBones(name).bendSign).right;
}

function getFreeGoal(trunk: Trunk, name: LimbName, limb: FreeLimb): LimbGoal {
  const side = getSideSign(name);
  const { upperLength, lowerLength, bendSign } = getBones(name);
  const parentBasis = getParentJoint(trunk, name).basis;
  const upperBasis = rotateBasis(
    parentBasis,
    -limb.swing,
    -limb.spread * side,
    limb.rotation * side,
  );
  const lowerBasis = pitchBasis(upperBasis, limb.bend * bendSign);
  const middle = addScaled(getRootPosition(trunk, name), upperBasis.up, -upperLength);
  return {
    target: addScaled(middle, lowerBasis.up, -lowerLength),
    hinge: upperBasis.right,
    endBasis: isArm(name)
      ? yawBasis(lowerBasis, -limb.endAngle * side)
      : pitchBasis(lowerBasis, limb.endAngle),
  };
}

/** The hand or foot continues the line of the lower bone. */
function getReachGoal(trunk: Trunk, name: LimbName, limb: ReachLimb): LimbGoal {
  const parent = getParentJoint(trunk, name);
  const target = getJointPoint(
    parent,
    createOffset(limb.forward, limb.up, limb.outward * getSideSign(name)),
  );
  const hinge = getHinge(trunk, name, target, limb.flare);
  const { middle } = solveLimb(trunk, name, { target, hinge, endBasis: parent.basis });
  return { target, hinge, endBasis: middle.basis };
}

function getContactPoint(name: LimbName, limb: ContactLimb): Vector {
  return { x: limb.x, y: limb.height, z: limb.outward * getSideSign(name) };
}

function getHeading(name: LimbName, limb: ContactLimb): Basis {
  return yawBasis(WORLD_BASIS, limb.turn * getSideSign(name));
}

function getPlantedEndBasis(name: LimbName, limb: ContactLimb): Basis {
  const heading = getHeading(name, limb);
  return isArm(name)
    ? rotateBasis(heading, PLANTED_HAND_PITCH, 0, -PLANTED_HAND_PRONATION * getSideSign(name))
    : rotateBasis(heading, limb.heel, 0, limb.edge);
}

/** A palm or foot on the floor. */
function getEndContactGoal(trunk: Trunk, name: LimbName, limb: ContactLimb): LimbGoal {
  const endBasis = getPlantedEndBasis(name, limb);
  const point = getContactPoint(name, limb);
  const { x, z } = limb.surface === 'palm' ? point : applyOffset(point, endBasis, ANKLE_FROM_BALL);
  const target = { x, y: limb.height + getEndClearance(name, endBasis), z };
  return { target, hinge: getHinge(trunk, name, target, limb.flare), endBasis };
}

/** A forearm or knee on the floor: the lower bone lies along the heading. */
function getPivotContactGoal(trunk: Trunk, name: LimbName, limb: ContactLimb): LimbGoal {
  const { lowerLength, middleRadius, bendSign } = getBones(name);
  const heading = getHeading(name, limb);
  const endBasis = getPlantedEndBasis(name, limb);
  const pivot = addScaled(getContactPoint(name, limb), WORLD_BASIS.up, middleRadius);
  const rise = getEndClearance(name, endBasis) - middleRadius;
  const run = Math.sqrt(lowerLength ** 2 - rise ** 2);
  const target = applyOffset(pivot, heading, createOffset(-bendSign * run, rise));
  const normal = cross(subtract(target, pivot), subtract(pivot, getRootPosition(trunk, name)));
  // `heading.right` decides the hinge when the limb is straight and `normal` vanishes.
  const hinge = normalize(addScaled(heading.right, normal, bendSign));
  return { target, hinge, endBasis, pivot };
}

export function getLimbGoal(trunk: Trunk, name: LimbName, limb: Limb): LimbGoal {
  if (limb.kind === 'free') return getFreeGoal(trunk, name, limb);
  if (limb.kind === 'reach') return getReachGoal(trunk, name, limb);
  return limb.surface === 'palm' || limb.surface === 'foot'
    ? getEndContactGoal(trunk, name, limb)
    : getPivotContactGoal(trunk, name, limb);
}
