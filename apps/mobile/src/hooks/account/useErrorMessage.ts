import { useTranslation } from 'react-i18next';
import { ApiError } from '@/data/api/apiError';
import { useLocale } from '../app/useLocale';

const MS_PER_MINUTE = 60_000;

/** Returns the user's explanation of the `error` of a server operation. */
export function useErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  if (error === null) return undefined;
  if (!(error instanceof ApiError)) return t('errors.operationFailed');
  if (error.code === 'offline') return t('account.errors.offline');
  if (error.code === 'unauthorized') return t('account.errors.signedOut');
  if (error.code === 'rate_limited' && error.retryAt !== undefined) {
    const time = formatTime(Math.ceil(error.retryAt / MS_PER_MINUTE) * MS_PER_MINUTE);
    return t('account.errors.rateLimited', { time });
  }
  return t('account.errors.server');
}
