import { AchievementBadge } from '@/components/history/AchievementBadge';

type RankBadgeProps = { rank: number; size: number; isHighlighted: boolean };

/** A decorative hexagon with the rank inside. */
export function RankBadge({ rank, size, isHighlighted }: RankBadgeProps) {
  return <AchievementBadge type="streak" value={rank} size={size} isUnlocked={isHighlighted} />;
}
