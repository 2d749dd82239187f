import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../primitives/Icon';

const DELETE_THRESHOLD = 72;

type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

/**
 * Calls `onDelete` after a swipe to the left. `children` needs an opaque background and its own
 * `accessibilityActions`, because a screen reader cannot swipe.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableWillOpen={handleOpen}
      renderRightActions={() => (
        <View className="w-24 items-center justify-center bg-danger">
          <Icon icon={Trash} color="background" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
