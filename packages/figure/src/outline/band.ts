/** Silhouette of a garment: a band of the trunk's surface between two hems. */
import type { TrunkSection } from '../anatomy/trunk';
import type { Joint } from '../math/basis';
import { addScaled, lerpVector, scale, type Vector } from '../math/vector';
import { traceSpline, type SplinePoint } from './spline';

/**
 * A trunk section in view space. Angle 0 is the front of the trunk, and the half from `startAngle`
 * to `startAngle + PI` faces the camera.
 */
export type Ring = { center: Vector; forward: Vector; right: Vector; startAngle: number };

/** `getLevel` maps an angle around the trunk to a fractional ring index. */
export type Hem = { getLevel: (angle: number) => number; segmentCount: number };
type HemPoint = SplinePoint & { level: number };

/** A ring closer than this below a hem is skipped, because it would put a kink in the outline. */
const MIN_LEVEL_GAP = 0.1;

export function buildRings(spine: Joint[], sections: readonly TrunkSection[]): Ring[] {
  return spine.map(({ position, basis }, index) => {
    const { front, back, halfWidth } = sections[index];
    const { up } = basis;
    const forward = scale(basis.forward, (front + back) / 2);
    const right = scale(basis.right, halfWidth);
    return {
      center: addScaled(position, basis.forward, (front - back) / 2),
      forward,
      right,
      startAngle: Math.atan2(right.x * up.y - right.y * up.x, forward.x * up.y - forward.y * up.x),
    };
  });
}

/** `fraction` runs across the visible half: 0 and 1 are the two silhouette edges. */
function getRingPoint({ center, forward, right, startAngle }: Ring, fraction: number): Vector {
  const angle = startAngle + Math.PI * fraction;
  return addScaled(addScaled(center, forward, Math.cos(angle)), right, Math.sin(angle));
}

function sampleHem(rings: Ring[], { getLevel, segmentCount }: Hem): HemPoint[] {
  const { startAngle } = rings[Math.round(getLevel(0))];
  const points: HemPoint[] = [];
  for (let sample = 0; sample <= segmentCount; sample++) {
    const fraction = sample / segmentCount;
    const level = getLevel(startAngle + Math.PI * fraction);
    const index = Math.min(Math.floor(level), rings.length - 2);
    const below = getRingPoint(rings[index], fraction);
    const above = getRingPoint(rings[index + 1], fraction);
    const { x, y } = lerpVector(below, above, level - index);
    points.push({ x, y, level, isCorner: sample === 0 || sample === segmentCount });
  }
  return points;
}

/** Points on one silhouette edge between two hem ends, from bottom to top. */
function sampleSide(
  rings: Ring[],
  bottom: HemPoint,
  top: HemPoint,
  fraction: number,
): SplinePoint[] {
  return rings
    .slice(Math.floor(bottom.level) + 1, Math.ceil(top.level - MIN_LEVEL_GAP))
    .map(ring => getRingPoint(ring, fraction));
}

export function traceBand(rings: Ring[], bottomHem: Hem, topHem: Hem): string {
  const bottom = sampleHem(rings, bottomHem);
  const top = sampleHem(rings, topHem);
  const startSide = sampleSide(rings, bottom[0], top[0], 0);
  const endSide = sampleSide(rings, bottom[bottom.length - 1], top[top.length - 1], 1);
  return traceSpline([...bottom, ...endSide, ...top.reverse(), ...startSide.reverse()]);
}
