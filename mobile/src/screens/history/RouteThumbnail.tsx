import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { type Thumbnail, THUMBNAIL_EXTENT } from '../../history/thumbnail';
import { RADII } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

const SIZE = 54;
const MARGIN_UNITS = 18;
const STROKE_WIDTH_UNITS = 6;
const VIEW_EXTENT = THUMBNAIL_EXTENT + 2 * MARGIN_UNITS;
const VIEW_BOX = `${-MARGIN_UNITS} ${-MARGIN_UNITS} ${VIEW_EXTENT} ${VIEW_EXTENT}`;

export function RouteThumbnail({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <G
          fill="none"
          strokeWidth={STROKE_WIDTH_UNITS}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d={thumbnail.planned}
            stroke={colors.inactive}
            strokeWidth={STROKE_WIDTH_UNITS * 0.7}
          />
          <Path d={thumbnail.inbound} stroke={colors.returnRoute} />
          <Path d={thumbnail.outbound} stroke={colors.outboundRoute} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { borderRadius: RADII.sm, backgroundColor: colors.surfaceVariant },
}));
