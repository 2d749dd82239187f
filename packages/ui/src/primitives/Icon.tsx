import type { LucideIcon } from 'lucide-react-native';
import { useColor, type ColorToken } from '../theme/colors';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken; isFilled?: boolean };

/** A decorative icon. The control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground', isFilled }: IconProps) {
  const colorValue = useColor(color);
  return <Glyph aria-hidden size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />;
}
