import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Screen } from '@repless/ui';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startGeneratedWorkout } from '@/application/workout/startWorkout';
import { EXERCISES } from '@/catalog';
import { PreferencesSheet } from '@/components/preferences/PreferencesSheet';
import type { Level } from '@/domain/exercise';
import { getWorkoutLevel, type GeneratedKind } from '@/domain/workout/plan';
import { useOperation } from '@/hooks/app/useOperation';
import { useProfile } from '@/hooks/profile/useProfile';
import { ActivePreferences } from './components/ActivePreferences';
import { DurationPicker } from './components/DurationPicker';
import { GeneratedWorkoutCards } from './components/GeneratedWorkoutCards';
import { MyWorkouts } from './components/MyWorkouts';
import { QuickStartCard } from './components/QuickStartCard';
import { TrainHeader } from './components/TrainHeader';

export function TrainScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperation();
  const { level } = useProfile();
  const [preferencesSheet, setPreferencesSheet] = useState<{ blockedLevel?: Level } | null>(null);

  function playWorkout(kind: GeneratedKind): void {
    runOperation(async context => {
      const result = await startGeneratedWorkout(context, kind);
      if (result === 'poolTooSmall')
        setPreferencesSheet({ blockedLevel: getWorkoutLevel(kind, level) });
    });
  }

  return (
    <Screen hasTabBar>
      <TrainHeader />
      <QuickStartCard onPlay={() => playWorkout('quick')} />
      <DurationPicker onOpenPreferences={() => setPreferencesSheet({})} />
      <ActivePreferences />
      <GeneratedWorkoutCards onPlay={playWorkout} />
      <ListGroup>
        <ListRow
          icon={BookOpen}
          label={t('library.title')}
          description={t('units.exercises', { count: EXERCISES.length })}
          onPress={() => navigation.navigate('Library')}
        />
      </ListGroup>
      <MyWorkouts />
      {preferencesSheet && (
        <PreferencesSheet {...preferencesSheet} onClose={() => setPreferencesSheet(null)} />
      )}
    </Screen>
  );
}
