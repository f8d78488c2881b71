import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { type SettingRange, snapToRange } from '../../lib/settingRanges';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, SPACING } from '../../theme/tokens';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepButtonProps {
  icon: 'minus' | 'plus';
  accessibilityLabel: string;
  isDisabled: boolean;
  size: number;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly while held. */
function StepButton({
  icon,
  accessibilityLabel,
  isDisabled,
  size,
  onStep,
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && isDisabled) {
    // A disabled Pressable may not report the release.
    setIsHeld(false);
  }
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (isHeld) {
      repeatStep();
      const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={({ pressed }) => (pressed || isDisabled) && styles.dimmed}>
      <IconDisc icon={icon} tone={isDisabled ? 'neutral' : 'positive'} size={size} />
    </Pressable>
  );
}

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  range: SettingRange;
  onChange: (value: number) => void;
  isLarge?: boolean;
}

export function Stepper({
  label,
  value,
  valueText,
  range,
  onChange,
  isLarge = false,
}: StepperProps): ReactElement {
  const buttonSize = isLarge ? 56 : MIN_TOUCH_TARGET;
  const stepValue = (direction: 1 | -1): void =>
    onChange(snapToRange(value + direction * range.step, range));

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        accessibilityLabel={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= range.min}
        size={buttonSize}
        onStep={() => stepValue(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuenow={Math.round((value - range.min) / range.step)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event =>
          stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.value, isLarge && styles.largeValue]}>
        <Text variant={isLarge ? 'largeFigure' : 'heading'} style={styles.digits}>
          {valueText}
        </Text>
      </View>
      <StepButton
        icon="plus"
        accessibilityLabel={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= range.max}
        size={buttonSize}
        onStep={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: {
    minWidth: 76,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  largeValue: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  dimmed: { opacity: PRESSED_OPACITY },
});
