import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { RowContent, getRowLabel, type RowContentProps } from './RowContent';

type OptionRowProps = RowContentProps & {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
};

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled,
  ...content
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={getRowLabel(content)}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <RowContent
        isEmphasized={isSelected}
        {...content}
        trailing={
          <>
            {content.trailing}
            {isSelected && <Icon icon={CircleCheck} size={22} color="accent-text" />}
            {!isSelected && role === 'checkbox' && <Icon icon={Circle} size={22} color="outline" />}
          </>
        }
      />
    </Touchable>
  );
}
