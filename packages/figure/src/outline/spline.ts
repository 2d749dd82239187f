import { getCyclic } from '../math/cyclic';
import type { Point } from '../math/vector';
import { appendPoint, formatClosedPath, type PathTokens } from './pathData';

/** Without `isCorner` or a unit `tangent`, the tangent is estimated from the neighbours. */
export type SplinePoint = Point & { isCorner?: boolean; tangent?: Point };
/** Unit direction and length of the chord from one point to the next. */
type Edge = Point & { length: number };

const HANDLE_PER_EDGE_LENGTH = 0.36;
const MIN_EDGE_LENGTH = 1e-6;

function isClockwise(points: Point[]): boolean {
  let doubleArea = 0;
  let previous = points[points.length - 1];
  for (const point of points) {
    doubleArea += previous.x * point.y - previous.y * point.x;
    previous = point;
  }
  return doubleArea < 0;
}

function reversePoints(points: SplinePoint[]): SplinePoint[] {
  return points
    .map(({ x, y, isCorner, tangent }) => ({
      x,
      y,
      isCorner,
      tangent: tangent && { x: -tangent.x, y: -tangent.y },
    }))
    .reverse();
}

function createEdge(from: Point, to: Point): Edge {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) || MIN_EDGE_LENGTH;
  return { x: deltaX / length, y: deltaY / length, length };
}

/** Weighting each edge by the other's length gives the tangent of the circle through three points. */
function estimateTangent(incoming: Edge, outgoing: Edge): Point {
  const x = incoming.x * outgoing.length + outgoing.x * incoming.length;
  const y = incoming.y * outgoing.length + outgoing.y * incoming.length;
  const length = Math.sqrt(x * x + y * y) || 1;
  return { x: x / length, y: y / length };
}

function traceCounterclockwise(points: SplinePoint[]): string {
  const edges = points.map((point, index) => createEdge(point, getCyclic(points, index + 1)));
  const tangents = points.map(
    ({ tangent }, index) => tangent ?? estimateTangent(getCyclic(edges, index - 1), edges[index]),
  );
  const tokens: PathTokens = ['M'];
  appendPoint(tokens, points[0].x, points[0].y);
  tokens.push('C');
  for (let index = 0; index < points.length; index++) {
    const nextIndex = (index + 1) % points.length;
    const from = points[index];
    const to = points[nextIndex];
    const fromTangent = from.isCorner ? edges[index] : tangents[index];
    const toTangent = to.isCorner ? edges[index] : tangents[nextIndex];
    const handle = edges[index].length * HANDLE_PER_EDGE_LENGTH;
    appendPoint(tokens, from.x + fromTangent.x * handle, from.y + fromTangent.y * handle);
    appendPoint(tokens, to.x - toTangent.x * handle, to.y - toTangent.y * handle);
    appendPoint(tokens, to.x, to.y);
  }
  return formatClosedPath(tokens);
}

/** Closed cubic spline. All outlines wind the same way, or overlapping subpaths would leave holes. */
export function traceSpline(points: SplinePoint[]): string {
  return traceCounterclockwise(isClockwise(points) ? reversePoints(points) : points);
}
