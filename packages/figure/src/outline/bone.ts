/** Silhouette of a limb segment: the envelope of one circle per profile section. */
import type { Profile } from '../anatomy/primitives';
import type { Joint } from '../math/basis';
import { clamp } from '../math/scalar';
import type { Point } from '../math/vector';
import { traceSpline, type SplinePoint } from './spline';

/** `along` is the distance from the joint along the bone on screen. */
type Circle = Point & { radius: number; along: number };
type PointKind = 'cap' | 'side' | 'corner';

const MIN_FORESHORTENING = 1e-6;
const MAX_TAPER_SINE = 0.9;
/** The cap at the joint is split into this many arcs. */
const CAP_ARC_COUNT = 3;

function projectSections(
  { position, basis }: Joint,
  length: number,
  profile: Profile,
): { axis: Point; circles: Circle[] } {
  const { forward, up, right } = basis;
  const foreshortening = Math.sqrt(up.x * up.x + up.y * up.y) || MIN_FORESHORTENING;
  const axis = { x: -up.x / foreshortening, y: -up.y / foreshortening };
  const forwardAcross = forward.y * axis.x - forward.x * axis.y;
  const rightAcross = right.y * axis.x - right.x * axis.y;
  const circles = profile.map(({ fraction, sagittalRadius, lateralRadius, shift }) => {
    const along = fraction * length * foreshortening;
    const across = shift * forwardAcross;
    return {
      x: position.x + axis.x * along - axis.y * across,
      y: position.y + axis.y * along + axis.x * across,
      radius: Math.hypot(sagittalRadius * forwardAcross, lateralRadius * rightAcross),
      along,
    };
  });
  return { axis, circles };
}

/** Angle from the axis at which the envelope touches the circles. It keeps the wider cap round. */
function getSideAngle(first: Circle, last: Circle): number {
  const taperSine = (first.radius - last.radius) / (last.along - first.along);
  return Math.acos(clamp(taperSine, -MAX_TAPER_SINE, MAX_TAPER_SINE));
}

function rotateAxis(axis: Point, radians: number): Point {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return { x: axis.x * cos - axis.y * sin, y: axis.y * cos + axis.x * sin };
}

/** A cap takes the circle's exact tangent; an estimated one makes the joint bulge. */
function createPoint(circle: Circle, normal: Point, kind: PointKind): SplinePoint {
  return {
    x: circle.x + normal.x * circle.radius,
    y: circle.y + normal.y * circle.radius,
    isCorner: kind === 'corner',
    tangent: kind === 'cap' ? { x: -normal.y, y: normal.x } : undefined,
  };
}

function createSide(circles: Circle[], normal: Point, endKind: PointKind): SplinePoint[] {
  return circles.map((circle, index) => {
    if (index === circles.length - 1) return createPoint(circle, normal, endKind);
    return createPoint(circle, normal, index === 0 ? 'cap' : 'side');
  });
}

/** Sweeps `profile` from `joint` along `-joint.basis.up`. A flat end draws a hem. */
export function traceBone(
  joint: Joint,
  length: number,
  profile: Profile,
  end: 'round' | 'flat' = 'round',
): string {
  const { axis, circles } = projectSections(joint, length, profile);
  const first = circles[0];
  const last = circles[circles.length - 1];
  const sideAngle = getSideAngle(first, last);
  const endKind = end === 'round' ? 'cap' : 'corner';
  const points = createSide(circles, rotateAxis(axis, -sideAngle), endKind);
  if (end === 'round') points.push(createPoint(last, axis, 'cap'));
  points.push(...createSide(circles, rotateAxis(axis, sideAngle), endKind).reverse());
  const capArcAngle = (2 * (Math.PI - sideAngle)) / CAP_ARC_COUNT;
  for (let arc = 1; arc < CAP_ARC_COUNT; arc++) {
    points.push(createPoint(first, rotateAxis(axis, sideAngle + capArcAngle * arc), 'cap'));
  }
  return traceSpline(points);
}
