import { useCallback } from 'react';
import { updateSettings, type FreeSettings } from '@/application/profile/profile';
import { findProfile, getProfile } from '@/data/local/profiles';
import type { Profile } from '@/domain/profile';
import { useLocalQuery } from '../app/useLocalQuery';
import { useOperation } from '../app/useOperation';

export function useHasProfile(): boolean {
  return useLocalQuery(['hasProfile'], database => findProfile(database) !== null);
}

/** For screens after onboarding. */
export function useProfile(): Profile {
  return useLocalQuery(['profile'], getProfile);
}

export function useUpdateSettings(): (changes: Partial<FreeSettings>) => void {
  const runOperation = useOperation();
  return useCallback(
    changes => runOperation(context => updateSettings(context, changes)),
    [runOperation],
  );
}
