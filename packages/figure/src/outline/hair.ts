/** Silhouette of the hair: the visible part of a spherical cap above the hairline. */
import { HAIRLINE, HAIR_CENTER, HAIR_RADIUS } from '../anatomy/head';
import { applyOffset, getJointPoint, type Basis, type Joint, type Offset } from '../math/basis';
import { getCyclic } from '../math/cyclic';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { ZERO_VECTOR, addScaled, lerpVector, type Vector } from '../math/vector';
import { traceEllipse } from './ellipse';
import { traceSpline, type SplinePoint } from './spline';

const FULL_TURN = 2 * Math.PI;
/** The hairline lies on the cranium, so that the hair does not overhang like a hat. */
const HAIRLINE_RADIUS = HAIR_RADIUS * 0.9;
const ARC_SEGMENT_COUNT = 7;

const HAIRLINE_DIRECTIONS: Offset[] = HAIRLINE.map(([azimuthDegrees, elevationDegrees]) => {
  const azimuth = azimuthDegrees * RADIANS_PER_DEGREE;
  const elevation = elevationDegrees * RADIANS_PER_DEGREE;
  return {
    forward: Math.cos(elevation) * Math.cos(azimuth),
    up: Math.sin(elevation),
    right: Math.cos(elevation) * Math.sin(azimuth),
  };
});

/** Starts at the point farthest from the camera, so that the visible points are consecutive. */
function projectHairline(basis: Basis): Vector[] {
  const directions = HAIRLINE_DIRECTIONS.map(offset => applyOffset(ZERO_VECTOR, basis, offset));
  const depths = directions.map(({ z }) => z);
  const farthestIndex = depths.indexOf(Math.min(...depths));
  return directions.map((_, index) => getCyclic(directions, farthestIndex + index));
}

/** Screen angle at which the hairline crosses the sphere's silhouette between `from` and `to`. */
function getCrossingAngle(from: Vector, to: Vector): number {
  const { x, y } = lerpVector(from, to, from.z / (from.z - to.z));
  return Math.atan2(y, x);
}

/** Clockwise arc along the sphere's silhouette. */
function sampleArc(center: Vector, startAngle: number, endAngle: number): SplinePoint[] {
  const sweep = (startAngle - endAngle + FULL_TURN) % FULL_TURN;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, step) => {
    const angle = startAngle - (sweep * step) / ARC_SEGMENT_COUNT;
    const isCorner = step === 0 || step === ARC_SEGMENT_COUNT;
    const radius = isCorner ? HAIRLINE_RADIUS : HAIR_RADIUS;
    return {
      x: center.x + radius * Math.cos(angle),
      y: center.y + radius * Math.sin(angle),
      isCorner,
    };
  });
}

export function traceHair(head: Joint): string {
  const center = getJointPoint(head, HAIR_CENTER);
  const hairline = projectHairline(head.basis);
  const visibilities = hairline.map(({ z }) => z > 0);
  const firstIndex = visibilities.indexOf(true);
  const lastIndex = visibilities.lastIndexOf(true);
  if (firstIndex <= 0) return traceEllipse(center, HAIR_RADIUS);
  const entryAngle = getCrossingAngle(hairline[firstIndex - 1], hairline[firstIndex]);
  const exitAngle = getCrossingAngle(hairline[lastIndex], getCyclic(hairline, lastIndex + 1));
  const visiblePoints = hairline
    .slice(firstIndex, lastIndex + 1)
    .map(direction => addScaled(center, direction, HAIRLINE_RADIUS));
  return traceSpline([...visiblePoints, ...sampleArc(center, exitAngle, entryAngle)]);
}
