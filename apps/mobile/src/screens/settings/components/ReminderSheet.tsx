import { Button, Chip, ListGroup, Sheet, Text } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stepper } from '@/components/forms/Stepper';
import {
  addMinutes,
  parseTimeOfDay,
  serializeTimeOfDay,
  toTimestampToday,
} from '@/domain/timeOfDay';
import { useLocale } from '@/hooks/app/useLocale';

const PRESET_TIMES = ['07:00', '12:00', '18:00'];
const DEFAULT_TIME = '18:00';
const STEP_MINUTES = { hour: 60, minute: 5 };

type ReminderSheetProps = {
  savedTime: string | null;
  /** `null` turns the reminder off. */
  onSave: (time: string | null) => void;
  onClose: () => void;
};

export function ReminderSheet({ savedTime, onSave, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const [time, setTime] = useState(parseTimeOfDay(savedTime ?? DEFAULT_TIME));

  return (
    <Sheet title={t('reminder.title')} onClose={onClose}>
      <Text
        aria-live="polite"
        variant="screenTitle"
        isTabular
        className="text-center text-[44px] leading-[52px]"
      >
        {formatTime(toTimestampToday(time))}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {PRESET_TIMES.map(preset => (
          <Chip
            key={preset}
            label={formatTime(toTimestampToday(parseTimeOfDay(preset)))}
            isSelected={preset === serializeTimeOfDay(time)}
            onPress={() => setTime(parseTimeOfDay(preset))}
          />
        ))}
      </View>
      <ListGroup>
        {(['hour', 'minute'] as const).map(part => (
          <Stepper
            key={part}
            label={t(`reminder.${part}`)}
            valueText={String(time[part]).padStart(2, '0')}
            onDecrease={() => setTime(addMinutes(time, -STEP_MINUTES[part]))}
            onIncrease={() => setTime(addMinutes(time, STEP_MINUTES[part]))}
          />
        ))}
      </ListGroup>
      <Button label={t('common.save')} onPress={() => onSave(serializeTimeOfDay(time))} />
      {savedTime !== null && (
        <Button
          label={t('reminder.turnOff')}
          variant="destructiveLink"
          size="medium"
          onPress={() => onSave(null)}
        />
      )}
    </Sheet>
  );
}
