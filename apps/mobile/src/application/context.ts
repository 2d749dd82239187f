import type { AxiosInstance } from 'axios';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '@/data/local/database';
import type { BackupFiles } from '@/services/backup-files/types';
import type { Billing } from '@/services/billing/types';
import type { Connectivity } from '@/services/connectivity';
import type { Haptics } from '@/services/haptics';
import type { RandomSource } from '@/services/randomSource';
import type { Reminders } from '@/services/reminders';
import type { ScreenLock } from '@/services/screenLock';
import type { TokenStorage } from '@/services/tokenStorage';
import type { ClipPlayer, SpeechSynthesizer } from '@/services/voice/types';
import type { WorkoutRuntime } from '@/services/workout-runtime/types';

/** Everything outside the app's own code. An entry point creates these and hands them to `App`. */
export type Services = {
  openDatabase: () => Promise<SQLiteDatabase>;
  httpClient: AxiosInstance;
  backupFiles: BackupFiles;
  billing: Billing;
  clipPlayer: ClipPlayer;
  connectivity: Connectivity;
  haptics: Haptics;
  randomSource: RandomSource;
  reminders: Reminders;
  screenLock: ScreenLock;
  speechSynthesizer: SpeechSynthesizer;
  tokenStorage: TokenStorage;
  workoutRuntime: WorkoutRuntime;
};

/** The first argument of every operation. */
export type AppContext = Services & {
  database: Database;
  /** Makes the screens read the database again. */
  notifyDataChanged: () => void;
};

/** Runs `write` in one transaction, then refreshes the screens. */
export function writeLocalData<Result>(
  context: AppContext,
  write: (database: Database) => Result,
): Result {
  const result = context.database.transaction(write);
  context.notifyDataChanged();
  return result;
}
