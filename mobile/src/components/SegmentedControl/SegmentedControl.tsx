import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="badge" color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.background },
  target: { minHeight: MIN_TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.raisedSurface, boxShadow: SHADOWS.card },
  pressed: { opacity: PRESSED_OPACITY },
}));
