import { LEVELS, PATTERNS, matchesLevel } from '@/domain/exercise';
import { PREFERENCES, selectPool } from '@/domain/preferences';
import TEXTS from '@/i18n/locales/en/exercises.json';
import { EXERCISES, getExercise, hasExercise } from '..';

const EQUIPMENT_PATTERN =
  /\b(wall|chair|towel|mat|bench|box|table|rope|band|strap|block|cushion|pillow|bar|ball|weight|dumbbell|barbell|kettlebell|machine|stair|sofa|door)(e?s)?\b/i;

const getIds = exercises => exercises.map(({ id }) => id);
const findIds = predicate => getIds(EXERCISES.filter(predicate));
const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);
const countPatterns = exercises => new Set(exercises.map(({ pattern }) => pattern)).size;
const selectByTag = tag => EXERCISES.filter(({ tags }) => tags.includes(tag));
const isShort = ({ minSec }) => minSec <= 10;

describe('the catalog', () => {
  it('has at least 240 exercises', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(240);
  });

  it.each([
    ['upperBack', 15],
    ['warmup', 20],
    ['cooldown', 20],
  ])('tags as %s at least %d exercises', (tag, minCount) => {
    expect(selectByTag(tag).length).toBeGreaterThanOrEqual(minCount);
  });

  it('has unique ids', () => {
    expect(findDuplicates(getIds(EXERCISES))).toEqual([]);
  });

  it('has snake_case ids', () => {
    expect(findIds(({ id }) => !/^[a-z]+(_[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('repeats no tag within an exercise', () => {
    expect(findIds(({ tags }) => findDuplicates(tags).length > 0)).toEqual([]);
  });

  it.each(['warmup', 'cooldown'])('offers every %s exercise without jumping', tag => {
    expect(getIds(selectByTag(tag).filter(({ tags }) => tags.includes('jumping')))).toEqual([]);
  });

  it('has no cardio among the cooldown exercises', () => {
    expect(findIds(({ tags }) => tags.includes('cooldown') && tags.includes('cardio'))).toEqual([]);
  });
});

describe.each(PATTERNS)('the %s pattern', pattern => {
  const exercises = EXERCISES.filter(exercise => exercise.pattern === pattern);

  it('has at least 20 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(20);
  });

  it.each(LEVELS)('has at least 10 %s exercises', level => {
    expect(
      exercises.filter(exercise => matchesLevel(exercise, level)).length,
    ).toBeGreaterThanOrEqual(10);
  });

  it('has a minSec of 10 or less in at least half of its exercises', () => {
    expect(exercises.filter(isShort).length).toBeGreaterThanOrEqual(exercises.length / 2);
  });
});

describe.each(LEVELS)('the %s level', level => {
  it.each(['warmup', 'cooldown'])('has short, unsided %s exercises in at least 3 patterns', tag => {
    const exercises = selectByTag(tag).filter(
      exercise => matchesLevel(exercise, level) && isShort(exercise) && !exercise.sided,
    );
    expect(countPatterns(exercises)).toBeGreaterThanOrEqual(3);
  });

  it.each(PREFERENCES)('keeps at least 40 exercises in 5 patterns with %s', preference => {
    const pool = selectPool(EXERCISES, {
      level,
      preferences: [preference],
      excludedIds: new Set(),
    });
    expect(pool.length).toBeGreaterThanOrEqual(40);
    expect(countPatterns(pool)).toBeGreaterThanOrEqual(5);
  });
});

describe('the English text', () => {
  it('has exactly one entry per exercise', () => {
    expect(Object.keys(TEXTS).sort()).toEqual(getIds(EXERCISES).sort());
  });

  it.each(['name', 'description', 'cue'])('has a unique %s for each exercise', field => {
    expect(findDuplicates(Object.values(TEXTS).map(text => text[field].toLowerCase()))).toEqual([]);
  });

  it('names no equipment', () => {
    expect(findIds(({ id }) => EQUIPMENT_PATTERN.test(Object.values(TEXTS[id]).join(' ')))).toEqual(
      [],
    );
  });

  it('has cues of at most 8 words', () => {
    expect(findIds(({ id }) => TEXTS[id].cue.split(/\s+/).length > 8)).toEqual([]);
  });

  it('has descriptions of two or three sentences', () => {
    expect(findIds(({ id }) => !/^([^.]+\.){2,3}$/.test(TEXTS[id].description))).toEqual([]);
  });
});

describe('getExercise', () => {
  it('returns the exercise with the given id', () => {
    expect(getExercise('push_up')).toMatchObject({ id: 'push_up', pattern: 'push' });
  });

  it('throws for an unknown id', () => {
    expect(() => getExercise('handstand')).toThrow('Unknown exerciseId "handstand"');
  });
});

describe('hasExercise', () => {
  it('distinguishes known from unknown ids', () => {
    expect(['squat', 'handstand'].map(hasExercise)).toEqual([true, false]);
  });
});
