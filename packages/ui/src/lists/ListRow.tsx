import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFitsRowImage } from '../layout/useWindowSize';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { RowContent, getRowLabel, type RowContentProps } from './RowContent';

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  /** Replaces the visible text for screen readers, such as to spell out units. */
  accessibilityLabel?: string;
  /** False for a row that acts at once instead of opening a screen or a picker. */
  hasChevron?: boolean;
};

export function ListRow({
  onPress,
  accessibilityLabel,
  hasChevron = true,
  ...content
}: ListRowProps) {
  const fitsChevron = useFitsRowImage();
  if (!onPress) return <RowContent {...content} />;
  return (
    <Touchable label={accessibilityLabel ?? getRowLabel(content)} onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={
          <>
            {content.trailing}
            {hasChevron && fitsChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
          </>
        }
      />
    </Touchable>
  );
}
