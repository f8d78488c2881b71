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
