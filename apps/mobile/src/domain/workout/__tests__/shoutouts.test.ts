import {
  assertProperty,
  commandsArbitrary,
  createPlan,
  infinitePlanArbitrary,
  longPlanArbitrary,
  planArbitrary,
  quickPlanArbitrary,
} from '../../../../testing/workoutPlans';
import { createVoiceSettings, recordWorkout } from '../../../../testing/workoutRecording';
import { findIncompleteCountdowns } from '../../../../testing/workoutViolations';
import { isShoutout } from '../shoutouts';

const INTERVAL_MS = 300_000;
const SLOW_VOICE = createVoiceSettings({ name: 3500, shoutout: 4000 });

const listShoutouts = (plan, options) => recordWorkout(plan, options).cues.filter(isShoutout);

describe('shoutouts', () => {
  it('come exactly once per 5 minutes of an infinite workout, with skips and swaps', async () => {
    await assertProperty(infinitePlanArbitrary, commandsArbitrary, (plan, commands) => {
      const stopMs = 5 * INTERVAL_MS - 1;
      const shoutouts = listShoutouts(plan, { voiceSettings: SLOW_VOICE, commands, stopMs });
      expect(shoutouts.map(cue => Math.floor(cue.startMs / INTERVAL_MS))).toEqual([1, 2, 3, 4]);
    });
  });

  it('come halfway and at the finish of a long workout', async () => {
    await assertProperty(longPlanArbitrary, commandsArbitrary, (plan, commands) => {
      const shoutouts = listShoutouts(plan, { voiceSettings: SLOW_VOICE, commands });
      const halfMs = plan.durationSec * 500;
      expect(shoutouts.map(cue => Math.floor(cue.startMs / halfMs))).toEqual([1, 2]);
    });
  });

  it('come only at the finish of a short workout', async () => {
    await assertProperty(quickPlanArbitrary, plan => {
      const { cues } = recordWorkout(plan);
      expect(cues.at(-2)).toMatchObject({ key: 'workout_complete', startMs: 60_000 });
      expect(cues.filter(isShoutout)).toEqual([cues.at(-1)]);
    });
  });

  it('do not come when they are switched off', async () => {
    await assertProperty(planArbitrary, plan => {
      expect(listShoutouts(plan, { voiceSettings: createVoiceSettings({}, false) })).toEqual([]);
    });
  });

  it('wait for a gap instead of displacing the countdown', async () => {
    await assertProperty(planArbitrary, plan => {
      expect(findIncompleteCountdowns(recordWorkout(plan))).toEqual([]);
    });
  });

  it('displace the countdown after 60 s without a gap', () => {
    const plan = createPlan({ durationSec: null, timing: { workSec: 10, restSec: 0 } });
    const pool = plan.pool.filter(({ sided }) => !sided);
    const [shoutout] = listShoutouts({ ...plan, pool }, { voiceSettings: SLOW_VOICE });
    expect(Math.floor(shoutout.startMs / 10_000) * 10_000).toBe(INTERVAL_MS + 60_000);
  });

  it('use all 8 lines before they repeat one', () => {
    const shoutouts = listShoutouts(createPlan({ durationSec: null }), {
      stopMs: 8.5 * INTERVAL_MS,
    });
    expect(shoutouts.map(({ key }) => key).sort()).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8].map(line => `shoutout_${line}`),
    );
  });

  it('start the rotation at a line that depends on the seed', () => {
    const firstKeys = [1, 2, 3].map(seed => listShoutouts(createPlan({ seed }))[0].key);
    expect(new Set(firstKeys).size).toBe(3);
  });
});
