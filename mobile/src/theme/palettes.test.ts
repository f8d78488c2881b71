import { PALETTES } from './palettes';
import { TONE_COLORS } from './tones';

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textCaption', 'onPrimaryContainer', 'error'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(foreground => SURFACES.map(background => [foreground, background])),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onRoute', 'textPrimary'],
  ['onPrimaryContainer', 'raisedSurface'],
  ['textSecondary', 'border'],
];

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const [darker, lighter] = colors.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
