import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { useUiSettings } from '../theme/settings';
import { useFitsWidth } from './useWindowSize';

const MIN_WIDTH_FOR_LARGE_TITLE = 350;

type ScreenTitleProps = { title: string; subtitle?: string; trailing?: ReactNode };

/** The large title of a tab. */
export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps) {
  const fitsLargeTitle = useFitsWidth(MIN_WIDTH_FOR_LARGE_TITLE);
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          role="heading"
          variant={fitsLargeTitle ? 'screenTitle' : 'headline'}
          className="max-w-full"
        >
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

type NavigationHeaderProps = { title?: string; onBack: () => void; trailing?: ReactNode };

/** The header of a pushed screen. */
export function NavigationHeader({ title, onBack, trailing }: NavigationHeaderProps) {
  const { labels } = useUiSettings();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon={ChevronLeft} label={labels.back} onPress={onBack} />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="title">
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

type SectionHeaderProps = { title: string; detail?: string };

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="overline" tone="muted" className="max-w-full">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}
