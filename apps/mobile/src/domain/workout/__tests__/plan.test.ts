import * as fc from 'fast-check';
import { SYNTHETIC_EXERCISES } from '../../../../testing/syntheticExercises';
import { assertProperty, commandsArbitrary, seedArbitrary } from '../../../../testing/workoutPlans';
import { recordWorkout } from '../../../../testing/workoutRecording';
import { PREFERENCES } from '../../preferences';
import { createGeneratedPlan, getWorkoutLevel } from '../plan';

const createPlanWith = overrides =>
  createGeneratedPlan({
    kind: 'beginner',
    minutes: 5,
    seed: 1,
    profileLevel: 'advanced',
    timingOverride: { workSec: null, restSec: null },
    exercises: SYNTHETIC_EXERCISES,
    preferences: [],
    excludedIds: new Set(),
    favouriteIds: new Set(),
    ...overrides,
  });

describe('getWorkoutLevel', () => {
  it.each([
    ['beginner', 'advanced', 'beginner'],
    ['advanced', 'beginner', 'advanced'],
    ['quick', 'advanced', 'advanced'],
    ['infinite', 'beginner', 'beginner'],
  ])('gives a %s workout of a(n) %s profile the %s level', (kind, profileLevel, expected) => {
    expect(getWorkoutLevel(kind, profileLevel)).toBe(expected);
  });
});

describe('createGeneratedPlan', () => {
  it.each([
    ['quick', 60],
    ['beginner', 300],
    ['infinite', null],
  ])('gives the %s kind a durationSec of %s', (kind, durationSec) => {
    expect(createPlanWith({ kind }).durationSec).toBe(durationSec);
  });

  it.each([
    ['beginner', { workSec: 30, restSec: 15 }],
    ['advanced', { workSec: 45, restSec: 15 }],
  ])('uses the default timing of the %s level', (kind, timing) => {
    expect(createPlanWith({ kind }).timing).toEqual(timing);
  });

  it('overrides a rest with 0 and keeps the default work time', () => {
    const timingOverride = { workSec: null, restSec: 0 };
    expect(createPlanWith({ timingOverride }).timing).toEqual({ workSec: 30, restSec: 0 });
  });

  it('never plays another level, an excluded exercise or one against a preference', async () => {
    const filterArbitrary = fc.record({
      seed: seedArbitrary,
      preferences: fc.subarray([...PREFERENCES]),
      excludedIds: fc
        .subarray(SYNTHETIC_EXERCISES.slice(1).map(({ id }) => id))
        .map(ids => new Set(ids)),
    });
    await assertProperty(filterArbitrary, commandsArbitrary, (filter, commands) => {
      const hasPreference = preference => filter.preferences.includes(preference);
      const violations = recordWorkout(createPlanWith(filter), { commands }).exercises.filter(
        ({ id, level, posture, tags }) =>
          level === 'advanced' ||
          filter.excludedIds.has(id) ||
          (hasPreference('excludeFloor') && posture === 'floor') ||
          (hasPreference('excludeJumping') && tags.includes('jumping')) ||
          (hasPreference('excludeWristLoad') && tags.includes('wristLoad')) ||
          (hasPreference('excludeKneeLoad') && tags.includes('kneeLoad')),
      );
      expect(violations).toEqual([]);
    });
  });
});
