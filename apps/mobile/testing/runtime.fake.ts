import type {
  RuntimeCommand,
  RuntimeListener,
  RuntimeStatus,
  WorkoutRuntime,
} from '@/services/workout-runtime/types';

/** Records its state, and emits events only when a test tells it to. */
export function createFakeWorkoutRuntime() {
  let listener: RuntimeListener | null = null;
  /** `status` is `null` while the runtime is stopped. */
  const state = { status: null as RuntimeStatus | null, isDucking: false };

  return {
    state,
    /** Like the real runtimes, it emits no tick while paused or stopped. */
    emitTick() {
      if (!state.status?.isPaused) listener?.onTick();
    },
    emitInterruption: () => listener?.onInterruption(),
    emitCommand: (command: RuntimeCommand) => listener?.onCommand(command),
    startRuntime: jest.fn((status: RuntimeStatus, newListener: RuntimeListener) => {
      state.status = status;
      listener = newListener;
    }),
    updateRuntime: jest.fn((status: RuntimeStatus) => {
      if (listener) state.status = status;
    }),
    stopRuntime: jest.fn(() => {
      state.status = null;
      state.isDucking = false;
      listener = null;
    }),
    beginDucking: jest.fn(() => {
      state.isDucking = true;
    }),
    endDucking: jest.fn(() => {
      state.isDucking = false;
    }),
  } satisfies WorkoutRuntime & Record<string, unknown>;
}
