import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Notice, SectionHeader } from '@repless/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startCustomWorkout } from '@/application/pro/customWorkouts';
import { ProTag } from '@/components/pro/ProTag';
import { useCustomWorkouts } from '@/hooks/pro/useCustomWorkouts';
import { useProOperation } from '@/hooks/pro/useProOperation';
import { useProfile } from '@/hooks/profile/useProfile';
import { CustomWorkoutRow } from './CustomWorkoutRow';

const PAGE_SIZE = 10;

export function MyWorkouts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runProOperation = useProOperation();
  const { isPro } = useProfile();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { workouts, totalCount } = useCustomWorkouts(limit);

  function openEditor(params?: { workoutId: string }): void {
    runProOperation(() => navigation.navigate('WorkoutEditor', params));
  }

  if (!isPro && totalCount === 0) {
    return (
      <ListGroup>
        <ListRow
          icon={ListOrdered}
          label={t('myWorkouts.title')}
          accessibilityLabel={`${t('myWorkouts.title')}, ${t('common.pro')}`}
          trailing={<ProTag />}
          onPress={() => openEditor()}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionHeader title={t('myWorkouts.title')} />
      {!isPro && <Notice icon={Lock} message={t('myWorkouts.lapsed')} />}
      <ListGroup>
        {workouts.map(workout => (
          <CustomWorkoutRow
            key={workout.id}
            workout={workout}
            isLocked={!isPro}
            onEdit={() => openEditor({ workoutId: workout.id })}
            onPlay={() => runProOperation(context => startCustomWorkout(context, workout.id))}
          />
        ))}
        {totalCount > limit && (
          <ListRow
            icon={ChevronDown}
            label={t('progress.showMore')}
            hasChevron={false}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
        <ListRow
          icon={isPro ? Plus : Lock}
          label={t('myWorkouts.create')}
          description={totalCount === 0 ? t('myWorkouts.empty') : undefined}
          onPress={() => openEditor()}
        />
      </ListGroup>
    </>
  );
}
