import { createRuler, measureBearingDeg } from '../lib/geometry';
import type { LonLat, Route, RouteStep } from '../lib/types';
import { estimateDurationS } from './target';

/** A vertex this close to a cut is replaced by the cut. */
const VERTEX_TOLERANCE_M = 1;
const HEADING_DISTANCE_M = 12;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
/** The server ends an instruction with the way it leads to: "Turn left onto Mill Lane". */
const WAY_NAME_PATTERN = / on(?:to)? (.+)$/;

/** The distance along `line` to each of its vertices. */
export function listVertexOffsetsM(line: LonLat[]): number[] {
  const ruler = createRuler(line[0]);
  let offsetM = 0;
  return line.map((point, index) => (offsetM += ruler.distance(line[index - 1] ?? point, point)));
}

/** Derives the distances and the duration from `geometry`. */
function buildRoute(geometry: LonLat[], steps: Array<Omit<RouteStep, 'distanceM'>>): Route {
  const offsetsM = listVertexOffsetsM(geometry);
  const distanceM = offsetsM[offsetsM.length - 1];
  return {
    geometry,
    distanceM,
    durationS: estimateDurationS(distanceM),
    steps: steps.map((step, index) => ({
      ...step,
      distanceM: offsetsM[(steps[index + 1] ?? step).fromIndex] - offsetsM[step.fromIndex],
    })),
  };
}

/** The first `lengthM` of `route`, with its arrival step moved to the new end. */
export function sliceRouteTo(route: Route, lengthM: number): Route {
  const keptCount = listVertexOffsetsM(route.geometry).filter(
    offsetM => offsetM < lengthM - VERTEX_TOLERANCE_M,
  ).length;
  const end = createRuler(route.geometry[0]).along(route.geometry, lengthM);
  return buildRoute(
    [...route.geometry.slice(0, keptCount), end],
    [
      ...route.steps.filter(step => step.fromIndex < keptCount),
      { ...route.steps[route.steps.length - 1], fromIndex: keptCount },
    ],
  );
}

function describeDeparture(geometry: LonLat[], currentStep: RouteStep): string {
  const ahead = createRuler(geometry[0]).along(geometry, HEADING_DISTANCE_M);
  const sector = Math.round(measureBearingDeg(geometry[0], ahead) / 45) % COMPASS_POINTS.length;
  const wayName = WAY_NAME_PATTERN.exec(currentStep.instruction)?.[1];
  return `Head ${COMPASS_POINTS[sector]}${wayName ? ` on ${wayName}` : ''}`;
}

/** `route` without its first `offsetM`, with a departure step for the new start. */
export function sliceRouteFrom(route: Route, offsetM: number): Route {
  const droppedCount = listVertexOffsetsM(route.geometry).filter(
    vertexOffsetM => vertexOffsetM <= offsetM + VERTEX_TOLERANCE_M,
  ).length;
  const start = createRuler(route.geometry[0]).along(route.geometry, offsetM);
  const geometry = [start, ...route.geometry.slice(droppedCount)];
  const passedCount = route.steps.filter(step => step.fromIndex < droppedCount).length;
  const instruction = describeDeparture(geometry, route.steps[passedCount - 1]);
  return buildRoute(geometry, [
    { instruction, maneuver: 'depart', fromIndex: 0 },
    ...route.steps
      .slice(passedCount)
      .map(step => ({ ...step, fromIndex: step.fromIndex - droppedCount + 1 })),
  ]);
}
