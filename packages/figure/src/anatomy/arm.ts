import { createOffset, createProfile } from './primitives';

export const HAND_LENGTH = 16;
/** Height of the wrist of a planted hand. */
export const WRIST_HEIGHT = 2.7;
/** Relative to the wrist. */
export const THUMB_BASE = createOffset(1, -3);
export const OPEN_THUMB = { pitch: -34, length: 6.5 };
export const CLOSED_THUMB = { pitch: -28, length: 4.5 };

export const TRAPEZIUS_PROFILE = createProfile([
  [0, 4.7, 4.7, 0],
  [1, 4, 4, 0],
]);
export const UPPER_ARM_PROFILE = createProfile([
  [0.04, 5.2, 4.9, 0],
  [0.24, 5.3, 5, 0],
  [0.62, 4.5, 4.1, 0],
  [1, 3.5, 3.4, 0],
]);
export const FOREARM_PROFILE = createProfile([
  [0, 3.5, 3.4, 0],
  [0.27, 3.8, 3.6, 0.1],
  [0.65, 2.8, 2.7, 0],
  [1, 2.2, 2.2, 0],
]);
export const HAND_PROFILE = createProfile([
  [0, 2.2, 2.2, 0],
  [0.3, 3.2, 2.3, 0],
  [0.6, 3.2, 1.8, 0],
  [0.86, 2.5, 1.3, 0.1],
]);
export const FIST_PROFILE = createProfile([
  [0, 2.2, 2.2, 0],
  [0.16, 3.1, 2.8, 0.2],
  [0.3, 3.9, 3.4, 0.3],
  [0.42, 3.9, 3.4, 0.3],
]);
export const THUMB_PROFILE = createProfile([
  [0, 1.9, 1.8, 0],
  [0.55, 1.3, 1.3, 0],
  [1, 0.95, 0.95, 0],
]);
