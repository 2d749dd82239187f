import { HIGH_PLANK, QUADRUPED, extendPose, plantFoot, plantPalm } from '@repless/figure';

/** All fours with the knees hovering. */
export const BEAR = extendPose(QUADRUPED, {
  y: 58,
  pitch: 92,
  headNod: -18,
  arms: plantPalm(45, 17, { bend: 4 }),
  legs: plantFoot(-42, 11, { heel: 68 }),
});

/** High plank with raised hips, which leaves room for a knee under the trunk. */
export const RAISED_PLANK = extendPose(HIGH_PLANK, { y: 52, pitch: 82 });
