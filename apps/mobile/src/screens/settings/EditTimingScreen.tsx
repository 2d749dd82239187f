import {
  Button,
  ListGroup,
  ListRow,
  NavigationHeader,
  Screen,
  SectionHeader,
  Text,
} from '@repless/ui';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setDefaultTiming } from '@/application/pro/defaultTiming';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { TimingFields, useTimingForm } from '@/components/pro/TimingFields';
import { LEVELS } from '@/domain/exercise';
import { getTiming } from '@/domain/profile';
import { DEFAULT_TIMING } from '@/domain/workout/timing';
import type { Timing } from '@/domain/workout/types';
import { useProOperation } from '@/hooks/pro/useProOperation';
import { useProfile } from '@/hooks/profile/useProfile';
import type { RootScreenProps } from '@/types/navigation';

export function EditTimingScreen({ navigation }: RootScreenProps<'EditTiming'>) {
  const { t } = useTranslation();
  const runProOperation = useProOperation();
  const profile = useProfile();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useTimingForm(getTiming(profile, profile.level));
  const hasOverride = profile.defaultWorkSec !== null || profile.defaultRestSec !== null;

  function saveTiming(timing: Timing | null): void {
    runProOperation(context => {
      setDefaultTiming(context, timing);
      setIsSaved(true);
    });
  }

  function submitForm(): void {
    void handleSubmit(saveTiming)();
  }

  return (
    <Screen
      header={<NavigationHeader title={t('timing.title')} onBack={() => navigation.goBack()} />}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Text tone="muted">{t('timing.message')}</Text>
      <TimingFields control={control} onSubmit={submitForm} />
      <SectionHeader title={t('timing.standard')} />
      <ListGroup>
        {LEVELS.map(level => (
          <ListRow
            key={level}
            label={t(`levels.${level}`)}
            description={t('timing.summary', {
              work: t('units.seconds', { count: DEFAULT_TIMING[level].workSec }),
              rest: t('units.seconds', { count: DEFAULT_TIMING[level].restSec }),
            })}
          />
        ))}
        {hasOverride && (
          <ListRow
            icon={RotateCcw}
            label={t('timing.reset')}
            hasChevron={false}
            onPress={() => saveTiming(null)}
          />
        )}
      </ListGroup>
      <DiscardGuard hasChanges={formState.isDirty} isComplete={isSaved} />
    </Screen>
  );
}
