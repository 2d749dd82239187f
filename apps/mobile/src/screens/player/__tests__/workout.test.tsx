import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getExerciseText } from '@/i18n/i18n';
import * as resources from '@/i18n/resources';
import { useWorkoutStore } from '@/stores/workoutStore';
import { getControl, playSeconds, pressButton, pressControl, renderApp } from '@testing/renderApp';
import type { TestContextOptions } from '@testing/testContext';

afterEach(() => jest.restoreAllMocks());

async function playWorkout(name: string, seconds: number, options?: TestContextOptions) {
  const context = await renderApp(options);
  await pressButton(`Play ${name}`);
  await playSeconds(context, seconds);
  return context;
}

async function stopWorkout() {
  await pressButton('Stop');
  await pressButton('End workout');
}

const getNextName = () =>
  getExerciseText(useWorkoutStore.getState().snapshot?.nextExercise?.id ?? '').name;

describe('Train tab', () => {
  it.each([
    ['noSessions', 'Start your streak'],
    ['threeDayStreak', 'Keep your streak'],
    ['countedToday', 'Today is done'],
  ] as const)('says what today needs with history %s', async (history, expected) => {
    await renderApp({ history });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('spells out the units for a screen reader', async () => {
    await renderApp();
    expect(
      screen.getByLabelText('Beginner, 10 minutes · 30 seconds work, 15 seconds rest'),
    ).toBeOnTheScreen();
  });

  it('plays the chosen duration', async () => {
    await renderApp();
    await pressControl('radio', '20 minutes');
    await pressButton('Play Advanced');
    expect(screen.getByText('/ 20:00')).toBeOnTheScreen();
  });
});

describe('Player', () => {
  it('counts the phase down', async () => {
    await playWorkout('Beginner', 3);
    expect(screen.getByLabelText('7 seconds left')).toHaveTextContent('0:07');
  });

  it('does not re-render the exercise text on a tick', async () => {
    const context = await playWorkout('Beginner', 12);
    const loadExerciseTexts = jest.spyOn(resources, 'loadExerciseTexts');
    await playSeconds(context, 2);
    expect(loadExerciseTexts).not.toHaveBeenCalled();
  });

  it('names the next exercise during work', async () => {
    await playWorkout('Beginner', 12);
    expect(screen.getByTestId('upcoming-text')).toHaveTextContent(getNextName());
  });

  it('swaps the next exercise', async () => {
    await playWorkout('Beginner', 12);
    const previousName = getNextName();
    await pressButton('Swap for another exercise');
    expect(screen.getByTestId('upcoming-text')).not.toHaveTextContent(previousName);
  });

  it('explains a pause that a call caused', async () => {
    const { workoutRuntime } = await playWorkout('Beginner', 12);
    await act(() => workoutRuntime.emitInterruption());
    expect(screen.getByText(/Paused for a call/)).toBeOnTheScreen();
  });

  it('disables Skip with under 15 seconds left', async () => {
    await playWorkout('1-minute start', 46);
    expect(getControl('button', 'Skip')).toBeDisabled();
  });

  it('carries on when the stop is cancelled', async () => {
    await playWorkout('Beginner', 12);
    await pressButton('Stop');
    await pressButton('Keep going');
    expect(screen.getByTestId('phase-label')).toHaveTextContent(/^Work/);
  });

  it("asks before Android's back button ends the workout", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await playWorkout('Beginner', 12);
    await act(() => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(screen.getByText('End this workout?')).toBeOnTheScreen();
  });
});

describe('Session summary', () => {
  it('starts a streak after the first minute', async () => {
    await playWorkout('1-minute start', 60);
    expect(screen.getByRole('heading', { name: '1-day streak' })).toBeOnTheScreen();
  });

  it('plays a haptic when the streak grows', async () => {
    const { haptics } = await playWorkout('1-minute start', 60, { history: 'threeDayStreak' });
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('says how many seconds the day still needs', async () => {
    await playWorkout('1-minute start', 25);
    await stopWorkout();
    expect(screen.getByText('35 seconds to go')).toBeOnTheScreen();
  });

  it('calls a second workout of the day a bonus', async () => {
    await playWorkout('1-minute start', 60, { history: 'countedToday' });
    expect(screen.getByText(/already counted/)).toBeOnTheScreen();
  });

  it('says that a workout stopped during get-ready is not saved', async () => {
    await playWorkout('Beginner', 5);
    await stopWorkout();
    expect(screen.getByText('Nothing to save')).toBeOnTheScreen();
  });

  it('saves on a retry after a failed save', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const context = await playWorkout('1-minute start', 30);
    const restoreInserts = context.sqlite.failInserts('sessions');
    await playSeconds(context, 30);
    restoreInserts();
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: '1-day streak' })).toBeOnTheScreen();
  });

  it('returns to a Train tab that shows the new streak', async () => {
    await playWorkout('1-minute start', 60, { history: 'threeDayStreak' });
    await pressButton('Done');
    expect(getControl('button', 'Streak: 4 days')).toBeOnTheScreen();
  });
});
