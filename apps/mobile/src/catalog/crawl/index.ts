import type { CatalogExercise } from '../types';

export const CRAWL_EXERCISES: CatalogExercise[] = [];
