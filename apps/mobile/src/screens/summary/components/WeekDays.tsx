import { Card, Icon, Text } from '@repless/ui';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from '@/components/history/useEntranceProgress';
import { listWeekDates, toNoonTimestamp } from '@/domain/history/localDate';
import { useLocale } from '@/hooks/app/useLocale';
import { useCountedDates } from '@/hooks/history/useHistory';
import { useToday } from '@/hooks/history/useStreak';

const FILL_DELAY_MS = 900;

type WeekDaysProps = { animatedDate: string | null };

export function WeekDays({ animatedDate }: WeekDaysProps) {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday, formatWeekdayInitial } = useLocale();
  const today = useToday();
  const weekDates = listWeekDates(today, firstWeekday);
  const countedDates = useCountedDates(weekDates[0], weekDates[6]);

  return (
    <Card className="flex-row justify-between px-3.5 pb-3">
      {weekDates.map(date => {
        const isCounted = countedDates.includes(date);
        const weekday = formatWeekday(toNoonTimestamp(date));
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={isCounted ? t('progress.activeDay', { date: weekday }) : weekday}
            className="items-center gap-1.5"
          >
            <View
              className={`size-[34px] rounded-full bg-inset ${date === today && !isCounted ? 'border-2 border-accent' : ''}`}
            >
              {isCounted && <FilledDot isAnimated={date === animatedDate} />}
            </View>
            <Text
              variant="caption"
              tone={date === today ? 'foreground' : 'muted'}
              weight={date === today ? 700 : 500}
            >
              {formatWeekdayInitial(toNoonTimestamp(date))}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

type FilledDotProps = { isAnimated: boolean };

function FilledDot({ isAnimated }: FilledDotProps) {
  const progress = useEntranceProgress(isAnimated, FILL_DELAY_MS);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  return (
    <Animated.View
      className="flex-1 items-center justify-center rounded-full bg-accent-fill"
      style={style}
    >
      <Icon icon={Check} size={18} color="on-accent" />
    </Animated.View>
  );
}
