import { Text } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { toNoonTimestamp } from '@/domain/history/localDate';
import { useLocale } from '@/hooks/app/useLocale';

const MAX_TEXT_SCALE = 1.3;

type CalendarDayProps = { date?: DateData; state?: string; marking?: { marked?: boolean } };

export function CalendarDay({ date, state, marking }: CalendarDayProps) {
  const { t } = useTranslation();
  const { formatFullDate } = useLocale();
  if (!date) return null;

  const isCounted = marking?.marked === true;
  const fullDate = formatFullDate(toNoonTimestamp(date.dateString));
  return (
    <View
      accessible
      role="img"
      aria-label={isCounted ? t('progress.activeDay', { date: fullDate }) : fullDate}
      className={`size-[38px] rounded-full border-2 p-px ${state === 'today' ? 'border-foreground' : 'border-transparent'}`}
    >
      <View
        className={`flex-1 items-center justify-center rounded-full ${isCounted ? 'bg-accent-fill' : ''}`}
      >
        <Text
          variant="caption"
          isTabular
          weight={isCounted ? 700 : 500}
          tone={isCounted ? 'on-accent' : 'muted'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </View>
  );
}
