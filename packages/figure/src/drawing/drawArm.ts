import {
  CLOSED_THUMB,
  FIST_PROFILE,
  FOREARM_PROFILE,
  HAND_LENGTH,
  HAND_PROFILE,
  OPEN_THUMB,
  THUMB_BASE,
  THUMB_PROFILE,
  TRAPEZIUS_PROFILE,
  UPPER_ARM_PROFILE,
} from '../anatomy/arm';
import { ARM_BONES } from '../anatomy/bones';
import { NECK_SETBACK } from '../anatomy/head';
import { createOffset, type Profile } from '../anatomy/primitives';
import { NECK_INDEX } from '../anatomy/trunk';
import type { LimbName } from '../authoring/types';
import { createBasis, getJointPoint, pitchBasis, type Joint } from '../math/basis';
import { applyRamp, lerp } from '../math/scalar';
import {
  addScaled,
  dot,
  getLength,
  lerpVector,
  normalize,
  subtract,
  type Vector,
} from '../math/vector';
import { traceBone } from '../outline/bone';
import { projectJoint } from './camera';
import { LIMB_PROBE_FRACTION, getLayerDepth, isOverTrunk } from './depth';
import { getSideShade } from './shading';
import { createShape, type FigureView, type Layer } from './shape';

/** The joints of one arm in view space. */
type Arm = { shoulder: Joint; elbow: Joint; wrist: Joint; grip: number; shade: number };

/** Keeps both shoulders behind the top in front views. */
const SHOULDER_DEPTH_THRESHOLD = 5;
const MAX_SHOULDER_ELEVATION = 3.5;
/** Over the cosine between the hanging direction and the upper arm. */
const ELEVATION_RAMP = { zeroAt: 0.3, oneAt: -0.7 };
/** The inner end of the trapezius lies below the neck joint, and sinks as the shoulder rises. */
const TRAPEZIUS_DROP = 1.2;
const TRAPEZIUS_DROP_PER_ELEVATION = 1.5;
/** Width of the darker edge that separates an arm from the skin behind it. */
const EDGE_WIDTH = 0.45;
/** Keeps the antialiased rim of the edge from showing at a joint. */
const EDGE_JOINT_INSET = 0.15;

/** Widens `profile` for its edge, except at `jointIndices`, so that no edge crosses a joint. */
function createEdgeProfile(profile: Profile, jointIndices: number[] = []): Profile {
  return profile.map((section, index) => {
    const growth = jointIndices.includes(index) ? -EDGE_JOINT_INSET : EDGE_WIDTH;
    return {
      ...section,
      sagittalRadius: section.sagittalRadius + growth,
      lateralRadius: section.lateralRadius + growth,
    };
  });
}

const UPPER_ARM_EDGE_PROFILE = createEdgeProfile(UPPER_ARM_PROFILE, [
  0,
  UPPER_ARM_PROFILE.length - 1,
]);
const FOREARM_EDGE_PROFILE = createEdgeProfile(FOREARM_PROFILE, [0]);

function traceBetween(start: Vector, end: Vector, right: Vector, profile: Profile): string {
  const endToStart = subtract(start, end);
  const basis = createBasis(normalize(endToStart), right);
  return traceBone({ position: start, basis }, getLength(endToStart), profile);
}

/** An elbow that covers the trunk brings the upper arm forward, or the forearm would look detached. */
function getUpperArmDepth(spine: Joint[], { shoulder, elbow }: Arm): number {
  const probe = lerpVector(shoulder.position, elbow.position, LIMB_PROBE_FRACTION);
  const depth = getLayerDepth(spine, probe, SHOULDER_DEPTH_THRESHOLD);
  if (!isOverTrunk(spine, elbow.position)) return depth;
  return Math.max(depth, getLayerDepth(spine, elbow.position));
}

/** Fills the gap between the deltoid and the top. */
function traceTrapezius(deltoid: Vector, neck: Joint, elevation: number): string {
  const drop = TRAPEZIUS_DROP + TRAPEZIUS_DROP_PER_ELEVATION * elevation;
  const innerEnd = getJointPoint(neck, createOffset(-NECK_SETBACK, -drop));
  return traceBetween(deltoid, innerEnd, neck.basis.forward, TRAPEZIUS_PROFILE);
}

/** A raised arm elevates its shoulder in the drawing only; the skeleton keeps a fixed root. */
function drawUpperArm(spine: Joint[], arm: Arm): Layer {
  const { shoulder, elbow, shade } = arm;
  const neck = spine[NECK_INDEX];
  const depth = getUpperArmDepth(spine, arm);
  const elevation =
    MAX_SHOULDER_ELEVATION * applyRamp(dot(shoulder.basis.up, neck.basis.up), ELEVATION_RAMP);
  const deltoid = addScaled(shoulder.position, neck.basis.up, elevation);
  const traceProfile = (profile: Profile): string =>
    traceBetween(deltoid, elbow.position, shoulder.basis.right, profile);
  // In front of the trunk, the trapezius would cover the strap of the top.
  const trapeziusPath = depth < 0 ? traceTrapezius(deltoid, neck, elevation) : '';
  return {
    depth,
    shapes: [
      createShape('skinEdge', traceProfile(UPPER_ARM_EDGE_PROFILE), shade),
      createShape('skin', traceProfile(UPPER_ARM_PROFILE) + trapeziusPath, shade),
    ],
  };
}

function getHandProfile(grip: number): Profile {
  return HAND_PROFILE.map((open, index) => {
    const closed = FIST_PROFILE[index];
    return {
      fraction: lerp(open.fraction, closed.fraction, grip),
      sagittalRadius: lerp(open.sagittalRadius, closed.sagittalRadius, grip),
      lateralRadius: lerp(open.lateralRadius, closed.lateralRadius, grip),
      shift: lerp(open.shift, closed.shift, grip),
    };
  });
}

function traceThumb({ wrist, grip }: Arm): string {
  const position = getJointPoint(wrist, THUMB_BASE);
  const basis = pitchBasis(wrist.basis, lerp(OPEN_THUMB.pitch, CLOSED_THUMB.pitch, grip));
  return traceBone(
    { position, basis },
    lerp(OPEN_THUMB.length, CLOSED_THUMB.length, grip),
    THUMB_PROFILE,
  );
}

function drawForearm(spine: Joint[], arm: Arm): Layer {
  const { elbow, wrist, grip, shade } = arm;
  const handProfile = getHandProfile(grip);
  const traceProfiles = (forearm: Profile, hand: Profile): string =>
    traceBone(elbow, ARM_BONES.lowerLength, forearm) + traceBone(wrist, HAND_LENGTH, hand);
  const edgePath = traceProfiles(FOREARM_EDGE_PROFILE, createEdgeProfile(handProfile));
  return {
    depth: getLayerDepth(spine, wrist.position),
    shapes: [
      createShape('skinEdge', edgePath, shade),
      createShape('skin', traceProfiles(FOREARM_PROFILE, handProfile) + traceThumb(arm), shade),
    ],
  };
}

/** The upper arm and the forearm are sorted separately, so that an arm can wrap around the trunk. */
export function drawArm(view: FigureView, name: LimbName): Layer[] {
  const { root, middle, end, isPlanted } = view.skeleton[name];
  const arm = {
    shoulder: projectJoint(view.camera, root),
    elbow: projectJoint(view.camera, middle),
    wrist: projectJoint(view.camera, end),
    grip: isPlanted ? 0 : view.skeleton.grip,
    shade: getSideShade(view, name),
  };
  return [drawUpperArm(view.spine, arm), drawForearm(view.spine, arm)];
}
