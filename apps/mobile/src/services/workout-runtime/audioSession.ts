import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from 'expo-audio';

let lastOperation: Promise<void> = Promise.resolve();

/** Runs session changes in call order. The returned promise never rejects. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation
    .then(operation)
    .catch(error => console.warn('Cannot change the audio session', error));
  return lastOperation;
}

/** `setAudioModeAsync` resets omitted fields, so each call passes the whole mode. */
function setAudioMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}

/** Lets the voice play over music, locked or in silent mode. Requests no audio focus. */
export function applyBaseAudioMode(): Promise<void> {
  return enqueueOperation(() => setAudioMode('mixWithOthers'));
}

export function applyDuckingAudioMode(): Promise<void> {
  return enqueueOperation(async () => {
    await setAudioMode('duckOthers');
    // iOS applies the ducking option on activation.
    await setIsAudioActiveAsync(true);
  });
}
