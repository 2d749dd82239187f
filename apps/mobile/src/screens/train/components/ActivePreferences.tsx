import { useNavigation } from '@react-navigation/native';
import { Chip } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PreferencesSheet } from '@/components/preferences/PreferencesSheet';
import { usePoolFilter } from '@/hooks/preferences/usePoolFilter';

export function ActivePreferences() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, excludedIds } = usePoolFilter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {(preferences.length > 0 || excludedIds.size > 0) && (
        <View className="-my-1 flex-row flex-wrap gap-x-1.5">
          {preferences.map(preference => (
            <Chip
              key={preference}
              role="button"
              label={t(`preferences.names.${preference}`)}
              isSelected={false}
              onPress={() => setIsSheetOpen(true)}
            />
          ))}
          {excludedIds.size > 0 && (
            <Chip
              role="button"
              label={t('exclusions.count', { count: excludedIds.size })}
              isSelected={false}
              onPress={() => navigation.navigate('ExcludedExercises')}
            />
          )}
        </View>
      )}
      {isSheetOpen && <PreferencesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
