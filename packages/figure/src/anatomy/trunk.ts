import { createOffset, type Ellipsoid } from './primitives';

/** Elliptical section at `distance` along the spine from the hip joints. Lengths are in cm. */
export type TrunkSection = { distance: number; front: number; back: number; halfWidth: number };

/** A skeleton's spine has one joint per section. */
export const TRUNK_SECTIONS: readonly TrunkSection[] = [
  { distance: 1, front: 8.2, back: 12.1, halfWidth: 16.5 },
  { distance: 7, front: 8.6, back: 11.1, halfWidth: 15.6 },
  { distance: 14, front: 8.9, back: 8.6, halfWidth: 13.5 },
  { distance: 20, front: 9, back: 7.8, halfWidth: 12.5 },
  { distance: 27, front: 10.2, back: 8.6, halfWidth: 13.2 },
  { distance: 35, front: 12.4, back: 9.9, halfWidth: 14.7 },
  { distance: 41, front: 10.8, back: 10.2, halfWidth: 14.6 },
  { distance: 47, front: 7, back: 8.9, halfWidth: 13.6 },
  { distance: 50.5, front: 4.3, back: 7.1, halfWidth: 11.4 },
  { distance: 53.8, front: 3, back: 5.2, halfWidth: 4.6 },
];

export const PELVIS_INDEX = 0;
export const ABDOMEN_INDEX = 1;
export const WAIST_INDEX = 3;
export const CHEST_INDEX = 5;
export const SHOULDER_INDEX = 7;
export const NECK_INDEX = 8;

/** The distances between which the spine distributes `curl`, `sideBend` and `twist`. */
export const FLEXIBLE_SPINE = { zeroAt: 2, oneAt: 45 };

export const PELVIS: Ellipsoid = {
  center: createOffset(-2, 1.6),
  radii: createOffset(10.1, 10, 16.4),
};
