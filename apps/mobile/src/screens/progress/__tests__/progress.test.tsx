import { act, fireEvent, screen } from '@testing-library/react-native';
import { SUNDAY, setDeviceLocale } from '@testing/deviceLocale';
import {
  emitAppState,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '@testing/renderApp';
import type { SampleHistoryName } from '../../../../dev/sampleHistories';

async function openProgress(history: SampleHistoryName) {
  await renderApp({ history });
  await pressControl('tab', 'Progress');
}

const listSessionRows = () => screen.getAllByLabelText(/ · \d+ exercises$/);

async function requestDeletion() {
  await fireEvent(listSessionRows()[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

describe('Progress tab', () => {
  it('invites a new user to start a streak', async () => {
    await openProgress('noSessions');
    expect(screen.getByText('Finish a session to start your streak')).toBeOnTheScreen();
  });

  it('shows the current and the best streak', async () => {
    await openProgress('brokenStreak');
    expect(screen.getByLabelText('Current streak: 0 days. Best streak: 5 days.')).toBeOnTheScreen();
  });

  it('resets the streak at the midnight that ends a missed day', async () => {
    jest.setSystemTime(new Date(2027, 0, 14, 23, 59, 55));
    await openProgress('threeDayStreak');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await flushUpdates();
    expect(screen.getByLabelText(/^Current streak: 0 days/)).toBeOnTheScreen();
  });

  it('checks the streak when the app returns to the foreground', async () => {
    await openProgress('threeDayStreak');
    jest.setSystemTime(new Date(2027, 0, 16, 9));
    await emitAppState('active');
    expect(screen.getByLabelText(/^Current streak: 0 days/)).toBeOnTheScreen();
  });

  it('marks the active days of the month', async () => {
    await openProgress('threeDayStreak');
    expect(screen.getAllByLabelText(/January, active$/)).toHaveLength(3);
  });

  it('marks the active days of an earlier month', async () => {
    await openProgress('countedToday');
    await pressButton('Previous month');
    expect(screen.getByLabelText(/31 December, active$/)).toBeOnTheScreen();
  });

  it('starts the week on Sunday where the locale does', async () => {
    setDeviceLocale('en-US', SUNDAY);
    await openProgress('threeDayStreak');
    expect(
      screen.getByTestId('calendar-weekdays', { includeHiddenElements: true }),
    ).toHaveTextContent('SMTWTFS');
  });

  it('loads more sessions on request', async () => {
    await openProgress('countedToday');
    await pressButton('Show more');
    expect(listSessionRows()).toHaveLength(12);
  });

  it('deletes a session through the screen reader action', async () => {
    await openProgress('threeDayStreak');
    await requestDeletion();
    await pressButton('Delete');
    expect(listSessionRows()).toHaveLength(2);
  });

  it('keeps the session when the deletion is cancelled', async () => {
    await openProgress('threeDayStreak');
    await requestDeletion();
    await pressButton('Cancel');
    expect(listSessionRows()).toHaveLength(3);
  });

  it('lists all 24 achievements', async () => {
    await openProgress('sixDayStreak');
    await pressButton('See all achievements');
    expect(screen.getAllByLabelText(/, (locked|unlocked on)/)).toHaveLength(24);
  });

  it('shows the progress of a locked achievement', async () => {
    await openProgress('sixDayStreak');
    expect(screen.getByLabelText('7-day streak, locked, 6 of 7')).toBeOnTheScreen();
  });
});
