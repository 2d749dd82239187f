import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { requestSignInCode } from '@/application/account/account';
import { uploadPendingSessions } from '@/application/account/uploadSessions';
import { serializeBackup } from '@/application/backup/exportBackup';
import { getProfile } from '@/data/local/profiles';
import { attachNetwork, countSyncStates, insertPendingSessions, signInAs } from '@testing/account';
import {
  flushUpdates,
  getControl,
  mountApp,
  pressButton,
  pressControl,
  typeText,
} from '@testing/renderApp';
import { createTestContext } from '@testing/testContext';
import { createFakeApi } from '../../../../dev/api.fake';

const EMAIL = 'lena@example.com';

/** The server has one other user, Omar, with 5 minutes. */
async function setUpApp({ isSignedIn = true, pendingCount = 0 } = {}) {
  const api = createFakeApi();
  const { httpClient } = api;
  const network = attachNetwork(httpClient);
  const otherPhone = await createTestContext({ httpClient });
  await signInAs(otherPhone, api, 'omar@example.com', 'Omar');
  insertPendingSessions(otherPhone.database, 5);
  await uploadPendingSessions(otherPhone, () => {});

  const context = await createTestContext({ httpClient });
  if (isSignedIn) await signInAs(context, api, EMAIL, 'Lena');
  insertPendingSessions(context.database, pendingCount);
  await mountApp(context);
  return { api, network, context };
}

async function openLeaderboard() {
  await pressControl('tab', 'Leaderboard');
  await flushUpdates();
}

async function submitEmail(email = EMAIL) {
  await pressButton('Sign in');
  await typeText('E-mail address', email);
  await pressButton('Send code');
}

async function setUpSignIn(pendingCount = 0) {
  const setup = await setUpApp({ isSignedIn: false, pendingCount });
  await openLeaderboard();
  return setup;
}

describe('sign-in', () => {
  it('ranks the earlier sessions of a new user', async () => {
    const { api } = await setUpSignIn(2);
    await submitEmail('  Lena@Example.com ');
    await typeText('6-digit code', [...api.readCode(EMAIL)].join(' '));
    await typeText('Display name', 'Lena');
    await pressButton('Save');
    await flushUpdates();
    expect(screen.getByLabelText('Rank 2, You, United Kingdom, 2 minutes')).toBeOnTheScreen();
  });

  it('rejects a malformed address without a request', async () => {
    const { network } = await setUpSignIn();
    network.requestUrls.length = 0;
    await submitEmail('lena');
    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(network.requestUrls).toEqual([]);
  });

  it('accepts a resent code after the first has expired', async () => {
    const { api } = await setUpSignIn();
    await submitEmail();
    expect(screen.getByText('You can ask for a new code in 30 seconds.')).toBeOnTheScreen();
    jest.setSystemTime(Date.now() + 600_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await typeText('6-digit code', api.readCode(EMAIL));
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
    await pressButton('Send a new code');
    await typeText('6-digit code', api.readCode(EMAIL));
    expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
  });

  it('shows the end of the wait after a 429', async () => {
    const { context } = await setUpSignIn();
    for (let index = 0; index < 5; index++) await requestSignInCode(context, EMAIL);
    await submitEmail();
    expect(screen.getByText(/Please wait until 10:01/)).toBeOnTheScreen();
  });

  it('keeps the code for a retry after a network failure', async () => {
    const { api, network } = await setUpSignIn();
    await submitEmail();
    network.isOffline = true;
    await typeText('6-digit code', api.readCode(EMAIL));
    expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
    network.isOffline = false;
    await pressButton('Sign in');
    expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
  });
});

describe('the leaderboard', () => {
  it('switches to best streaks', async () => {
    await setUpApp();
    await openLeaderboard();
    expect(screen.getByText("You're not ranked yet")).toBeOnTheScreen();
    await pressControl('radio', 'All-time');
    expect(screen.getByLabelText('Rank 1, Omar, Germany, 1 day')).toBeOnTheScreen();
  });

  it('shows the cached list after an offline pull to refresh', async () => {
    const { network } = await setUpApp();
    await openLeaderboard();
    network.isOffline = true;
    await act(() => screen.getByTestId('leaderboard-list').props.refreshControl.props.onRefresh());
    await flushUpdates();
    expect(screen.getByText(/^Offline, updated 0?9:00$/)).toBeOnTheScreen();
    expect(screen.getByText('Omar')).toBeOnTheScreen();
  });

  it('retries a failed first download', async () => {
    const { network } = await setUpApp();
    network.isOffline = true;
    await openLeaderboard();
    network.isOffline = false;
    await pressButton('Try again');
    expect(screen.getByText('Omar')).toBeOnTheScreen();
  });

  it('shows an upload that overtakes the first download', async () => {
    const { context, network } = await setUpApp();
    const deliverResponse = network.holdResponse('/leaderboard');
    await openLeaderboard();
    insertPendingSessions(context.database, 7);
    await act(() => context.connectivity.emitReconnect());
    await flushUpdates();
    deliverResponse();
    await flushUpdates();
    expect(screen.getByLabelText('Rank 1, You, Germany, 7 minutes')).toBeOnTheScreen();
  });

  it("never shows the previous user's list", async () => {
    const { api, network } = await setUpApp({ pendingCount: 1 });
    await openLeaderboard();
    await pressControl('tab', 'Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');
    await submitEmail('omar@example.com');
    network.holdResponse('/leaderboard');
    await typeText('6-digit code', api.readCode('omar@example.com'));
    expect(screen.getByLabelText('Loading the leaderboard')).toBeOnTheScreen();
  });
});

describe('the upload queue', () => {
  it('runs at launch', async () => {
    const { context } = await setUpApp({ pendingCount: 3 });
    expect(countSyncStates(context.database)).toEqual({ synced: 3 });
  });

  it('runs after a backup import', async () => {
    const oldPhone = await createTestContext({ history: 'threeDayStreak' });
    const backup = serializeBackup(oldPhone.database, Date.now());
    const { context } = await setUpApp();
    context.backupFiles.pickFile.mockResolvedValue({
      sizeBytes: backup.length,
      readText: async () => backup,
    });
    await pressControl('tab', 'Settings');
    await pressButton('Import a backup');
    await pressButton('Import');
    await flushUpdates();
    expect(countSyncStates(context.database)).toEqual({ synced: 3 });
  });

  it('runs on foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { context } = await setUpApp();
    insertPendingSessions(context.database, 1);
    await act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushUpdates();
    expect(countSyncStates(context.database)).toEqual({ synced: 1 });
  });
});

describe('the account in Settings', () => {
  async function openAccountRow(label: string) {
    const setup = await setUpApp();
    await pressControl('tab', 'Settings');
    await pressButton(label);
    return setup;
  }

  it('reports a taken name beside the field', async () => {
    await openAccountRow('Your profile');
    await typeText('Display name', 'OMAR');
    await pressButton('Save');
    expect(screen.getByText('That name is taken. Try another.')).toBeOnTheScreen();
  });

  it('saves the typed name with a searched country', async () => {
    const { context } = await openAccountRow('Your profile');
    await typeText('Display name', 'Lena K');
    await pressButton('Country');
    await typeText('Search countries', ' COTE d ivoire');
    await pressControl('radio', 'Côte d’Ivoire');
    await pressButton('Save');
    expect(getProfile(context.database).countryCode).toBe('CI');
    expect(getControl('button', 'Your profile, Lena K')).toBeOnTheScreen();
  });

  it('deletes the account on a retry after a failure', async () => {
    const { context, network } = await openAccountRow('Delete account');
    network.isOffline = true;
    await pressButton('Delete account');
    expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
    network.isOffline = false;
    await pressButton('Delete account');
    expect(getProfile(context.database).remoteUserId).toBeNull();
  });
});
