import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { HistoryEntry } from '../../storage/types';
import { PRESSED_OPACITY, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { WalkRow } from './WalkRow';

interface DeleteActionProps {
  progress: SharedValue<number>;
  isEnabled: boolean;
  onPress: () => void;
}

function DeleteAction({ progress, isEnabled, onPress }: DeleteActionProps): ReactElement {
  const styles = useStyles();
  // Behind a closed row, the fill would show as a fringe at the card's rounded corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden={!isEnabled} style={visibility}>
      <Pressable
        role="button"
        disabled={!isEnabled}
        onPress={onPress}
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}>
        <Icon name="trash-can-outline" color="onError" />
        <Text variant="badge" color="onError">
          Delete
        </Text>
      </Pressable>
    </Animated.View>
  );
}

interface SwipeableWalkRowProps {
  entry: HistoryEntry;
  today: number;
  isFirst: boolean;
  isLast: boolean;
  /** The list keeps at most one row swiped open. */
  isSwiped: boolean;
  onSwipeChange: (walkId: string, isSwiped: boolean) => void;
  onPress: (entry: HistoryEntry) => void;
  onDelete: (entry: HistoryEntry) => void;
}

export const SwipeableWalkRow = memo(function SwipeableWalkRowView({
  entry,
  today,
  isFirst,
  isLast,
  isSwiped,
  onSwipeChange,
  onPress,
  onDelete,
}: SwipeableWalkRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => (isSwiped ? swipeable.current?.close : undefined), [isSwiped]);

  const renderDeleteAction = (progress: SharedValue<number>) => (
    <DeleteAction progress={progress} isEnabled={isSwiped} onPress={() => onDelete(entry)} />
  );

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => onSwipeChange(entry.id, true)}
        onSwipeableWillOpen={() => onSwipeChange(entry.id, true)}
        onSwipeableClose={() => onSwipeChange(entry.id, false)}>
        <WalkRow
          entry={entry}
          today={today}
          onPress={() => !isSwiped && onPress(entry)}
          onDelete={() => onDelete(entry)}
        />
      </Swipeable>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  action: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.error,
  },
  pressed: { opacity: PRESSED_OPACITY },
}));
