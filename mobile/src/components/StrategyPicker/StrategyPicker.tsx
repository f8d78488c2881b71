import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StrategyChoice } from '../../lib/types';
import { PRESSED_OPACITY, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export const STRATEGY_OPTIONS: Record<StrategyChoice, { label: string; icon: IconName }> = {
  auto: { label: 'Auto', icon: 'shuffle-variant' },
  'out-and-back': { label: 'Out-and-back different', icon: 'swap-vertical' },
  'loop-clockwise': { label: 'Loop clockwise', icon: 'rotate-right' },
  'loop-anticlockwise': { label: 'Loop anticlockwise', icon: 'rotate-left' },
};

interface StrategyPickerProps {
  value: StrategyChoice;
  onChange: (strategy: StrategyChoice) => void;
  /** One outlined option per row, for a dialog. */
  isList?: boolean;
}

export function StrategyPicker({
  value,
  onChange,
  isList = false,
}: StrategyPickerProps): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsLargeText() || isList;
  return (
    <View role="radiogroup" aria-label="Route style" style={styles.grid}>
      {(Object.keys(STRATEGY_OPTIONS) as StrategyChoice[]).map(strategy => {
        const { label, icon } = STRATEGY_OPTIONS[strategy];
        const isSelected = strategy === value;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        return (
          <Pressable
            key={strategy}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(strategy)}
            style={({ pressed }) => [
              styles.option,
              isSingleColumn && styles.fullWidth,
              isList && styles.outlined,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <Icon name={icon} size={20} color={color} />
            <Text variant="smallLabel" color={color} style={styles.label}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  outlined: { borderColor: colors.border },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flex: 1 },
}));
