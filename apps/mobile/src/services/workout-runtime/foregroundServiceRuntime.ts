import type { RuntimeCommand, RuntimeStatus, WorkoutRuntime } from './types';

type Subscription = { remove: () => void };

type WorkoutRuntimeEvents = {
  onWorkoutTick: () => void;
  onWorkoutInterruption: () => void;
  onWorkoutCommand: (event: { command: RuntimeCommand }) => void;
};

/** The JavaScript interface of WorkoutRuntimeModule.kt. */
export type WorkoutRuntimeModule = {
  startRuntime: (status: RuntimeStatus) => void;
  updateRuntime: (status: RuntimeStatus) => void;
  stopRuntime: () => void;
  beginDucking: () => void;
  endDucking: () => void;
  addListener: <Name extends keyof WorkoutRuntimeEvents>(
    eventName: Name,
    listener: WorkoutRuntimeEvents[Name],
  ) => Subscription;
};

/** The runtime of Android builds: a foreground service ticks and holds the audio focus. */
export function createForegroundServiceRuntime(nativeModule: WorkoutRuntimeModule): WorkoutRuntime {
  let subscriptions: Subscription[] = [];
  let isPaused = false;

  function removeListeners(): void {
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
  }

  return {
    startRuntime(status, listener) {
      removeListeners();
      isPaused = status.isPaused;
      subscriptions = [
        // A tick that was queued before a pause can arrive after it.
        nativeModule.addListener('onWorkoutTick', () => {
          if (!isPaused) listener.onTick();
        }),
        nativeModule.addListener('onWorkoutInterruption', () => listener.onInterruption()),
        nativeModule.addListener('onWorkoutCommand', ({ command }) => listener.onCommand(command)),
      ];
      nativeModule.startRuntime(status);
    },
    updateRuntime(status) {
      isPaused = status.isPaused;
      nativeModule.updateRuntime(status);
    },
    stopRuntime() {
      removeListeners();
      nativeModule.stopRuntime();
    },
    beginDucking: () => nativeModule.beginDucking(),
    endDucking: () => nativeModule.endDucking(),
  };
}
