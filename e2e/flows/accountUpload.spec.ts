import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { startUploadQueue } from '@/application/account/uploadQueue';
import { saveSession } from '@/application/history/saveSession';
import { getStreak } from '@/data/local/streaks';
import { countPendingSessions } from '@/data/local/uploadQueue';
import { fromDayNumber, toDayNumber } from '@/domain/history/localDate';
import {
  countSyncStates,
  dropResponse,
  forwardRequest,
  insertPendingSessions,
} from '@testing/account';
import { createSampleCheckpoint } from '../../apps/mobile/dev/sampleHistories';
import { API_URL, waitPastWeeklyReset } from '../support/account';
import { createSignedInPhone } from '../support/accountPhone';
import { startApiProcess } from '../support/accountServer';

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

/** Triggers the queue once. Every retry is the queue's own. */
async function drainQueue({ context, database }: Phone) {
  const queue = startUploadQueue(context, () => {});
  queue.requestRun();
  try {
    await expect.poll(() => countPendingSessions(database), { timeout: 90_000 }).toBe(0);
  } finally {
    queue.stop();
  }
}

/** Each session lasts a minute, so the weekly score is the number of counted sessions. */
async function expectCountedOnce(phone: Phone, sessionCount: number) {
  expect(countSyncStates(phone.database)).toEqual({ synced: sessionCount });
  expect(await phone.getScore('weekly')).toBe(sessionCount);
}

test.beforeEach(waitPastWeeklyReset);

test('every session counts once after a lost response', async () => {
  const phone = await createSignedInPhone(API_URL);
  insertPendingSessions(phone.database, 150);
  phone.network.intercept('/sessions', dropResponse);
  await drainQueue(phone);
  expect(phone.network.requestUrls.filter(url => url === '/sessions')).toHaveLength(3);
  await expectCountedOnce(phone, 150);
});

test('every session of a 1,000-session backlog counts once', async () => {
  const phone = await createSignedInPhone(API_URL);
  insertPendingSessions(phone.database, 1000);
  await drainQueue(phone);
  await expectCountedOnce(phone, 1000);
});

test('every session counts once after a server restart in mid-queue', async () => {
  let server = await startApiProcess();
  try {
    const phone = await createSignedInPhone(server.url);
    insertPendingSessions(phone.database, 350);
    const { promise: killed, resolve: reportKilled } = Promise.withResolvers<void>();
    phone.network.intercept('/sessions', forwardRequest, async send => {
      await server.killProcess();
      reportKilled();
      return send();
    });
    const drained = drainQueue(phone);
    await Promise.race([killed, drained]);
    expect(countSyncStates(phone.database)).toEqual({ synced: 100, pending: 250 });
    server = await startApiProcess(server.port);
    await drained;
    await expectCountedOnce(phone, 350);
  } finally {
    await server.killProcess();
  }
});

for (const utcOffset of ['-11:00', '+01:00', '+14:00']) {
  test(`app and server agree on the best streak at 23:59 and 00:01 in UTC${utcOffset}`, async () => {
    const phone = await createSignedInPhone(API_URL);
    const firstDayNumber = toDayNumber(new Date().toISOString().split('T')[0]) - 7;
    ['23:59', '00:01', '23:59', '00:01'].forEach((time, dayOffset) => {
      const localDate = fromDayNumber(firstDayNumber + dayOffset);
      const startedAt = Date.parse(`${localDate}T${time}${utcOffset}`);
      const timing = { localDate, startedAt, endedAt: startedAt + 90_000, activeSec: 90 };
      saveSession(phone.database, { ...createSampleCheckpoint(randomUUID(), 0), ...timing });
    });
    await drainQueue(phone);
    expect(getStreak(phone.database).best).toBe(4);
    expect(await phone.getScore('alltime')).toBe(4);
  });
}
