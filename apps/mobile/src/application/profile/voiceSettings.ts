import type { Profile } from '@/domain/profile';
import type { AppContext } from '../context';
import type { CoachSettings } from '../voice/coach';

/** Android's speech engine can take seconds to start, and a workout does not wait for it. */
const VOICE_LOOKUP_TIMEOUT_MS = 1000;

export type VoiceProfile = Pick<
  Profile,
  'firstName' | 'voiceLanguage' | 'voiceSource' | 'voiceVolume' | 'duckingOn'
>;

/** Combines the profile's voice settings with the phone's installed voice. */
export async function resolveVoiceSettings(
  context: AppContext,
  profile: VoiceProfile,
): Promise<CoachSettings> {
  const voiceId = await new Promise<string | null>(resolve => {
    const timeout = setTimeout(() => resolve(null), VOICE_LOOKUP_TIMEOUT_MS);
    void context.speechSynthesizer
      .findVoiceId(profile.voiceLanguage)
      .then(resolve)
      .finally(() => clearTimeout(timeout));
  });
  return {
    language: profile.voiceLanguage,
    voiceSource: profile.voiceSource,
    voiceId,
    firstName: profile.firstName,
    volume: profile.voiceVolume,
    duckingOn: profile.duckingOn,
  };
}
