import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `button` is for a chip that opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  /** Shows the icon alone. */
  isLabelHidden?: boolean;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  isLabelHidden,
}: ChipProps) {
  const tone = isSelected ? 'background' : 'foreground';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-[3px]"
    >
      <View
        className={cn(
          'min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2.5',
          isSelected ? 'bg-foreground' : 'bg-surface',
        )}
      >
        {!isLabelHidden && (
          <Text variant="caption" weight={600} tone={tone} className="shrink">
            {label}
          </Text>
        )}
        {icon && <Icon icon={icon} size={18} color={tone} />}
      </View>
    </Touchable>
  );
}
