import { expect, test } from '../support/test';

test('a new user finishes a spoken 5-minute workout offline and finds it in Progress', async ({
  app,
  page,
}) => {
  await app.open();
  await app.blockApi();
  await app.completeOnboarding();
  await app.playWorkout('beginner', 5);
  await app.advanceSeconds(8);
  const announcedId = (await app.getSpokenLines())
    .find(({ key }) => key?.startsWith('name_'))
    ?.key?.replace('name_', '');
  await expect(page.getByTestId('exercise-name')).toContainText(
    app.getExerciseName(announcedId ?? ''),
  );

  await app.advanceSeconds(295);
  await expect(page.getByLabel('Duration: 5 minutes')).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('progress');
  await expect(app.getControl('group', 'Beginner, 5 minutes')).toBeVisible();
});

test('an infinite workout stopped after 12 minutes has two shoutouts and is saved', async ({
  app,
  page,
}) => {
  await app.open({ history: 'noSessions', query: { speech: 'browser' } });
  await app.playWorkout('infinite');
  await app.advanceUntilElapsed(12 * 60);
  await app.stopWorkout();

  await expect(page.getByLabel(/^Duration: 12 minutes/)).toBeVisible();
  expect(
    (await app.getSpokenLines()).filter(({ key }) => key?.startsWith('shoutout_')),
  ).toHaveLength(2);
  await app.pressButton('Done');
  await app.openTab('progress');
  await expect(page.getByLabel(/^Infinite, 12 minutes/)).toBeVisible();
});

test('a workout killed in its third minute is saved at the next launch', async ({ app, page }) => {
  await app.open({ history: 'noSessions' });
  await app.playWorkout('beginner', 10);
  await app.advanceUntilElapsed(172);
  await app.relaunch();

  await expect(page.getByText(app.t('summary.recovered'))).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('progress');
  await expect(page.getByLabel(/^Beginner, (2 minutes 5\d seconds|3 minutes)/)).toBeVisible();
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the figure moves during a workout', async ({ app, page }) => {
    await app.open({ history: 'noSessions' });
    await app.playWorkout('beginner');
    const readFigure = () => page.getByTestId('demonstration-figure').innerHTML();
    const drawnFrames = new Set<string>();
    await expect
      .poll(async () => drawnFrames.add(await readFigure()).size, { intervals: [200] })
      .toBeGreaterThan(5);
  });
});
