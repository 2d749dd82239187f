import { useState, type ComponentProps } from 'react';
import { TextInput, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text } from '../primitives/Text';
import { useColor } from '../theme/colors';
import { useFontStyle } from '../theme/fonts';

type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  hint?: string;
  error?: string;
  /** Classes of the outer container. `className` styles the input. */
  containerClassName?: string;
};

/** A labelled input with its hint or error below it. */
export function TextField({
  label,
  hint,
  error,
  containerClassName,
  className,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fontStyle = useFontStyle(700);
  const placeholderColor = useColor('muted');
  const cursorColor = useColor('accent');
  const validBorder = isFocused ? 'border-foreground' : 'border-separator';
  return (
    <View className={cn('gap-1.5', containerClassName)}>
      <View
        className={cn(
          'rounded-input border bg-surface pt-2.5',
          error ? 'border-danger' : validBorder,
        )}
      >
        <Text aria-hidden variant="overline" tone="muted" className="px-4">
          {label}
        </Text>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={placeholderColor}
          selectionColor={cursorColor}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={cn(
            'min-h-11 px-4 pt-0 pb-1.5 text-[20px] text-foreground outline-0',
            className,
          )}
          style={fontStyle}
          {...inputProps}
        />
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger" className="px-1">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" tone="muted" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
