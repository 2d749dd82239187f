import {
  EmptyState,
  ListItemFrame,
  NavigationHeader,
  OptionRow,
  Screen,
  SearchField,
} from '@repless/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountryFlag } from '@/components/account/CountryFlag';
import { createSearchIndex, searchItems, type SearchIndex } from '@/domain/search';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useLocale } from '@/hooks/app/useLocale';
import { loadCountryNames } from '@/i18n/countries/countryNames';
import type { Language } from '@/i18n/languages';

const BOTTOM_SPACING = 16;

/** A country matches its name in `language`, its English name and its code. */
function createCountryIndex(language: Language): SearchIndex<string> {
  const names = loadCountryNames(language);
  const englishNames = loadCountryNames('en');
  return createSearchIndex(Object.keys(names), code => [names[code], englishNames[code], code]);
}

type CountryPickerProps = {
  selectedCode: string | null;
  onSelect: (countryCode: string | null) => void;
  onBack: () => void;
};

export function CountryPicker({ selectedCode, onSelect, onBack }: CountryPickerProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query).trim();
  const searchIndex = useMemo(() => createCountryIndex(language), [language]);
  const matches = useMemo(
    () => searchItems(searchIndex, appliedQuery),
    [searchIndex, appliedQuery],
  );
  const codes = appliedQuery === '' ? [...new Set([selectedCode, null, ...matches])] : matches;
  const names = loadCountryNames(language);
  useBackHandler(onBack);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationHeader title={t('leaderboardProfile.country')} onBack={onBack} />
          <SearchField
            label={t('leaderboardProfile.searchCountries')}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      <FlatList
        // A new query starts at the top.
        key={appliedQuery}
        data={codes}
        keyExtractor={String}
        initialNumToRender={14}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5"
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_SPACING }}
        renderItem={({ item: code, index }) => (
          <ListItemFrame index={index} itemCount={codes.length}>
            <OptionRow
              label={code === null ? t('leaderboardProfile.noCountry') : names[code]}
              leading={<CountryFlag countryCode={code} />}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          </ListItemFrame>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('leaderboardProfile.noResultsTitle')}
            message={t('leaderboardProfile.noResultsMessage')}
          />
        }
      />
    </Screen>
  );
}
