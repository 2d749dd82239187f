import { Icon, Text, Touchable } from '@repless/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import type { Plan } from '@/services/billing/types';

type PlanOptionProps = {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const { t } = useTranslation();
  const title = t(`paywall.plans.${plan.period}.title`);
  const price = t(`paywall.plans.${plan.period}.price`, { price: plan.displayPrice });
  const saving = savingPercent > 0 ? t('paywall.saving', { percent: savingPercent }) : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, saving, price].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onSelect}
      className={cn(
        'min-h-16 flex-row items-center gap-3 rounded-card border-2 bg-surface px-4 py-2.5',
        isSelected ? 'border-accent' : 'border-surface',
      )}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'accent-text' : 'outline'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text weight={600}>{title}</Text>
          {saving && (
            <Text variant="caption" tone="muted">
              {saving}
            </Text>
          )}
        </View>
        <Text variant="heading" className="max-w-full">
          {price}
        </Text>
      </View>
    </Touchable>
  );
}
