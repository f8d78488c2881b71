import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { PHASE_STYLES } from '../../theme/phases';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

const PHASES = Object.values(PHASE_STYLES);

export function RouteLegend({ hasUnwalkedPart }: { hasUnwalkedPart: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const entries = PHASES.map(phase => ({ name: phase.name, phases: [phase], isDimmed: false }));
  if (hasUnwalkedPart) {
    entries.push({ name: 'Not walked', phases: PHASES, isDimmed: true });
  }

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ name, phases, isDimmed }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, isDimmed && styles.dimmed]}>
            {phases.map(({ color }) => (
              <View key={color} style={[styles.swatchPart, { backgroundColor: colors[color] }]} />
            ))}
          </View>
          <Text variant="smallBody" color="textSecondary">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    padding: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    width: 18,
    height: 5,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  swatchPart: { flex: 1 },
  dimmed: { opacity: 0.35 },
}));
