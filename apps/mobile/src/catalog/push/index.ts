import type { CatalogExercise } from '../types';

export const PUSH_EXERCISES: CatalogExercise[] = [];
