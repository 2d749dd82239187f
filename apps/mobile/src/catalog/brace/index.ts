import type { CatalogExercise } from '../types';
import { BACK_EXTENSIONS } from './backExtension';
import { CRUNCHES } from './crunches';
import { GLUTE_EXERCISES } from './glutes';
import { LEG_RAISES } from './legRaises';
import { PLANK_EXERCISES } from './planks';
import { SIT_UPS } from './sitUps';
import { STANDING_CRUNCHES } from './standingCrunches';

export const BRACE_EXERCISES: CatalogExercise[] = [
  ...CRUNCHES,
  ...SIT_UPS,
  ...LEG_RAISES,
  ...GLUTE_EXERCISES,
  ...PLANK_EXERCISES,
  ...BACK_EXTENSIONS,
  ...STANDING_CRUNCHES,
];
