import { useNavigation } from '@react-navigation/native';
import { IconButton, ScreenTitle, Text, Touchable } from '@repless/ui';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flame } from '@/components/history/Flame';
import { useLocalQuery } from '@/hooks/app/useLocalQuery';
import { useStreak } from '@/hooks/history/useStreak';
import { useProfile } from '@/hooks/profile/useProfile';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TrainHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstName } = useProfile();
  const { current } = useStreak();
  // As a query, it is read again whenever the app returns to the foreground.
  const dayPeriod = useLocalQuery(['dayPeriod'], getDayPeriod);

  return (
    <ScreenTitle
      title={t('train.title')}
      subtitle={
        firstName
          ? t(`train.greeting.${dayPeriod}Named`, { name: firstName })
          : t(`train.greeting.${dayPeriod}`)
      }
      trailing={
        <View className="flex-row gap-2">
          <Touchable
            label={t('train.streakLabel', { days: t('units.days', { count: current }) })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
            className="min-h-11 flex-row items-center gap-1 rounded-full bg-surface pr-4 pl-3"
          >
            <Flame size={20} isLit={current > 0} />
            <Text weight={700}>{current}</Text>
          </Touchable>
          <IconButton
            icon={Search}
            label={t('library.title')}
            onPress={() => navigation.navigate('Library')}
          />
        </View>
      }
    />
  );
}
