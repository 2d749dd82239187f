import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import * as api from '@/data/api/endpoints';
import type { SessionUpload } from '@/data/api/generated';
import { createHttpClient } from '@/data/api/httpClient';
import { createFakeApi } from '../../apps/mobile/dev/api.fake';
import { API_URL, createIdentity, waitPastWeeklyReset } from '../support/account';
import { mailbox } from '../support/mailbox';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const SERVERS = {
  'fake server': createFakeApi(),
  'real server': { httpClient: createHttpClient(API_URL), readCode: mailbox.readCode },
};

function createUpload(changes: Partial<SessionUpload> = {}, ageMs = 0): SessionUpload {
  const endedAt = new Date(Date.now() - ageMs).toISOString();
  return { id: randomUUID(), endedAt, activeSec: 60, ...changes };
}

function expectErrorCode(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ code });
}

for (const [serverName, { httpClient, readCode }] of Object.entries(SERVERS)) {
  const anonymousClient = { httpClient };

  async function requestCode(email: string) {
    await api.postCodeRequest(anonymousClient, email);
    return { email, code: await readCode(email) };
  }

  async function signIn(email = createIdentity().email) {
    const credentials = await api.postCodeVerification(anonymousClient, await requestCode(email));
    return { httpClient, ...credentials };
  }

  async function createRankedUser(activeSec: number) {
    const client = await signIn();
    const { displayName } = createIdentity();
    await api.putAccount(client, { displayName, countryCode: 'JP' });
    await api.postSessions(client, [createUpload({ activeSec })]);
    return { ...client, displayName };
  }

  test.describe(`the API contract on the ${serverName}`, () => {
    test.beforeEach(waitPastWeeklyReset);

    test('reports its clock', async () => {
      expect(Math.abs((await api.getServerTime(anonymousClient)) - Date.now())).toBeLessThan(
        15_000,
      );
    });

    test('rejects a malformed address', async () => {
      await expectErrorCode(api.postCodeRequest(anonymousClient, 'lena'), 'validation_failed');
    });

    test('accepts only the mailed code, and only once', async () => {
      const { email, code } = await requestCode(createIdentity().email);
      const verifyCode = (code: string) =>
        api.postCodeVerification(anonymousClient, { email, code });
      await expectErrorCode(verifyCode(code === '000000' ? '000001' : '000000'), 'invalid_code');
      await verifyCode(code);
      await expectErrorCode(verifyCode(code), 'invalid_code');
    });

    test('limits an address to five codes, with Retry-After', async () => {
      const { email } = createIdentity();
      for (let index = 0; index < 5; index++) await requestCode(email);
      const error = await requestCode(email).catch(error => error);
      expect(error.code).toBe('rate_limited');
      expect(error.retryAt).toBeGreaterThan(Date.now() + 55 * 60_000);
    });

    test('returns the same account at the next sign-in', async () => {
      const { email, displayName } = createIdentity();
      const first = await signIn(email);
      await api.putAccount(first, { displayName, countryCode: 'BR' });
      const expected = { userId: first.userId, email, displayName, countryCode: 'BR' };
      expect(await api.getAccount(await signIn(email))).toEqual(expected);
    });

    test('rejects a taken name in any case', async () => {
      const displayName = (await createRankedUser(60)).displayName.toUpperCase();
      await expectErrorCode(api.putAccount(await signIn(), { displayName }), 'display_name_taken');
    });

    test('revokes only the token of the request', async () => {
      const { email } = createIdentity();
      const [first, second] = [await signIn(email), await signIn(email)];
      await api.deleteToken(first);
      await expectErrorCode(api.getAccount(first), 'unauthorized');
      expect(await api.getAccount(second)).toMatchObject({ email });
    });

    test('frees the name and ends the token of a deleted account', async () => {
      const { displayName, ...client } = await createRankedUser(60);
      await api.deleteAccount(client);
      await expectErrorCode(api.getLeaderboard(client, 'weekly'), 'unauthorized');
      expect(await api.putAccount(await signIn(), { displayName })).toMatchObject({ displayName });
    });

    test('accepts a repeated id in lower case and counts it once', async () => {
      const client = await signIn();
      const upload = createUpload({ id: randomUUID().toUpperCase(), activeSec: 179 });
      const expected = { acceptedIds: [upload.id.toLowerCase()], rejected: [] };
      expect(await api.postSessions(client, [upload])).toEqual(expected);
      expect(await api.postSessions(client, [upload])).toEqual(expected);
      const { currentUser } = await api.getLeaderboard(client, 'weekly');
      expect(currentUser).toEqual({ rank: null, displayName: null, countryCode: null, score: 2 });
    });

    test('names the reason of each rejection', async () => {
      const { endedAt } = createUpload();
      const { rejected } = await api.postSessions(await signIn(), [
        createUpload({ activeSec: 14_401 }),
        createUpload({}, -MS_PER_DAY),
        createUpload({ endedAt: '2025-12-31T23:59:59Z' }),
        createUpload({ localDate: '2020-01-01' }),
        ...Array.from({ length: 7 }, () => createUpload({ endedAt, activeSec: 14_400 })),
      ]);
      expect(rejected.map(({ reason }) => reason)).toEqual([
        'too_long',
        'in_future',
        'too_old',
        'invalid_local_date',
        'daily_limit_exceeded',
      ]);
    });

    test('fails a whole batch that has a malformed session', async () => {
      const uploads = [createUpload(), createUpload({ id: 'not-a-uuid' })];
      await expectErrorCode(api.postSessions(await signIn(), uploads), 'validation_failed');
    });

    test('gives equal scores the same rank', async () => {
      const users = [await createRankedUser(14_400), await createRankedUser(14_400)];
      const names = users.map(user => user.displayName);
      const { entries, currentUser } = await api.getLeaderboard(users[1], 'weekly');
      const shared = { rank: currentUser.rank, countryCode: 'JP', score: 240 };
      expect(entries.filter(entry => names.includes(entry.displayName))).toEqual([
        { ...shared, displayName: names[0], isCurrentUser: false },
        { ...shared, displayName: names[1], isCurrentUser: true },
      ]);
    });

    test('scores the best streak for all time', async () => {
      const client = await signIn();
      const now = Date.now();
      const uploads = [1, 3, 4, 5].map(daysAgo =>
        createUpload({ endedAt: new Date(now - daysAgo * MS_PER_DAY).toISOString() }),
      );
      await api.postSessions(client, uploads);
      expect((await api.getLeaderboard(client, 'alltime')).currentUser.score).toBe(3);
    });

    test('resets the week next Monday at 00:00 UTC', async () => {
      const resetAt = new Date((await api.getLeaderboard(await signIn(), 'weekly')).weeklyResetAt);
      expect(resetAt.toUTCString()).toMatch(/^Mon, .* 00:00:00 GMT$/);
      expect(Math.floor((resetAt.getTime() - Date.now()) / (7 * MS_PER_DAY))).toBe(0);
    });
  });
}
