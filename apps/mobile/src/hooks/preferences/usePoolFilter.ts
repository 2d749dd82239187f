import { getPoolFilter } from '@/application/preferences/preferences';
import type { PoolFilter } from '@/domain/preferences';
import { useLocalQuery } from '../app/useLocalQuery';

/** Returns the profile's level, the preferences and the excluded exercises. */
export function usePoolFilter(): PoolFilter {
  return useLocalQuery(['poolFilter'], getPoolFilter);
}
