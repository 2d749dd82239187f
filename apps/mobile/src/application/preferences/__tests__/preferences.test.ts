import { EXERCISES } from '@/catalog';
import { insertExclusion } from '@/data/local/excludedExercises';
import { LEVELS } from '@/domain/exercise';
import { isPoolSufficient, PREFERENCES, selectPool } from '@/domain/preferences';
import { createTestContext } from '@testing/testContext';
import { excludeExercise, getPoolFilter, includeExercise, setPreference } from '../preferences';

const getPool = ({ database }) => selectPool(EXERCISES, getPoolFilter(database));

/** Stores exclusions directly, as an import does, so that only `keptExercises` remain. */
async function createContextWithPool(keptExercises, profile) {
  const context = await createTestContext({ profile });
  for (const exercise of EXERCISES) {
    if (!keptExercises.includes(exercise)) insertExclusion(context.database, exercise.id, 0);
  }
  return context;
}

const FLOOR_EXERCISES = EXERCISES.filter(({ posture }) => posture === 'floor');

describe('setPreference', () => {
  it('stores each preference once, in the order of the sheet', async () => {
    const context = await createTestContext();
    for (const name of ['excludeKneeLoad', 'excludeJumping', 'excludeKneeLoad']) {
      setPreference(context, name, true);
    }
    expect(getPoolFilter(context.database).preferences).toEqual([
      'excludeJumping',
      'excludeKneeLoad',
    ]);
  });

  it('refuses a preference that leaves an insufficient pool', async () => {
    const context = await createContextWithPool(FLOOR_EXERCISES);
    expect(setPreference(context, 'excludeFloor', true)).toBe('poolTooSmall');
    expect(getPoolFilter(context.database).preferences).toEqual([]);
  });

  it('turns a preference off even when the pool stays insufficient', async () => {
    const context = await createContextWithPool([], { preferences: ['excludeFloor'] });
    expect(setPreference(context, 'excludeFloor', false)).toBe('saved');
    expect(getPoolFilter(context.database).preferences).toEqual([]);
  });
});

describe('excludeExercise', () => {
  it('stores a repeated exclusion once', async () => {
    const context = await createTestContext();
    excludeExercise(context, 'squat');
    excludeExercise(context, 'squat');
    expect(getPoolFilter(context.database).excludedIds).toEqual(new Set(['squat']));
  });

  it('throws on an unknown exerciseId', async () => {
    const context = await createTestContext();
    expect(() => excludeExercise(context, 'unknown')).toThrow('Unknown exerciseId');
  });

  it.each(LEVELS)('keeps the %s pool sufficient when asked to exclude everything', async level => {
    const context = await createTestContext({ profile: { level } });
    const results = EXERCISES.map(({ id }) => excludeExercise(context, id));
    expect(results).toContain('poolTooSmall');
    expect(isPoolSufficient(getPool(context))).toBe(true);
  });
});

describe('includeExercise', () => {
  it('enlarges a pool that stays insufficient', async () => {
    const context = await createContextWithPool([]);
    includeExercise(context, 'squat');
    expect(getPool(context)).toMatchObject([{ id: 'squat' }]);
  });
});

describe.each(LEVELS)('the %s pool', level => {
  it.each(PREFERENCES)('has at least 40 exercises in 5 patterns with %s', preference => {
    const pool = selectPool(EXERCISES, {
      level,
      preferences: [preference],
      excludedIds: new Set(),
    });
    expect(pool.length).toBeGreaterThanOrEqual(40);
    expect(new Set(pool.map(({ pattern }) => pattern)).size).toBeGreaterThanOrEqual(5);
  });
});
