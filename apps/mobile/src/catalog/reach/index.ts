import type { CatalogExercise } from '../types';
import { FLOW_EXERCISES } from './flows';
import { JUMP_EXERCISES } from './jumps';
import { PRONE_EXERCISES } from './prone';
import { ROTATION_EXERCISES } from './rotations';
import { RUNNING_EXERCISES } from './running';
import { SHOULDER_EXERCISES } from './shoulders';
import { TRUNK_EXERCISES } from './trunk';

export const REACH_EXERCISES: CatalogExercise[] = [
  ...JUMP_EXERCISES,
  ...RUNNING_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...TRUNK_EXERCISES,
  ...FLOW_EXERCISES,
  ...PRONE_EXERCISES,
  ...ROTATION_EXERCISES,
];
