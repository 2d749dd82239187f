import { randomUUID } from 'node:crypto';
import type { Services } from '@/application/context';
import { createHttpClient } from '@/data/api/httpClient';
import type { Language } from '@/i18n/languages';
import type { PickedFile } from '@/services/backup-files/types';
import type { Reminder } from '@/services/reminders';
import { createFakeBilling } from '../dev/billing.fake';
import { createNodeDatabase } from './nodeDatabase';
import { createFakeWorkoutRuntime } from './runtime.fake';
import { createFakeClipPlayer, createFakeSpeechSynthesizer } from './voice.fake';

function createFakeReminders() {
  const state = {
    permission: 'undetermined' as 'granted' | 'undetermined' | 'denied',
    willGrant: true,
    scheduled: null as Reminder | null,
  };
  return {
    state,
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => {
      if (state.permission === 'undetermined')
        state.permission = state.willGrant ? 'granted' : 'denied';
      return state.permission === 'granted';
    }),
    scheduleReminder: async (reminder: Reminder) => void (state.scheduled = reminder),
    cancelReminder: async () => void (state.scheduled = null),
  };
}

function createFakeTokenStorage() {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token: string) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeConnectivity() {
  const listeners = new Set<() => void>();
  return {
    emitReconnect: () => listeners.forEach(listener => listener()),
    subscribeToReconnect: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** No request leaves the process: each one fails as it would in airplane mode. */
function createOfflineHttpClient() {
  const httpClient = createHttpClient('http://api.invalid');
  httpClient.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  return httpClient;
}

export type TestServiceOptions = {
  isSubscribed?: boolean;
  installedVoices?: Language[];
  httpClient?: Services['httpClient'];
};

export function createTestServices({
  isSubscribed,
  installedVoices,
  httpClient,
}: TestServiceOptions = {}) {
  const sqlite = createNodeDatabase();
  let seed = 0;
  return {
    sqlite,
    openDatabase: jest.fn(async () => sqlite.client),
    httpClient: httpClient ?? createOfflineHttpClient(),
    backupFiles: {
      shareFile: jest.fn(async (_fileName: string, _contents: string) => {}),
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    },
    billing: createFakeBilling({ isSubscribed }),
    clipPlayer: createFakeClipPlayer(),
    connectivity: createFakeConnectivity(),
    haptics: { playPhaseChange: jest.fn(), playSuccess: jest.fn() },
    randomSource: { createId: () => randomUUID(), createSeed: () => ++seed },
    reminders: createFakeReminders(),
    screenLock: { preventSleep: jest.fn(), allowSleep: jest.fn() },
    speechSynthesizer: createFakeSpeechSynthesizer(installedVoices),
    tokenStorage: createFakeTokenStorage(),
    workoutRuntime: createFakeWorkoutRuntime(),
  } satisfies Services & Record<string, unknown>;
}
