import { useCallback, useEffect, useRef } from 'react';
import { findRemoteUserId } from '@/application/account/authorization';
import { startUploadQueue, type UploadQueue } from '@/application/account/uploadQueue';
import { countPendingSessions } from '@/data/local/uploadQueue';
import { useAppContext } from '../app/useAppContext';
import { useForegroundEffect } from '../app/useForegroundEffect';
import { useLocalQuery } from '../app/useLocalQuery';
import { useInvalidateLeaderboard } from './useLeaderboard';

/** Starts the queue, and also runs it at launch, on foreground, after sign-in and after an import. */
export function useUploadQueue(): void {
  const context = useAppContext();
  const invalidateLeaderboard = useInvalidateLeaderboard();
  const queueRef = useRef<UploadQueue>(null);
  // `null` while signed out, so a sign-in changes it too.
  const pendingCount = useLocalQuery(['pendingUploadCount'], database =>
    findRemoteUserId(database) === null ? null : countPendingSessions(database),
  );

  useEffect(() => {
    queueRef.current = startUploadQueue(context, invalidateLeaderboard);
    return queueRef.current.stop;
  }, [context, invalidateLeaderboard]);

  useForegroundEffect(
    useCallback(() => {
      if (pendingCount !== null) queueRef.current?.requestRun();
    }, [pendingCount]),
  );
}
