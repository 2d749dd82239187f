import { findProfile, getProfile, insertProfile, updateProfile } from '@/data/local/profiles';
import { DEFAULT_SETTINGS, type Profile } from '@/domain/profile';
import { useWorkoutStore } from '@/stores/workoutStore';
import { writeLocalData, type AppContext } from '../context';

export type OnboardingAnswers = Pick<Profile, 'firstName' | 'voiceLanguage' | 'level'>;

export function completeOnboarding(context: AppContext, answers: OnboardingAnswers): void {
  const profile = { ...DEFAULT_SETTINGS, ...answers, id: context.randomSource.createId() };
  writeLocalData(context, database => {
    // A double tap on the last step calls this twice.
    if (!findProfile(database)) insertProfile(database, profile);
  });
}

/** The settings that every user may change without further rules. */
export type FreeSettings = Pick<
  Profile,
  | 'firstName'
  | 'level'
  | 'durationMinutes'
  | 'voiceLanguage'
  | 'voiceSource'
  | 'voiceVolume'
  | 'duckingOn'
  | 'shoutoutsOn'
>;

/** The volume and ducking also apply to a running workout. */
export function updateSettings(context: AppContext, changes: Partial<FreeSettings>): void {
  writeLocalData(context, database => updateProfile(database, changes));
  useWorkoutStore.getState().controls?.updateAudio(getProfile(context.database));
}
