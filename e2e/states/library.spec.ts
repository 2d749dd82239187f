import { test } from '../support/test';

test('library', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions' });
  await app.pressButton(t('library.title'));
  await capture('library');
  await app.pressButton(t('library.anyLevel'));
  await capture('library-level');
  await app.getControl('radio', t('levels.advanced')).click();
  await page.getByRole('textbox').fill('xyzzy');
  await capture('library-no-results');
  await app.pressButton(t('library.clearFilters'));
  await page.getByRole('textbox').fill('single leg deadlift');
  await app.pressButton(app.getExerciseName('single_leg_deadlift'));
  await capture('exercise-detail');
});
