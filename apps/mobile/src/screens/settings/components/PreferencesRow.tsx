import { ListRow } from '@repless/ui';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreferencesSheet } from '@/components/preferences/PreferencesSheet';
import { useProfile } from '@/hooks/profile/useProfile';

export function PreferencesRow() {
  const { t } = useTranslation();
  const activeCount = useProfile().preferences.length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SlidersHorizontal}
        label={t('preferences.title')}
        value={
          activeCount > 0 ? t('preferences.activeCount', { active: activeCount }) : t('common.off')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PreferencesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
