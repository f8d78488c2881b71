import { measureLengthM } from '../lib/geometry';
import type { LonLat, Route, RouteLeg } from '../lib/types';
import { estimateDurationS } from '../planning/target';
import { getGeometryBefore, getStepProgressM, type LegProfile } from './legProfile';

interface Splice {
  leg: RouteLeg;
  /** Index in `leg.steps` of the new route's first step. */
  firstStepIndex: number;
}

/** The leg up to `progressM`, then `detour`, then `route`. */
export function spliceLeg(
  profile: LegProfile,
  progressM: number,
  detour: LonLat[],
  route: Route,
): Splice {
  const walkedGeometry = [...getGeometryBefore(profile, progressM), ...detour];
  const walkedM = measureLengthM([...walkedGeometry, route.geometry[0]]);
  const walkedSteps = profile.leg.steps.filter(
    (_, stepIndex) => getStepProgressM(profile, stepIndex) < progressM,
  );
  const newSteps = route.steps.map(step => ({
    ...step,
    fromIndex: step.fromIndex + walkedGeometry.length,
  }));
  return {
    leg: {
      ...profile.leg,
      geometry: [...walkedGeometry, ...route.geometry],
      distanceM: walkedM + route.distanceM,
      durationS: estimateDurationS(walkedM) + route.durationS,
      steps: [...walkedSteps, ...newSteps],
    },
    firstStepIndex: walkedSteps.length,
  };
}
