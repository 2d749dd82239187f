import { DEFAULT_START_TIME } from '../support/AppDriver';
import { expect, test } from '../support/test';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a first quick start turns the empty Progress tab into an animated streak of 1', async ({
    app,
    page,
  }) => {
    await app.open();
    await app.completeOnboarding();
    await app.openTab('progress');
    await expect(app.getHeading('Finish a session to start your streak')).toBeVisible();

    await app.pressButton('Choose a workout');
    await app.playWorkout('quick');
    // With the clock stopped, the summary's animation stays at its first frame.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    const flame = page.getByTestId('streak-flame');
    while ((await flame.count()) === 0) await page.clock.fastForward(1000);
    const getFlameWidth = async () => (await flame.boundingBox())?.width ?? 0;
    expect(await getFlameWidth()).toBeLessThan(50);
    await page.clock.resume();
    await expect.poll(getFlameWidth).toBeGreaterThan(100);
    await expect(app.getHeading('1-day streak')).toBeVisible();
  });
});

test('a streak of 3 resets after missed days while the best streak stays', async ({
  app,
  page,
}) => {
  await app.open({ history: 'threeDayStreak' });
  await expect(app.getButton('Streak: 3 days')).toBeVisible();
  await page.clock.setSystemTime(DEFAULT_START_TIME.getTime() + 2 * MS_PER_DAY);
  await app.relaunch();
  await app.openTab('progress');
  await expect(page.getByLabel('Current streak: 0 days. Best streak: 3 days.')).toBeVisible();
});

test('the seventh day in a row unlocks the 7-day streak on the summary', async ({ app, page }) => {
  await app.open({ history: 'sixDayStreak' });
  await app.playWorkout('quick');
  await app.advanceSeconds(61);
  await expect(page.getByText('Achievement unlocked').locator('..')).toContainText('7-day streak');
});

test('deleting the only session of a day by swipe shortens the streak', async ({ app, page }) => {
  await app.open({ history: 'countedToday' });
  await app.openTab('progress');
  await app.swipeLeft(page.getByLabel(/^Beginner, 10 minutes, Today/));
  await app.pressButton('Delete');
  await expect(page.getByLabel(/^Current streak: 6 days/)).toBeVisible();
});
