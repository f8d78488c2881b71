import type { Palette } from './palettes';

/** Pairs of a fill and the colour of the text on it. */
export const TONE_COLORS = {
  positive: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  neutral: { background: 'border', foreground: 'textSecondary' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  outbound: { background: 'outboundRoute', foreground: 'onRoute' },
  return: { background: 'returnContainer', foreground: 'onRoute' },
} satisfies Record<string, { background: keyof Palette; foreground: keyof Palette }>;

export type Tone = keyof typeof TONE_COLORS;
