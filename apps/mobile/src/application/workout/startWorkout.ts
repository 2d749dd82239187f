import { EXERCISES } from '@/catalog';
import { getExcludedIds } from '@/data/local/excludedExercises';
import { getFavouriteIds } from '@/data/local/favourites';
import { getProfile } from '@/data/local/profiles';
import { isPoolSufficient } from '@/domain/preferences';
import { getTimingOverride } from '@/domain/profile';
import { createGeneratedPlan, type GeneratedKind } from '@/domain/workout/plan';
import { i18n } from '@/i18n/i18n';
import { useWorkoutStore } from '@/stores/workoutStore';
import type { AppContext } from '../context';
import { createCoach } from '../voice/coach';
import { stopPreview } from '../voice/preview';
import { resolveVoiceSettings } from '../profile/voiceSettings';
import { WorkoutRunner, type WorkoutSetup } from './workoutRunner';

/** Opens the Player. Does nothing while another workout runs, so a double tap starts one. */
export async function startWorkout(context: AppContext, setup: WorkoutSetup): Promise<void> {
  const profile = getProfile(context.database);
  const voiceSettings = await resolveVoiceSettings(context, profile);

  const { snapshot, controls: previousControls } = useWorkoutStore.getState();
  if (snapshot) return;
  previousControls?.release();
  stopPreview(context);

  const coach = createCoach(context, voiceSettings);
  useWorkoutStore.setState({
    controls: new WorkoutRunner(context, setup, coach, profile.shoutoutsOn),
  });
}

/** Resolves to `poolTooSmall`, without starting, when the preferences leave too few exercises. */
export async function startGeneratedWorkout(
  context: AppContext,
  kind: GeneratedKind,
): Promise<'started' | 'poolTooSmall'> {
  const { database } = context;
  const profile = getProfile(database);
  const plan = createGeneratedPlan({
    kind,
    minutes: profile.durationMinutes,
    seed: context.randomSource.createSeed(),
    profileLevel: profile.level,
    timingOverride: getTimingOverride(profile),
    exercises: EXERCISES,
    preferences: profile.preferences,
    excludedIds: getExcludedIds(database),
    favouriteIds: profile.isPro ? getFavouriteIds(database) : new Set(),
  });
  if (!isPoolSufficient(plan.pool)) return 'poolTooSmall';
  await startWorkout(context, {
    kind,
    customWorkoutId: null,
    title: i18n.t(`kinds.${kind}`),
    plan,
  });
  return 'started';
}
