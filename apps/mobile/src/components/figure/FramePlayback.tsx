import { useCallback, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { FigureFrame } from './frameRenderer';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type ShapeSlotProps = { frame: SharedValue<FigureFrame>; index: number };

/** Takes both the path and the fill of shape `index`, so depth sorting never reorders components. */
function ShapeSlot({ frame, index }: ShapeSlotProps) {
  const animatedProps = useAnimatedProps(() => {
    const { path, fill } = frame.get()[index];
    return { d: path, color: fill };
  });
  // react-native-svg applies an animated `color` on every platform, but ignores `fill` in browsers.
  return <AnimatedPath fill="currentColor" animatedProps={animatedProps} />;
}

type FramePlaybackProps = {
  /** Shown until `frames` holds `frameCount` frames. */
  firstFrame: FigureFrame;
  frames: SharedValue<FigureFrame[]>;
  frameCount: number;
  durationMs: number;
  isPlaying: boolean;
};

/** Loops `frames` on the UI thread. */
export function FramePlayback({
  firstFrame,
  frames,
  frameCount,
  durationMs,
  isPlaying,
}: FramePlaybackProps) {
  const currentFrame = useSharedValue(firstFrame);
  const positionMs = useSharedValue(0);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (frames.get().length < frameCount) return;
      positionMs.set((positionMs.get() + (timeSincePreviousFrame ?? 0)) % durationMs);
      currentFrame.set(frames.get()[Math.floor((positionMs.get() / durationMs) * frameCount)]);
    },
    [currentFrame, durationMs, frameCount, frames, positionMs],
  );
  const clock = useFrameCallback(advanceFrame, false);
  useEffect(() => clock.setActive(isPlaying), [clock, isPlaying]);

  return firstFrame.map((_, index) => <ShapeSlot key={index} frame={currentFrame} index={index} />);
}
