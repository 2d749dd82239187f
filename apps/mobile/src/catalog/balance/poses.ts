import { aimLimb, extendPose } from '@repless/figure';
import { HANDS_ON_HIPS, LEFT_STANCE } from '../common/poses';

export const ARMS_OUT = aimLimb(0, { spread: 68, bend: 10, endAngle: 0 });

export const KNEE_LIFTED = extendPose(LEFT_STANCE, {
  arms: HANDS_ON_HIPS,
  rightLeg: aimLimb(85, { bend: 92 }),
});
