import NativeSlider from '@react-native-community/slider';
import { useColor } from '../theme/colors';

const SLIDER_STYLE = { height: 44 };

type SliderProps = {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onChange: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
};

export function Slider({ label, onChange, ...rangeProps }: SliderProps) {
  const accentColor = useColor('accent');
  const trackColor = useColor('outline');
  return (
    <NativeSlider
      aria-label={label}
      aria-valuenow={rangeProps.value}
      aria-valuemin={rangeProps.minimumValue}
      aria-valuemax={rangeProps.maximumValue}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={accentColor}
      maximumTrackTintColor={trackColor}
      thumbTintColor={accentColor}
      style={SLIDER_STYLE}
      {...rangeProps}
    />
  );
}
