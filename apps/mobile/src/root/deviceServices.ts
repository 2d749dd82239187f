import type { Services } from '@/application/context';
import { createBackupFiles } from '@/services/backup-files/backupFiles';
import { createConnectivity } from '@/services/connectivity';
import { createHaptics } from '@/services/haptics';
import { createRandomSource } from '@/services/randomSource';
import { createReminders } from '@/services/reminders';
import { createScreenLock } from '@/services/screenLock';
import { openDeviceDatabase } from '@/services/sqlite';
import { createTokenStorage } from '@/services/tokenStorage';
import { createClipPlayer } from '@/services/voice/clipPlayer';
import { createSpeechSynthesizer } from '@/services/voice/speechSynthesizer';
import { createWorkoutRuntime } from '@/services/workout-runtime/workoutRuntime';

/** The services that the phone provides. The entry point adds the API client and the billing. */
export function createDeviceServices(): Omit<Services, 'httpClient' | 'billing'> {
  return {
    openDatabase: openDeviceDatabase,
    backupFiles: createBackupFiles(),
    clipPlayer: createClipPlayer(),
    connectivity: createConnectivity(),
    haptics: createHaptics(),
    randomSource: createRandomSource(),
    reminders: createReminders(),
    screenLock: createScreenLock(),
    speechSynthesizer: createSpeechSynthesizer(),
    tokenStorage: createTokenStorage(),
    workoutRuntime: createWorkoutRuntime(),
  };
}
