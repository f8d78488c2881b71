import type CheapRuler from 'cheap-ruler';
import { createRuler } from '../lib/geometry';
import type { LonLat, RouteLeg } from '../lib/types';

/** A leg with the distances that every fix needs, computed once. */
export interface LegProfile {
  leg: RouteLeg;
  ruler: CheapRuler;
  /** Distance from the start of the leg to each vertex. */
  vertexDistancesM: number[];
  lengthM: number;
  end: LonLat;
}

export function createLegProfile(leg: RouteLeg): LegProfile {
  const { geometry } = leg;
  const ruler = createRuler(geometry[0]);
  const vertexDistancesM = [0];
  let lengthM = 0;
  for (let index = 1; index < geometry.length; index++) {
    lengthM += ruler.distance(geometry[index - 1], geometry[index]);
    vertexDistancesM.push(lengthM);
  }
  return { leg, ruler, vertexDistancesM, lengthM, end: geometry[geometry.length - 1] };
}

/** The index of the last vertex at or before `progressM`, by binary search. */
export function findVertexIndex({ vertexDistancesM }: LegProfile, progressM: number): number {
  let low = 0;
  let high = vertexDistancesM.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (vertexDistancesM[middle] <= progressM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function getPointAt(profile: LegProfile, progressM: number): LonLat {
  const index = findVertexIndex(profile, progressM);
  const segment = profile.leg.geometry.slice(index, index + 2);
  return profile.ruler.along(segment, progressM - profile.vertexDistancesM[index]);
}

export function getGeometryBefore(profile: LegProfile, progressM: number): LonLat[] {
  const passedVertices = profile.leg.geometry.slice(0, findVertexIndex(profile, progressM) + 1);
  return [...passedVertices, getPointAt(profile, progressM)];
}

export function getGeometryAfter(profile: LegProfile, progressM: number): LonLat[] {
  const nextVertices = profile.leg.geometry.slice(findVertexIndex(profile, progressM) + 1);
  return [getPointAt(profile, progressM), ...nextVertices];
}

/** Distance from the start of the leg to the point where a step begins. */
export function getStepProgressM(profile: LegProfile, stepIndex: number): number {
  return profile.vertexDistancesM[profile.leg.steps[stepIndex].fromIndex];
}
