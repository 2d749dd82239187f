import { randomUUID } from 'node:crypto';
import { findCachedLeaderboard } from '@/data/local/leaderboardCache';
import { findProfile, getProfile } from '@/data/local/profiles';
import {
  attachNetwork,
  countSyncStates,
  dropResponse,
  forwardRequest,
  insertPendingSessions,
  respondWithError,
  signInAs,
} from '@testing/account';
import { createTestContext } from '@testing/testContext';
import { createFakeApi } from '../../../../dev/api.fake';
import { createSampleCheckpoint } from '../../../../dev/sampleHistories';
import { eraseLocalData } from '../../profile/eraseLocalData';
import { finishWorkout } from '../../workout/finishWorkout';
import { deleteAccount, signOut } from '../account';
import { downloadLeaderboard } from '../leaderboard';
import { startUploadQueue } from '../uploadQueue';

const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function setUpQueue({ serverClockOffsetMs = 0 } = {}) {
  const api = createFakeApi(() => Date.now() + serverClockOffsetMs);
  const network = attachNetwork(api.httpClient);
  const context = await createTestContext({ httpClient: api.httpClient });
  await signInAs(context, api, 'lena@example.com', 'Lena');
  network.requestUrls.length = 0;
  const queue = startUploadQueue(context, () => {});
  return {
    api,
    network,
    context,
    queue,
    database: context.database,
    runQueue: () => {
      queue.requestRun();
      return advanceSeconds(0);
    },
    getWeeklyScore: async () => {
      await downloadLeaderboard(context, 'weekly');
      return findCachedLeaderboard(context.database, 'weekly')?.currentUser.score;
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 14, 9) }));

describe('a run', () => {
  it('uploads the oldest 100 sessions first', async () => {
    const { database, network, runQueue } = await setUpQueue();
    const lateIds = insertPendingSessions(database, 50);
    jest.setSystemTime(Date.now() - 1000);
    const earlyIds = insertPendingSessions(database, 100);
    jest.setSystemTime(Date.now() + 1000);
    const batches: string[][] = [];
    const recordBatch: typeof forwardRequest = async send => {
      const response = await send();
      batches.push(response.data.acceptedIds);
      return response;
    };
    network.intercept('/sessions', recordBatch, recordBatch);
    await runQueue();
    expect(batches).toEqual([earlyIds, lateIds]);
  });

  it('sends no request without pending sessions', async () => {
    const { network, runQueue } = await setUpQueue();
    await runQueue();
    expect(network.requestUrls).toEqual([]);
  });

  it('never overlaps another run', async () => {
    const { database, network, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1);
    const deliverResponse = network.holdResponse('/sessions');
    await runQueue();
    insertPendingSessions(database, 1);
    await runQueue();
    expect(network.requestUrls).toEqual(['/health', '/sessions']);
    deliverResponse();
    await advanceSeconds(0);
    expect(countSyncStates(database)).toEqual({ synced: 2 });
  });

  it('marks only a rejected session local', async () => {
    const { database, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1, { endedAt: Date.UTC(2020, 0, 1) });
    insertPendingSessions(database, 2);
    await runQueue();
    expect(countSyncStates(database)).toEqual({ local: 1, synced: 2 });
  });

  it('is not blocked by a malformed or upper-case id', async () => {
    const { database, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1, { id: 'not-a-uuid' });
    insertPendingSessions(database, 1, { id: randomUUID().toUpperCase() });
    await runQueue();
    expect(countSyncStates(database)).toEqual({ local: 1, synced: 1 });
  });

  it('delays a session until it has ended on the server clock', async () => {
    const { database, runQueue } = await setUpQueue({ serverClockOffsetMs: -600_000 });
    insertPendingSessions(database, 1);
    await runQueue();
    await advanceSeconds(590);
    expect(countSyncStates(database)).toEqual({ pending: 1 });
    await advanceSeconds(10);
    expect(countSyncStates(database)).toEqual({ synced: 1 });
  });
});

describe('triggers', () => {
  it('uploads after a workout without a timer or a render', async () => {
    const { context, database } = await setUpQueue();
    finishWorkout(context, createSampleCheckpoint(randomUUID(), 0), { wasRecovered: false });
    expect(jest.getTimerCount()).toBe(0);
    await advanceSeconds(0);
    expect(countSyncStates(database)).toEqual({ synced: 1 });
  });

  it('uploads on reconnect without waiting for the backoff', async () => {
    const { context, database, network, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1);
    network.isOffline = true;
    await runQueue();
    network.isOffline = false;
    context.connectivity.emitReconnect();
    await advanceSeconds(0);
    expect(countSyncStates(database)).toEqual({ synced: 1 });
  });

  it('sends nothing after stop', async () => {
    const { context, database, network, queue, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1);
    network.isOffline = true;
    await runQueue();
    queue.stop();
    context.connectivity.emitReconnect();
    await advanceSeconds(3600);
    expect(network.requestUrls).toEqual(['/health']);
  });
});

describe('failures', () => {
  it.each<[string, typeof forwardRequest]>([
    ['a lost response', dropResponse],
    ['a 503', respondWithError(503, 'service_unavailable')],
    ['a proxy error page', async () => ({ status: 502, data: '<html>' })],
    ['a captive portal', async () => ({ status: 200, data: '<html>' })],
    ['an incomplete response', async () => ({ data: { acceptedIds: [], rejected: [] } })],
  ])('counts every session once after %s', async (_name, interceptor) => {
    const { database, network, runQueue, getWeeklyScore } = await setUpQueue();
    insertPendingSessions(database, 250);
    network.intercept('/sessions', forwardRequest, interceptor);
    await runQueue();
    expect(countSyncStates(database)).toEqual({ synced: 100, pending: 150 });
    await advanceSeconds(5);
    expect(countSyncStates(database)).toEqual({ synced: 250 });
    expect(await getWeeklyScore()).toBe(250);
  });

  it('backs off while offline', async () => {
    const { database, network, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1);
    network.isOffline = true;
    await runQueue();
    await advanceSeconds(5 + 10 + 20 + 39);
    expect(network.requestUrls).toHaveLength(4);
  });

  it('waits for Retry-After', async () => {
    const { database, network, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1);
    network.intercept('/sessions', respondWithError(429, 'rate_limited', { 'retry-after': '120' }));
    await runQueue();
    await advanceSeconds(119);
    expect(countSyncStates(database)).toEqual({ pending: 1 });
    await advanceSeconds(1);
    expect(countSyncStates(database)).toEqual({ synced: 1 });
  });

  it('signs out and keeps the queue after a 401', async () => {
    const { context, database, runQueue } = await setUpQueue();
    insertPendingSessions(database, 1);
    await context.tokenStorage.setToken('revoked');
    await runQueue();
    expect(getProfile(database).remoteUserId).toBeNull();
    expect(countSyncStates(database)).toEqual({ pending: 1 });
  });

  it('signs out when the database was restored without the token', async () => {
    const { context, database, runQueue } = await setUpQueue();
    await context.tokenStorage.deleteToken();
    await runQueue();
    expect(getProfile(database)).toMatchObject({ remoteUserId: null, displayName: null });
  });
});

describe('with an upload in flight', () => {
  async function setUpHeldUpload() {
    const setup = await setUpQueue();
    insertPendingSessions(setup.database, 150);
    const deliverResponse = setup.network.holdResponse('/sessions');
    await setup.runQueue();
    const finishUpload = () => {
      deliverResponse();
      return advanceSeconds(0);
    };
    return { ...setup, finishUpload };
  }

  it('does not count the accepted batch for the next account', async () => {
    const { api, context, runQueue, finishUpload, getWeeklyScore } = await setUpHeldUpload();
    await signOut(context);
    await signInAs(context, api, 'omar@example.com');
    await runQueue();
    await finishUpload();
    expect(await getWeeklyScore()).toBe(50);
  });

  it('leaves every session local after the account is deleted', async () => {
    const { context, database, finishUpload } = await setUpHeldUpload();
    await deleteAccount(context);
    await finishUpload();
    expect(countSyncStates(database)).toEqual({ local: 150 });
  });

  it('writes no row after an erase', async () => {
    const { context, database, finishUpload } = await setUpHeldUpload();
    await eraseLocalData(context);
    await finishUpload();
    expect([findProfile(database), countSyncStates(database)]).toEqual([null, {}]);
  });
});
