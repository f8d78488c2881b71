import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type ColorScheme, PALETTES } from './palettes';
import { FONTS } from './tokens';

export function createPaperTheme(scheme: ColorScheme, isMotionReduced: boolean): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = PALETTES[scheme];
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: undefined, letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      outline: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}
