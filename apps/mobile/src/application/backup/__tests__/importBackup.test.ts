import { readCollections } from '@/data/local/backup';
import { getProfile } from '@/data/local/profiles';
import { getStreak } from '@/data/local/streaks';
import { dumpTables, editBackup, FORMAT_1_TEXT, setPickedFile } from '@testing/storedData';
import { createTestContext } from '@testing/testContext';
import { exportBackup } from '../exportBackup';
import { importBackup, pickBackup } from '../importBackup';

const { format, version, exportedAt, profileId, settings, ...collections } =
  JSON.parse(FORMAT_1_TEXT);

async function importText(context, text, shouldReplaceSettings = false) {
  setPickedFile(context, text);
  const { backup } = await pickBackup(context);
  await importBackup(context, backup, { shouldReplaceSettings });
}

/** Imports each text in turn into an empty database. */
async function restoreTexts(...texts) {
  const context = await createTestContext({ history: null });
  for (const text of texts) await importText(context, text);
  return context;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 20) }));
afterEach(() => jest.restoreAllMocks());

describe('exportBackup', () => {
  it('names the file after the local date', async () => {
    const context = await createTestContext();
    await exportBackup(context);
    expect(context.backupFiles.shareFile.mock.calls[0][0]).toBe('repless-backup-2027-01-08.json');
  });

  it('omits the token, the Pro status and the account', async () => {
    const context = await createTestContext({
      profile: {
        isPro: true,
        remoteUserId: 'secret-1',
        displayName: 'secret-2',
        countryCode: 'NL',
      },
    });
    await context.tokenStorage.setToken('secret-3');
    await exportBackup(context);
    expect(context.backupFiles.shareFile.mock.calls[0][1]).not.toMatch(/secret|isPro|"NL"/);
  });
});

describe('pickBackup', () => {
  it('resolves to null when the user cancels', async () => {
    expect(await pickBackup(await createTestContext())).toBeNull();
  });

  it('writes nothing', async () => {
    const context = await createTestContext({ history: 'threeDayStreak' });
    const tablesBefore = dumpTables(context.sqlite.connection);
    setPickedFile(context, FORMAT_1_TEXT);
    expect(await pickBackup(context)).toMatchObject({ storedSettings: 'different' });
    expect(dumpTables(context.sqlite.connection)).toEqual(tablesBefore);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const context = await createTestContext();
    const file = setPickedFile(context, FORMAT_1_TEXT, 20_000_001);
    expect(await pickBackup(context)).toEqual({ type: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const context = await createTestContext();
    setPickedFile(context, '').readText.mockRejectedValue(new Error('Unknown text encoding'));
    expect(await pickBackup(context)).toEqual({ type: 'unreadable' });
  });
});

describe('importBackup into an empty database', () => {
  it('restores every setting of the format 1 fixture', async () => {
    const { database } = await restoreTexts(FORMAT_1_TEXT);
    expect(getProfile(database)).toMatchObject({ ...settings, id: profileId });
  });

  it('restores every record of the format 1 fixture', async () => {
    const { database } = await restoreTexts(FORMAT_1_TEXT);
    expect(readCollections(database)).toMatchObject(collections);
  });

  it('ignores a Pro status or an account that was added to the file', async () => {
    const { database } = await restoreTexts(
      editBackup(backup => Object.assign(backup.settings, { isPro: true, remoteUserId: 'user' })),
    );
    expect(getProfile(database)).toMatchObject({ isPro: false, remoteUserId: null });
  });

  it('never requests the notification permission', async () => {
    const { reminders } = await restoreTexts(FORMAT_1_TEXT);
    expect(reminders.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules the reminder when the permission is granted', async () => {
    const context = await createTestContext({ history: null });
    context.reminders.state.permission = 'granted';
    await importText(context, FORMAT_1_TEXT);
    expect(context.reminders.state.scheduled).toMatchObject({ hour: 6, minute: 45 });
  });

  it('succeeds when the reminder cannot be scheduled', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const context = await createTestContext({ history: null });
    context.reminders.getPermission = () => Promise.reject(new Error('Unavailable'));
    await expect(importText(context, FORMAT_1_TEXT)).resolves.toBeUndefined();
  });
});

describe('importBackup into a used database', () => {
  it('keeps the stored settings by default', async () => {
    const context = await createTestContext();
    const profile = getProfile(context.database);
    await importText(context, FORMAT_1_TEXT);
    expect(getProfile(context.database)).toEqual(profile);
  });

  it('replaces the settings on request, but not the Pro status or the account', async () => {
    const context = await createTestContext({ profile: { isPro: true, remoteUserId: 'user' } });
    const profile = getProfile(context.database);
    await importText(context, FORMAT_1_TEXT, true);
    expect(getProfile(context.database)).toEqual({ ...profile, ...settings });
  });

  it('derives the streak from both histories', async () => {
    const context = await createTestContext({ history: 'threeDayStreak' });
    await importText(context, FORMAT_1_TEXT);
    expect(getStreak(context.database)).toMatchObject({ current: 6, best: 6 });
  });

  it('unlocks an achievement that only both histories together earn', async () => {
    const context = await createTestContext({ history: 'threeDayStreak' });
    await importText(context, FORMAT_1_TEXT);
    expect(readCollections(context.database).achievements).toContainEqual({
      achievementId: 'minutes_60',
      unlockedAt: Date.now(),
    });
  });

  it.each([
    ['pending', 'synced', 'synced'],
    ['pending', 'local', 'local'],
    ['synced', 'pending', 'synced'],
    ['local', 'pending', 'local'],
    ['local', 'synced', 'local'],
  ])('merges a stored %s and an imported %s session as %s', async (stored, imported, expected) => {
    const { database } = await restoreTexts(
      editBackup(({ sessions }) => (sessions[0].syncState = stored)),
      editBackup(({ sessions }) =>
        Object.assign(sessions[0], { syncState: imported, activeSec: 1 }),
      ),
    );
    expect(readCollections(database).sessions[0]).toEqual({
      ...collections.sessions[0],
      syncState: expected,
    });
  });

  it.each([
    ['keeps a custom workout that is newer than the backup', -1, false],
    ['replaces a custom workout and its steps with a newer version', 1, true],
  ])('%s', async (_, offsetMs, isReplaced) => {
    const [original] = collections.customWorkouts;
    const edited = {
      ...original,
      updatedAt: original.updatedAt + offsetMs,
      steps: [{ ...original.steps[1], exerciseId: 'squat' }],
    };
    const { database } = await restoreTexts(
      FORMAT_1_TEXT,
      editBackup(backup => (backup.customWorkouts = [edited])),
    );
    expect(readCollections(database).customWorkouts[0]).toEqual(isReplaced ? edited : original);
  });

  it('keeps the earliest date of each achievement', async () => {
    const { database } = await restoreTexts(
      FORMAT_1_TEXT,
      editBackup(({ achievements }) => {
        achievements[0].unlockedAt -= 1;
        achievements[1].unlockedAt += 1;
      }),
    );
    const [first, second] = readCollections(database).achievements;
    expect(first.unlockedAt).toBe(collections.achievements[0].unlockedAt - 1);
    expect(second.unlockedAt).toBe(collections.achievements[1].unlockedAt);
  });

  it('changes nothing when the last write fails', async () => {
    const context = await createTestContext({ history: 'threeDayStreak' });
    const tablesBefore = dumpTables(context.sqlite.connection);
    context.sqlite.failInserts('streaks');
    await expect(importText(context, FORMAT_1_TEXT, true)).rejects.toThrow();
    expect(dumpTables(context.sqlite.connection)).toEqual(tablesBefore);
  });
});
