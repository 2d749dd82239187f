import { Chip, ListGroup, OptionRow, Sheet } from '@repless/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ExerciseFilter } from '@/catalog/search';
import { LEVELS, PATTERNS, type Level } from '@/domain/exercise';

export type BrowserFilter = ExerciseFilter & { isFavouritesOnly: boolean };

type ExerciseFilterBarProps = {
  filter: BrowserFilter;
  onChange: (changes: Partial<BrowserFilter>) => void;
};

export function ExerciseFilterBar({ filter, onChange }: ExerciseFilterBarProps) {
  const { t } = useTranslation();
  const [isLevelSheetOpen, setIsLevelSheetOpen] = useState(false);
  const getLevelLabel = (level: Level | null): string =>
    level ? t(`levels.${level}`) : t('library.anyLevel');

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        <Chip
          role="button"
          label={getLevelLabel(filter.level)}
          icon={ChevronDown}
          isSelected={filter.level !== null}
          onPress={() => setIsLevelSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label={t('library.favourites')}
          icon={Star}
          isLabelHidden
          isSelected={filter.isFavouritesOnly}
          onPress={() => onChange({ isFavouritesOnly: !filter.isFavouritesOnly })}
        />
        {[null, ...PATTERNS].map(pattern => (
          <Chip
            key={pattern ?? 'all'}
            label={pattern ? t(`patterns.${pattern}`) : t('library.allPatterns')}
            isSelected={filter.pattern === pattern}
            onPress={() => onChange({ pattern })}
          />
        ))}
      </ScrollView>
      {isLevelSheetOpen && (
        <Sheet title={t('levels.title')} onClose={() => setIsLevelSheetOpen(false)}>
          <ListGroup role="radiogroup" aria-label={t('levels.title')}>
            {[null, ...LEVELS].map(level => (
              <OptionRow
                key={level ?? 'any'}
                label={getLevelLabel(level)}
                isSelected={filter.level === level}
                onPress={() => {
                  onChange({ level });
                  setIsLevelSheetOpen(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </View>
  );
}
