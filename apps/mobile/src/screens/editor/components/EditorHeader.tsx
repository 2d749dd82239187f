import { Button, Text } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type EditorHeaderProps = { title: string; onCancel: () => void; onSave: () => void };

export function EditorHeader({ title, onCancel, onSave }: EditorHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="-mx-2 flex-row items-center">
      <Button
        label={t('common.cancel')}
        variant="plain"
        size="medium"
        className="shrink px-2"
        onPress={onCancel}
      />
      <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
      <Button
        label={t('common.save')}
        variant="link"
        size="medium"
        className="shrink px-2"
        onPress={onSave}
      />
    </View>
  );
}
