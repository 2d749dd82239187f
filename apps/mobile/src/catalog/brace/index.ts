import type { CatalogExercise } from '../types';

export const BRACE_EXERCISES: CatalogExercise[] = [];
