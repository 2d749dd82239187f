import { reachTo } from '@repless/figure';

export const HANDS_ON_HIPS = reachTo(2, -33, 18, 75);
