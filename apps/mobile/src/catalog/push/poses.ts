import { HIGH_PLANK, extendPose, plantFoot, plantPalm } from '@repless/figure';

export const PUSH_UP_TOP = extendPose(HIGH_PLANK, {
  arms: plantPalm(38, 24, { bend: 4, flare: 25 }),
});
export const PUSH_UP_BOTTOM = extendPose(HIGH_PLANK, {
  x: 7,
  y: 23,
  pitch: 84,
  arms: plantPalm(38, 24, { flare: 25 }),
  legs: plantFoot(-86, 8, { heel: 82, bend: 2 }),
});
