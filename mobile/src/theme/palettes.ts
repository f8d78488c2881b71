export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceVariant: '#f3f6f4',
  raisedSurface: '#ffffff',
  textPrimary: '#18211d',
  textSecondary: '#59635e',
  textCaption: '#646e68',
  border: '#e1e7e4',
  /** Separates a surface from a dark map, on which a shadow does not show. */
  overlayBorder: '#ffffff',
  inactive: '#c9d1cd',
  accent: '#0c9466',
  primary: '#0a7f57',
  onPrimary: '#ffffff',
  primaryContainer: '#dff0e7',
  onPrimaryContainer: '#0a6f4d',
  outboundRoute: '#1f66e5',
  returnRoute: '#e8690f',
  /** `returnRoute` at the contrast that `onRoute` text needs. */
  returnContainer: '#c2510a',
  onRoute: '#ffffff',
  walkedRoute: '#a3aba7',
  routeCasing: '#ffffff',
  warningContainer: '#fdf1d3',
  onWarningContainer: '#7a5200',
  error: '#b42318',
  onError: '#ffffff',
  backdrop: '#18211d73',
  white: '#ffffff',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#14171a',
  surface: '#1b2023',
  surfaceVariant: '#232a2d',
  raisedSurface: '#2c3338',
  textPrimary: '#eef1f0',
  textSecondary: '#a8b0ad',
  textCaption: '#98a19c',
  border: '#2c3338',
  overlayBorder: '#384147',
  inactive: '#444d52',
  accent: '#44c391',
  primary: '#44c391',
  onPrimary: '#0b1512',
  primaryContainer: '#163528',
  onPrimaryContainer: '#44c391',
  outboundRoute: '#6ea4ff',
  returnRoute: '#ff9a4d',
  returnContainer: '#ff9a4d',
  onRoute: '#14171a',
  walkedRoute: '#6b7470',
  routeCasing: '#14171a',
  warningContainer: '#3a2f12',
  onWarningContainer: '#f5c451',
  error: '#ff8a80',
  onError: '#14171a',
  backdrop: '#000000a6',
  white: '#ffffff',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Appends an alpha channel to a `#rrggbb` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
