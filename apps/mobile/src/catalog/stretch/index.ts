import type { CatalogExercise } from '../types';

export const STRETCH_EXERCISES: CatalogExercise[] = [];
