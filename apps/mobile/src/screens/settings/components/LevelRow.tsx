import { ListRow, Sheet } from '@repless/ui';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelOptions } from '@/components/profile/LevelOptions';
import { useProfile, useUpdateSettings } from '@/hooks/profile/useProfile';

export function LevelRow() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Gauge}
        label={t('levels.title')}
        value={t(`levels.${profile.level}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('levels.title')} onClose={() => setIsSheetOpen(false)}>
          <LevelOptions
            level={profile.level}
            onChange={level => {
              updateSettings({ level });
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
