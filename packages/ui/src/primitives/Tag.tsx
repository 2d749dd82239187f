import { View } from 'react-native';
import { Text } from './Text';

type TagProps = { label: string; variant?: 'neutral' | 'accent' };

/** A static pill. */
export function Tag({ label, variant = 'neutral' }: TagProps) {
  return variant === 'accent' ? (
    <View className="rounded-full bg-accent-tint px-2.5 py-1">
      <Text variant="overline" tone="accent-text" className="tracking-[0.5px]">
        {label}
      </Text>
    </View>
  ) : (
    <View className="max-w-full rounded-full bg-surface px-3.5 py-2">
      <Text variant="caption" weight={600}>
        {label}
      </Text>
    </View>
  );
}
