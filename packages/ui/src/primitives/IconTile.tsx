import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; isDestructive?: boolean };

export function IconTile({ icon, isDestructive = false }: IconTileProps) {
  return (
    <View className="size-9 items-center justify-center rounded-tile bg-accent-tint">
      <Icon icon={icon} size={18} color={isDestructive ? 'danger' : 'accent-text'} />
    </View>
  );
}
