import { memo, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { HistoryEntry } from '../../storage/types';
import { PRESSED_OPACITY, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { WalkRow } from './WalkRow';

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

  const renderDeleteAction = () => (
    <Pressable
      role="button"
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      onPress={() => onDelete(entry)}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}>
      <Icon name="trash-can-outline" color="onError" />
      <Text variant="badge" color="onError">
        Delete
      </Text>
    </Pressable>
  );

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => onSwipeChange(entry.id, true)}
        onSwipeableWillClose={() => onSwipeChange(entry.id, false)}>
        <WalkRow
          entry={entry}
          today={today}
          onPress={() => onPress(entry)}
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
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.error,
  },
  pressed: { opacity: PRESSED_OPACITY },
}));
