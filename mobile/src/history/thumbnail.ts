import type { WalkedPath } from '../coverage/trackMatching';
import { createRuler } from '../lib/geometry';
import { getBounds } from './bounds';
import { simplifyLine } from '../lib/simplifyLine';
import type { LonLat } from '../lib/types';

/** SVG path data in a square of `THUMBNAIL_EXTENT` units, north up. */
export interface Thumbnail {
  planned: string;
  outbound: string;
  inbound: string;
}

/** Thumbnails are stored: a change needs a migration. */
export const THUMBNAIL_EXTENT = 100;

const TOLERANCE_UNITS = 1.5;

export function createThumbnail(plannedLines: LonLat[][], paths: WalkedPath[]): Thumbnail {
  const points = [...plannedLines, ...paths.map(path => path.coordinates)].flat();
  const [west, south, east, north] = getBounds(points);
  const center: LonLat = [(west + east) / 2, (south + north) / 2];
  const ruler = createRuler(center);
  const widthM = ruler.distance([west, south], [east, south]);
  const heightM = ruler.distance([west, south], [west, north]);
  const metersPerUnit = Math.max(widthM, heightM, 1) / THUMBNAIL_EXTENT;
  const [unitLon, unitLat] = ruler.offset([0, 0], metersPerUnit, metersPerUnit);

  const formatPoint = ([lon, lat]: LonLat) => {
    const x = Math.round(THUMBNAIL_EXTENT / 2 + (lon - center[0]) / unitLon);
    const y = Math.round(THUMBNAIL_EXTENT / 2 - (lat - center[1]) / unitLat);
    return `${x} ${y}`;
  };
  const formatLines = (lines: LonLat[][]) =>
    lines
      .map(line => simplifyLine(line, TOLERANCE_UNITS * metersPerUnit))
      .map(line => `M${line.map(formatPoint).join('L')}`)
      .join('');
  const formatPhase = (phase: WalkedPath['phase']) =>
    formatLines(paths.filter(path => path.phase === phase).map(path => path.coordinates));

  return { planned: formatLines(plannedLines), outbound: formatPhase(1), inbound: formatPhase(2) };
}
