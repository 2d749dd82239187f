/** What the Android notification shows, in the interface language. */
export type RuntimeStatus = {
  isPaused: boolean;
  title: string;
  labels: { channelName: string; pause: string; resume: string; skip: string };
};

export type RuntimeCommand = 'pause' | 'resume' | 'skip';

export type RuntimeListener = {
  /** Fires about every 100 ms while the workout is not paused, also with the screen locked. */
  onTick: () => void;
  /** A call began or the headphones were removed. */
  onInterruption: () => void;
  /** The user pressed a notification action. */
  onCommand: (command: RuntimeCommand) => void;
};

/** Keeps a workout running in the background and owns the audio focus. No method throws. */
export type WorkoutRuntime = {
  startRuntime: (status: RuntimeStatus, listener: RuntimeListener) => void;
  updateRuntime: (status: RuntimeStatus) => void;
  /** Releases the ticks, the audio focus and the foreground service. */
  stopRuntime: () => void;
  beginDucking: () => void;
  endDucking: () => void;
};
