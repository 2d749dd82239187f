import { createExercise } from '../../../testing/syntheticExercises';
import { isPoolSufficient, selectPool } from '../preferences';

const NO_FILTER = { level: 'beginner', preferences: [], excludedIds: new Set() };

const createExercises = (pattern, count) =>
  Array.from({ length: count }, (_, index) => createExercise(`${pattern}_${index}`, { pattern }));

describe('selectPool', () => {
  const neutral = createExercise('neutral');

  it.each([
    ['excludeJumping', { tags: ['jumping'] }],
    ['excludeFloor', { posture: 'floor' }],
    ['excludeWristLoad', { tags: ['wristLoad'] }],
    ['excludeKneeLoad', { tags: ['kneeLoad'] }],
  ])('applies %s', (preference, overrides) => {
    const exercises = [neutral, createExercise('excluded', overrides)];
    expect(selectPool(exercises, { ...NO_FILTER, preferences: [preference] })).toEqual([neutral]);
  });

  it('omits excluded ids', () => {
    const exercises = [neutral, createExercise('excluded')];
    const excludedIds = new Set(['excluded']);
    expect(selectPool(exercises, { ...NO_FILTER, excludedIds })).toEqual([neutral]);
  });

  it.each(['beginner', 'advanced'])('keeps the %s level and "both"', level => {
    const exercises = ['beginner', 'advanced', 'both'].map(id => createExercise(id, { level: id }));
    expect(selectPool(exercises, { ...NO_FILTER, level }).map(({ id }) => id)).toEqual([
      level,
      'both',
    ]);
  });
});

describe('isPoolSufficient', () => {
  it('accepts 8 exercises outside the largest pattern', () => {
    expect(isPoolSufficient([...createExercises('squat', 20), ...createExercises('push', 8)])).toBe(
      true,
    );
  });

  it('rejects 7 exercises outside the largest pattern', () => {
    expect(isPoolSufficient([...createExercises('squat', 20), ...createExercises('push', 7)])).toBe(
      false,
    );
  });

  it('rejects an empty pool', () => {
    expect(isPoolSufficient([])).toBe(false);
  });
});
