import './preview.css';
import type { Services } from '@/application/context';
import type { BackupFiles } from '@/services/backup-files/types';
import type { Reminders } from '@/services/reminders';
import type { TokenStorage } from '@/services/tokenStorage';
import { createConnectivity } from '@/services/connectivity';
import { createRandomSource, type RandomSource } from '@/services/randomSource';
import { createScreenLock } from '@/services/screenLock';
import { openPreviewDatabase } from './previewDatabase';
import { createPreviewVoice } from './previewVoice';

const TOKEN_KEY = 'repless.token';

function createPreviewTokenStorage(): TokenStorage {
  return {
    getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    setToken: token => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  };
}

/** Logs the reminder. Add `?notifications=denied` to the address to refuse the permission. */
function createPreviewReminders(): Reminders {
  const isGranted = new URLSearchParams(location.search).get('notifications') !== 'denied';
  return {
    getPermission: () => Promise.resolve(isGranted ? 'granted' : 'undetermined'),
    requestPermission: () => Promise.resolve(isGranted),
    scheduleReminder: reminder => Promise.resolve(console.info('Scheduled reminder', reminder)),
    cancelReminder: () => Promise.resolve(),
  };
}

/** Add `?seed=<integer>` to the address to generate the same workouts after every page load. */
function createPreviewRandomSource(): RandomSource {
  const firstSeed = new URLSearchParams(location.search).get('seed');
  if (firstSeed === null) return createRandomSource();
  let nextSeed = Number(firstSeed);
  return { ...createRandomSource(), createSeed: () => nextSeed++ };
}

/** Downloads instead of sharing, and picks through a file input. */
function createPreviewBackupFiles(): BackupFiles {
  return {
    shareFile: (fileName, contents) => {
      const href = URL.createObjectURL(new Blob([contents], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return Promise.resolve();
    },
    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
        };
        input.click();
      }),
  };
}

/** The counterpart of `createDeviceServices` for the browser preview. */
export function createPreviewServices(): Omit<Services, 'httpClient' | 'billing'> {
  return {
    ...createPreviewVoice(),
    openDatabase: openPreviewDatabase,
    backupFiles: createPreviewBackupFiles(),
    connectivity: createConnectivity(),
    haptics: { playPhaseChange: () => {}, playSuccess: () => {} },
    randomSource: createPreviewRandomSource(),
    reminders: createPreviewReminders(),
    screenLock: createScreenLock(),
    tokenStorage: createPreviewTokenStorage(),
  };
}
