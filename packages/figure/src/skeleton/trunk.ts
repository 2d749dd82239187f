/** Forward kinematics of the spine, neck and head. */
import { getBones, getSideSign, isArm } from '../anatomy/bones';
import {
  CRANIUM_CENTER,
  NECK_LENGTH,
  NECK_NOD_SHARE,
  NECK_REST_PITCH,
  NECK_SETBACK,
} from '../anatomy/head';
import {
  FLEXIBLE_SPINE,
  NECK_INDEX,
  PELVIS_INDEX,
  SHOULDER_INDEX,
  TRUNK_SECTIONS,
} from '../anatomy/trunk';
import type { LimbName, Origin, TrunkPose } from '../authoring/types';
import {
  WORLD_BASIS,
  applyOffset,
  getJointPoint,
  pitchBasis,
  rotateBasis,
  type Basis,
  type Joint,
} from '../math/basis';
import { applyRamp } from '../math/scalar';
import { ZERO_VECTOR, add, addScaled, subtract, type Vector } from '../math/vector';
import type { Trunk } from './types';

/** The share of the spine's total bend that each joint has accumulated. */
const BEND_SHARES = TRUNK_SECTIONS.map(({ distance }) => applyRamp(distance, FLEXIBLE_SPINE));
/** `curl` is centred on the middle of the spine, so that `pitch` stays the direction of the chord. */
const CURL_CENTER_SHARE = 0.5;

function getSpineBases({ pitch, lean, turn, curl, sideBend, twist }: TrunkPose): Basis[] {
  const chord = rotateBasis(WORLD_BASIS, pitch, lean, turn);
  return BEND_SHARES.map(share =>
    rotateBasis(chord, curl * (share - CURL_CENTER_SHARE), sideBend * share, twist * share),
  );
}

/** Positions relative to the pelvis. Each step follows the mean direction of its two joints. */
function integrateSpine(bases: Basis[]): Vector[] {
  const positions = [ZERO_VECTOR];
  for (let index = 1; index < bases.length; index++) {
    const stepLength = TRUNK_SECTIONS[index].distance - TRUNK_SECTIONS[index - 1].distance;
    const directionSum = add(bases[index - 1].up, bases[index].up);
    positions.push(addScaled(positions[index - 1], directionSum, stepLength / 2));
  }
  return positions;
}

function buildSpine(pose: TrunkPose, origin: Origin): Joint[] {
  const bases = getSpineBases(pose);
  const positions = integrateSpine(bases);
  const translation = subtract(
    pose,
    positions[origin === 'pelvis' ? PELVIS_INDEX : SHOULDER_INDEX],
  );
  return bases.map((basis, index) => ({ position: add(positions[index], translation), basis }));
}

/** The joint is at the top of the neck. */
function buildNeck(parent: Joint, headNod: number): Joint {
  const basis = pitchBasis(parent.basis, NECK_REST_PITCH + headNod * NECK_NOD_SHARE);
  const bottom = addScaled(parent.position, parent.basis.forward, -NECK_SETBACK);
  return { position: addScaled(bottom, basis.up, NECK_LENGTH), basis };
}

export function buildTrunk(pose: TrunkPose, origin: Origin): Trunk {
  const spine = buildSpine(pose, origin);
  const neck = buildNeck(spine[NECK_INDEX], pose.headNod);
  const headBasis = rotateBasis(spine[NECK_INDEX].basis, pose.headNod, 0, pose.headTurn);
  const head = {
    position: applyOffset(neck.position, headBasis, CRANIUM_CENTER),
    basis: headBasis,
  };
  return { spine, neck, head, protraction: pose.protraction };
}

export function getParentJoint(trunk: Trunk, name: LimbName): Joint {
  return trunk.spine[getBones(name).parentIndex];
}

/** Position of the shoulder or hip joint. */
export function getRootPosition(trunk: Trunk, name: LimbName): Vector {
  const { forward, up, right } = getBones(name).rootOffset;
  return getJointPoint(getParentJoint(trunk, name), {
    forward: isArm(name) ? forward + trunk.protraction : forward,
    up,
    right: right * getSideSign(name),
  });
}
