import { Button, IconButton, Screen, Text } from '@repless/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackHandler } from '@/hooks/app/useBackHandler';

const STEP_NUMBERS = [1, 2, 3];

type OnboardingStepProps = {
  stepNumber: number;
  title: string;
  message: string;
  continueLabel?: string;
  onContinue: () => void;
  onBack?: () => void;
  children: ReactNode;
};

export function OnboardingStep({
  stepNumber,
  title,
  message,
  continueLabel,
  onContinue,
  onBack,
  children,
}: OnboardingStepProps) {
  const { t } = useTranslation();
  useBackHandler(onBack);
  return (
    <Screen
      header={
        <View className="flex-row gap-1.5 pt-2">
          {STEP_NUMBERS.map(number => (
            <View
              key={number}
              className={`h-1 flex-1 rounded-full ${number <= stepNumber ? 'bg-accent' : 'bg-inset'}`}
            />
          ))}
        </View>
      }
      footer={
        <View className="flex-row items-center gap-2">
          {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
          <Button
            label={continueLabel ?? t('common.continue')}
            className="flex-1 px-3"
            onPress={onContinue}
          />
        </View>
      }
    >
      <View className="gap-1.5 pt-3 pb-1">
        <Text variant="overline" tone="accent-text">
          {t('onboarding.step', { step: stepNumber, total: STEP_NUMBERS.length })}
        </Text>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
