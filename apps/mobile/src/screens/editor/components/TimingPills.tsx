import { Text } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { TIMING_FIELDS } from '@/domain/timingInput';
import type { Timing } from '@/domain/workout/types';

const PILL_STYLES = {
  workSec: { className: 'bg-accent-tint', tone: 'accent-text' },
  restSec: { className: 'bg-background', tone: 'foreground' },
} as const;

export function TimingPills(timing: Timing) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {TIMING_FIELDS.map(field => {
        const { className, tone } = PILL_STYLES[field];
        return (
          <View
            key={field}
            className={cn(
              'max-w-full flex-row flex-wrap gap-x-1.5 rounded-full px-3 py-1.5',
              className,
            )}
          >
            <Text variant="caption" tone={tone}>
              {t(`timing.${field}`)}
            </Text>
            <Text variant="caption" tone={tone} weight={700}>
              {t('units.secondsShort', { value: timing[field] })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
