import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, SectionHeader } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { useAchievements, type AchievementStatus } from '@/hooks/history/useAchievements';
import { AchievementGrid } from './AchievementGrid';

const PREVIEW_COUNT = 8;
const MAX_UNLOCKED_COUNT = 4;

/** Returns the latest unlocked achievements, then the locked ones that are nearest to unlocking. */
function selectPreview(
  unlocked: AchievementStatus[],
  locked: AchievementStatus[],
): AchievementStatus[] {
  const getCompletion = ({ value, threshold }: AchievementStatus): number =>
    (value + 1) / threshold;
  const unlockedCount = Math.max(MAX_UNLOCKED_COUNT, PREVIEW_COUNT - locked.length);
  const latest = [...unlocked]
    .sort((first, second) => (first.unlockedAt ?? 0) - (second.unlockedAt ?? 0))
    .slice(-unlockedCount);
  const nearest = [...locked].sort((first, second) => getCompletion(second) - getCompletion(first));
  return [...latest, ...nearest].slice(0, PREVIEW_COUNT);
}

export function AchievementsPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const achievements = useAchievements();
  const unlocked = achievements.filter(({ unlockedAt }) => unlockedAt !== undefined);
  const locked = achievements.filter(({ unlockedAt }) => unlockedAt === undefined);
  return (
    <>
      <SectionHeader
        title={t('achievements.title')}
        detail={t('achievements.count', { unlocked: unlocked.length, total: achievements.length })}
      />
      <ListGroup>
        <AchievementGrid achievements={selectPreview(unlocked, locked)} />
        <ListRow
          label={t('achievements.showAll')}
          onPress={() => navigation.navigate('Achievements')}
        />
      </ListGroup>
    </>
  );
}
