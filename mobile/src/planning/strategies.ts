import { measureBearingDeg, measureDistanceM, movePoint } from '../lib/geometry';
import type { LonLat, RouteStrategy } from '../lib/types';
import type { PlanRequest } from './types';

export const ROUTE_STRATEGIES: RouteStrategy[] = [
  'out-and-back',
  'loop-clockwise',
  'loop-anticlockwise',
];

const LOOP_VIA_ANGLE_DEG = 60;
const LOOP_VIA_RADIUS_SHARE = 0.7;
const OUT_AND_BACK_VIA_RADIUS_SHARE = 0.4;

/** The side of the outbound leg on which the return leg runs: 1 is right, which makes it clockwise. */
export type ReturnSide = 1 | -1;

/** `auto` becomes a strategy other than those of the last walk and of the replaced plan. */
export function resolveStrategy(
  { strategy, recentWalks, replacedPlan }: PlanRequest,
  random: () => number,
): RouteStrategy {
  if (strategy !== 'auto') {
    return strategy;
  }
  const excluded = [recentWalks[0]?.strategy, replacedPlan?.strategy];
  const options = ROUTE_STRATEGIES.filter(option => !excluded.includes(option));
  return options[Math.floor(random() * options.length)];
}

export function pickReturnSide(strategy: RouteStrategy, random: () => number): ReturnSide {
  if (strategy === 'out-and-back') {
    return random() < 0.5 ? 1 : -1;
  }
  return strategy === 'loop-clockwise' ? 1 : -1;
}

export function getViaPoint(
  strategy: RouteStrategy,
  side: ReturnSide,
  home: LonLat,
  destination: LonLat,
): LonLat {
  const radiusM = measureDistanceM(home, destination);
  const bearingDeg = measureBearingDeg(home, destination);
  if (strategy === 'out-and-back') {
    const midpoint = movePoint(home, radiusM / 2, bearingDeg);
    return movePoint(midpoint, OUT_AND_BACK_VIA_RADIUS_SHARE * radiusM, bearingDeg + side * 90);
  }
  return movePoint(home, LOOP_VIA_RADIUS_SHARE * radiusM, bearingDeg + side * LOOP_VIA_ANGLE_DEG);
}
