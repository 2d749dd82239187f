import { Notice } from '@repless/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/data/api/apiError';
import { getLocalDate } from '@/domain/history/localDate';
import { useLocale } from '@/hooks/app/useLocale';
import { useToday } from '@/hooks/history/useStreak';

type OutdatedNoticeProps = { error: Error; fetchedAt: number };

export function OutdatedNotice({ error, fetchedAt }: OutdatedNoticeProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const isFromToday = getLocalDate(fetchedAt) === useToday();
  const time = isFromToday
    ? formatTime(fetchedAt)
    : t('leaderboard.dateAndTime', { date: formatDate(fetchedAt), time: formatTime(fetchedAt) });
  return hasErrorCode(error, 'offline') ? (
    <Notice icon={WifiOff} message={t('leaderboard.offline', { time })} />
  ) : (
    <Notice icon={CloudOff} message={t('leaderboard.outdated', { time })} />
  );
}
