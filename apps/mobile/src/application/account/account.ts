import * as api from '@/data/api/endpoints';
import type { Account, AccountUpdate, CodeVerification } from '@/data/api/generated';
import type { Database } from '@/data/local/database';
import { findProfile, updateProfile } from '@/data/local/profiles';
import { markAllSessionsLocal } from '@/data/local/uploadQueue';
import { writeLocalData, type AppContext } from '../context';
import { clearLocalAccount, sendAndStore, sendAuthorized } from './authorization';

export function storePublicProfile(
  database: Database,
  { displayName, countryCode }: Pick<Account, 'displayName' | 'countryCode'>,
): void {
  updateProfile(database, { displayName, countryCode });
}

export function requestSignInCode({ httpClient }: AppContext, email: string): Promise<void> {
  return api.postCodeRequest({ httpClient }, email);
}

export async function signIn(
  context: AppContext,
  verification: CodeVerification,
): Promise<{ needsDisplayName: boolean }> {
  const { database, httpClient, tokenStorage } = context;
  const profileId = findProfile(database)?.id;
  const { token, userId } = await api.postCodeVerification({ httpClient }, verification);
  if (findProfile(database)?.id !== profileId)
    throw new Error('The local data was erased during POST /auth/verify');
  await tokenStorage.setToken(token);
  writeLocalData(context, transaction => updateProfile(transaction, { remoteUserId: userId }));

  // The code is used up, so a failure here must not fail the sign-in. The leaderboard's response
  // also carries the display name.
  const account = await sendAndStore(context, api.getAccount, storePublicProfile).catch(() => null);
  return { needsDisplayName: account?.displayName === null };
}

export async function updatePublicProfile(
  context: AppContext,
  update: AccountUpdate,
): Promise<void> {
  await sendAndStore(context, client => api.putAccount(client, update), storePublicProfile);
}

/**
 * Asks the server to revoke the stored token, and resolves without waiting for the response. Call
 * it before deleting the token. If the request fails, the token stays valid until it expires.
 */
export async function revokeToken({ httpClient, tokenStorage }: AppContext): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token !== null) api.deleteToken({ httpClient, token }).catch(() => {});
}

/** Works offline. */
export async function signOut(context: AppContext): Promise<void> {
  await revokeToken(context);
  await clearLocalAccount(context);
}

/** The local history stays, and is never uploaded to a later account. */
export async function deleteAccount(context: AppContext): Promise<void> {
  await sendAuthorized(context, api.deleteAccount);
  writeLocalData(context, markAllSessionsLocal);
  await clearLocalAccount(context);
}
