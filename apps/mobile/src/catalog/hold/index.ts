import type { CatalogExercise } from '../types';
import { BACKBENDS } from './backbends';
import { PLANKS } from './planks';
import { SIDE_AND_REVERSE_PLANKS } from './sideAndReversePlanks';
import { STANDING_HOLDS } from './standingHolds';
import { SUPINE_HOLDS } from './supineHolds';
import { WARRIORS } from './warriors';

export const HOLD_EXERCISES: CatalogExercise[] = [
  ...PLANKS,
  ...SIDE_AND_REVERSE_PLANKS,
  ...SUPINE_HOLDS,
  ...BACKBENDS,
  ...WARRIORS,
  ...STANDING_HOLDS,
];
