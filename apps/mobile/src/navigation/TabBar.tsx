import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Icon, Text, Touchable } from '@repless/ui';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParams } from '@/types/navigation';

const TABS = {
  Train: { icon: CirclePlay, labelKey: 'train.title' },
  Progress: { icon: ChartNoAxesColumn, labelKey: 'progress.title' },
  Leaderboard: { icon: Trophy, labelKey: 'tabs.leaderboard' },
  Settings: { icon: Settings2, labelKey: 'settings.title' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent-text' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            label={t(labelKey)}
            onPress={() => navigation.navigate(route.name)}
            className="flex-1 items-center gap-0.5 pt-2.5 pb-2"
          >
            <Icon icon={icon} size={24} color={tone} />
            {/* Like the system's tab bars, the labels keep their size. */}
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              weight={600}
              tone={tone}
              className="text-[11px] leading-[15px]"
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
