import { createHull, createOffset, createProfile } from './primitives';

/** Ball of the foot at sole level, relative to the ankle. */
export const BALL_OF_FOOT = createOffset(12, -8);
export const TOE_LENGTH = 8;

export const THIGH_PROFILE = createProfile([
  [-0.02, 9.9, 8.2, -0.9],
  [0.3, 9.4, 8.6, 0.4],
  [0.66, 7.5, 6.9, 0.6],
  [1, 5.3, 5.1, 0],
]);
export const CALF_PROFILE = createProfile([
  [0, 5.3, 5.1, 0],
  [0.3, 5.9, 5.4, -1.1],
  [0.56, 4.6, 4.3, -0.6],
  [0.78, 3.5, 3.3, -0.1],
]);
export const ANKLE_PROFILE = createProfile([
  [0.7, 3.5, 3.3, -0.3],
  [0.88, 2.9, 2.7, 0],
  [1.02, 3.1, 2.8, 0],
]);

// Relative to the ankle.
export const SHOE_HULL = createHull([
  [-4, 0, 1.8],
  [-5.5, -3.8, 2.4],
  [-5.3, -6.3, 2.6],
  [3.2, 0.8, 2.2],
  [11.4, -4.2, 2.6],
  [11.6, -6.3, 3.9],
]);
export const SOLE_HULL = createHull([
  [-5.7, -5.6, 2.8],
  [-5.5, -8, 2.8],
  [12, -6, 4.1],
  [12, -8, 4.1],
]);
export const TOE_BASE_HULL = createHull([
  [8.6, -2.8, 2.4],
  [9.5, -6.3, 3.8],
]);
export const TOE_SOLE_BASE_HULL = createHull([
  [10, -8, 4],
  [10, -6, 4],
]);

// Relative to the ball of the foot. Each forms one hull with its base above, so the toe can flex.
export const TOE_HULL = createHull([
  [0.2, 1.6, 3.9],
  [6.4, 3.7, 2],
  [8.2, 1.9, 1.8],
]);
export const TOE_SOLE_HULL = createHull([
  [0, 0, 4.1],
  [5, 0, 3.5],
  [8.4, 0.8, 1.8],
  [8.4, 2.3, 1.8],
]);
