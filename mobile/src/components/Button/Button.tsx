import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Palette } from '../../theme/palettes';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';

const BUTTON_HEIGHT = 56;

interface ButtonAppearance {
  mode: 'contained' | 'outlined' | 'text';
  background?: keyof Palette;
  foreground: keyof Palette;
}

const APPEARANCES = {
  primary: { mode: 'contained', background: 'primary', foreground: 'onPrimary' },
  tonal: { mode: 'contained', background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  destructive: { mode: 'contained', background: 'error', foreground: 'onError' },
  destructiveOutline: { mode: 'outlined', foreground: 'error' },
  text: { mode: 'text', foreground: 'onPrimaryContainer' },
  warningText: { mode: 'text', foreground: 'onWarningContainer' },
} satisfies Record<string, ButtonAppearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { mode, background, foreground }: ButtonAppearance = APPEARANCES[variant];
  // Without the icon, two labels in large text still fit side by side.
  const isIconShown = !useIsLargeText();
  const isText = mode === 'text';
  const iconColor = isDisabled ? 'textSecondary' : foreground;
  const iconElement = isLoading ? (
    <Spinner color={iconColor} />
  ) : (
    icon && isIconShown && <Icon name={icon} color={iconColor} />
  );

  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      onPress={() => !isLoading && onPress()}
      disabled={isDisabled}
      icon={iconElement ? () => iconElement : undefined}
      buttonColor={background && colors[background]}
      textColor={colors[foreground]}
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      style={[styles.button, style]}
      contentStyle={[
        isText ? styles.textContent : styles.content,
        mode === 'outlined' && styles.outlinedContent,
      ]}
      labelStyle={isText ? styles.textLabel : TYPOGRAPHY.button}>
      {label}
    </PaperButton>
  );
}

/** Buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactElement {
  return (
    <View style={styles.row}>
      {children.filter(Boolean).map((child, index) => (
        <View key={index} style={styles.rowItem}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
  content: { minHeight: BUTTON_HEIGHT, marginHorizontal: -SPACING.md },
  outlinedContent: { minHeight: BUTTON_HEIGHT - 2 },
  textContent: { minHeight: MIN_TOUCH_TARGET },
  textLabel: { ...TYPOGRAPHY.heading, fontSize: 15 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowItem: { flexGrow: 1, minWidth: '48%' },
});
