import { HeroUINativeProvider } from 'heroui-native/provider';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UiSettingsContext, type UiSettings } from './settings';
import { MaxTextScaleContext, getMaxTextScale } from './textScale';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

type UiProviderProps = { settings: UiSettings; children: ReactNode };

export function UiProvider({ settings, children }: UiProviderProps) {
  const maxTextScale = getMaxTextScale(useWindowDimensions().width);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <UiSettingsContext value={settings}>
          <MaxTextScaleContext value={maxTextScale}>
            <HeroUINativeProvider config={HERO_UI_CONFIG}>{children}</HeroUINativeProvider>
          </MaxTextScaleContext>
        </UiSettingsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
