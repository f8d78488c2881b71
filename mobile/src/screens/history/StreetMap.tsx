import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { MapCanvas } from '../../components/MapCanvas';
import { useSettings } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import type { MapCamera } from '../../device/map';
import { getFocusCorners } from '../../history/bounds';
import { createHomeCamera } from '../../hooks/useHomePoint';
import type { LonLat } from '../../lib/types';
import { useTheme } from '../../theme/useTheme';

interface StreetMapProps extends Omit<
  ComponentProps<typeof MapCanvas>,
  'camera' | 'accessibilityLabel'
> {
  lines: LonLat[][];
  lineWidth: number;
  /** Leaves the camera where the walker has moved it. */
  isPanned?: boolean;
}

export function StreetMap({
  lines,
  lineWidth,
  isPanned = false,
  children,
  ...props
}: StreetMapProps): ReactElement {
  const { map } = useServices();
  const { colors } = useTheme();
  const { homeLon, homeLat } = useSettings().settings;
  const camera = useMemo((): MapCamera => {
    const home: LonLat = [homeLon, homeLat];
    return lines.length > 0
      ? { kind: 'fit', coordinates: getFocusCorners(lines, home) }
      : createHomeCamera(home);
  }, [lines, homeLon, homeLat]);
  const lineElements = useMemo(
    () =>
      lines.map((line, index) => (
        <map.Line key={index} coordinates={line} color={colors.accent} width={lineWidth} />
      )),
    [map, lines, colors, lineWidth],
  );

  return (
    <MapCanvas
      {...props}
      accessibilityLabel="Map of every street you have walked"
      camera={isPanned ? null : camera}>
      {lineElements}
      {children}
    </MapCanvas>
  );
}
