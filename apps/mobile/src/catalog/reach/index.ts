import type { CatalogExercise } from '../types';

export const REACH_EXERCISES: CatalogExercise[] = [];
