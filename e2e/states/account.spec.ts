import type { Page, Route } from '@playwright/test';
import type { Leaderboard } from '@/data/api/generated';
import {
  createIdentity,
  fillField,
  saveDisplayName,
  signUp,
  submitEmail,
  submitMailedCode,
} from '../support/account';
import { mailbox } from '../support/mailbox';
import { expect, test } from '../support/test';

const LEADERBOARD_URL = /\/leaderboard\?/;
const NO_SCORE = { rank: null, score: 0 };

/** Applies `edit` to the real server's responses from now on. */
function editLeaderboard(page: Page, edit: (leaderboard: Leaderboard) => void) {
  return page.route(LEADERBOARD_URL, async route => {
    const json = await (await route.fetch()).json();
    edit(json);
    await route.fulfill({ json });
  });
}

function respondWithError(route: Route, status: number, code: string) {
  return route.fulfill({
    status,
    headers: { 'Retry-After': '1500', 'Access-Control-Expose-Headers': 'Retry-After' },
    json: { code, message: code, fields: [] },
  });
}

test('sign-in', async ({ app, page, capture }) => {
  const { t } = app;
  const { email } = createIdentity();
  await app.open({ history: 'noSessions' });
  await app.openTab('leaderboard');
  await capture('leaderboard-signed-out');
  await app.pressButton(t('account.signIn'));
  await submitEmail(app, 'lena@');
  await capture('sign-in-email-invalid');
  await page.route('**/auth/code', route => respondWithError(route, 429, 'rate_limited'), {
    times: 1,
  });
  await submitEmail(app, email);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-rate-limited');

  await submitEmail(app, email);
  await fillField(app, t('signIn.codeLabel'), '123');
  await capture('sign-in-code');
  const wrongCode = (await mailbox.readCode(email)) === '123456' ? '123457' : '123456';
  await fillField(app, t('signIn.codeLabel'), wrongCode);
  await expect(page.getByText(t('signIn.codeInvalid'))).toBeVisible();
  await page.clock.fastForward(30_000);
  await capture('sign-in-code-wrong');

  await submitMailedCode(app, email);
  await expect(app.getHeading(t('leaderboardProfile.title'))).toBeVisible();
  await capture('profile');
  await app.pressButton(t('common.back'));
  await expect(app.getButton(t('leaderboard.chooseName'))).toBeVisible();
  await capture('leaderboard-without-name');
  await app.pressButton(t('leaderboard.chooseName'));
  await saveDisplayName(app, 'sample otter 1');
  await expect(page.getByText(t('leaderboardProfile.nameTaken'))).toBeVisible();
  await capture('profile-name-taken');
  await app.pressButton(t('leaderboardProfile.country'));
  await capture('profile-countries');
  await fillField(app, t('leaderboardProfile.searchCountries'), 'zzz');
  await capture('profile-countries-empty');
});

test('leaderboard', async ({ app, page, capture }) => {
  const { t } = app;
  const selectPeriod = (period: 'weekly' | 'alltime') =>
    app.getControl('radio', t(`leaderboard.periods.${period}`)).click();
  await app.open({ history: 'sixDayStreak', time: new Date() });
  await page.route(LEADERBOARD_URL, () => {});
  await signUp(app);
  await capture('leaderboard-loading');

  await page.route(LEADERBOARD_URL, route => respondWithError(route, 503, 'service_unavailable'));
  await selectPeriod('alltime');
  await expect(app.getButton(t('common.tryAgain'))).toBeVisible();
  await capture('leaderboard-error');

  await page.route(LEADERBOARD_URL, route => route.continue());
  await app.pressButton(t('common.tryAgain'));
  await expect(page.getByText(t('leaderboard.you'), { exact: true })).toBeVisible();
  await capture('leaderboard-alltime');

  await editLeaderboard(page, leaderboard => {
    leaderboard.entries[4] = {
      ...leaderboard.entries[4],
      displayName: 'Lena',
      isCurrentUser: true,
    };
    leaderboard.currentUser = leaderboard.entries[4];
  });
  await selectPeriod('weekly');
  await expect(page.getByText('Lena', { exact: true })).toBeVisible();
  await capture('leaderboard-weekly');

  await page.route(LEADERBOARD_URL, route => route.abort());
  await selectPeriod('alltime');
  await expect(page.getByRole('status')).toBeVisible();
  await capture('leaderboard-offline');

  await editLeaderboard(page, ({ currentUser }) => Object.assign(currentUser, NO_SCORE));
  await selectPeriod('weekly');
  await expect(page.getByText(t('leaderboard.unrankedTitle'))).toBeVisible();
  await capture('leaderboard-unranked');

  await editLeaderboard(page, leaderboard => {
    leaderboard.entries = [];
    Object.assign(leaderboard.currentUser, NO_SCORE);
  });
  await selectPeriod('alltime');
  await expect(app.getHeading(t('leaderboard.emptyTitle'))).toBeVisible();
  await capture('leaderboard-empty');

  await app.openTab('settings');
  await app.scrollToTop(app.getHeading(t('account.section')));
  await capture('account');
  await app.pressButton(t('account.signOut'));
  await capture('account-sign-out');
  await app.pressButton(t('common.cancel'));
  await page.route('**/me', route => route.abort(), { times: 1 });
  await app.pressButton(t('account.delete'));
  await app.pressButton(t('account.delete'));
  await expect(page.getByText(t('account.errors.offline'))).toBeVisible();
  await capture('account-delete-failed');
  await app.pressButton(t('account.delete'));
  await expect(page.getByText(t('account.deleted'))).toBeVisible();
  await capture('account-deleted');
});
