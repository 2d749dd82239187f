import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { FigureFrame, FrameRenderer } from './frameRenderer';

/**
 * Renders one chunk per timer task while `isEnabled`, and appends it to a list on the UI thread.
 * Read the result only in worklets: a read on the JS thread copies every frame back.
 */
export function usePreparedFrames(
  renderer: FrameRenderer,
  isEnabled: boolean,
): SharedValue<FigureFrame[]> {
  const frames = useSharedValue<FigureFrame[]>([]);

  useEffect(() => {
    if (!isEnabled) return;
    let timeoutId = setTimeout(appendChunk);

    function appendChunk(): void {
      const chunk = renderer.renderChunk();
      frames.modify(preparedFrames => {
        'worklet';
        preparedFrames.push(...chunk);
        return preparedFrames;
      });
      if (!renderer.isComplete()) timeoutId = setTimeout(appendChunk);
    }

    return () => clearTimeout(timeoutId);
  }, [frames, isEnabled, renderer]);

  return frames;
}
