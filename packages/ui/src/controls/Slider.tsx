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
      // React Native accepts only integers here, so the value is given in percent.
      aria-valuenow={Math.round((100 * rangeProps.value) / rangeProps.maximumValue)}
      aria-valuemin={0}
      aria-valuemax={100}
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
