import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AppDataContext';
import { formatStartTime } from '../../history/dateLabels';
import { countWalkSteps } from '../../history/statistics';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDistance, formatQuantity, formatSpokenDistance } from '../../lib/format';
import type { HistoryEntry } from '../../storage/types';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { RouteThumbnail } from './RouteThumbnail';
import { formatEndedStatus, WalkStatusBadge } from './WalkStatusBadge';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface WalkRowProps {
  entry: HistoryEntry;
  /** The value of `useToday`. */
  today: number;
  onPress: () => void;
  /** Offered to screen readers, which cannot swipe. */
  onDelete?: () => void;
}

export function WalkRow({ entry, today, onPress, onDelete }: WalkRowProps): ReactElement {
  const styles = useStyles();
  const { units } = useSettings().settings;
  const isStacked = useIsLargeText();
  const startTime = formatStartTime(entry.startedAt, today);
  const steps = formatQuantity(countWalkSteps(entry), 'step');
  const spokenDistance = formatSpokenDistance(entry.actualDistanceM, units);
  const badge = <WalkStatusBadge status={entry.status} />;

  return (
    <Pressable
      role="button"
      aria-label={`${startTime}, ${spokenDistance}, ${steps}, ${formatEndedStatus(entry.status)}`}
      accessibilityActions={onDelete && DELETE_ACTIONS}
      onAccessibilityAction={event => event.nativeEvent.actionName === 'delete' && onDelete?.()}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <RouteThumbnail thumbnail={entry.thumbnail} />
      <View style={styles.details}>
        <Text variant="heading">{startTime}</Text>
        <Text variant="caption" style={styles.caption}>
          {formatDistance(entry.actualDistanceM, units)} · {steps}
        </Text>
        {isStacked && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isStacked && badge}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  details: { flex: 1, gap: 2, marginLeft: SPACING.md, marginRight: SPACING.xs },
  caption: { letterSpacing: -0.3 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
}));
