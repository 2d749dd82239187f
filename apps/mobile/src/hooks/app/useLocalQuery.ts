import { useQuery } from '@tanstack/react-query';
import type { Database } from '@/data/local/database';
import { useAppContext } from './useAppContext';

export const LOCAL_QUERY_KEY = 'local';

/**
 * Returns the result of `read` at once, and again after every `writeLocalData`. `key` names the
 * query and lists every value that `read` depends on. `read` must not return `undefined`.
 */
export function useLocalQuery<Result>(
  key: readonly unknown[],
  read: (database: Database) => Result,
): Result {
  const { database } = useAppContext();
  const readResult = (): Result => read(database);
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: readResult,
    initialData: readResult,
    networkMode: 'always',
    staleTime: Infinity,
    // An unused result would be shown, outdated, for one frame on the next mount.
    gcTime: 0,
    retry: false,
  });
  return data as Result;
}
