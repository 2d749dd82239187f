import { Modal, ScrollView, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { Button } from '../controls/Button';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { useThemeName } from '../theme/colors';
import { useUiSettings } from '../theme/settings';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** A modal question that is open while it is mounted. Android's back button cancels it. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { labels } = useUiSettings();
  const themeName = useThemeName();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScopedTheme theme={themeName}>
        <ScrollView
          className="bg-backdrop"
          contentContainerClassName="grow items-center justify-center px-5 py-14"
        >
          <Card className="w-full max-w-[400px] gap-2 rounded-hero p-5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
            {error !== undefined && (
              <Text role="alert" tone="danger">
                {error}
              </Text>
            )}
            <View className="mt-3 gap-2">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              <Button label={cancelLabel ?? labels.cancel} variant="secondary" onPress={onCancel} />
            </View>
          </Card>
        </ScrollView>
      </ScopedTheme>
    </Modal>
  );
}
