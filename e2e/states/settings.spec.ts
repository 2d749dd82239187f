import { test } from '../support/test';

test('settings', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions' });
  await app.openTab('settings');
  await capture('settings');
  const sheets = {
    level: t('levels.title'),
    language: t('voice.language'),
    voice: t('voice.source'),
    reminder: t('reminder.title'),
  };
  for (const [name, rowLabel] of Object.entries(sheets)) {
    await app.pressButton(rowLabel);
    await capture(`settings-${name}`);
    await app.pressButton(t('common.close'));
  }
  await app.pressButton(t('settings.erase'));
  await capture('settings-erase');
  await app.pressButton(t('common.cancel'));
  await app.scrollToTop(app.getHeading(t('reminder.section')));
  await capture('settings-end');
  await app.pressButton(t('name.title'));
  await page.getByRole('textbox').fill('Magdalena');
  await capture('settings-name');
  await app.pressButton(t('common.back'));
  await capture('settings-name-discard');
});

test('settings after refusing notifications', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions', query: { notifications: 'denied', speech: 'browser' } });
  await app.openTab('settings');
  await app.pressButton(t('reminder.title'));
  await app.pressButton(t('common.save'));
  await app.getButton(t('reminder.blocked')).scrollIntoViewIfNeeded();
  await capture('settings-notifications-off');
});

test('about', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ history: 'noSessions' });
  await app.openTab('settings');
  await app.pressButton(t('about.title'));
  await capture('about');
  const pages = {
    privacy: t('legal.privacy.title'),
    terms: t('legal.terms.title'),
    credits: t('about.credits'),
  };
  for (const [name, rowLabel] of Object.entries(pages)) {
    await app.pressButton(rowLabel);
    await capture(`about-${name}`);
    await app.pressButton(t('common.back'));
  }
});
