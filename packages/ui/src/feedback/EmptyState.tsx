import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, error or locked state, centred in the available space. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <View className="mb-2 size-18 items-center justify-center rounded-full bg-accent-tint">
        <Icon icon={icon} size={30} color="accent-text" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-3 max-w-full gap-2">{children}</View>}
    </View>
  );
}
