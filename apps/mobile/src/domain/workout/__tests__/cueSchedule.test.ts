import * as fc from 'fast-check';
import { createExercise } from '../../../../testing/syntheticExercises';
import { assertProperty, commandsArbitrary, planArbitrary } from '../../../../testing/workoutPlans';
import {
  createVoiceSettings,
  listPhaseCues,
  recordWorkout,
} from '../../../../testing/workoutRecording';
import {
  findIncompleteCountdowns,
  findOverlappingCues,
  findUnannouncedExercises,
} from '../../../../testing/workoutViolations';
import { getEndMs } from '../timing';

const COUNTDOWN = ['count_3', 'count_2', 'count_1'];

const durationsArbitrary = fc.record({
  name: fc.integer({ min: 400, max: 3500 }),
  cue: fc.integer({ min: 1000, max: 6000 }),
  shoutout: fc.integer({ min: 800, max: 4000 }),
});

/** Returns the cue keys of each phase of a workout with exercises "a" and "b". */
function listKeysByPhase({ workSec = 30, restSec = 15, sided = false, durationsMs = {} }) {
  const steps = ['a', 'b'].map(id => ({
    exercise: createExercise(id, { sided }),
    workSec,
    restSec,
  }));
  const voiceSettings = createVoiceSettings(durationsMs);
  const recording = recordWorkout({ type: 'custom', seed: 0, steps, rounds: 1 }, { voiceSettings });
  return recording.phases.map(phase => listPhaseCues(recording, phase).map(({ key }) => key));
}

describe('cue order', () => {
  it('announces each exercise at the start of get-ready and rest', () => {
    expect(listKeysByPhase({})).toEqual([
      ['get_ready', 'next_up', 'name_a', 'cue_a', ...COUNTDOWN],
      ['go', 'halfway', ...COUNTDOWN],
      ['rest', 'next_up', 'name_b', 'cue_b', ...COUNTDOWN],
      ['go', 'halfway', ...COUNTDOWN],
    ]);
  });

  it('starts the phases of a sided exercise with their own words', () => {
    expect(listKeysByPhase({ sided: true, workSec: 29 }).slice(1, 4)).toEqual([
      ['left_side', ...COUNTDOWN],
      ['switch_sides'],
      ['right_side', ...COUNTDOWN],
    ]);
  });

  it.each([0, 5])('announces before the countdown of the work when the rest is %d s', restSec => {
    expect(listKeysByPhase({ restSec })[1]).toEqual([
      'go',
      'halfway',
      'next_up',
      'name_b',
      'cue_b',
      ...COUNTDOWN,
    ]);
  });

  it('keeps the countdown of a rest that is too short for the name', () => {
    expect(listKeysByPhase({ restSec: 5 })[2]).toEqual(['rest', ...COUNTDOWN]);
  });

  it('prefers the phase start word to the countdown', () => {
    expect(listKeysByPhase({ restSec: 3 })[2]).toEqual(['rest', 'count_2', 'count_1']);
  });

  it('drops a form cue that does not fit before the countdown', () => {
    expect(listKeysByPhase({ durationsMs: { cue: 5000 } })[0]).toEqual([
      'get_ready',
      'next_up',
      'name_a',
      ...COUNTDOWN,
    ]);
  });

  it('drops "Halfway" when a long name needs its time', () => {
    const keys = listKeysByPhase({ restSec: 0, durationsMs: { name: 3500, cue: 7500 } })[1];
    expect(keys).toEqual(['go', 'next_up', 'name_b', 'cue_b', ...COUNTDOWN]);
  });
});

describe('cue rules', () => {
  it('never overlaps cues, with skips and swaps', async () => {
    await assertProperty(
      planArbitrary,
      durationsArbitrary,
      commandsArbitrary,
      (plan, durationsMs, commands) => {
        const voiceSettings = createVoiceSettings(durationsMs);
        expect(findOverlappingCues(recordWorkout(plan, { voiceSettings, commands }))).toEqual([]);
      },
    );
  });

  it('names each exercise before it starts', async () => {
    await assertProperty(planArbitrary, durationsArbitrary, (plan, durationsMs) => {
      const voiceSettings = createVoiceSettings(durationsMs);
      expect(findUnannouncedExercises(recordWorkout(plan, { voiceSettings }))).toEqual([]);
    });
  });

  it('names each performed exercise in full, with skips and swaps', async () => {
    await assertProperty(
      planArbitrary,
      durationsArbitrary,
      commandsArbitrary,
      (plan, durationsMs, commands) => {
        const voiceSettings = createVoiceSettings(durationsMs);
        const { firstWorkPhases, cues, state } = recordWorkout(plan, { voiceSettings, commands });
        const isNamed = (phase, index) =>
          cues.some(
            cue =>
              cue.key === `name_${phase.exercise.id}` &&
              !cue.isCut &&
              cue.startMs >= (firstWorkPhases[index - 1]?.startMs ?? 0) &&
              getEndMs(cue) <= getEndMs(phase),
          );
        const isPerformed = phase => !phase.isSkipped && getEndMs(phase) <= state.activeMs;
        expect(
          firstWorkPhases.filter((phase, index) => isPerformed(phase) && !isNamed(phase, index)),
        ).toEqual([]);
      },
    );
  });

  it('starts each phase with its word, with skips and swaps', async () => {
    const startKeys = { getReady: 'get_ready', switchSides: 'switch_sides', rest: 'rest' };
    await assertProperty(planArbitrary, commandsArbitrary, (plan, commands) => {
      const { phases, cues } = recordWorkout(plan, { commands });
      const hasStartWord = ({ type, side, startMs }) => {
        const key = startKeys[type] ?? (side ? `${side}_side` : 'go');
        return cues.some(cue => cue.key === key && cue.startMs === startMs);
      };
      expect(phases.filter(phase => !hasStartWord(phase))).toEqual([]);
    });
  });

  it('counts down the last three seconds of work and get-ready', async () => {
    await assertProperty(planArbitrary, durationsArbitrary, (plan, durationsMs) => {
      const voiceSettings = createVoiceSettings(durationsMs, false);
      expect(findIncompleteCountdowns(recordWorkout(plan, { voiceSettings }))).toEqual([]);
    });
  });

  it('says "Halfway" in the middle of each work phase of 30 s or more', async () => {
    await assertProperty(planArbitrary, plan => {
      const { phases, cues, state } = recordWorkout(plan, {
        voiceSettings: createVoiceSettings({}, false),
      });
      const expectedTimesMs = phases
        .filter(({ type, durationMs }) => type === 'work' && durationMs >= 30_000)
        .map(({ startMs, durationMs }) => startMs + durationMs / 2)
        .filter(timeMs => timeMs <= state.activeMs);
      expect(cues.filter(({ key }) => key === 'halfway').map(cue => cue.startMs)).toEqual(
        expectedTimesMs,
      );
    });
  });
});
