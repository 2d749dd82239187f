import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TOP_SPACING = 12;
const BOTTOM_SPACING = 16;

type ScreenProps = {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls and sets the page margin itself. */
  isScrollable?: boolean;
  /** The tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
};

/** The page: background, safe areas, margins and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = (hasTabBar ? 0 : insets.bottom) + BOTTOM_SPACING;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View className="flex-1" style={{ paddingTop: insets.top + TOP_SPACING }}>
        {header && <View className="gap-3 px-5 pb-3">{header}</View>}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-5"
            contentContainerStyle={{ paddingBottom: footer ? TOP_SPACING : bottomPadding }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="gap-2 px-5 pt-2" style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
