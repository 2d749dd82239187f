import type { Hull } from '../anatomy/primitives';
import { getJointPoint, type Joint } from '../math/basis';
import { getCyclic } from '../math/cyclic';
import { getPlanarDistance, type Point } from '../math/vector';
import { appendPoint, formatClosedPath, type PathTokens } from './pathData';

const COLLINEAR_TOLERANCE = 1e-6;
/** The roundings of two corners meet at the middle of their edge at most. */
const MAX_INSET_FRACTION = 0.5;

function isLeftTurn(from: Point, via: Point, to: Point): boolean {
  const crossProduct = (via.x - from.x) * (to.y - from.y) - (via.y - from.y) * (to.x - from.x);
  return crossProduct > COLLINEAR_TOLERANCE;
}

/** One half of Andrew's monotone chain, without its last point. */
function buildChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length >= 2 &&
      !isLeftTurn(chain[chain.length - 2], chain[chain.length - 1], point)
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  chain.pop();
  return chain;
}

function getConvexHull(points: Point[]): Point[] {
  const sortedPoints = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  return [...buildChain(sortedPoints), ...buildChain(sortedPoints.reverse())];
}

function appendInset(tokens: PathTokens, corner: Point, neighbor: Point, radius: number): void {
  const fraction = Math.min(MAX_INSET_FRACTION, radius / getPlanarDistance(corner, neighbor));
  appendPoint(
    tokens,
    corner.x + (neighbor.x - corner.x) * fraction,
    corner.y + (neighbor.y - corner.y) * fraction,
  );
}

export function getHullPoints(joint: Joint, hull: Hull): Point[] {
  return hull.map(vertex => getJointPoint(joint, vertex));
}

/** Convex hull of `points`, with each corner rounded over at most `cornerRadius`. */
export function traceHull(points: Point[], cornerRadius: number): string {
  const corners = getConvexHull(points);
  const tokens: PathTokens = [];
  corners.forEach((corner, index) => {
    tokens.push(index === 0 ? 'M' : 'L');
    appendInset(tokens, corner, getCyclic(corners, index - 1), cornerRadius);
    tokens.push('Q');
    appendPoint(tokens, corner.x, corner.y);
    appendInset(tokens, corner, getCyclic(corners, index + 1), cornerRadius);
  });
  return formatClosedPath(tokens);
}
