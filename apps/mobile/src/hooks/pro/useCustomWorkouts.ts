import { useState } from 'react';
import {
  countCustomWorkouts,
  findCustomWorkout,
  listCustomWorkouts,
} from '@/data/local/customWorkouts';
import { ROUND_LIMITS, type CustomWorkout } from '@/domain/customWorkout';
import { useAppContext } from '../app/useAppContext';
import { useLocalQuery } from '../app/useLocalQuery';

export function useCustomWorkouts(limit: number): {
  workouts: CustomWorkout[];
  totalCount: number;
} {
  return useLocalQuery(['customWorkouts', limit], database => ({
    workouts: listCustomWorkouts(database, limit),
    totalCount: countCustomWorkouts(database),
  }));
}

/** Returns the workout as it was on mount, or an empty workout with a new id. */
export function useInitialWorkout(workoutId: string | undefined): CustomWorkout {
  const { database, randomSource } = useAppContext();
  const [workout] = useState(() => {
    const id = workoutId ?? randomSource.createId();
    return findCustomWorkout(database, id) ?? { id, name: '', rounds: ROUND_LIMITS.min, steps: [] };
  });
  return workout;
}
