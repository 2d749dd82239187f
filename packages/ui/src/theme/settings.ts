import { createContext, use } from 'react';

export type UiSettings = {
  /** Translated labels of the controls that the design system adds itself. */
  labels: Record<'back' | 'cancel' | 'clear' | 'close', string>;
  /** True for languages whose script Onest does not cover. */
  usesSystemFont: boolean;
};

export const UiSettingsContext = createContext<UiSettings | null>(null);

export function useUiSettings(): UiSettings {
  const settings = use(UiSettingsContext);
  if (!settings) throw new Error('useUiSettings requires a UiProvider ancestor');
  return settings;
}
