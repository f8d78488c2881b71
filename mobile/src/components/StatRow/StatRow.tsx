import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

const LARGE_TEXT_COLUMN_COUNT = 2;

export interface Stat {
  value: string;
  label: string;
  isWarning?: boolean;
}

interface StatRowProps {
  stats: Stat[];
  style?: StyleProp<ViewStyle>;
}

export function StatRow({ stats, style }: StatRowProps): ReactElement {
  const styles = useStyles();
  const columnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : stats.length;
  // One percent of slack keeps pixel rounding from wrapping the last column.
  const flexBasis = `${100 / columnCount - 1}%` as const;

  return (
    <View style={[styles.row, style]}>
      {stats.map(({ value, label, isWarning }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, { flexBasis }, index % columnCount > 0 && styles.divided]}>
          <Text
            variant="figure"
            color={isWarning ? 'onWarningContainer' : 'textPrimary'}
            style={isWarning && styles.warning}>
            {value}
          </Text>
          <Text variant="caption" isCentered style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  stat: { flexGrow: 1, alignItems: 'center', gap: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  label: { letterSpacing: -0.3 },
  warning: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: SPACING.sm,
    backgroundColor: colors.warningContainer,
  },
}));
