import { findProfile } from '@/data/local/profiles';
import type { AppContext } from '../context';

/** Reads the cached status, so it needs no network. */
export function isProActive({ database }: AppContext): boolean {
  return findProfile(database)?.isPro ?? false;
}

export function assertProActive(context: AppContext): void {
  if (!isProActive(context)) throw new Error('The operation requires profile.isPro to be true');
}
