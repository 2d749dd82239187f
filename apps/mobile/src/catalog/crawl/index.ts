import type { CatalogExercise } from '../types';
import { CLIMBERS } from './climbers';
import { CRAB_EXERCISES } from './crabs';
import { CRAWLS } from './crawls';
import { HOPS } from './hops';
import { QUADRUPED_EXERCISES } from './quadruped';
import { WALKOUTS } from './walkouts';
import { WALKS } from './walks';

export const CRAWL_EXERCISES: CatalogExercise[] = [
  ...CRAWLS,
  ...QUADRUPED_EXERCISES,
  ...CRAB_EXERCISES,
  ...WALKOUTS,
  ...CLIMBERS,
  ...HOPS,
  ...WALKS,
];
