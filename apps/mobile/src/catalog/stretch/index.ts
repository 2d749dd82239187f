import type { CatalogExercise } from '../types';
import { HIP_STRETCHES } from './hips';
import { SEATED_STRETCHES } from './seated';
import { SPINE_STRETCHES } from './spine';
import { STANDING_LEG_STRETCHES } from './standingLegs';
import { SUPINE_STRETCHES } from './supine';
import { UPPER_BODY_STRETCHES } from './upperBody';

export const STRETCH_EXERCISES: CatalogExercise[] = [
  ...UPPER_BODY_STRETCHES,
  ...STANDING_LEG_STRETCHES,
  ...HIP_STRETCHES,
  ...SEATED_STRETCHES,
  ...SUPINE_STRETCHES,
  ...SPINE_STRETCHES,
];
