import { screen } from '@testing-library/react-native';
import { getProfile } from '@/data/local/profiles';
import { pressButton, pressControl, renderApp } from '@testing/renderApp';
import { editBackup, FORMAT_1_TEXT, setPickedFile } from '@testing/storedData';

async function pickInSettings(text = FORMAT_1_TEXT, sizeBytes?: number) {
  const context = await renderApp();
  setPickedFile(context, text, sizeBytes);
  await pressControl('tab', 'Settings');
  await pressButton('Import a backup');
  return context;
}

afterEach(() => jest.restoreAllMocks());

describe('importing a backup', () => {
  it('ends onboarding with the restored profile', async () => {
    setPickedFile(await renderApp({ history: null }), FORMAT_1_TEXT);
    await pressButton('Restore from a backup');
    await pressButton('Import');
    expect(screen.getByText('Good morning, Zoë')).toBeOnTheScreen();
  });

  it('replaces the settings when the user turns that on', async () => {
    const { database } = await pickInSettings();
    await pressControl('switch', 'Use its settings too');
    await pressButton('Import');
    expect(getProfile(database).firstName).toBe('Zoë');
  });

  it('offers no second import of the same file', async () => {
    await pickInSettings();
    expect(screen.getByText('5 new')).toBeOnTheScreen();
    await pressButton('Import');
    await pressButton('Import a backup');
    expect(screen.getByText(/already has all the history/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('reports a failed import and allows a retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { sqlite } = await pickInSettings();
    const allowInserts = sqlite.failInserts('sessions');
    await pressButton('Import');
    expect(screen.getByText(/The import failed, and nothing has changed/)).toBeOnTheScreen();
    allowInserts();
    await pressButton('Import');
    expect(screen.getByText('Your backup is imported.')).toBeOnTheScreen();
  });

  it.each([
    ['over 20 MB', FORMAT_1_TEXT, 21e6],
    ['newer version', editBackup(backup => (backup.version = 2)), undefined],
    ['“exportedAt”', editBackup(backup => (backup.exportedAt = -1)), undefined],
    ['“flip”', editBackup(backup => (backup.favourites[0].exerciseId = 'flip')), undefined],
  ])('names the cause of a refusal: %s', async (cause, text, sizeBytes) => {
    await pickInSettings(text, sizeBytes);
    expect(screen.getByText(new RegExp(cause))).toBeOnTheScreen();
  });
});
