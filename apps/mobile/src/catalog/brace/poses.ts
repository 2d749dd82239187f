import { SUPINE, aimLimb, extendPose, reachTo } from '@repless/figure';

export const HANDS_BEHIND_HEAD = reachTo(-2, 15, 13, 65);

/** Anchored at the pelvis, so that the hips stay on the floor while the shoulders rise. */
export const CRUNCH_START = extendPose(SUPINE, { origin: 'pelvis', x: 0, y: 11.5 });

export const CRUNCH_TOP = extendPose(CRUNCH_START, { pitch: -72, curl: 48, headNod: 10 });

/** For a supine pose: thighs vertical, shins level. */
export const RAISED_BENT_LEG = aimLimb(90, { bend: 90 });
