import {type ReactElement, type ReactNode, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

/** A shorter swipe is cancelled. */
const DELETE_THRESHOLD = 120;
/** Never reached, which leaves a swipe to the right to iOS's back gesture. */
const RIGHT_DRAG_OFFSET = 10_000;

function renderSwipeBackground(): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-1.5 bg-errorContainer px-5">
      <Icon name="trash-can-outline" color="error" />
      <AppText variant="bodyStrong" color="error">
        Delete
      </AppText>
    </View>
  );
}

interface DeletableRowProps {
  /** Identifies the content. A list reuses the row for other content, which must start closed. */
  contentId: string;
  deleteLabel: string;
  /** Shows a delete button, the alternative to the swipe. */
  isEditing: boolean;
  onDelete: () => void;
  /** The content must ignore presses while `isSwiping`, so that releasing a swipe does not open it. */
  children: (isSwiping: boolean) => ReactNode;
}

export function DeletableRow({
  contentId,
  deleteLabel,
  isEditing,
  onDelete,
  children,
}: DeletableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiping = swipedId === contentId;

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    setSwipedId(null);
  }, [contentId]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      dragOffsetFromLeftEdge={RIGHT_DRAG_OFFSET}
      overshootRight={false}
      renderRightActions={renderSwipeBackground}
      onSwipeableOpenStartDrag={() => setSwipedId(contentId)}
      onSwipeableClose={() => setSwipedId(null)}
      onSwipeableOpen={() => isSwiping && onDelete()}>
      <View className="flex-row items-center bg-surface">
        <View className="flex-1">{children(isSwiping)}</View>
        {isEditing && (
          <IconButton
            icon="trash-can-outline"
            label={deleteLabel}
            color="error"
            onPress={onDelete}
            className="-ml-2"
          />
        )}
      </View>
    </Swipeable>
  );
}
