import { EXERCISES, getExercise } from '@/catalog';
import type { Database } from '@/data/local/database';
import { deleteExclusion, getExcludedIds, insertExclusion } from '@/data/local/excludedExercises';
import { getProfile, updateProfile } from '@/data/local/profiles';
import {
  isPoolSufficient,
  PREFERENCES,
  selectPool,
  type PoolFilter,
  type Preference,
} from '@/domain/preferences';
import { writeLocalData, type AppContext } from '../context';

/** `poolTooSmall` means that nothing was stored. */
export type PoolChangeResult = 'saved' | 'poolTooSmall';

export function getPoolFilter(database: Database): PoolFilter {
  const { level, preferences } = getProfile(database);
  return { level, preferences, excludedIds: getExcludedIds(database) };
}

/** A change that removes no exercise is always allowed, so an insufficient pool can be repaired. */
function isChangeAllowed(filter: PoolFilter, changes: Partial<PoolFilter>): boolean {
  const nextPool = selectPool(EXERCISES, { ...filter, ...changes });
  return isPoolSufficient(nextPool) || nextPool.length >= selectPool(EXERCISES, filter).length;
}

export function setPreference(
  context: AppContext,
  preference: Preference,
  isOn: boolean,
): PoolChangeResult {
  const filter = getPoolFilter(context.database);
  const preferences = PREFERENCES.filter(candidate =>
    candidate === preference ? isOn : filter.preferences.includes(candidate),
  );
  if (!isChangeAllowed(filter, { preferences })) return 'poolTooSmall';
  writeLocalData(context, database => updateProfile(database, { preferences }));
  return 'saved';
}

export function excludeExercise(context: AppContext, exerciseId: string): PoolChangeResult {
  const { id } = getExercise(exerciseId);
  const filter = getPoolFilter(context.database);
  const excludedIds = new Set(filter.excludedIds).add(id);
  if (!isChangeAllowed(filter, { excludedIds })) return 'poolTooSmall';
  writeLocalData(context, database => insertExclusion(database, id, Date.now()));
  return 'saved';
}

export function includeExercise(context: AppContext, exerciseId: string): void {
  writeLocalData(context, database => deleteExclusion(database, exerciseId));
}
