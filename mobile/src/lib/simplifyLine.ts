import simplify from 'simplify-js';
import { createRuler } from './geometry';
import type { LonLat } from './types';

/** A subset of the vertices of `line`, both ends included, that stays within `toleranceM` of it. */
export function simplifyLine(line: LonLat[], toleranceM: number): LonLat[] {
  if (line.length <= 2) {
    return line;
  }
  const [lon, lat] = line[0];
  const ruler = createRuler(line[0]);
  const metersPerLon = ruler.distance([lon, lat], [lon + 1, lat]);
  const metersPerLat = ruler.distance([lon, lat], [lon, lat + 1]);
  const points = line.map(vertex => ({
    x: vertex[0] * metersPerLon,
    y: vertex[1] * metersPerLat,
    vertex,
  }));
  return (simplify(points, toleranceM, true) as typeof points).map(point => point.vertex);
}
