import { useWindowDimensions } from 'react-native';
import { getMaxTextScale } from '../theme/textScale';

const SHORT_WINDOW_HEIGHT = 700;

/** Below this width, a row has no room for an icon or a thumbnail beside its text. */
const MIN_WIDTH_FOR_ROW_IMAGE = 260;

/** Whether the window is at least `minWidth` wide, in points that grow with the text size. */
export function useFitsWidth(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, getMaxTextScale(width)) >= minWidth;
}

export function useFitsRowImage(): boolean {
  return useFitsWidth(MIN_WIDTH_FOR_ROW_IMAGE);
}

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
