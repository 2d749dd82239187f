import { useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { PRESS_DURATION_MS } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  /** What a screen reader announces. No control exists without one. */
  label: string;
};

/** The base of every control: a role, a label and visible press feedback. */
export function Touchable({ label, role = 'button', disabled, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{
        opacity: disabled ? DISABLED_OPACITY : enabledOpacity,
        transitionProperty: 'opacity',
        transitionDuration: PRESS_DURATION_MS,
      }}
      {...props}
    />
  );
}
