import { screen } from '@testing-library/react-native';
import { findProfile } from '@/data/local/profiles';
import { setDeviceLocale } from '@testing/deviceLocale';
import { pressButton, pressControl, renderApp, typeText } from '@testing/renderApp';

async function finishOnboarding() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start training');
}

describe('onboarding', () => {
  it('opens the Train tab with a greeting', async () => {
    await renderApp({ history: null });
    await typeText('First name', 'Lena');
    await finishOnboarding();
    expect(screen.getByText('Good morning, Lena')).toBeOnTheScreen();
  });

  it('saves the chosen language and level', async () => {
    const { database } = await renderApp({ history: null });
    await pressButton('Continue');
    await pressControl('radio', 'Nederlands');
    await pressButton('Continue');
    await pressControl('radio', 'Advanced');
    await pressButton('Start training');
    expect(findProfile(database)).toMatchObject({ voiceLanguage: 'nl', level: 'advanced' });
  });

  it('stays on the first step while the name is too long', async () => {
    await renderApp({ history: null });
    await typeText('First name', 'a'.repeat(31));
    await pressButton('Continue');
    expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();
  });

  it('keeps the typed name after going back', async () => {
    await renderApp({ history: null });
    await typeText('First name', 'Lena');
    await pressButton('Continue');
    await pressButton('Back');
    expect(screen.getByDisplayValue('Lena')).toBeOnTheScreen();
  });

  it('plays a sample of the tapped language', async () => {
    const { clipPlayer } = await renderApp({ history: null });
    await pressButton('Continue');
    await pressControl('radio', 'English');
    expect(clipPlayer.requests).toEqual([{ language: 'en', key: 'preview', volume: 1 }]);
  });

  it('proposes English on a phone in an unsupported language', async () => {
    setDeviceLocale('ko-KR');
    const { database } = await renderApp({ history: null });
    await finishOnboarding();
    expect(findProfile(database)?.voiceLanguage).toBe('en');
  });
});
