import { Button, EmptyState, ListItemFrame, NavigationHeader, Screen, Text } from '@repless/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchExercises } from '@/catalog/search';
import { useLocale } from '@/hooks/app/useLocale';
import { usePoolFilter } from '@/hooks/preferences/usePoolFilter';
import type { RootScreenProps } from '@/types/navigation';
import { ExcludedExerciseRow } from './components/ExcludedExerciseRow';

const BOTTOM_SPACING = 16;
/** Each row draws a figure, so the list renders only one screen beyond the visible rows. */
const LIST_WINDOW_SIZE = 3;

export function ExcludedExercisesScreen({ navigation }: RootScreenProps<'ExcludedExercises'>) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const insets = useSafeAreaInsets();
  const { excludedIds } = usePoolFilter();
  const exercises = searchExercises(language, { query: '', pattern: null, level: null }).filter(
    ({ id }) => excludedIds.has(id),
  );
  const header = (
    <NavigationHeader title={t('exclusions.title')} onBack={() => navigation.goBack()} />
  );

  if (exercises.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={EyeOff}
          title={t('exclusions.emptyTitle')}
          message={t('exclusions.emptyMessage')}
        >
          <Button label={t('library.title')} onPress={() => navigation.navigate('Library')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={exercises}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={exercise => exercise.id}
        contentContainerClassName="px-5"
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_SPACING }}
        ListHeaderComponent={
          <Text tone="muted" className="pb-3">
            {t('exclusions.message')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} itemCount={exercises.length}>
            <ExcludedExerciseRow exercise={item} />
          </ListItemFrame>
        )}
      />
    </Screen>
  );
}
