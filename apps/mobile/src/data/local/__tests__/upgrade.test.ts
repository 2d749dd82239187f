import { readdirSync } from 'node:fs';
import { createNodeDatabase } from '@testing/nodeDatabase';
import { dumpTables, FIXTURE_DIRECTORY, FORMAT_1_TEXT, readFixture } from '@testing/storedData';
import { readCollections } from '../backup';
import { listCheckpoints } from '../checkpoints';
import { prepareDatabase } from '../database';
import journal from '../migrations/meta/_journal.json';
import { getProfile } from '../profiles';
import { getStreak } from '../streaks';

const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith('.sql'));

async function openFixture(fileName) {
  const { client, connection } = createNodeDatabase();
  connection.exec(readFixture(fileName));
  return { database: await prepareDatabase(client), connection };
}

describe.each(FIXTURE_NAMES)('upgrading the database %s', fileName => {
  it('keeps every setting, the Pro status and the account', async () => {
    const { database } = await openFixture(fileName);
    expect(getProfile(database)).toMatchObject({
      firstName: 'Zoë',
      level: 'advanced',
      durationMinutes: 20,
      preferences: ['excludeJumping', 'excludeWristLoad'],
      defaultWorkSec: 50,
      defaultRestSec: 0,
      voiceLanguage: 'pt-BR',
      voiceSource: 'device',
      voiceVolume: 0.6,
      duckingOn: false,
      shoutoutsOn: false,
      reminderTime: '06:45',
      isPro: true,
      remoteUserId: expect.any(String),
      displayName: 'sample_z',
      countryCode: 'NL',
    });
  });

  it('keeps every session, achievement, custom workout, favourite and exclusion', async () => {
    const { database } = await openFixture(fileName);
    const { format, version, exportedAt, profileId, settings, ...collections } =
      JSON.parse(FORMAT_1_TEXT);
    expect(readCollections(database)).toMatchObject(collections);
  });

  it('keeps the streak and the unfinished workout', async () => {
    const { database } = await openFixture(fileName);
    expect(getStreak(database).best).toBe(3);
    expect(listCheckpoints(database)).toMatchObject([{ kind: 'advanced', activeSec: 170 }]);
  });
});

describe('the database fixtures', () => {
  it('include one per migration', () => {
    expect(FIXTURE_NAMES).toEqual(journal.entries.map(({ tag }) => `${tag}.sql`));
  });

  it('fill every table of the current schema', async () => {
    const { connection } = await openFixture(FIXTURE_NAMES.at(-1));
    const emptyTables = Object.entries(dumpTables(connection)).filter(([, rows]) => !rows.length);
    expect(emptyTables).toEqual([]);
  });
});
