import { IconButton, Text } from '@repless/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type StepperProps = {
  label: string;
  valueText: string;
  /** An absent handler disables its button. */
  onDecrease: (() => void) | undefined;
  onIncrease: (() => void) | undefined;
};

/** A row that changes a number in steps. */
export function Stepper({ label, valueText, onDecrease, onIncrease }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2 pr-2 pl-4">
      <Text>{label}</Text>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          variant="inset"
          label={t('common.decrease', { label })}
          isDisabled={!onDecrease}
          onPress={() => onDecrease?.()}
        />
        <Text aria-live="polite" variant="heading" isTabular className="min-w-10 text-center">
          {valueText}
        </Text>
        <IconButton
          icon={Plus}
          variant="inset"
          label={t('common.increase', { label })}
          isDisabled={!onIncrease}
          onPress={() => onIncrease?.()}
        />
      </View>
    </View>
  );
}
