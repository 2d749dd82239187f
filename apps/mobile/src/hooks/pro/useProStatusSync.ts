import { useCallback, useEffect } from 'react';
import { refreshProStatus } from '@/application/pro/subscription';
import { findProfile } from '@/data/local/profiles';
import { useAppContext } from '../app/useAppContext';
import { useForegroundEffect } from '../app/useForegroundEffect';
import { useLocalQuery } from '../app/useLocalQuery';

/** Refreshes `isPro` at launch, on foreground, for a new profile and when the store changes. */
export function useProStatusSync(): void {
  const context = useAppContext();
  const profileId = useLocalQuery(['profileId'], database => findProfile(database)?.id ?? null);

  const refreshStatus = useCallback(() => {
    if (profileId === null) return;
    // The call fails whenever the store is unreachable. The cached status then applies.
    refreshProStatus(context).catch(() => {});
  }, [context, profileId]);

  useForegroundEffect(refreshStatus);
  useEffect(() => context.billing.subscribeToChanges(refreshStatus), [context, refreshStatus]);
}
