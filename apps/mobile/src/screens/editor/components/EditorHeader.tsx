import { Button, IconButton, Text, useFitsWidth } from '@repless/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MIN_WIDTH_FOR_TITLE = 300;

type EditorHeaderProps = { title: string; onCancel: () => void; onSave: () => void };

export function EditorHeader({ title, onCancel, onSave }: EditorHeaderProps) {
  const { t } = useTranslation();
  const fitsTitle = useFitsWidth(MIN_WIDTH_FOR_TITLE);
  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} />
      {fitsTitle && (
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      )}
      <Button label={t('common.save')} size="medium" className="shrink px-4" onPress={onSave} />
    </View>
  );
}
