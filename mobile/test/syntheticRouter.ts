import type { RouteRequest, RouteResponse } from '../src/api/routingClient';
import { createRuler, measureBearingDeg, measureLengthM, movePoint } from '../src/lib/geometry';
import type { LonLat, Route, RouteStep } from '../src/lib/types';
import { estimateDurationS } from '../src/planning/target';

const ALTERNATIVE_COUNT = 12;
const MAX_LENGTH_OVER_AVOID = 2.5;

/** A route along `geometry` with a step at every vertex. */
export function createRoute(geometry: LonLat[]): Route {
  const steps = geometry.map((point, index): RouteStep => {
    const step = { fromIndex: index, distanceM: measureLengthM(geometry.slice(index, index + 2)) };
    if (index === 0) {
      return { ...step, maneuver: 'depart', instruction: 'Head out on Mill Lane' };
    }
    if (index === geometry.length - 1) {
      return { ...step, maneuver: 'arrive', instruction: 'Arrive' };
    }
    const turnDeg =
      measureBearingDeg(point, geometry[index + 1]) - measureBearingDeg(geometry[index - 1], point);
    const maneuver = (turnDeg + 360) % 360 < 180 ? 'right' : 'left';
    return { ...step, maneuver, instruction: `Turn ${maneuver} onto Street ${index}` };
  });
  const distanceM = measureLengthM(geometry);
  return { geometry, distanceM, durationS: estimateDurationS(distanceM), steps };
}

/** Two equal sides at an angle, so that the route is 1.25 times the straight line. */
function createDirectRoute({ from, to }: RouteRequest): Route {
  const ruler = createRuler(from);
  const corner = movePoint(from, 0.625 * ruler.distance(from, to), ruler.bearing(from, to) + 36.87);
  return createRoute([from, corner, to]);
}

/** Three sides of a rectangle on the side of `via`. */
function createDetour({ from, to }: RouteRequest, via: LonLat, lengthM: number): Route {
  const isViaOnRight =
    (measureBearingDeg(from, via) - measureBearingDeg(from, to) + 360) % 360 < 180;
  const bearingDeg = measureBearingDeg(from, to) + (isViaOnRight ? 90 : -90);
  const widthM = (lengthM - measureLengthM([from, to])) / 2;
  return createRoute([
    from,
    movePoint(from, widthM, bearingDeg),
    movePoint(to, widthM, bearingDeg),
    to,
  ]);
}

/** Answers like the server would on open ground, where every straight line is a street. */
export function answerRouteRequest(request: RouteRequest): RouteResponse {
  const { from, to, via, avoid } = request;
  if (!via || !avoid) {
    return { ...createDirectRoute(request), alternatives: [] };
  }
  const minLengthM = 1.1 * measureLengthM([from, to]);
  const spreadM = Math.max(0, MAX_LENGTH_OVER_AVOID * measureLengthM(avoid) - minLengthM);
  const [route, ...alternatives] = Array.from({ length: ALTERNATIVE_COUNT + 1 }, (_, index) =>
    createDetour(request, via, minLengthM + (spreadM * index) / ALTERNATIVE_COUNT),
  );
  return { ...route, alternatives };
}
