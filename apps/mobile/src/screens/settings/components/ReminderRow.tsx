import { ListRow } from '@repless/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { parseTimeOfDay, toTimestampToday } from '@/domain/timeOfDay';
import { useLocale } from '@/hooks/app/useLocale';
import { useOperation } from '@/hooks/app/useOperation';
import { useReminder } from '@/hooks/profile/useReminder';
import { ReminderSheet } from './ReminderSheet';

export function ReminderRow() {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const runOperation = useOperation();
  const { time, isBlocked, setTime } = useReminder();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isBlocked) {
    return (
      <ListRow
        icon={BellOff}
        label={t('reminder.blocked')}
        description={t('reminder.blockedHint')}
        onPress={() => runOperation(() => Linking.openSettings())}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={Bell}
        label={t('reminder.title')}
        value={time ? formatTime(toTimestampToday(parseTimeOfDay(time))) : t('common.off')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReminderSheet
          savedTime={time}
          onSave={newTime => {
            setIsSheetOpen(false);
            setTime(newTime);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
