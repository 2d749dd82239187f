import type { CatalogExercise } from '../types';

export const BALANCE_EXERCISES: CatalogExercise[] = [];
