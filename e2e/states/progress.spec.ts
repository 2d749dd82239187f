import { test } from '../support/test';

test('progress without sessions', async ({ app, capture }) => {
  await app.open({ history: 'noSessions' });
  await app.openTab('progress');
  await capture('progress-empty');
});

test('progress', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ history: 'countedToday' });
  await app.openTab('progress');
  await capture('progress');
  await app.scrollToTop(app.getHeading(t('achievements.title')));
  await capture('progress-sessions');
  await app.swipeLeft(app.getControl('group', t('kinds.quick')));
  await capture('progress-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('achievements.showAll'));
  await capture('achievements');
});
