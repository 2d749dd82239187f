import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Sheet, Text } from '@repless/ui';
import type { LucideIcon } from 'lucide-react-native';
import Bone from 'lucide-react-native/icons/bone';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setPreference } from '@/application/preferences/preferences';
import type { Level } from '@/domain/exercise';
import { PREFERENCES, type Preference } from '@/domain/preferences';
import { useOperation } from '@/hooks/app/useOperation';
import { usePoolFilter } from '@/hooks/preferences/usePoolFilter';
import { PoolSummary } from './PoolSummary';
import { PoolSwitchRow } from './PoolSwitchRow';

const PREFERENCE_ICONS: Record<Preference, LucideIcon> = {
  excludeJumping: Footprints,
  excludeFloor: PersonStanding,
  excludeWristLoad: Hand,
  excludeKneeLoad: Bone,
};

type PreferencesSheetProps = {
  /** The level of the workout that could not start because its pool is too small. */
  blockedLevel?: Level;
  onClose: () => void;
};

export function PreferencesSheet({ blockedLevel, onClose }: PreferencesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperation();
  const { preferences, excludedIds } = usePoolFilter();
  const [refusedPreference, setRefusedPreference] = useState<Preference | null>(null);

  function changePreference(preference: Preference, isOn: boolean): void {
    runOperation(context => {
      const result = setPreference(context, preference, isOn);
      setRefusedPreference(result === 'poolTooSmall' ? preference : null);
    });
  }

  function openExcludedExercises(): void {
    onClose();
    navigation.navigate('ExcludedExercises');
  }

  return (
    <Sheet title={t('preferences.title')} onClose={onClose}>
      <PoolSummary blockedLevel={blockedLevel} />
      <ListGroup>
        {PREFERENCES.map(preference => (
          <PoolSwitchRow
            key={preference}
            icon={PREFERENCE_ICONS[preference]}
            label={t(`preferences.names.${preference}`)}
            description={t(`preferences.descriptions.${preference}`)}
            isOn={preferences.includes(preference)}
            isRefused={preference === refusedPreference}
            onChange={isOn => changePreference(preference, isOn)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={EyeOff}
          label={t('exclusions.title')}
          value={String(excludedIds.size)}
          onPress={openExcludedExercises}
        />
      </ListGroup>
      <Text variant="caption" tone="muted" className="text-center">
        {t('preferences.scope')}
      </Text>
    </Sheet>
  );
}
