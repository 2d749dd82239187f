/** Rules that hold at every instant of the loop. */
import { getBones, isArm } from '../anatomy/bones';
import { HAIR_RADIUS } from '../anatomy/head';
import { PELVIS_INDEX } from '../anatomy/trunk';
import { LIMB_NAMES, type LimbName } from '../authoring/types';
import type { Basis } from '../math/basis';
import { dot, getAngle, getDistance } from '../math/vector';
import { getEndClearance } from '../skeleton/clearance';
import type { Skeleton } from '../skeleton/types';
import {
  getFlexion,
  getShinDistance,
  getTrunkClearances,
  getTrunkPenetration,
} from './measurements';
import type { Check } from './types';

const PERCENT = 100;
const RIGHT_ANGLE = 90;
const SHIN_DIAMETER = 9;

const MAX_FLOOR_PENETRATION_CM = { trunk: 2.5, head: 2, limb: 1.5 };
const MAX_JOINT_DEGREES = { flexion: 155, wrist: 110, dorsiflexion: 42, hipExtension: 40 };
const MAX_GOAL_ERROR_CM = 0.5;
const MAX_TRUNK_PENETRATION_PERCENT = 10;
const MAX_LEG_OVERLAP_CM = 2;
const MAX_JOINT_TRAVEL_CM = 12;
const MAX_FORESHORTENING_PERCENT = 80;

function checkTrunk(skeleton: Skeleton, camera: Basis, check: Check): void {
  const trunkDepth = -Math.min(...getTrunkClearances(skeleton));
  const headDepth = HAIR_RADIUS - skeleton.head.position.y;
  const foreshortening = Math.max(
    ...skeleton.spine.map(({ basis }) => Math.abs(dot(basis.up, camera.right))),
  );
  check('floor-penetration-cm', 'trunk', trunkDepth, MAX_FLOOR_PENETRATION_CM.trunk);
  check('floor-penetration-cm', 'head', headDepth, MAX_FLOOR_PENETRATION_CM.head);
  check(
    'spine-foreshortening-percent',
    'cameraYaw',
    foreshortening * PERCENT,
    MAX_FORESHORTENING_PERCENT,
  );
}

function checkLimbGoal(skeleton: Skeleton, name: LimbName, check: Check): void {
  const { middle, end, goal, isPlanted } = skeleton[name];
  check('unreachable-target-cm', name, getDistance(end.position, goal.target), MAX_GOAL_ERROR_CM);
  if (isPlanted && goal.pivot) {
    check('pivot-drift-cm', name, getDistance(middle.position, goal.pivot), MAX_GOAL_ERROR_CM);
  }
}

function checkLimbCollisions(skeleton: Skeleton, name: LimbName, check: Check): void {
  const { middle, end } = skeleton[name];
  const floorDepth = Math.max(
    getBones(name).middleRadius - middle.position.y,
    getEndClearance(name, end.basis) - end.position.y,
  );
  const trunkDepth = Math.max(
    getTrunkPenetration(skeleton, middle.position),
    getTrunkPenetration(skeleton, end.position),
  );
  check('floor-penetration-cm', name, floorDepth, MAX_FLOOR_PENETRATION_CM.limb);
  check('trunk-penetration-percent', name, trunkDepth * PERCENT, MAX_TRUNK_PENETRATION_PERCENT);
}

function checkJointRanges(skeleton: Skeleton, name: LimbName, check: Check): void {
  const { root, middle, end } = skeleton[name];
  check('flexion-degrees', name, getFlexion(skeleton[name]), MAX_JOINT_DEGREES.flexion);
  if (isArm(name)) {
    check('wrist-degrees', name, getAngle(middle.basis.up, end.basis.up), MAX_JOINT_DEGREES.wrist);
    return;
  }
  const dorsiflexion = RIGHT_ANGLE - getAngle(middle.basis.up, end.basis.forward);
  check('ankle-dorsiflexion-degrees', name, dorsiflexion, MAX_JOINT_DEGREES.dorsiflexion);
  const pelvis = skeleton.spine[PELVIS_INDEX].basis;
  const isThighBelowHip = dot(root.basis.up, pelvis.up) > 0;
  if (isThighBelowHip) {
    const extension = RIGHT_ANGLE - getAngle(root.basis.up, pelvis.forward);
    check('hip-extension-degrees', name, extension, MAX_JOINT_DEGREES.hipExtension);
  }
}

function checkJointTravel(
  skeleton: Skeleton,
  previous: Skeleton,
  name: LimbName,
  check: Check,
): void {
  const travel = Math.max(
    getDistance(skeleton[name].middle.position, previous[name].middle.position),
    getDistance(skeleton[name].end.position, previous[name].end.position),
  );
  check('joint-travel-cm-per-frame', name, travel, MAX_JOINT_TRAVEL_CM);
}

export function checkFrame(
  skeleton: Skeleton,
  previous: Skeleton,
  camera: Basis,
  check: Check,
): void {
  checkTrunk(skeleton, camera, check);
  for (const name of LIMB_NAMES) {
    checkLimbGoal(skeleton, name, check);
    checkLimbCollisions(skeleton, name, check);
    checkJointRanges(skeleton, name, check);
    checkJointTravel(skeleton, previous, name, check);
  }
  check('leg-overlap-cm', 'legs', SHIN_DIAMETER - getShinDistance(skeleton), MAX_LEG_OVERLAP_CM);
}
