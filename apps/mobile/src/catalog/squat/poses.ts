import { STANDING, aimLimb, extendPose, plantFoot, reachTo } from '@repless/figure';

export const CLASPED_HANDS = { arms: reachTo(26, -6, 3, 25), grip: 1 };
export const HANDS_ON_HIPS = reachTo(2, -33, 18, 75);

export const SQUAT_TOP = extendPose(STANDING, { legs: plantFoot(10, 18, { turn: 14, bend: 5 }) });
export const SQUAT_BOTTOM = extendPose(STANDING, {
  x: -24,
  y: 50,
  pitch: 36,
  curl: -12,
  headNod: -20,
  arms: aimLimb(120, { endAngle: 75 }),
  legs: plantFoot(10, 18, { turn: 14, flare: 12 }),
});
export const CLASPED_SQUAT = extendPose(SQUAT_BOTTOM, { arms: reachTo(26, 6, 3, 25), grip: 1 });
