import type { CatalogExercise } from '../types';
import { ASYMMETRIC_PUSH_UPS } from './asymmetric';
import { BURPEES } from './burpees';
import { PUSH_UP_FLOWS } from './flows';
import { KNEELING_PUSH_UPS } from './kneeling';
import { FLOOR_PRESSES } from './presses';
import { PUSH_UPS } from './pushUps';
import { STANDING_PUSHES } from './standing';

export const PUSH_EXERCISES: CatalogExercise[] = [
  ...PUSH_UPS,
  ...ASYMMETRIC_PUSH_UPS,
  ...KNEELING_PUSH_UPS,
  ...PUSH_UP_FLOWS,
  ...FLOOR_PRESSES,
  ...BURPEES,
  ...STANDING_PUSHES,
];
