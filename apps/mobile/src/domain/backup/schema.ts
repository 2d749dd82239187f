import { z } from 'zod';
import { LANGUAGES } from '@/i18n/languages';
import { STEP_COUNT_LIMITS, workoutDraftSchema } from '../customWorkout';
import { LEVELS } from '../exercise';
import { toDayNumber } from '../history/localDate';
import { SYNC_STATES, type Session } from '../history/session';
import { PREFERENCES } from '../preferences';
import { firstNameSchema } from '../firstName';
import { MIN_VOICE_VOLUME, VOICE_SOURCES, type Profile } from '../profile';
import { timingSchema } from '../timingInput';
import { DURATION_MINUTES } from '../workout/timing';
import { WORKOUT_KINDS } from '../workout/types';

export const BACKUP_FORMAT = 'repless-backup';
export const BACKUP_VERSION = 1;

const SEC_PER_DAY = 24 * 60 * 60;
const MS_PER_DAY = SEC_PER_DAY * 1000;
/** Later dates have no "YYYY-MM-DD" form. Future dates pass, as a wrong clock produces them. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);
const MAX_ACTIVE_SEC = 365 * SEC_PER_DAY;
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The server replies with lowercase ids, and SQLite compares them case-sensitively. */
const uuidSchema = z.uuid().toLowerCase();
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

/** A new `Profile` field fails the type check until it is in this list or in `settingsSchema`. */
type OmittedProfileField = 'id' | 'isPro' | 'remoteUserId' | 'displayName' | 'countryCode';

/** Parsing a `Profile` strips the Pro status and the account. */
export const settingsSchema = z.object({
  firstName: firstNameSchema.nullable(),
  level: z.enum(LEVELS),
  durationMinutes: z.int().refine(value => DURATION_MINUTES.some(minutes => minutes === value)),
  preferences: z
    .array(z.enum(PREFERENCES))
    .transform(values => PREFERENCES.filter(preference => values.includes(preference))),
  defaultWorkSec: timingSchema.shape.workSec.nullable(),
  defaultRestSec: timingSchema.shape.restSec.nullable(),
  voiceLanguage: z.enum(LANGUAGES),
  voiceSource: z.enum(VOICE_SOURCES),
  voiceVolume: z.number().min(MIN_VOICE_VOLUME).max(1),
  duckingOn: z.boolean(),
  shoutoutsOn: z.boolean(),
  reminderTime: z.string().regex(TIME_OF_DAY_PATTERN).nullable(),
}) satisfies z.ZodType<Omit<Profile, OmittedProfileField>>;

/** No time zone's date is more than one day from the UTC date. */
function isDateOfStart({
  localDate,
  startedAt,
}: Pick<Session, 'localDate' | 'startedAt'>): boolean {
  return Math.abs(toDayNumber(localDate) - Math.floor(startedAt / MS_PER_DAY)) <= 1;
}

const sessionSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum(WORKOUT_KINDS),
    customWorkoutId: uuidSchema.nullable(),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    activeSec: z.int().min(0).max(MAX_ACTIVE_SEC),
    exerciseCount: z.int().min(0),
    seed: z.int(),
    localDate: z.iso.date(),
    syncState: z.enum(SYNC_STATES),
  })
  .refine(session => session.endedAt >= session.startedAt, { path: ['endedAt'] })
  .refine(isDateOfStart, { path: ['localDate'] }) satisfies z.ZodType<
  Omit<Session, 'countsForStreak'>
>;

const achievementSchema = z.object({ achievementId: z.string(), unlockedAt: timestampSchema });

const exerciseMarkSchema = z.object({ exerciseId: z.string(), createdAt: timestampSchema });

const customWorkoutSchema = workoutDraftSchema.extend({
  id: uuidSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  steps: z
    .array(timingSchema.extend({ id: uuidSchema, exerciseId: z.string() }))
    .min(STEP_COUNT_LIMITS.min)
    .max(STEP_COUNT_LIMITS.max),
});

/** The fields that every format version has. */
export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

export const backupSchema = headerSchema.extend({
  exportedAt: timestampSchema,
  profileId: uuidSchema,
  settings: settingsSchema,
  excludedExercises: z.array(exerciseMarkSchema),
  favourites: z.array(exerciseMarkSchema),
  customWorkouts: z.array(customWorkoutSchema),
  achievements: z.array(achievementSchema),
  sessions: z.array(sessionSchema),
});

export type Backup = z.output<typeof backupSchema>;

export const COLLECTION_NAMES = [
  'sessions',
  'achievements',
  'customWorkouts',
  'favourites',
  'excludedExercises',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** The lists of records, which an import merges by id. */
export type Collections = Pick<Backup, CollectionName>;
