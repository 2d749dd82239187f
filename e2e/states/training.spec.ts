import { test } from '../support/test';

test('onboarding', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open();
  await capture('onboarding-name');
  const nameField = page.getByRole('textbox');
  await nameField.fill('Lena '.repeat(8));
  await capture('onboarding-name-too-long');
  await nameField.fill('Lena');
  await app.pressButton(t('common.continue'));
  await capture('onboarding-language');
  await app.pressButton(t('common.continue'));
  await capture('onboarding-level');
  await app.pressButton(t('onboarding.finish'));
  await capture('train-first-launch');
});

test('player', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ history: 'sixDayStreak' });
  await capture('train');
  await app.playWorkout('beginner', 5);
  await capture('player-get-ready');
  await app.advanceSeconds(20);
  await capture('player-work');
  await app.advanceUntilPhase('rest');
  await capture('player-rest');
  await app.pressButton(t('player.sound'));
  await capture('player-sound');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('player.pause'));
  await capture('player-paused');
  await app.pressButton(t('player.stop'));
  await capture('player-stop');
});

test('player in an infinite workout', async ({ app, capture }) => {
  await app.open({ history: 'noSessions' });
  await app.playWorkout('infinite');
  await app.skipUntilPhase('switchSides');
  await capture('player-switch-sides');
  await app.pressButton(app.t('player.skip'));
  await capture('player-right-side');
});

test('summary of a longer streak', async ({ app, capture }) => {
  await app.open({ history: 'sixDayStreak' });
  await app.playWorkout('quick');
  await app.advanceSeconds(61);
  await capture('summary-extended');
  await app.pressButton(app.t('common.done'));
  await capture('train-today-done');
  await app.playWorkout('quick');
  await app.advanceSeconds(15);
  await app.stopWorkout();
  await capture('summary-already-counted');
});

test('summary of a first day', async ({ app, capture }) => {
  await app.open({ history: 'noSessions' });
  await app.playWorkout('quick');
  await app.stopWorkout();
  await capture('summary-discarded');
  await app.pressButton(app.t('common.done'));
  await app.playWorkout('quick');
  await app.advanceSeconds(25);
  await app.stopWorkout();
  await capture('summary-below-minimum');
  await app.pressButton(app.t('common.done'));
  await app.playWorkout('quick');
  await app.advanceSeconds(45);
  await app.relaunch();
  await app.getButton(app.t('common.done')).waitFor();
  await capture('summary-recovered-first-day');
});
