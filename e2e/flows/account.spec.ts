import { signUp, waitPastWeeklyReset } from '../support/account';
import { expect, test } from '../support/test';

const QUICK_START_SEC = 60;

test('a session finished offline raises the weekly score after reconnecting', async ({
  app,
  page,
  context,
}) => {
  await waitPastWeeklyReset();
  // Playing moves the app's clock ahead, and the session must have ended on the server's clock.
  await app.open({ history: 'noSessions', time: new Date(Date.now() - 90_000) });
  await signUp(app);
  await expect(page.getByText("You're not ranked yet")).toBeVisible();

  await context.setOffline(true);
  await app.openTab('train');
  await app.playWorkout('quick');
  await app.advanceSeconds(QUICK_START_SEC + 1);
  await app.pressButton('Done');
  await app.openTab('leaderboard');
  await expect(page.getByText(/^Offline, updated /)).toBeVisible();
  await expect(page.getByText("You're not ranked yet")).toBeVisible();

  await context.setOffline(false);
  const ownRow = page.getByRole('group', { name: /^Rank \d+, You, United Kingdom, 1 minute$/ });
  await expect(ownRow).toBeVisible();
  await expect(page.getByText(/^Offline, updated /)).toBeHidden();
});
