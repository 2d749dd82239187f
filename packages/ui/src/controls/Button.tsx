import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from '../primitives/Icon';
import { Text, type TextTone } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useColor } from '../theme/colors';

const VARIANTS = {
  primary: { className: 'bg-accent-fill', tone: 'on-accent' },
  rest: { className: 'bg-rest', tone: 'background' },
  secondary: { className: 'bg-inset', tone: 'foreground' },
  destructive: { className: 'bg-danger', tone: 'background' },
  plain: { className: '', tone: 'foreground' },
  link: { className: '', tone: 'accent-text' },
  destructiveLink: { className: '', tone: 'danger' },
} satisfies Record<string, { className: string; tone: TextTone }>;

const SIZES = {
  large: { className: 'min-h-14 px-6', textVariant: 'heading', iconSize: 20 },
  medium: { className: 'min-h-11 px-5', textVariant: 'body', iconSize: 18 },
  small: { className: 'min-h-11 min-w-11 px-2', textVariant: 'caption', iconSize: 16 },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the visible text lacks context. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Shows the icon alone. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  isLabelHidden,
  isDisabled,
  isBusy,
  className,
}: ButtonProps) {
  const { tone } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];
  const spinnerColor = useColor(tone);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        VARIANTS[variant].className,
        SIZES[size].className,
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isBusy && <Icon icon={icon} size={iconSize} color={tone} isFilled={isIconFilled} />}
      {!isLabelHidden && (
        <Text variant={textVariant} tone={tone} weight={700} className="shrink text-center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
