import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';
import { useUiSettings } from './settings';

export const FONT_ASSETS = {
  Onest_500Medium,
  Onest_600SemiBold,
  Onest_700Bold,
  Onest_800ExtraBold,
};

export type FontWeight = 500 | 600 | 700 | 800;

// Android ignores fontWeight for a font loaded at run time, so each weight is its own family.
const FONT_FAMILIES: Record<FontWeight, keyof typeof FONT_ASSETS> = {
  500: 'Onest_500Medium',
  600: 'Onest_600SemiBold',
  700: 'Onest_700Bold',
  800: 'Onest_800ExtraBold',
};

export function useFontStyle(weight: FontWeight): { fontFamily?: string; fontWeight?: FontWeight } {
  const { usesSystemFont } = useUiSettings();
  return usesSystemFont ? { fontWeight: weight } : { fontFamily: FONT_FAMILIES[weight] };
}
