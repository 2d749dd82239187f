import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { mailbox } from './mailbox';
import { API_PORT } from './ports';

export const API_URL = `http://127.0.0.1:${API_PORT}`;

const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);
/** How far a test's sessions may lie before its start. */
const MAX_SESSION_AGE_MS = 120_000;

/** Tests share one server, so each has an address and a name of its own. */
export function createIdentity() {
  const suffix = randomBytes(4).toString('hex');
  return { email: `user-${suffix}@example.com`, displayName: `User ${suffix}` };
}

/** The server's clock is real. If its weekly reset could fall within this test, waits it out. */
export async function waitPastWeeklyReset() {
  const { timeout } = test.info();
  const sinceWindowStartMs = (Date.now() + timeout - FIRST_MONDAY) % MS_PER_WEEK;
  const delayMs = timeout + MAX_SESSION_AGE_MS - sinceWindowStartMs;
  if (delayMs <= 0) return;
  test.setTimeout(timeout + delayMs);
  await sleep(delayMs);
}

export function fillField(app: AppDriver, label: string, text: string) {
  return app.page.getByRole('textbox', { name: label }).fill(text);
}

export async function submitEmail(app: AppDriver, email: string) {
  await fillField(app, app.t('signIn.emailLabel'), email);
  await app.pressButton(app.t('signIn.sendCode'));
}

export async function submitMailedCode(app: AppDriver, email: string) {
  await expect(app.getHeading(app.t('signIn.codeTitle'))).toBeVisible();
  await fillField(app, app.t('signIn.codeLabel'), await mailbox.readCode(email));
}

export async function saveDisplayName(app: AppDriver, displayName: string) {
  await fillField(app, app.t('leaderboardProfile.displayName'), displayName);
  await app.pressButton(app.t('common.save'));
}

/** Creates an account through the screens, and ends on the Leaderboard tab. */
export async function signUp(app: AppDriver) {
  const { email, displayName } = createIdentity();
  await app.openTab('leaderboard');
  await app.pressButton(app.t('account.signIn'));
  await submitEmail(app, email);
  await submitMailedCode(app, email);
  await saveDisplayName(app, displayName);
  await expect(app.getHeading(app.t('tabs.leaderboard'))).toBeVisible();
}
