/** Depth order of the limbs relative to the trunk, whose layer has depth 0. */
import type { Joint } from '../math/basis';
import { getPlanarDistance, type Vector } from '../math/vector';

/** Exceeds any real depth, so it separates the layers in front of the trunk from those behind. */
const TRUNK_DEPTH_GAP = 1000;
const TRUNK_SCREEN_RADIUS = 15;
/** A limb is sorted by the point at this fraction of its upper bone. */
export const LIMB_PROBE_FRACTION = 0.2;

/** The trunk's centre is no usable depth reference in horizontal poses, so this point is used. */
function findNearestSpinePoint(spine: Joint[], probe: Vector): Vector {
  const distances = spine.map(({ position }) => getPlanarDistance(position, probe));
  return spine[Math.max(0, distances.indexOf(Math.min(...distances)))].position;
}

export function isOverTrunk(spine: Joint[], probe: Vector): boolean {
  return getPlanarDistance(findNearestSpinePoint(spine, probe), probe) < TRUNK_SCREEN_RADIUS;
}

/** Positive when `probe` is more than `threshold` cm nearer than the spine. Inputs are in view space. */
export function getLayerDepth(spine: Joint[], probe: Vector, threshold = 0): number {
  const isInFront = probe.z > findNearestSpinePoint(spine, probe).z + threshold;
  return probe.z + (isInFront ? TRUNK_DEPTH_GAP : -TRUNK_DEPTH_GAP);
}
