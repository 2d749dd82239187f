import { useState, type ReactElement, type RefObject } from 'react';
import { View, type FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StepActions, StepField } from '../useSteps';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

/** Each row draws a figure. The window still covers a drag across two screens. */
const VIRTUALIZATION = { initialNumToRender: 7, maxToRenderPerBatch: 4, windowSize: 7 };
const CELL_ANIMATIONS = { opacity: 1 };
const DRAG_ACTIVATION_DISTANCE = 8;
const PAGE_MARGIN = 20;
const BOTTOM_SPACING = 16;
const FOOTER_STYLE = { flexGrow: 1 };

/** Only vertical movement activates the drag, which leaves horizontal movement to the swipe. */
function createDragGesture(): PanGesture {
  const gesture = Gesture.Pan().activeOffsetY([
    -DRAG_ACTIVATION_DISTANCE,
    DRAG_ACTIVATION_DISTANCE,
  ]);
  // The list needs this builder gesture, but types it with the name that it had in version 2.
  return gesture as unknown as PanGesture;
}

type StepListProps = {
  listRef: RefObject<FlatList<StepField> | null>;
  stepActions: StepActions;
  header: ReactElement;
  footer: ReactElement;
};

export function StepList({ listRef, stepActions, header, footer }: StepListProps) {
  const { steps, moveStep, removeStep } = stepActions;
  const insets = useSafeAreaInsets();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [panGesture] = useState(createDragGesture);

  return (
    <>
      <ReorderableList
        ref={listRef}
        {...VIRTUALIZATION}
        data={steps}
        keyExtractor={step => step.id}
        renderItem={({ item, index }) => (
          <StepRow
            exerciseId={item.exerciseId}
            workSec={item.workSec}
            restSec={item.restSec}
            index={index}
            isLast={index === steps.length - 1}
            onEdit={setEditedIndex}
            onMove={moveStep}
            onRemove={removeStep}
          />
        )}
        onReorder={({ from, to }) => moveStep(from, to)}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: insets.bottom + BOTTOM_SPACING,
        }}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="grow justify-between gap-6">{footer}</View>}
        ListFooterComponentStyle={FOOTER_STYLE}
      />
      {editedIndex !== null && (
        <StepSheet
          index={editedIndex}
          stepActions={stepActions}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
