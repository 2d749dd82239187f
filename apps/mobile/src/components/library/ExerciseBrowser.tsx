import { Button, EmptyState, ListItemFrame, SearchField, Text } from '@repless/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EXERCISES } from '@/catalog';
import { searchExercises } from '@/catalog/search';
import type { Exercise } from '@/domain/exercise';
import { useLocale } from '@/hooks/app/useLocale';
import { useFavouriteIds } from '@/hooks/exercises/useFavouriteIds';
import { ExerciseFilterBar, type BrowserFilter } from './ExerciseFilterBar';

const EMPTY_FILTER: BrowserFilter = {
  query: '',
  pattern: null,
  level: null,
  isFavouritesOnly: false,
};

/** Each row draws a figure, so the list renders only one screen beyond the visible rows. */
const VIRTUALIZATION = { initialNumToRender: 8, maxToRenderPerBatch: 4, windowSize: 3 };
const BOTTOM_SPACING = 16;

type ExerciseBrowserProps = { renderRow: (exercise: Exercise) => ReactElement };

/** The catalog with its search field and filters. Use it in a `Screen` that does not scroll. */
export function ExerciseBrowser({ renderRow }: ExerciseBrowserProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const insets = useSafeAreaInsets();
  const favouriteIds = useFavouriteIds();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const exercises = useMemo(
    () =>
      searchExercises(language, appliedFilter).filter(
        ({ id }) => !appliedFilter.isFavouritesOnly || favouriteIds.has(id),
      ),
    [language, appliedFilter, favouriteIds],
  );
  const hasNoFavourites = filter.isFavouritesOnly && favouriteIds.size === 0;

  return (
    <View className="flex-1 gap-2">
      <View className="px-5">
        <SearchField
          label={t('library.search', { count: EXERCISES.length })}
          value={filter.query}
          onChangeText={query => setFilter({ ...filter, query })}
        />
      </View>
      <ExerciseFilterBar
        filter={filter}
        onChange={changes => setFilter({ ...filter, ...changes })}
      />
      <FlatList
        // A new filter starts at the top.
        key={JSON.stringify(appliedFilter)}
        {...VIRTUALIZATION}
        data={exercises}
        keyExtractor={exercise => exercise.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5"
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_SPACING }}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} itemCount={exercises.length}>
            {renderRow(item)}
          </ListItemFrame>
        )}
        ListHeaderComponent={
          <Text aria-live="polite" variant="overline" tone="muted" className="pb-2">
            {t('units.exercises', { count: exercises.length })}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('library.noResultsTitle')}
            message={
              hasNoFavourites ? t('library.noFavouritesMessage') : t('library.noResultsMessage')
            }
          >
            <Button label={t('library.clearFilters')} onPress={() => setFilter(EMPTY_FILTER)} />
          </EmptyState>
        }
      />
    </View>
  );
}
