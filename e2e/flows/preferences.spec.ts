import { restoreJumpingOnlyProfile } from '../support/backup';
import { expect, test } from '../support/test';

test('a preference set in Settings shows on the Train tab after a relaunch', async ({ app }) => {
  await app.open({ history: 'noSessions' });
  await app.openTab('settings');
  await app.pressButton('Workout preferences');
  await app.getControl('switch', 'Standing only').click();
  await app.relaunch();
  await app.pressButton('Standing only');
  await expect(app.getControl('switch', 'Standing only')).toBeChecked();
});

test('Play opens the preferences until enough exercises remain', async ({ app, page }) => {
  await app.open();
  await restoreJumpingOnlyProfile(app, ['excludeJumping']);
  await app.pressButton('Play Advanced');
  await expect(
    page.getByText('Too few exercises remain for an Advanced workout.').filter({ visible: true }),
  ).toBeVisible();
  await app.getControl('switch', 'No jumping').click();
  await app.pressButton('Close');
  await app.playWorkout('advanced');
});
