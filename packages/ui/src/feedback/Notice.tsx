import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type NoticeProps = { icon: LucideIcon; message: string; isError?: boolean };

/** An inline message that stays on the screen. */
export function Notice({ icon, message, isError = false }: NoticeProps) {
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-input bg-inset px-4 py-3"
    >
      <View>
        <Icon icon={icon} size={18} color={isError ? 'danger' : 'muted'} />
      </View>
      <Text variant="caption" className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}
