import { HeroUINativeProvider } from 'heroui-native/provider';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UiSettingsContext, type UiSettings } from './settings';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

type UiProviderProps = { settings: UiSettings; children: ReactNode };

export function UiProvider({ settings, children }: UiProviderProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <UiSettingsContext value={settings}>
          <HeroUINativeProvider config={HERO_UI_CONFIG}>{children}</HeroUINativeProvider>
        </UiSettingsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
