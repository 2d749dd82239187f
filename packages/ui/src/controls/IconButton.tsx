import type { LucideIcon } from 'lucide-react-native';
import { cn } from 'tailwind-variants';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ColorToken } from '../theme/colors';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'foreground' },
  inset: { className: 'bg-inset', color: 'foreground' },
  inverse: { className: 'bg-foreground', color: 'background' },
  accent: { className: 'bg-accent-fill', color: 'on-accent' },
  plain: { className: '', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isLarge?: boolean;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].color,
  isLarge,
  isFilled,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'items-center justify-center rounded-full',
        isLarge ? 'size-16' : 'size-11',
        VARIANTS[variant].className,
      )}
    >
      <Icon icon={icon} size={isLarge ? 22 : 20} color={color} isFilled={isFilled} />
    </Touchable>
  );
}
