/** The solids that the body is built from. Lengths are in cm. */
import type { Offset } from '../math/basis';

/** Relative to the parent joint. `pitch` rotates the axes about the centre. */
export type Ellipsoid = { center: Offset; radii: Offset; pitch?: number };

/** Elliptical section of a limb at `fraction` of the bone's length, shifted forward by `shift`. */
type BoneSection = {
  fraction: number;
  sagittalRadius: number;
  lateralRadius: number;
  shift: number;
};
export type Profile = readonly BoneSection[];
type ProfileRow = [fraction: number, sagittalRadius: number, lateralRadius: number, shift: number];

/** Vertices of a convex hull, relative to the parent joint. */
export type Hull = readonly Offset[];
type HullRow = [forward: number, up: number, halfWidth: number];

export function createOffset(forward: number, up: number, right = 0): Offset {
  return { forward, up, right };
}

export function createProfile(rows: ProfileRow[]): Profile {
  return rows.map(([fraction, sagittalRadius, lateralRadius, shift]) => ({
    fraction,
    sagittalRadius,
    lateralRadius,
    shift,
  }));
}

/** Each row gives one vertex on the right and its mirror image on the left. */
export function createHull(rows: HullRow[]): Hull {
  return rows.flatMap(([forward, up, halfWidth]) => [
    createOffset(forward, up, halfWidth),
    createOffset(forward, up, -halfWidth),
  ]);
}
