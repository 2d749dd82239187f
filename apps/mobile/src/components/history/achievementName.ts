import type { TFunction } from 'i18next';
import type { Achievement } from '@/domain/history/achievements';

export function getAchievementName(t: TFunction, { type, threshold }: Achievement): string {
  if (type === 'sessions' && threshold === 1) return t('achievements.firstSession');
  return t(`achievements.names.${type}`, { count: threshold });
}
