import { ListGroup, OptionRow } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { LEVELS, type Level } from '@/domain/exercise';
import { ExerciseThumbnail } from '../library/ExerciseThumbnail';

/** The exercise that illustrates each level. */
export const LEVEL_EXERCISE_IDS: Record<Level, string> = {
  beginner: 'squat',
  advanced: 'side_plank',
};

type LevelOptionsProps = { level: Level; onChange: (level: Level) => void };

export function LevelOptions({ level, onChange }: LevelOptionsProps) {
  const { t } = useTranslation();
  return (
    <ListGroup role="radiogroup" aria-label={t('levels.title')}>
      {LEVELS.map(option => (
        <OptionRow
          key={option}
          label={t(`levels.${option}`)}
          description={t(`levels.${option}Description`)}
          leading={<ExerciseThumbnail exerciseId={LEVEL_EXERCISE_IDS[option]} size={72} />}
          isEmphasized
          isSelected={option === level}
          onPress={() => onChange(option)}
        />
      ))}
    </ListGroup>
  );
}
