import { ApiError, hasErrorCode } from '@/data/api/apiError';
import type { ApiClient } from '@/data/api/request';
import type { Database } from '@/data/local/database';
import { deleteCachedLeaderboards } from '@/data/local/leaderboardCache';
import { findProfile, updateProfile } from '@/data/local/profiles';
import { writeLocalData, type AppContext } from '../context';

/** Returns `null` while signed out, and before onboarding. */
export function findRemoteUserId(database: Database): string | null {
  return findProfile(database)?.remoteUserId ?? null;
}

/** Removes the account from this device. Pending sessions stay pending. */
export async function clearLocalAccount(context: AppContext): Promise<void> {
  writeLocalData(context, database => {
    updateProfile(database, { remoteUserId: null, displayName: null, countryCode: null });
    deleteCachedLeaderboards(database);
  });
  await context.tokenStorage.deleteToken();
}

/** Signs out if there is no token: Android's system backup restores the database without it. */
export async function requireToken(context: AppContext): Promise<string> {
  const token = await context.tokenStorage.getToken();
  if (token !== null) return token;
  await clearLocalAccount(context);
  throw new ApiError('unauthorized', 'The token storage is empty');
}

/** Calls `send` with the stored token. A 401 signs out, unless the token was replaced meanwhile. */
export async function sendAuthorized<Result>(
  context: AppContext,
  send: (client: ApiClient) => Promise<Result>,
): Promise<Result> {
  const token = await requireToken(context);
  try {
    return await send({ httpClient: context.httpClient, token });
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized') && (await context.tokenStorage.getToken()) === token)
      await clearLocalAccount(context);
    throw error;
  }
}

/** As `sendAuthorized`, and passes the result to `store` if the same user is still signed in. */
export async function sendAndStore<Result>(
  context: AppContext,
  send: (client: ApiClient) => Promise<Result>,
  store: (database: Database, result: Result) => void,
): Promise<Result> {
  const userId = findRemoteUserId(context.database);
  const result = await sendAuthorized(context, send);
  if (userId === null || findRemoteUserId(context.database) !== userId)
    throw new ApiError('unauthorized', 'remoteUserId changed during the request');
  writeLocalData(context, database => store(database, result));
  return result;
}
