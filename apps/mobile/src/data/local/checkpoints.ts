import { eq } from 'drizzle-orm';
import type { Checkpoint } from '@/domain/history/session';
import type { Database } from './database';
import { checkpoints } from './schema';

export function listCheckpoints(database: Database): Checkpoint[] {
  return database.select().from(checkpoints).orderBy(checkpoints.startedAt).all();
}

export function upsertCheckpoint(database: Database, checkpoint: Checkpoint): void {
  database
    .insert(checkpoints)
    .values(checkpoint)
    .onConflictDoUpdate({ target: checkpoints.id, set: checkpoint })
    .run();
}

export function deleteCheckpoint(database: Database, checkpointId: string): void {
  database.delete(checkpoints).where(eq(checkpoints.id, checkpointId)).run();
}
