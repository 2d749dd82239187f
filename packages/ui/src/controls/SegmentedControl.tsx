import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const MAX_TEXT_SCALE = 1.5;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-inset p-[3px]">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-11 flex-1 items-center justify-center rounded-full',
              isSelected && 'bg-foreground',
            )}
          >
            <Text
              weight={600}
              tone={isSelected ? 'background' : 'muted'}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
