import { screen } from '@testing-library/react-native';
import { getSessionTotals } from '@/data/local/sessions';
import * as format from '@/i18n/format';
import { mountApp, playSeconds, pressButton, renderApp } from '@testing/renderApp';
import { createTestContext } from '@testing/testContext';

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  it('requests no audio focus', async () => {
    const { workoutRuntime } = await renderApp();
    expect(workoutRuntime.startRuntime).not.toHaveBeenCalled();
  });

  it('deletes a token that outlived an uninstall', async () => {
    const context = await createTestContext({ history: null });
    await context.tokenStorage.setToken('token');
    await mountApp(context);
    expect(await context.tokenStorage.getToken()).toBeNull();
  });
});

describe('a database that fails to open', () => {
  async function mountWithFailure() {
    const context = await createTestContext({ history: 'threeDayStreak' });
    context.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await mountApp(context);
  }

  it('shows an error screen', async () => {
    await mountWithFailure();
    expect(screen.getByText("Repless can't open your data")).toBeOnTheScreen();
  });

  it('opens with its history on a retry', async () => {
    await mountWithFailure();
    await pressButton('Try again');
    expect(screen.getByLabelText('Streak: 3 days')).toBeOnTheScreen();
  });
});

describe('a render error during a workout', () => {
  async function causeRenderError() {
    const context = await renderApp();
    await pressButton('Play Beginner');
    await playSeconds(context, 20);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatClock = jest.spyOn(format, 'formatClock').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    await playSeconds(context, 10);
    formatClock.mockRestore();
    return context;
  }

  it('returns to the running workout on a retry', async () => {
    await causeRenderError();
    await pressButton('Try again');
    expect(screen.getByLabelText('30 seconds of 10 minutes')).toBeOnTheScreen();
  });

  it('can end and save the workout', async () => {
    const { database } = await causeRenderError();
    await pressButton('End workout');
    expect(getSessionTotals(database).activeSec).toBe(30);
  });
});
