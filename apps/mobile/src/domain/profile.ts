import type { Language } from '@/i18n/languages';
import type { Level } from './exercise';
import type { Preference } from './preferences';
import { DEFAULT_TIMING } from './workout/timing';
import type { Timing } from './workout/types';

export const VOICE_SOURCES = ['clips', 'device'] as const;
/** The volume never reaches 0, so a coach that seems broken is never only muted. */
export const MIN_VOICE_VOLUME = 0.1;

export type Profile = {
  id: string;
  firstName: string | null;
  level: Level;
  /** The last choice in the duration picker. */
  durationMinutes: number;
  preferences: Preference[];
  /** Pro timing. `null` means the level's default. */
  defaultWorkSec: number | null;
  defaultRestSec: number | null;
  voiceLanguage: Language;
  voiceSource: (typeof VOICE_SOURCES)[number];
  voiceVolume: number;
  duckingOn: boolean;
  shoutoutsOn: boolean;
  /** Local time as "HH:mm". */
  reminderTime: string | null;
  /** The store's last answer, so that Pro works offline. */
  isPro: boolean;
  remoteUserId: string | null;
  displayName: string | null;
  countryCode: string | null;
};

export const DEFAULT_SETTINGS = {
  durationMinutes: 10,
  preferences: [],
  defaultWorkSec: null,
  defaultRestSec: null,
  voiceSource: 'clips',
  voiceVolume: 1,
  duckingOn: true,
  shoutoutsOn: true,
  reminderTime: null,
  isPro: false,
  remoteUserId: null,
  displayName: null,
  countryCode: null,
} satisfies Partial<Profile>;

/** Returns the Pro timing that applies. It is stored but ignored while Pro has lapsed. */
export function getTimingOverride(profile: Profile): {
  workSec: number | null;
  restSec: number | null;
} {
  return profile.isPro
    ? { workSec: profile.defaultWorkSec, restSec: profile.defaultRestSec }
    : { workSec: null, restSec: null };
}

export function getTiming(profile: Profile, level: Level): Timing {
  const { workSec, restSec } = getTimingOverride(profile);
  return {
    workSec: workSec ?? DEFAULT_TIMING[level].workSec,
    restSec: restSec ?? DEFAULT_TIMING[level].restSec,
  };
}
