import type { CatalogExercise } from '../types';
import { FOOTWORK } from './footwork';
import { HINGES } from './hinges';
import { KICKS_AND_HOPS } from './kicksAndHops';
import { LEG_LIFTS } from './legLifts';
import { STATIC_BALANCES } from './staticBalances';

export const BALANCE_EXERCISES: CatalogExercise[] = [
  ...STATIC_BALANCES,
  ...HINGES,
  ...FOOTWORK,
  ...LEG_LIFTS,
  ...KICKS_AND_HOPS,
];
