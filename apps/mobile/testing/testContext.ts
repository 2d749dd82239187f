import { prepareDatabase } from '@/data/local/database';
import { updateProfile } from '@/data/local/profiles';
import type { Profile } from '@/domain/profile';
import { setInterfaceLanguage } from '@/i18n/i18n';
import { useWorkoutStore } from '@/stores/workoutStore';
import { loadSampleHistory, type SampleHistoryName } from '../dev/sampleHistories';
import { createTestServices, type TestServiceOptions } from './testServices';

const TICK_INTERVAL_MS = 100;

export type TestContextOptions = Omit<TestServiceOptions, 'isSubscribed'> & {
  /** `null` leaves the database empty, as before onboarding. */
  history?: SampleHistoryName | null;
  /** Changes to the sample profile. `isPro` also sets the fake store's subscription. */
  profile?: Partial<Profile>;
};

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** An `AppContext` of fakes on a migrated in-memory database. */
export async function createTestContext({
  history = 'noSessions',
  profile,
  ...serviceOptions
}: TestContextOptions = {}) {
  setInterfaceLanguage('en');
  useWorkoutStore.setState(useWorkoutStore.getInitialState());
  const services = createTestServices({ ...serviceOptions, isSubscribed: profile?.isPro });
  const database = await prepareDatabase(services.sqlite.client);
  if (history) loadSampleHistory(database, history, services.randomSource.createId);
  if (profile) updateProfile(database, profile);
  return { ...services, database, notifyDataChanged: jest.fn() };
}

/** Moves Jest's fake clock forward, with a runtime tick every `tickIntervalMs`. */
export function advanceWorkoutSeconds(
  { workoutRuntime }: TestContext,
  seconds: number,
  tickIntervalMs = TICK_INTERVAL_MS,
) {
  for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += tickIntervalMs) {
    jest.advanceTimersByTime(tickIntervalMs);
    workoutRuntime.emitTick();
  }
}
