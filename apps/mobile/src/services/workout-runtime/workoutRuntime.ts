import { requireOptionalNativeModule } from 'expo';
import { applyBaseAudioMode } from './audioSession';
import {
  createForegroundServiceRuntime,
  type WorkoutRuntimeModule,
} from './foregroundServiceRuntime';
import { createSilentLoopRuntime } from './silentLoopRuntime';
import type { WorkoutRuntime } from './types';

/**
 * Call once at launch. It also applies the base audio mode, because the default mode of iOS would
 * stop the user's music at the first preview or workout.
 */
export function createWorkoutRuntime(): WorkoutRuntime {
  void applyBaseAudioMode();
  const nativeModule = requireOptionalNativeModule<WorkoutRuntimeModule>('WorkoutRuntime');
  return nativeModule ? createForegroundServiceRuntime(nativeModule) : createSilentLoopRuntime();
}
