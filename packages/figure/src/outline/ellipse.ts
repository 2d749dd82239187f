import type { Ellipsoid } from '../anatomy/primitives';
import { getJointPoint, pitchBasis, type Joint } from '../math/basis';
import { dot, type Point } from '../math/vector';
import { appendPoint, formatClosedPath, type PathTokens } from './pathData';

/** Length of the Bézier handles that approximate a quarter of the unit circle. */
const HANDLE_LENGTH = 0.5523;
const QUADRANT_STARTS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
/** Both handles and the end point of each quadrant. */
const UNIT_CIRCLE_POINTS: Point[] = QUADRANT_STARTS.flatMap(({ x, y }) => [
  { x: x - HANDLE_LENGTH * y, y: y + HANDLE_LENGTH * x },
  { x: HANDLE_LENGTH * x - y, y: HANDLE_LENGTH * y + x },
  { x: -y, y: x },
]);

/** `shear` raises the rightmost point, which tilts the ellipse. */
export function traceEllipse(center: Point, radiusX: number, radiusY = radiusX, shear = 0): string {
  const tokens: PathTokens = ['M'];
  appendPoint(tokens, center.x + radiusX, center.y + shear);
  tokens.push('C');
  for (const { x, y } of UNIT_CIRCLE_POINTS) {
    appendPoint(tokens, center.x + x * radiusX, center.y + x * shear + y * radiusY);
  }
  return formatClosedPath(tokens);
}

/** Exact silhouette, from the Cholesky factor of the projected covariance matrix. */
export function traceEllipsoid(joint: Joint, { center, radii, pitch = 0 }: Ellipsoid): string {
  const { forward, up, right } = pitchBasis(joint.basis, pitch);
  const rowX = { x: forward.x * radii.forward, y: up.x * radii.up, z: right.x * radii.right };
  const rowY = { x: forward.y * radii.forward, y: up.y * radii.up, z: right.y * radii.right };
  const radiusX = Math.sqrt(dot(rowX, rowX));
  const shear = dot(rowX, rowY) / radiusX;
  const radiusY = Math.sqrt(dot(rowY, rowY) - shear * shear);
  return traceEllipse(getJointPoint(joint, center), radiusX, radiusY, shear);
}
