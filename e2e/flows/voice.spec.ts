import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';

test('the coach says the name during an infinite workout', async ({ app }) => {
  await app.open();
  await app.completeOnboarding({ firstName: 'Lena' });
  await app.playWorkout('infinite');
  await app.advanceUntilElapsed(5 * 60 + 20);
  expect((await app.getSpokenLines()).filter(({ text }) => text?.includes('Lena'))).toHaveLength(1);
});

/** Plays the start of a workout and returns the languages of the clip files that it loads. */
async function listClipLanguages(app: AppDriver) {
  const languages = new Set<string>();
  const recordLanguage = (request: { url: () => string }) => {
    const language = /voice\/([\w-]+)\/name_/.exec(decodeURIComponent(request.url()))?.[1];
    if (language) languages.add(language);
  };
  app.page.on('request', recordLanguage);
  await app.playWorkout('quick');
  await expect.poll(() => languages.size).toBeGreaterThan(0);
  await app.stopWorkout();
  await app.pressButton('Done');
  app.page.off('request', recordLanguage);
  return [...languages];
}

test('the voice language is independent of the device and changes between workouts', async ({
  app,
}) => {
  await app.open();
  await app.completeOnboarding({ languageName: '日本語' });
  expect(await listClipLanguages(app)).toEqual(['ja']);

  await app.openTab('settings');
  await app.pressButton('Voice language');
  await app.getControl('radio', 'Nederlands').click();
  await app.pressButton('Close');
  await app.openTab('train');
  expect(await listClipLanguages(app)).toEqual(['nl']);
});

test.describe('on a Brazilian phone', () => {
  test.use({ locale: 'pt-BR' });

  test('onboarding proposes the device language for the voice', async ({ app }) => {
    await app.open();
    await app.pressButton(app.t('common.continue'));
    await expect(app.getControl('radio', 'Português (Brasil)')).toBeChecked();
  });
});
