import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'workout';

export type ScreenLock = { preventSleep: () => void; allowSleep: () => void };

export function createScreenLock(): ScreenLock {
  // Android rejects these calls while no activity exists, and then there is no screen to keep on.
  const ignoreRejection = (): void => {};
  return {
    preventSleep: () => void activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreRejection),
    allowSleep: () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreRejection),
  };
}
