import { useTranslation } from 'react-i18next';
import { LEVEL_EXERCISE_IDS } from '@/components/profile/LevelOptions';
import { LEVELS } from '@/domain/exercise';
import { getTiming } from '@/domain/profile';
import type { GeneratedKind } from '@/domain/workout/plan';
import { useProfile } from '@/hooks/profile/useProfile';
import { WorkoutCard } from './WorkoutCard';

type GeneratedWorkoutCardsProps = { onPlay: (kind: GeneratedKind) => void };

export function GeneratedWorkoutCards({ onPlay }: GeneratedWorkoutCardsProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const minutes = profile.durationMinutes;
  const descriptionKey = minutes === 1 ? 'train.shortTiming' : 'train.timing';

  return (
    <>
      {LEVELS.map(level => {
        const { workSec, restSec } = getTiming(profile, level);
        return (
          <WorkoutCard
            key={level}
            title={t(`kinds.${level}`)}
            description={t(descriptionKey, {
              duration: t('units.minutesShort', { value: minutes }),
              work: t('units.secondsShort', { value: workSec }),
              rest: t('units.secondsShort', { value: restSec }),
            })}
            spokenDescription={t(descriptionKey, {
              duration: t('units.minutes', { count: minutes }),
              work: t('units.seconds', { count: workSec }),
              rest: t('units.seconds', { count: restSec }),
            })}
            exerciseId={LEVEL_EXERCISE_IDS[level]}
            onPlay={() => onPlay(level)}
          />
        );
      })}
      <WorkoutCard
        title={t('kinds.infinite')}
        description={`∞ · ${t('train.infiniteDescription')}`}
        spokenDescription={t('train.infiniteDescription')}
        exerciseId="bear_crawl"
        onPlay={() => onPlay('infinite')}
      />
    </>
  );
}
