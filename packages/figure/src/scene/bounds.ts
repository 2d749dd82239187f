/** Bounding shapes on screen. */
import { lerp } from '../math/scalar';
import { getPlanarDistance, type Point } from '../math/vector';

export type Disc = Point & { radius: number };
type Box = { center: Point; width: number; height: number };

const OUTLINE_DIRECTION_COUNT = 12;
const OUTLINE_DIRECTIONS = Array.from({ length: OUTLINE_DIRECTION_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / OUTLINE_DIRECTION_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});
const CENTERING_STEP_COUNT = 40;
/** Each step moves the centre toward the farthest disc, by a shrinking fraction of the distance. */
const FIRST_STEP_FRACTION = 0.1;
const STEP_DECAY = 0.92;

export function getBoundingBox(discs: Disc[]): Box {
  const left = Math.min(...discs.map(({ x, radius }) => x - radius));
  const right = Math.max(...discs.map(({ x, radius }) => x + radius));
  const bottom = Math.min(...discs.map(({ y, radius }) => y - radius));
  const top = Math.max(...discs.map(({ y, radius }) => y + radius));
  return {
    center: { x: (left + right) / 2, y: (bottom + top) / 2 },
    width: right - left,
    height: top - bottom,
  };
}

function findMaximum(discs: Disc[], getScore: (disc: Disc) => number): Disc {
  const scores = discs.map(getScore);
  return discs[scores.indexOf(Math.max(...scores))];
}

function getFarEdgeDistance(point: Point, disc: Disc): number {
  return getPlanarDistance(point, disc) + disc.radius;
}

/** The outermost disc in each of a few directions. */
function getOutlineDiscs(discs: Disc[]): Disc[] {
  return OUTLINE_DIRECTIONS.map(direction =>
    findMaximum(discs, ({ x, y, radius }) => x * direction.x + y * direction.y + radius),
  );
}

/** Contains every disc, and is close to the smallest such circle. */
export function getEnclosingCircle(discs: Disc[]): Disc {
  const outlineDiscs = getOutlineDiscs(discs);
  const { center } = getBoundingBox(outlineDiscs);
  for (let step = 0; step < CENTERING_STEP_COUNT; step++) {
    const farthest = findMaximum(outlineDiscs, disc => getFarEdgeDistance(center, disc));
    const fraction = FIRST_STEP_FRACTION * STEP_DECAY ** step;
    center.x = lerp(center.x, farthest.x, fraction);
    center.y = lerp(center.y, farthest.y, fraction);
  }
  return { ...center, radius: Math.max(...discs.map(disc => getFarEdgeDistance(center, disc))) };
}
