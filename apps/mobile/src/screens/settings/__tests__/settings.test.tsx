import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getProfile } from '@/data/local/profiles';
import { getSessionTotals } from '@/data/local/sessions';
import { loadInterfaceTexts } from '@/i18n/resources';
import { setDeviceLocale } from '@testing/deviceLocale';
import {
  emitAppState,
  flushUpdates,
  getControl,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@testing/renderApp';
import type { TestContextOptions } from '@testing/testContext';

async function openSettings(options?: TestContextOptions) {
  const context = await renderApp(options);
  await pressControl('tab', 'Settings');
  return context;
}

async function setReminder() {
  await pressButton('Daily reminder');
  await pressButton('Increase: Minute');
  await pressButton('Save');
}

describe('profile settings', () => {
  it('shows a saved name', async () => {
    await openSettings();
    await pressButton('Name');
    await typeText('First name', ' Mira ');
    await pressButton('Save');
    expect(getControl('button', 'Name, Mira')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await openSettings();
    await pressButton('Name');
    await typeText('First name', 'Mira');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('changes the level', async () => {
    const { database } = await openSettings();
    await pressButton('Level');
    await pressControl('radio', 'Advanced');
    expect(getProfile(database).level).toBe('advanced');
  });

  it('reports a setting that could not be saved', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { sqlite } = await openSettings();
    sqlite.connection.exec('PRAGMA query_only = ON');
    await pressControl('switch', 'Shoutouts');
    expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
  });
});

describe('voice settings', () => {
  it('previews a newly chosen language', async () => {
    const { clipPlayer } = await openSettings();
    await pressButton('Voice language');
    await pressControl('radio', '日本語');
    expect(clipPlayer.requests).toMatchObject([{ language: 'ja', key: 'preview' }]);
  });

  it("previews the phone's voice where one is installed", async () => {
    const { speechSynthesizer } = await openSettings({ installedVoices: ['en'] });
    await pressButton("Coach's voice");
    await pressControl('radio', "Phone's voice");
    expect(speechSynthesizer.requests).toHaveLength(1);
  });

  it('explains why the name is not spoken without an installed voice', async () => {
    await openSettings();
    expect(screen.getByText(/can't say your name/)).toBeOnTheScreen();
  });

  it('keeps the volume after a restart', async () => {
    const context = await openSettings();
    await fireEvent(screen.getByLabelText('Volume'), 'valueChange', 0.5);
    await flushUpdates();
    await screen.unmount();
    await mountApp(context);
    await pressControl('tab', 'Settings');
    expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({ now: 50 });
  });
});

describe('daily reminder', () => {
  it('asks for no permission before a time is set', async () => {
    const { reminders } = await openSettings();
    await pressButton('Daily reminder');
    expect(reminders.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules the chosen time', async () => {
    const { reminders } = await openSettings();
    await setReminder();
    expect(reminders.state.scheduled).toMatchObject({ hour: 18, minute: 5, title: 'Time to move' });
  });

  it('schedules again on foreground, for a changed time zone', async () => {
    const { reminders } = await openSettings();
    await setReminder();
    reminders.state.scheduled = null;
    await emitAppState('active');
    expect(reminders.state.scheduled).toMatchObject({ hour: 18, minute: 5 });
  });

  it('follows a changed interface language', async () => {
    const context = await openSettings();
    await setReminder();
    await screen.unmount();
    setDeviceLocale('de-DE');
    await mountApp(context);
    expect(context.reminders.state.scheduled?.title).toBe(
      loadInterfaceTexts('de').reminder.notificationTitle,
    );
  });

  it('cancels a reminder that is turned off', async () => {
    const { reminders } = await openSettings();
    await setReminder();
    await pressButton('Daily reminder');
    await pressButton('Turn off reminder');
    expect(reminders.state.scheduled).toBeNull();
  });

  it('keeps the hint when the system would allow asking again', async () => {
    const { reminders } = await openSettings();
    reminders.requestPermission.mockResolvedValueOnce(false);
    await setReminder();
    await emitAppState('active');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('leads to the system settings after a refusal', async () => {
    const { reminders } = await openSettings();
    reminders.state.willGrant = false;
    await setReminder();
    await pressButton('Notifications are off');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('erasing local data', () => {
  async function eraseData() {
    const context = await openSettings({ history: 'threeDayStreak' });
    await setReminder();
    await context.tokenStorage.setToken('token');
    await pressButton('Erase local data');
    await pressButton('Erase everything');
    return context;
  }

  it('returns to onboarding', async () => {
    await eraseData();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('deletes the history', async () => {
    expect(getSessionTotals((await eraseData()).database).sessionCount).toBe(0);
  });

  it('cancels the reminder', async () => {
    expect((await eraseData()).reminders.state.scheduled).toBeNull();
  });

  it('deletes the token', async () => {
    expect(await (await eraseData()).tokenStorage.getToken()).toBeNull();
  });
});

describe('About', () => {
  it('shows the full text of a licence that must ship with the clips', async () => {
    await openSettings();
    await pressButton('About');
    await pressButton('Voice and font credits');
    await pressButton('View licence: Apache License 2.0');
    expect(screen.getByText(/TERMS AND CONDITIONS FOR USE/)).toBeOnTheScreen();
  });
});
