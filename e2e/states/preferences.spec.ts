import { restoreJumpingOnlyProfile } from '../support/backup';
import { expect, test } from '../support/test';

test('preferences and exclusions', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions' });
  await app.pressButton(t('train.preferences'));
  await app.getControl('switch', t('preferences.names.excludeJumping')).click();
  await app.getControl('switch', t('preferences.names.excludeWristLoad')).click();
  await capture('preferences');
  await app.pressButton(t('exclusions.title'));
  await capture('exclusions-empty');

  await app.pressButton(t('library.title'));
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Bear crawl');
  await app.pressButton(app.getExerciseName('bear_crawl'));
  await app.getControl('switch', t('exclusions.switch')).click();
  await capture('exclusions-switch');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
  await expect(app.getHeading(t('exclusions.title'))).toBeVisible();
  await capture('exclusions');
  await app.pressButton(t('common.back'));
  await capture('preferences-train');
});

test('preferences with too few exercises', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open();
  await restoreJumpingOnlyProfile(app, ['excludeJumping']);
  await app.advanceSeconds(6);
  await app.pressButton(t('train.playWorkout', { name: t('kinds.advanced') }));
  await capture('preferences-blocked');
  const jumpingSwitch = app.getControl('switch', t('preferences.names.excludeJumping'));
  await jumpingSwitch.click();
  await expect(page.getByText(t('preferences.ready')).filter({ visible: true })).toBeVisible();
  await jumpingSwitch.click();
  await page.getByText(t('preferences.refused')).filter({ visible: true }).scrollIntoViewIfNeeded();
  await capture('preferences-refused');
});
