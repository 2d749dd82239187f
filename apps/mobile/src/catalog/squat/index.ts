import type { CatalogExercise } from '../types';
import { SQUAT_COMBINATIONS } from './combinations';
import { JUMPS } from './jumps';
import { KNEELING_SQUATS } from './kneeling';
import { LATERAL_LUNGES } from './lateralLunges';
import { LUNGES } from './lunges';
import { SINGLE_LEG_SQUATS } from './singleLeg';
import { SQUATS } from './squats';

export const SQUAT_EXERCISES: CatalogExercise[] = [
  ...SQUATS,
  ...SQUAT_COMBINATIONS,
  ...JUMPS,
  ...LUNGES,
  ...LATERAL_LUNGES,
  ...SINGLE_LEG_SQUATS,
  ...KNEELING_SQUATS,
];
