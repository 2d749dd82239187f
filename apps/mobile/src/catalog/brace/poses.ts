import { aimLimb, extendPose } from '@repless/figure';
import { SUPINE_FROM_PELVIS } from '../common/poses';

export const CRUNCH_TOP = extendPose(SUPINE_FROM_PELVIS, { pitch: -72, curl: 48, headNod: 10 });

/** For a supine pose: thighs vertical, shins level. */
export const RAISED_BENT_LEG = aimLimb(90, { bend: 90 });
