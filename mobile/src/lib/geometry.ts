import CheapRuler from 'cheap-ruler';
import type { LonLat } from './types';

/** A flat-earth ruler in metres, accurate to 0.1% within a walk's reach of `origin`. */
export function createRuler(origin: LonLat): CheapRuler {
  return new CheapRuler(origin[1], 'meters');
}

export function measureDistanceM(from: LonLat, to: LonLat): number {
  return createRuler(from).distance(from, to);
}

export function toLonLat({ lon, lat }: { lon: number; lat: number }): LonLat {
  return [lon, lat];
}

export function getHomePoint({ homeLon, homeLat }: { homeLon: number; homeLat: number }): LonLat {
  return [homeLon, homeLat];
}

export function getDestination(walk: { destLon: number; destLat: number }): LonLat {
  return [walk.destLon, walk.destLat];
}

/** The midpoints of the equal parts, each at most `maxSpacingM` long, into which `line` divides. */
export function resampleLine(line: LonLat[], maxSpacingM: number): LonLat[] {
  if (line.length < 2) {
    return [];
  }
  const ruler = createRuler(line[0]);
  const lengthM = ruler.lineDistance(line);
  const spacingM = lengthM / Math.ceil(lengthM / maxSpacingM);
  const samples: LonLat[] = [];
  let offsetM = spacingM / 2;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const segmentM = ruler.distance(from, to);
    for (; offsetM < segmentM; offsetM += spacingM) {
      const fraction = offsetM / segmentM;
      samples.push([
        from[0] + (to[0] - from[0]) * fraction,
        from[1] + (to[1] - from[1]) * fraction,
      ]);
    }
    offsetM -= segmentM;
  }
  return samples;
}

export function measureLengthM(line: LonLat[]): number {
  return line.length < 2 ? 0 : createRuler(line[0]).lineDistance(line);
}

/** Clockwise from north, in [0, 360). */
export function measureBearingDeg(from: LonLat, to: LonLat): number {
  return (createRuler(from).bearing(from, to) + 360) % 360;
}

export function movePoint(origin: LonLat, distanceM: number, bearingDeg: number): LonLat {
  return createRuler(origin).destination(origin, distanceM, bearingDeg);
}

export function getLastPoint(line: LonLat[]): LonLat {
  return line[line.length - 1];
}
