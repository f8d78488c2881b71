import { memo } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { LonLat } from '../../lib/types';
import { applyOpacity, type Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

const CASING_WIDTH = 2;
const DIMMED_OPACITY = 0.35;

interface RouteLineProps {
  coordinates: LonLat[];
  color: keyof Palette;
  width?: number;
  isDimmed?: boolean;
}

export const RouteLine = memo(function RouteLineLayers({
  coordinates,
  color,
  width = 5,
  isDimmed = false,
}: RouteLineProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  if (isDimmed) {
    const dimmedColor = applyOpacity(colors[color], DIMMED_OPACITY);
    return <map.Line coordinates={coordinates} color={dimmedColor} width={width} />;
  }
  return (
    <>
      <map.Line
        coordinates={coordinates}
        color={colors.routeCasing}
        width={width + 2 * CASING_WIDTH}
      />
      <map.Line coordinates={coordinates} color={colors[color]} width={width} />
    </>
  );
});
