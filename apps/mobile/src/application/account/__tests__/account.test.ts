import { getAccount } from '@/data/api/endpoints';
import { findCachedLeaderboard } from '@/data/local/leaderboardCache';
import { getProfile } from '@/data/local/profiles';
import {
  attachNetwork,
  countSyncStates,
  dropResponse,
  insertPendingSessions,
  signInAs,
} from '@testing/account';
import { createTestContext } from '@testing/testContext';
import { createFakeApi } from '../../../../dev/api.fake';
import { eraseLocalData } from '../../profile/eraseLocalData';
import { deleteAccount, requestSignInCode, signIn, signOut } from '../account';
import { downloadLeaderboard } from '../leaderboard';

const EMAIL = 'lena@example.com';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function setUpAccount() {
  const api = createFakeApi();
  const { httpClient } = api;
  const network = attachNetwork(httpClient);
  const context = await createTestContext({ httpClient });
  await signInAs(context, api, EMAIL, 'Lena');
  return { api, network, context, httpClient, database: context.database };
}

describe('signIn', () => {
  it('restores the display name on a new phone', async () => {
    const { api, httpClient } = await setUpAccount();
    const newPhone = await createTestContext({ httpClient });
    expect(await signInAs(newPhone, api, EMAIL)).toEqual({ needsDisplayName: false });
    expect(getProfile(newPhone.database)).toMatchObject({ displayName: 'Lena', countryCode: 'DE' });
  });

  it('succeeds when GET /me fails, and takes the name from the leaderboard', async () => {
    const { api, httpClient, network } = await setUpAccount();
    const newPhone = await createTestContext({ httpClient });
    network.intercept('/me', dropResponse);
    await signInAs(newPhone, api, EMAIL);
    await downloadLeaderboard(newPhone, 'weekly');
    expect(getProfile(newPhone.database).displayName).toBe('Lena');
  });

  it('stores no token after an erase during the request', async () => {
    const { api, context, network } = await setUpAccount();
    await requestSignInCode(context, EMAIL);
    const deliverResponse = network.holdResponse('/auth/verify');
    const request = signIn(context, { email: EMAIL, code: api.readCode(EMAIL) });
    await eraseLocalData(context);
    deliverResponse();
    await expect(request).rejects.toThrow('erased');
    expect(await context.tokenStorage.getToken()).toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const { context, httpClient } = await setUpAccount();
    const token = String(await context.tokenStorage.getToken());
    await signOut(context);
    await flushPromises();
    await expect(getAccount({ httpClient, token })).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('clears the account, the token and the cache while offline', async () => {
    const { context, database, network } = await setUpAccount();
    await downloadLeaderboard(context, 'weekly');
    network.isOffline = true;
    await signOut(context);
    expect(getProfile(database)).toMatchObject({ remoteUserId: null, displayName: null });
    expect(await context.tokenStorage.getToken()).toBeNull();
    expect(findCachedLeaderboard(database, 'weekly')).toBeNull();
  });
});

describe('deleteAccount', () => {
  it.each([
    ['fails', dropResponse],
    ['reaches a captive portal', async () => ({ status: 200, data: '<html>' })],
  ])('changes nothing locally when the request %s', async (_name, interceptor) => {
    const { context, database, network } = await setUpAccount();
    insertPendingSessions(database, 1);
    network.intercept('/me', interceptor);
    await expect(deleteAccount(context)).rejects.toThrow();
    expect(getProfile(database).displayName).toBe('Lena');
    expect(countSyncStates(database)).toEqual({ pending: 1 });
  });
});

describe('a late leaderboard response', () => {
  it.each([
    ['sign-out', signOut],
    ['account deletion', deleteAccount],
    ['an erase', eraseLocalData],
  ])('is not cached after %s', async (_name, endAccount) => {
    const { context, database, network } = await setUpAccount();
    const deliverResponse = network.holdResponse('/leaderboard');
    const download = downloadLeaderboard(context, 'weekly');
    await flushPromises();
    await endAccount(context);
    deliverResponse();
    await expect(download).rejects.toMatchObject({ code: 'unauthorized' });
    expect(findCachedLeaderboard(database, 'weekly')).toBeNull();
  });

  it('does not sign out the next user when it is a 401', async () => {
    const { api, context, database, network } = await setUpAccount();
    await context.tokenStorage.setToken('revoked');
    const deliverResponse = network.holdResponse('/leaderboard');
    const download = downloadLeaderboard(context, 'weekly');
    await flushPromises();
    await signOut(context);
    await signInAs(context, api, 'omar@example.com', 'Omar');
    deliverResponse();
    await expect(download).rejects.toMatchObject({ code: 'unauthorized' });
    expect(getProfile(database).displayName).toBe('Omar');
  });
});
