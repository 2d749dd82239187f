import type { CollectionName, Collections } from './schema';

type CollectionChanges<Row> = {
  /** Records whose id is not stored. */
  added: Row[];
  /** Records of the backup that supersede the stored record with the same id. */
  updated: Row[];
};

export type MergePlan = { [Name in CollectionName]: CollectionChanges<Collections[Name][number]> };

function diffCollection<Row>(
  storedRows: Row[],
  backupRows: Row[],
  idField: keyof Row,
  shouldUpdate: (storedRow: Row, backupRow: Row) => boolean = () => false,
): CollectionChanges<Row> {
  const storedById = new Map(storedRows.map(row => [row[idField], row]));
  const changes: CollectionChanges<Row> = { added: [], updated: [] };
  for (const backupRow of backupRows) {
    const storedRow = storedById.get(backupRow[idField]);
    if (storedRow === undefined) changes.added.push(backupRow);
    else if (shouldUpdate(storedRow, backupRow)) changes.updated.push(backupRow);
  }
  return changes;
}

/** Returns the writes that merge `backup` into `stored`. A merge never deletes a record. */
export function planMerge(stored: Collections, backup: Collections): MergePlan {
  return {
    // A session that either phone has uploaded or withheld must not be uploaded again.
    sessions: diffCollection(
      stored.sessions,
      backup.sessions,
      'id',
      (storedRow, backupRow) =>
        storedRow.syncState === 'pending' && backupRow.syncState !== 'pending',
    ),
    achievements: diffCollection(
      stored.achievements,
      backup.achievements,
      'achievementId',
      (storedRow, backupRow) => backupRow.unlockedAt < storedRow.unlockedAt,
    ),
    customWorkouts: diffCollection(
      stored.customWorkouts,
      backup.customWorkouts,
      'id',
      (storedRow, backupRow) => backupRow.updatedAt > storedRow.updatedAt,
    ),
    favourites: diffCollection(stored.favourites, backup.favourites, 'exerciseId'),
    excludedExercises: diffCollection(
      stored.excludedExercises,
      backup.excludedExercises,
      'exerciseId',
    ),
  };
}

export function hasChanges(plan: MergePlan): boolean {
  return Object.values(plan).some(({ added, updated }) => added.length + updated.length > 0);
}
