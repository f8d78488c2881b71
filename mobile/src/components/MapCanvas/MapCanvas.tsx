import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import type { MapPadding, MapViewProps } from '../../device/map';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

interface MapCanvasProps extends Pick<
  MapViewProps,
  'camera' | 'onLongPress' | 'onPan' | 'children'
> {
  accessibilityLabel: string;
  padding?: MapPadding;
  isInteractive?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The device's map in the current theme. Screen readers treat it as one image. */
export function MapCanvas({
  accessibilityLabel,
  padding = NO_PADDING,
  isInteractive = false,
  style,
  ...props
}: MapCanvasProps): ReactElement {
  const { map } = useServices();
  const { scheme } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.canvas, style]}>
      <map.View
        {...props}
        padding={padding}
        colorScheme={scheme}
        isInteractive={isInteractive}
        isAnimated={!isMotionReduced}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
