import { Card, IconButton, Text } from '@repless/ui';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package's index also bundles its agenda and timeline views, with moment: 0.4 MB of bytecode.
import Calendar from 'react-native-calendars/src/calendar';
import { getLocalDate, listWeekDates, toNoonTimestamp } from '@/domain/history/localDate';
import { useLocale } from '@/hooks/app/useLocale';
import { useCountedDates } from '@/hooks/history/useHistory';
import { useToday } from '@/hooks/history/useStreak';
import { CalendarDay } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

export function ActivityCalendar() {
  const { t } = useTranslation();
  const { firstWeekday, formatMonth } = useLocale();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(toNoonTimestamp(today), monthOffset);
  const firstDate = getLocalDate(startOfMonth(month).getTime());
  const countedDates = useCountedDates(firstDate, getLocalDate(endOfMonth(month).getTime()));

  return (
    <Card className="px-2 pt-1.5 pb-3">
      <View className="flex-row items-center pl-3">
        <Text role="heading" aria-live="polite" variant="heading" className="flex-1">
          {formatMonth(month.getTime())}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          color="foreground"
          label={t('progress.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          color="foreground"
          label={t('progress.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <Calendar
        // The calendar reads `current` and today's date only when it mounts.
        key={`${firstDate}:${today}`}
        current={firstDate}
        firstDay={firstWeekday}
        hideExtraDays
        markedDates={Object.fromEntries(countedDates.map(date => [date, { marked: true }]))}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </Card>
  );
}

function WeekdayHeader() {
  const { firstWeekday, formatWeekdayInitial } = useLocale();
  const today = useToday();
  return (
    <View aria-hidden testID="calendar-weekdays" className="flex-row pb-1">
      {listWeekDates(today, firstWeekday).map(date => (
        <Text key={date} variant="caption" tone="muted" className="flex-1 text-center">
          {formatWeekdayInitial(toNoonTimestamp(date))}
        </Text>
      ))}
    </View>
  );
}
