import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LonLat, Maneuver, Route, RouteLeg } from '../../src/lib/types';
import type { WalkPlan } from '../../src/planning/types';
import type { WalkWithLegs } from '../../src/storage/types';
import { createPlannedWalk } from '../walkFixtures';

/** A line of credit, then one real plan a line. Written by `benchmarks/guidancePlans.ts`. */
export const SAMPLE_PLANS_PATH = join(__dirname, 'samplePlans.jsonl');

interface EncodedRoute {
  geometry: LonLat[];
  steps: [maneuver: Maneuver, fromIndex: number, distanceM: number][];
}

interface EncodedPlan {
  home: LonLat;
  routes: EncodedRoute[];
}

function encodeRoute({ geometry, steps }: Route): EncodedRoute {
  return {
    geometry,
    steps: steps.map(step => [step.maneuver, step.fromIndex, Math.round(step.distanceM)]),
  };
}

/** Keeps what guidance depends on, which the wording of the instructions is not. */
export function encodePlan({ home, outbound, inbound }: WalkPlan): EncodedPlan {
  return { home, routes: [outbound, inbound].map(encodeRoute) };
}

function addSteps(leg: RouteLeg, route: EncodedRoute): RouteLeg {
  const steps = route.steps.map(([maneuver, fromIndex, distanceM]) => ({
    maneuver,
    fromIndex,
    distanceM,
    instruction: maneuver,
  }));
  return { ...leg, steps };
}

export function readSamplePlans(path = SAMPLE_PLANS_PATH): WalkWithLegs[] {
  const lines = readFileSync(path, 'utf8').trim().split('\n');
  const plans: EncodedPlan[] = lines.slice(1).map(line => JSON.parse(line));
  return plans.map(({ home: [homeLon, homeLat], routes: [outbound, inbound] }) => {
    const geometries = { outbound: outbound.geometry, inbound: inbound.geometry };
    const { walk, legs } = createPlannedWalk({ ...geometries, homeLon, homeLat });
    return { walk, legs: [addSteps(legs[0], outbound), addSteps(legs[1], inbound)] };
  });
}
