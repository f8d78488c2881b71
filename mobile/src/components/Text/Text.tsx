import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'textCaption' : 'textPrimary',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isRunningText = variant === 'body' || variant === 'smallBody';
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={isRunningText ? MAX_FONT_SCALE.body : MAX_FONT_SCALE.compact}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
