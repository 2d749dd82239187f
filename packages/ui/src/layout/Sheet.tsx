import { BottomSheet } from 'heroui-native/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ScopedTheme } from 'uniwind';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { useColor, useThemeName } from '../theme/colors';
import { useUiSettings } from '../theme/settings';

const MAX_CONTENT_HEIGHT_RATIO = 0.72;
const CORNER_RADIUS = 28;
const GESTURE_ROOT_STYLE = { flexGrow: 1 };

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** A native bottom sheet that is open while it is mounted. Its content scrolls when too tall. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { labels } = useUiSettings();
  const { height } = useWindowDimensions();
  const themeName = useThemeName();
  const backgroundColor = useColor('background');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <BottomSheet
      initialDetentIndex={0}
      onDidDismiss={onClose}
      backgroundColor={backgroundColor}
      cornerRadius={CORNER_RADIUS}
      scrollableRef={scrollRef}
    >
      <ScopedTheme theme={themeName}>
        <GestureHandlerRootView style={GESTURE_ROOT_STYLE}>
          <View className="flex-row items-center gap-3 px-5 pt-6 pb-3">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={labels.close} onPress={onClose} />
          </View>
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight: height * MAX_CONTENT_HEIGHT_RATIO }}
            contentContainerClassName="gap-3 px-5 pb-5"
          >
            {children}
          </ScrollView>
        </GestureHandlerRootView>
      </ScopedTheme>
    </BottomSheet>
  );
}
