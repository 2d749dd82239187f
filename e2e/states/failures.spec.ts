import { test } from '../support/test';

test('failed writes', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions' });
  await app.playWorkout('quick');
  await app.advanceSeconds(15);
  await page.evaluate(() => devControls.setReadOnly(true));
  await app.stopWorkout();
  await capture('summary-save-failed');
  await app.pressButton(t('summary.later'));
  await app.getControl('radio', t('units.minutes', { count: 5 })).click();
  await page.getByText(t('errors.operationFailed')).waitFor();
  await capture('operation-failed');
});

test('a database that does not open', async ({ app, page, capture }) => {
  await app.open();
  await page.addInitScript(() => localStorage.setItem('repless.database', btoa('not a database')));
  await app.relaunch();
  await app.getHeading(app.t('errors.databaseTitle')).waitFor();
  await capture('database-failure');
});

test('a render error', async ({ app, page, capture }) => {
  await app.open({ history: 'noSessions' });
  await app.playWorkout('beginner');
  // The Player pads the seconds of its clocks while rendering, and reaches 5 within five seconds.
  await page.evaluate(() => {
    const { padStart } = String.prototype;
    String.prototype.padStart = function (maxLength, fillString) {
      if (String(this) === '5' && maxLength === 2) throw new Error('Simulated render failure');
      return padStart.call(this, maxLength, fillString);
    };
  });
  await app.getHeading(app.t('errors.renderTitle')).waitFor();
  await capture('render-failure');
});
