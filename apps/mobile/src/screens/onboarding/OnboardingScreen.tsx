import { HeroCard, Notice } from '@repless/ui';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { completeOnboarding, type OnboardingAnswers } from '@/application/profile/profile';
import { ExerciseAnimation } from '@/components/figure/ExerciseAnimation';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { FirstNameField, nameFormSchema } from '@/components/profile/FirstNameField';
import { LanguageOptions } from '@/components/profile/LanguageOptions';
import { LevelOptions } from '@/components/profile/LevelOptions';
import { DEFAULT_SETTINGS } from '@/domain/profile';
import { useLocale } from '@/hooks/app/useLocale';
import { useOperation } from '@/hooks/app/useOperation';
import { OnboardingStep } from './components/OnboardingStep';
import { RestoreBackupButton } from './components/RestoreBackupButton';

const FIGURE_HEIGHT_RATIO = 0.33;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const { language } = useLocale();
  const figureSize = Math.round(useWindowDimensions().height * FIGURE_HEIGHT_RATIO);
  const [step, setStep] = useState<'name' | 'language' | 'level'>('name');
  const [answers, setAnswers] = useState<OnboardingAnswers>({
    firstName: null,
    voiceLanguage: language,
    level: 'beginner',
  });
  const nameForm = useForm({
    resolver: createSchemaResolver(nameFormSchema),
    defaultValues: { firstName: '' },
    mode: 'onChange',
  });

  function submitName(): void {
    void nameForm.handleSubmit(({ firstName }) => {
      setAnswers({ ...answers, firstName });
      setStep('language');
    })();
  }

  switch (step) {
    case 'name':
      return (
        <OnboardingStep
          key={step}
          stepNumber={1}
          title={t('onboarding.nameTitle')}
          message={t('onboarding.nameMessage')}
          onContinue={submitName}
        >
          <FirstNameField control={nameForm.control} onSubmit={submitName} />
          <HeroCard className="grow items-center justify-center p-3">
            <ExerciseAnimation exerciseId="jumping_jack" size={figureSize} isPlaying />
          </HeroCard>
          <RestoreBackupButton />
        </OnboardingStep>
      );
    case 'language':
      return (
        <OnboardingStep
          key={step}
          stepNumber={2}
          title={t('onboarding.languageTitle')}
          message={t('onboarding.languageMessage')}
          onContinue={() => setStep('level')}
          onBack={() => setStep('name')}
        >
          <LanguageOptions
            voice={{ ...DEFAULT_SETTINGS, ...answers }}
            onChange={voiceLanguage => setAnswers({ ...answers, voiceLanguage })}
          />
        </OnboardingStep>
      );
    case 'level':
      return (
        <OnboardingStep
          key={step}
          stepNumber={3}
          title={t('onboarding.levelTitle')}
          message={t('onboarding.levelMessage')}
          continueLabel={t('onboarding.finish')}
          onContinue={() => runOperation(context => completeOnboarding(context, answers))}
          onBack={() => setStep('language')}
        >
          <LevelOptions
            level={answers.level}
            onChange={level => setAnswers({ ...answers, level })}
          />
          <Notice icon={HeartPulse} message={t('onboarding.healthNotice')} />
        </OnboardingStep>
      );
  }
}
