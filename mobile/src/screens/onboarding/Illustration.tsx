import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

/** Side of the square in whose coordinates illustrations are drawn. */
const CANVAS_SIZE = 340;
/** Streets run past the canvas, so that they fill a frame that is wider than it is high. */
const STREET_GRID = 'M65 0V340M170 0V340M275 0V340M-200 70H540M-200 170H540M-200 270H540';

/** The frame takes the height that the page's text leaves, within limits. */
export function useFrameStyle(): ViewStyle {
  return {
    flexGrow: 1,
    minHeight: useIsLargeText() ? 150 : 230,
    maxHeight: CANVAS_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
  };
}

interface IllustrationProps {
  /** SVG elements in canvas coordinates. */
  drawing: ReactNode;
  /** `Overlay` elements. */
  children?: ReactNode;
}

export function Illustration({ drawing, children }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const frameStyle = useFrameStyle();
  const [scale, setScale] = useState(1);
  return (
    <View
      aria-hidden
      style={[frameStyle, styles.frame]}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width, layout.height) / CANVAS_SIZE)
      }>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
          {drawing}
        </Svg>
      </View>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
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
  const offset = { left: x - CANVAS_SIZE / 2, top: y - CANVAS_SIZE / 2 };
  return <View style={[styles.overlay, offset]}>{children}</View>;
}

/** An `Overlay` for decorative text, which in large sizes would cover the drawing. */
export function LabelOverlay(props: OverlayProps): ReactElement | null {
  return useIsLargeText() ? null : <Overlay {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  canvas: { position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
