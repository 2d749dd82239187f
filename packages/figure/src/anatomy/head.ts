/** Offsets are relative to the centre of the cranium unless stated otherwise. */
import { createHull, createOffset, createProfile, type Ellipsoid } from './primitives';

export const NECK_LENGTH = 9.8;
/** Distance of the neck behind the spine's neck joint. */
export const NECK_SETBACK = 1.2;
export const NECK_REST_PITCH = 10;
/** Share of `headNod` that the neck takes. */
export const NECK_NOD_SHARE = 0.55;
export const NECK_PROFILE = createProfile([
  [0, 4.6, 4.6, 0],
  [0.55, 4.3, 4.3, 0],
  [1, 4.6, 5, 0],
]);

/** Relative to the top of the neck. */
export const CRANIUM_CENTER = createOffset(1.2, 7.2);
const CRANIUM: Ellipsoid = { center: createOffset(0, 0), radii: createOffset(9.3, 9.3, 8.3) };
const JAW: Ellipsoid = {
  center: createOffset(3, -3.9),
  radii: createOffset(6, 9, 6.9),
  pitch: -24,
};
const CHIN: Ellipsoid = {
  center: createOffset(6.3, -5.4),
  radii: createOffset(3.2, 7.2, 3.6),
  pitch: 2,
};
export const HEAD_PARTS = [CRANIUM, JAW, CHIN];
export const EARS: Ellipsoid[] = [-CRANIUM.radii.right, CRANIUM.radii.right].map(right => ({
  center: createOffset(-0.2, -2.6, right),
  radii: createOffset(1.7, 2.3, 1.1),
}));
export const NOSE_HULL = createHull([
  [8.4, 1, 0],
  [11.5, -4.8, 0],
  [8, -6.6, 0],
]);

export const HAIR_CENTER = createOffset(0.1, 0.6);
export const HAIR_RADIUS = 10.4;
export const BUN_CENTER = createOffset(-11.8, 6.6);
export const BUN_RADIUS = 5.2;
/** Closed loop with a side parting, in degrees. Azimuth runs from the face toward the right. */
export const HAIRLINE: [azimuth: number, elevation: number][] = [
  [-16, 36],
  [10, 28],
  [38, 18],
  [60, 3],
  [73, -18],
  [96, -20],
  [118, -44],
  [150, -56],
  [180, -58],
  [-150, -56],
  [-118, -44],
  [-96, -20],
  [-73, -18],
  [-58, 6],
  [-38, 25],
];
