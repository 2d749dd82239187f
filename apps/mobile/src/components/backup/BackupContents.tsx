import { ListGroup, ListRow, Text } from '@repless/ui';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { BackupPreview } from '@/application/backup/importBackup';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/backup/schema';
import { useLocale } from '@/hooks/app/useLocale';

const COLLECTION_ICONS: Record<CollectionName, LucideIcon> = {
  sessions: CalendarCheck,
  achievements: Trophy,
  customWorkouts: ListOrdered,
  favourites: Star,
  excludedExercises: EyeOff,
};

type BackupContentsProps = { preview: BackupPreview };

/** Lists how many records the backup holds, and how many of them are not stored yet. */
export function BackupContents({ preview: { backup, plan, storedSettings } }: BackupContentsProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime } = useLocale();
  const names = COLLECTION_NAMES.filter(name => name === 'sessions' || backup[name].length > 0);

  function describeChanges(name: CollectionName): string | undefined {
    if (storedSettings === 'absent' || backup[name].length === 0) return undefined;
    const count = plan[name].added.length;
    return count > 0 ? t('backup.newCount', { count }) : t('backup.nothingNew');
  }

  return (
    <>
      <Text tone="muted">
        {t('backup.exportedAt', {
          date: formatDate(backup.exportedAt),
          time: formatTime(backup.exportedAt),
        })}
      </Text>
      <ListGroup>
        {names.map(name => (
          <ListRow
            key={name}
            icon={COLLECTION_ICONS[name]}
            label={t(`backup.collections.${name}`)}
            description={describeChanges(name)}
            trailing={
              <Text variant="heading" isTabular>
                {formatNumber(backup[name].length)}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
