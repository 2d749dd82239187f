import { Button, DarkScope, Text } from '@repless/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useExerciseTexts } from '@/hooks/exercises/useExerciseTexts';

type UndoBarProps = { exerciseId: string; onUndo: () => void };

/** Belongs to the editor, unlike a toast, so that it cannot outlive the form that it changes. */
export function UndoBar({ exerciseId, onUndo }: UndoBarProps) {
  const { t } = useTranslation();
  const message = t('editor.removed', { name: useExerciseTexts()[exerciseId].name });
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View className="flex-row items-center gap-2 rounded-input bg-inverse py-1 pr-2 pl-4">
      <DarkScope>
        <Text className="flex-1 py-2">{message}</Text>
        <Button label={t('editor.undo')} variant="link" size="small" onPress={onUndo} />
      </DarkScope>
    </View>
  );
}
