import type { CatalogExercise } from '../types';

export const HOLD_EXERCISES: CatalogExercise[] = [];
