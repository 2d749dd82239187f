import { ApiError } from '@/data/api/apiError';
import { getServerTime, postSessions } from '@/data/api/endpoints';
import type { SessionUpload, SessionUploadResult } from '@/data/api/generated';
import { zSessionUpload } from '@/data/api/generated/zod.gen';
import {
  dequeueSessions,
  findFirstPendingEnd,
  listPendingSessions,
  type PendingSession,
} from '@/data/local/uploadQueue';
import { writeLocalData, type AppContext } from '../context';
import { findRemoteUserId, requireToken, sendAuthorized } from './authorization';

const BATCH_SIZE = 100;
const DATE_HEADER_RESOLUTION_MS = 1000;

function toUpload(session: PendingSession): SessionUpload {
  return { ...session, endedAt: new Date(session.endedAt).toISOString() };
}

/** Returns the accepted ids as `uploads` spells them; the server returns them in lower case. */
function listAcceptedIds(uploads: SessionUpload[], result: SessionUploadResult): string[] {
  const acceptedIds = new Set(result.acceptedIds);
  const rejectedIds = new Set(result.rejected.map(({ id }) => id));
  return uploads
    .map(({ id }) => id)
    .filter(id => {
      if (acceptedIds.has(id.toLowerCase())) return true;
      if (rejectedIds.has(id.toLowerCase())) return false;
      throw new ApiError('invalid_response', `The response of /sessions omits session ${id}`);
    });
}

async function uploadBatch(context: AppContext, batch: PendingSession[]): Promise<void> {
  // One malformed session would fail every request that contains it, and so block the queue.
  const uploads = batch.map(toUpload).filter(upload => zSessionUpload.safeParse(upload).success);
  const result =
    uploads.length > 0
      ? await sendAuthorized(context, client => postSessions(client, uploads))
      : { acceptedIds: [], rejected: [] };
  const acceptedIds = listAcceptedIds(uploads, result);
  const otherIds = batch.map(({ id }) => id).filter(id => !acceptedIds.includes(id));

  // Also stored after a sign-out, so that the next account does not count these sessions again.
  writeLocalData(context, database => {
    dequeueSessions(database, acceptedIds, 'synced');
    dequeueSessions(database, otherIds, 'local');
  });
}

/**
 * Uploads the pending sessions that have ended on the server's clock, oldest first. Returns the
 * milliseconds until the next pending session has ended there, or `null` if nothing is left to do.
 */
export async function uploadPendingSessions(
  context: AppContext,
  onBatchUploaded: () => void,
): Promise<number | null> {
  const { database, httpClient } = context;
  const userId = findRemoteUserId(database);
  if (userId === null) return null;
  await requireToken(context);
  if (findFirstPendingEnd(database) === null) return null;

  const serverTime = await getServerTime({ httpClient });
  while (findRemoteUserId(database) === userId) {
    const batch = listPendingSessions(database, serverTime + DATE_HEADER_RESOLUTION_MS, BATCH_SIZE);
    if (batch.length === 0) {
      const nextEndedAt = findFirstPendingEnd(database);
      return nextEndedAt === null ? null : nextEndedAt - serverTime;
    }
    await uploadBatch(context, batch);
    onBatchUploaded();
  }
  return null;
}
