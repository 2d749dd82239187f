import { z } from 'zod';
import { ACHIEVEMENTS } from '../history/achievements';
import { BACKUP_VERSION, backupSchema, headerSchema, type Backup } from './schema';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const MAX_REPORTED_ID_LENGTH = 40;

export type BackupError =
  | { type: 'tooLarge' | 'unreadable' | 'truncated' | 'notBackup' | 'newerFormat' }
  | { type: 'invalidValue'; path: string }
  | { type: 'unknownId'; id: string };

export type ParseResult = { type: 'valid'; backup: Backup } | BackupError;

type HasExercise = (exerciseId: string) => boolean;

/** Returns the path of the first id that occurs twice in its collection. */
function findDuplicatePath(backup: Backup): string | undefined {
  const idsByPath = {
    'sessions[].id': backup.sessions.map(({ id }) => id),
    'achievements[].achievementId': backup.achievements.map(({ achievementId }) => achievementId),
    'customWorkouts[].id': backup.customWorkouts.map(({ id }) => id),
    'customWorkouts[].steps[].id': backup.customWorkouts.flatMap(({ steps }) =>
      steps.map(({ id }) => id),
    ),
    'favourites[].exerciseId': backup.favourites.map(({ exerciseId }) => exerciseId),
    'excludedExercises[].exerciseId': backup.excludedExercises.map(({ exerciseId }) => exerciseId),
  };
  return Object.entries(idsByPath).find(([, ids]) => new Set(ids).size < ids.length)?.[0];
}

/** Returns the first exercise id or achievement id that this release does not define. */
function findUnknownId(backup: Backup, hasExercise: HasExercise): string | undefined {
  const steps = backup.customWorkouts.flatMap(workout => workout.steps);
  const unknownExercise = [...backup.favourites, ...backup.excludedExercises, ...steps].find(
    ({ exerciseId }) => !hasExercise(exerciseId),
  );
  const unknownAchievement = backup.achievements.find(
    ({ achievementId }) => !ACHIEVEMENTS.some(({ id }) => id === achievementId),
  );
  return unknownExercise?.exerciseId ?? unknownAchievement?.achievementId;
}

function validateBackup(json: unknown, hasExercise: HasExercise): ParseResult {
  if (!headerSchema.pick({ format: true }).safeParse(json).success) return { type: 'notBackup' };
  const header = headerSchema.safeParse(json).data;
  if (header && header.version > BACKUP_VERSION) return { type: 'newerFormat' };

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) return { type: 'invalidValue', path: z.core.toDotPath(error.issues[0].path) };

  const duplicatePath = findDuplicatePath(backup);
  if (duplicatePath !== undefined) return { type: 'invalidValue', path: duplicatePath };
  const unknownId = findUnknownId(backup, hasExercise);
  if (unknownId !== undefined) {
    return { type: 'unknownId', id: unknownId.slice(0, MAX_REPORTED_ID_LENGTH) };
  }
  return { type: 'valid', backup };
}

/** Parses and validates the `text` of a backup file. Never throws. */
export function parseBackup(text: string, hasExercise: HasExercise): ParseResult {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    const isObjectPrefix = jsonText === '' || jsonText.startsWith('{');
    return { type: isObjectPrefix ? 'truncated' : 'notBackup' };
  }
  return validateBackup(json, hasExercise);
}
