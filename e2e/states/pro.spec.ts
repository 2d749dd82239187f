import {
  getField,
  getStepHandle,
  scrollToLastStep,
  selectExercises,
  selectFirstExercises,
  setBillingMode,
  setSubscribed,
} from '../support/pro';
import { test } from '../support/test';

test('paywall', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions' });
  await app.scrollToTop(app.getButton(t('myWorkouts.title')));
  await capture('my-workouts-locked');

  await setBillingMode(app, 'fail');
  await app.pressButton(t('myWorkouts.title'));
  await app.scrollToTop(app.getButton(t('common.tryAgain')));
  await capture('paywall-unavailable');
  await setBillingMode(app, 'delay');
  await app.pressButton(t('common.tryAgain'));
  await capture('paywall-loading');
  await app.getButton(t('paywall.buy')).waitFor();
  await app.scrollToTop(page.getByText(t('subscription.productName'), { exact: true }));
  await capture('paywall');

  const modesByState = { failed: 'fail', cancelled: 'cancel', pending: 'pend' } as const;
  for (const [stateName, mode] of Object.entries(modesByState)) {
    await setBillingMode(app, mode);
    await app.pressButton(t('paywall.buy'));
    await capture(`paywall-${stateName}`);
  }
  await app.pressButton(t('paywall.restore'));
  await capture('paywall-nothing-to-restore');
  await setBillingMode(app, 'delay');
  await app.pressButton(t('paywall.buy'));
  await capture('paywall-buying');
  await app.getHeading(t('paywall.welcomeTitle')).waitFor();
  await capture('paywall-success');
});

test('workout editor', async ({ app, capture }) => {
  const { t } = app;
  const name = 'Morning core';
  await app.open({ history: 'noSessions', isPro: true });
  await app.scrollToTop(app.getButton(t('myWorkouts.create')));
  await capture('my-workouts-empty');
  await app.pressButton(t('myWorkouts.create'));
  await capture('editor-empty');
  await app.pressButton(t('common.save'));
  await capture('editor-invalid');

  await getField(app, t('editor.name')).fill(name);
  await app.pressButton(t('editor.addExercise'));
  await app.pressButton(t('library.anyLevel'));
  await app.getControl('radio', t('library.anyLevel')).click();
  await selectExercises(app, ['side_plank', 'glute_bridge', 'push_up']);
  await capture('editor-picker');
  await app.pressButton(t('editor.addSelected', { count: 3 }));
  await app.pressButton(t('common.save'));
  await app.scrollToTop(app.getButton(name));
  await capture('my-workouts');

  await app.pressButton(name);
  await capture('editor');
  await getStepHandle(app, 'side_plank').click();
  await capture('editor-step');
  await getField(app, t('timing.workSec')).fill('200');
  await app.pressButton(t('common.done'));
  await capture('editor-step-invalid');
  await app.pressButton(t('editor.remove'));
  await capture('editor-undo');
  await app.pressButton(t('editor.delete'));
  await capture('editor-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.cancel'));
  await capture('editor-discard');
  await app.pressButton(t('common.discard'));

  await setSubscribed(app, false);
  await app.getButton(t('myWorkouts.unlock', { name })).waitFor();
  await app.scrollToTop(app.getHeading(t('myWorkouts.title')));
  await capture('my-workouts-lapsed');
});

test('workout editor at the step limit', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions', isPro: true });
  await app.pressButton(t('myWorkouts.create'));
  await app.pressButton(t('editor.addExercise'));
  const names = await selectFirstExercises(app, 50);
  await capture('editor-picker-full');
  await app.pressButton(t('editor.addSelected', { count: 50 }));
  await scrollToLastStep(app, names[49]);
  await capture('editor-full');
});

test('timing and subscription settings', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions', isPro: true });
  await app.openTab('settings');
  await app.pressButton(t('timing.title'));
  await getField(app, t('timing.workSec')).fill('200');
  await app.pressButton(t('common.save'));
  await capture('timing-invalid');
  await getField(app, t('timing.workSec')).fill('40');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('timing.title'));
  await capture('timing');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('subscription.restore'));
  await app.scrollToTop(app.getHeading(t('subscription.title')));
  await capture('subscription-restored');
  await setSubscribed(app, false);
  await app.scrollToTop(app.getButton(t('timing.title')));
  await capture('timing-locked');
});

test('favourites', async ({ app, page, capture }) => {
  const { t } = app;
  const name = app.getExerciseName('push_up');
  await app.open({ history: 'noSessions', isPro: true });
  await app.pressButton(t('library.title'));
  await page.getByRole('textbox').fill(name);
  await app.pressButton(t('favourites.add', { name }));
  await capture('favourites');
  await setSubscribed(app, false);
  await capture('favourites-lapsed');
});
