import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFitsRowImage } from '../layout/useWindowSize';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';

export type RowContentProps = {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces the icon tile, such as with a thumbnail. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isEmphasized?: boolean;
};

export function getRowLabel({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(Boolean).join(', ');
}

/** The layout of every row. The value wraps below the label when both do not fit one line. */
export function RowContent({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  isEmphasized,
}: RowContentProps) {
  const fitsImage = useFitsRowImage();
  const image = icon ? <IconTile icon={icon} isDestructive={isDestructive} /> : leading;
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {fitsImage && image}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            tone={isDestructive ? 'danger' : 'foreground'}
            weight={isEmphasized ? 700 : 500}
            className="max-w-full"
          >
            {label}
          </Text>
          {value !== undefined && (
            <Text tone="muted" className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
