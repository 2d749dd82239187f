import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { cn } from 'tailwind-variants';
import { Touchable } from '../primitives/Touchable';
import { TRANSITION_DURATION_MS } from '../theme/motion';
import { RowContent, getRowLabel, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<RowContentProps, 'label' | 'description' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={getRowLabel(content)}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...content}
        trailing={
          <View
            className={cn('w-[50px] rounded-full p-[3px]', isOn ? 'bg-accent-fill' : 'bg-outline')}
          >
            <Animated.View
              className="size-6 rounded-full bg-on-accent"
              style={{
                transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: TRANSITION_DURATION_MS,
              }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
