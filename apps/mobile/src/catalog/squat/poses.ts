import { extendPose, reachTo } from '@repless/figure';
import { SQUAT_BOTTOM } from '../common/poses';

export const CLASPED_SQUAT = extendPose(SQUAT_BOTTOM, { arms: reachTo(26, 6, 3, 25), grip: 1 });
