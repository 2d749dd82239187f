import * as fc from 'fast-check';
import { EXERCISES } from '@/catalog';
import * as schema from '@/data/local/schema';
import { updateCountsForStreak } from '@/data/local/sessions';
import { ROUND_LIMITS } from '@/domain/customWorkout';
import { LEVELS } from '@/domain/exercise';
import { ACHIEVEMENTS } from '@/domain/history/achievements';
import { getLocalDate } from '@/domain/history/localDate';
import { SYNC_STATES } from '@/domain/history/session';
import { PREFERENCES } from '@/domain/preferences';
import { DEFAULT_SETTINGS, MIN_VOICE_VOLUME, VOICE_SOURCES } from '@/domain/profile';
import { DURATION_MINUTES, REST_SEC_LIMITS, WORK_SEC_LIMITS } from '@/domain/workout/timing';
import { WORKOUT_KINDS } from '@/domain/workout/types';
import { LANGUAGES } from '@/i18n/languages';
import { dumpTables, setPickedFile } from '@testing/storedData';
import { createTestContext } from '@testing/testContext';
import { recomputeStreak, unlockAchievements } from '../../history/progress';
import { eraseLocalData } from '../../profile/eraseLocalData';
import { exportBackup } from '../exportBackup';
import { importBackup, pickBackup } from '../importBackup';

const NOW_MS = Date.UTC(2027, 0, 14, 9);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

const idArbitrary = fc.noBias(fc.uuid({ version: 4 }));
const timestampArbitrary = fc.integer({ min: Date.UTC(2027, 0, 1), max: NOW_MS });
const exerciseIdArbitrary = fc.constantFrom(...EXERCISES.map(({ id }) => id));
const nameArbitrary = fc.string({
  unit: fc.constantFrom(...'aZëß朝Ж💪"\'\\{%'),
  minLength: 1,
  maxLength: 30,
});

const createRowsArbitrary = (idField, model, minLength = 0) =>
  fc.uniqueArray(fc.record(model), { selector: row => row[idField], minLength });

const exerciseMarksArbitrary = createRowsArbitrary('exerciseId', {
  exerciseId: exerciseIdArbitrary,
  createdAt: timestampArbitrary,
});

const dataArbitrary = fc.record({
  profile: fc.record({
    id: idArbitrary,
    firstName: fc.option(nameArbitrary),
    level: fc.constantFrom(...LEVELS),
    durationMinutes: fc.constantFrom(...DURATION_MINUTES),
    preferences: fc.subarray([...PREFERENCES]),
    defaultWorkSec: fc.option(fc.integer(WORK_SEC_LIMITS)),
    defaultRestSec: fc.option(fc.integer(REST_SEC_LIMITS)),
    voiceLanguage: fc.constantFrom(...LANGUAGES),
    voiceSource: fc.constantFrom(...VOICE_SOURCES),
    voiceVolume: fc.double({ min: MIN_VOICE_VOLUME, max: 1, noNaN: true }),
    duckingOn: fc.boolean(),
    shoutoutsOn: fc.boolean(),
    reminderTime: fc.constantFrom(null, '00:00', '23:59'),
  }),
  sessions: createRowsArbitrary('id', {
    id: idArbitrary,
    kind: fc.constantFrom(...WORKOUT_KINDS),
    customWorkoutId: fc.option(idArbitrary),
    startedAt: timestampArbitrary,
    activeSec: fc.oneof(fc.nat(90), fc.nat(20_000)),
    exerciseCount: fc.nat(500),
    seed: fc.nat(2 ** 32 - 1),
    syncState: fc.constantFrom(...SYNC_STATES),
  }),
  achievements: createRowsArbitrary('achievementId', {
    achievementId: fc.constantFrom(...ACHIEVEMENTS.map(({ id }) => id)),
    unlockedAt: timestampArbitrary,
  }),
  favourites: exerciseMarksArbitrary,
  exclusions: exerciseMarksArbitrary,
  workouts: createRowsArbitrary('id', {
    id: idArbitrary,
    name: nameArbitrary,
    rounds: fc.integer(ROUND_LIMITS),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    steps: createRowsArbitrary(
      'id',
      {
        id: idArbitrary,
        exerciseId: exerciseIdArbitrary,
        workSec: fc.integer(WORK_SEC_LIMITS),
        restSec: fc.integer(REST_SEC_LIMITS),
      },
      1,
    ),
  }),
});

/** Stores `data` without any backup code. */
async function createFilledContext(data) {
  const context = await createTestContext({ history: null });
  const { database } = context;
  const insertRows = (table, rows) =>
    rows.forEach(row =>
      database
        .insert(table)
        .values({ ...row })
        .run(),
    );
  insertRows(schema.profiles, [{ ...DEFAULT_SETTINGS, ...data.profile }]);
  insertRows(
    schema.sessions,
    data.sessions.map(session => ({
      ...session,
      endedAt: session.startedAt + session.activeSec * 1000,
      localDate: getLocalDate(session.startedAt),
      countsForStreak: false,
    })),
  );
  insertRows(schema.unlockedAchievements, data.achievements);
  insertRows(schema.favourites, data.favourites);
  insertRows(schema.excludedExercises, data.exclusions);
  for (const { steps, ...workout } of data.workouts) {
    insertRows(schema.customWorkouts, [workout]);
    insertRows(
      schema.customSteps,
      steps.map((step, position) => ({ ...step, position, workoutId: workout.id })),
    );
  }
  updateCountsForStreak(database);
  unlockAchievements(database, recomputeStreak(database), NOW_MS);
  return context;
}

async function exportText(context) {
  await exportBackup(context);
  return context.backupFiles.shareFile.mock.lastCall[1];
}

async function importText(context, text) {
  setPickedFile(context, text);
  const { backup } = await pickBackup(context);
  await importBackup(context, backup, { shouldReplaceSettings: false });
  return dumpTables(context.sqlite.connection);
}

function assertAsyncProperty(...args) {
  return fc.assert(fc.asyncProperty(...args), PROPERTY_OPTIONS);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate'] }));

describe('a backup', () => {
  it('restores every table after an erase', async () => {
    await assertAsyncProperty(dataArbitrary, async data => {
      const context = await createFilledContext(data);
      const expectedTables = dumpTables(context.sqlite.connection);
      const text = await exportText(context);
      await eraseLocalData(context);
      expect(await importText(context, text)).toEqual(expectedTables);
    });
  });

  it('changes nothing on a second import', async () => {
    await assertAsyncProperty(dataArbitrary, dataArbitrary, async (stored, imported) => {
      const context = await createFilledContext(stored);
      const text = await exportText(await createFilledContext(imported));
      const expectedTables = await importText(context, text);
      expect(await importText(context, text)).toEqual(expectedTables);
    });
  });

  it('merges into the union of both databases', async () => {
    await assertAsyncProperty(dataArbitrary, dataArbitrary, async (stored, imported) => {
      const contexts = [await createFilledContext(stored), await createFilledContext(imported)];
      const sourceTables = contexts.map(({ sqlite }) => dumpTables(sqlite.connection));
      const mergedTables = await importText(contexts[0], await exportText(contexts[1]));
      const listIds = rows => rows.map(row => Object.values(row)[0]);
      const { profiles, streaks, ...recordTables } = mergedTables;
      for (const [name, rows] of Object.entries(recordTables)) {
        const expectedIds = sourceTables.flatMap(tables => listIds(tables[name]));
        expect(listIds(rows)).toEqual(expect.arrayContaining(expectedIds));
      }
    });
  });
});
