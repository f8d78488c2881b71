import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADII } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

/** Side of the square in whose coordinates illustrations are drawn. */
const CANVAS_SIZE = 340;
/** Streets run past the canvas, so that they fill a frame that is wider than it is high. */
const STREET_GRID = 'M65 0V340M170 0V340M275 0V340M-200 70H540M-200 170H540M-200 270H540';

export const FRAME_STYLE = {
  flexGrow: 1000,
  minHeight: 230,
  maxHeight: CANVAS_SIZE,
  overflow: 'hidden',
  borderRadius: RADII.sheet,
} as const;

interface IllustrationProps {
  /** SVG elements in canvas coordinates. */
  drawing: ReactNode;
  /** `Overlay` elements. */
  children?: ReactNode;
}

export function Illustration({ drawing, children }: IllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
          {drawing}
        </Svg>
      </View>
      <View style={styles.canvas}>{children}</View>
    </View>
  );
}

export function StreetGrid(): ReactElement {
  const { colors } = useTheme();
  return <Path d={STREET_GRID} stroke={colors.surface} strokeWidth={10} />;
}

interface OverlayProps {
  x: number;
  y: number;
  children: ReactNode;
}

/** Centres views on a point in canvas coordinates. */
export function Overlay({ x, y, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const toOffset = (position: number) => `${(position / CANVAS_SIZE - 0.5) * 100}%` as const;
  return <View style={[styles.overlay, { left: toOffset(x), top: toOffset(y) }]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  frame: { ...FRAME_STYLE, alignItems: 'center', backgroundColor: colors.primaryContainer },
  canvas: { position: 'absolute', height: '100%', aspectRatio: 1 },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
