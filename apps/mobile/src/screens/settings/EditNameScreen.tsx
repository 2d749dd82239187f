import { Button, NavigationHeader, Screen, Text } from '@repless/ui';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '@/application/profile/profile';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { createSchemaResolver } from '@/components/forms/schemaResolver';
import { FirstNameField, nameFormSchema } from '@/components/profile/FirstNameField';
import { useOperation } from '@/hooks/app/useOperation';
import { useProfile } from '@/hooks/profile/useProfile';
import type { RootScreenProps } from '@/types/navigation';

export function EditNameScreen({ navigation }: RootScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const { firstName } = useProfile();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(nameFormSchema),
    defaultValues: { firstName: firstName ?? '' },
    mode: 'onChange',
  });

  function saveName(): void {
    void handleSubmit(values =>
      runOperation(context => {
        updateSettings(context, values);
        setIsSaved(true);
      }),
    )();
  }

  return (
    <Screen
      header={<NavigationHeader title={t('name.title')} onBack={() => navigation.goBack()} />}
      footer={<Button label={t('common.save')} onPress={saveName} />}
    >
      <Text tone="muted">{t('name.message')}</Text>
      <FirstNameField control={control} autoFocus onSubmit={saveName} />
      <DiscardGuard hasChanges={formState.isDirty} isComplete={isSaved} />
    </Screen>
  );
}
