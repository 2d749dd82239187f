import { useState } from 'react';
import { useWorkoutStore, type WorkoutControls, type WorkoutSnapshot } from '@/stores/workoutStore';

/** Selects a value of the running workout. The component re-renders only when that value changes. */
export function useWorkoutValue<Value>(select: (snapshot: WorkoutSnapshot) => Value): Value {
  const [initialSnapshot] = useState(() => useWorkoutStore.getState().snapshot);
  return useWorkoutStore(state => {
    // The store runs selectors once more after the workout ends, before the Player unmounts.
    const snapshot = state.snapshot ?? initialSnapshot;
    if (!snapshot) throw new Error('useWorkoutValue requires a running workout');
    return select(snapshot);
  });
}

export function useWorkoutControls(): WorkoutControls | null {
  return useWorkoutStore(state => state.controls);
}
