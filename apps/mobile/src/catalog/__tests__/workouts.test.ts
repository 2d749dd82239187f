import { LEVELS } from '@/domain/exercise';
import { isPoolSufficient, PREFERENCES, selectPool } from '@/domain/preferences';
import { isShoutout } from '@/domain/workout/shoutouts';
import { DEFAULT_TIMING, DURATION_MINUTES } from '@/domain/workout/timing';
import { LANGUAGES } from '@/i18n/languages';
import { getClipDurationMs } from '@/services/voice/clipDurations';
import {
  assertProperty,
  commandsArbitrary,
  createPlan,
  generatedPlanArbitrary,
} from '../../../testing/workoutPlans';
import { recordWorkout } from '../../../testing/workoutRecording';
import {
  findConsecutivePatterns,
  findEarlyPatternRepeats,
  findIncompleteCountdowns,
  findOverlappingCues,
  findRecentRepeats,
  findUnannouncedExercises,
  findWristLoadStreaks,
} from '../../../testing/workoutViolations';
import { EXERCISES } from '..';

const SEED_COUNT = 60;

/** The animations are left out to keep failure messages short. */
const CATALOG = EXERCISES.map(({ animation, ...exercise }) => exercise);

const getPool = (level, preferences = []) =>
  selectPool(CATALOG, { level, preferences, excludedIds: new Set() });

describe.each(LEVELS)('%s workouts', level => {
  const pool = getPool(level);
  const recordSeeds = minutes =>
    Array.from({ length: SEED_COUNT }, (_, seed) =>
      recordWorkout(
        createPlan({ seed, pool, durationSec: minutes * 60, timing: DEFAULT_TIMING[level] }),
      ),
    );
  const [quickRecordings, ...longRecordingLists] = DURATION_MINUTES.map(recordSeeds);
  const longRecordings = longRecordingLists.flat();

  it.each([
    ['repeat no exercise within 8 picks', findRecentRepeats],
    ['change the pattern with every pick', findConsecutivePatterns],
    ['use all eight patterns before they repeat one', findEarlyPatternRepeats],
    ['never load the wrists three times in a row', findWristLoadStreaks],
  ])('%s', (_, findViolations) => {
    expect(longRecordings.flatMap(recording => findViolations(recording))).toEqual([]);
  });

  it('open with a warm-up', () => {
    const openers = longRecordings.map(({ exercises }) => exercises[0]);
    expect(openers.filter(({ tags }) => !tags.includes('warmup'))).toEqual([]);
  });

  it('close with an unsided cool-down', () => {
    const closers = longRecordings.map(({ exercises }) => exercises.at(-1));
    expect(closers.filter(({ sided, tags }) => sided || !tags.includes('cooldown'))).toEqual([]);
  });

  it('pick no exercise whose minSec exceeds the work time', () => {
    const exercises = longRecordings.flatMap(recording => recording.exercises);
    expect(exercises.filter(({ minSec }) => minSec > DEFAULT_TIMING[level].workSec)).toEqual([]);
  });

  it('keep sided, jumping and long exercises out of the quick start', () => {
    const violations = quickRecordings
      .flatMap(recording => recording.exercises)
      .filter(({ sided, tags, minSec }) => sided || tags.includes('jumping') || minSec > 25);
    expect(violations).toEqual([]);
  });

  it('change posture in at most 25% of transitions', () => {
    const isChangeList = longRecordings.flatMap(({ exercises }) =>
      exercises.slice(1).map((exercise, index) => exercise.posture !== exercises[index].posture),
    );
    expect(isChangeList.filter(Boolean).length / isChangeList.length).toBeLessThanOrEqual(0.25);
  });

  it('have a sufficient pool with every preference on', () => {
    expect(isPoolSufficient(getPool(level, PREFERENCES))).toBe(true);
  });
});

describe.each(LANGUAGES)('the %s clips', language => {
  const voiceSettings = {
    shoutoutsOn: true,
    getCueDurationMs(key) {
      const durationMs = getClipDurationMs(language, key);
      if (durationMs === undefined) throw new Error(`No ${language} clip for key "${key}"`);
      return durationMs;
    },
  };
  const recordCatalogWorkout = (plan, commands = []) =>
    recordWorkout({ ...plan, pool: CATALOG }, { voiceSettings, commands });

  it('never overlap, with skips and swaps', async () => {
    await assertProperty(generatedPlanArbitrary, commandsArbitrary, (plan, commands) => {
      expect(findOverlappingCues(recordCatalogWorkout(plan, commands))).toEqual([]);
    });
  });

  it.each([
    [10, 0],
    [10, 1],
    [10, 6],
    [30, 15],
    [180, 120],
  ])('name every exercise before it starts at %d s work and %d s rest', (workSec, restSec) => {
    const steps = CATALOG.map(exercise => ({ exercise, workSec, restSec }));
    const recording = recordWorkout(
      { type: 'custom', seed: 1, steps, rounds: 1 },
      { voiceSettings },
    );
    expect(findUnannouncedExercises(recording)).toEqual([]);
  });

  it('leave room for every countdown', async () => {
    await assertProperty(generatedPlanArbitrary, plan => {
      expect(findIncompleteCountdowns(recordCatalogWorkout(plan))).toEqual([]);
    });
  });

  it('leave room for a shoutout every 5 minutes at the shortest timing', () => {
    const plan = createPlan({ durationSec: null, timing: { workSec: 10, restSec: 0 } });
    expect(recordCatalogWorkout(plan).cues.filter(isShoutout)).toHaveLength(4);
  });
});
