import { isCovered } from '../coverage/coverageIndex';
import { createRuler } from '../lib/geometry';
import { DETOUR_FACTOR, OUTBOUND_SHARE } from './thresholds';
import type { PlanRequest, RecentWalk } from './types';

export const RECENT_WALK_COUNT = 3;

const RECENT_BEARING_MARGIN_DEG = 45;
const PREFERRED_BEARING_MARGIN_DEG = 20;
const SECTOR_COUNT = 72;
const SECTOR_DEG = 360 / SECTOR_COUNT;
/** A bearing's weight falls to zero as it comes this close to one that was already tried. */
const RETRY_SEPARATION_DEG = 70;
/** The least straight-line distance from the destination to home, as a share of the target. */
const MIN_HOME_DISTANCE_SHARE = 0.15;

/** The shares of the target at which each sector is probed for walked streets. */
const PROBE_RADIUS_SHARES = [0.1, 0.125, 0.15, 0.175, 0.2, 0.225, 0.25, 0.275, 0.3];
/** A bearing is judged by the probes of this many sectors to either side. */
const PROBE_SPREAD_SECTORS = 4;
/** A bearing's weight is divided by e for each such share of its probes that were walked. */
const COVERAGE_DECAY_SHARE = 0.08;

/** With `preferredDeg`, draws near that bearing if it is not excluded. */
type BearingPicker = (preferredDeg?: number) => number;

function measureAngleDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** Applies `predicate` unless that leaves nothing. */
function narrowBearings(bearings: number[], predicate: (bearingDeg: number) => boolean): number[] {
  const matches = bearings.filter(predicate);
  return matches.length > 0 ? matches : bearings;
}

function avoidWalks(bearings: number[], walks: RecentWalk[]): number[] {
  return narrowBearings(bearings, bearingDeg =>
    walks.every(walk => measureAngleDeg(bearingDeg, walk.bearingDeg) > RECENT_BEARING_MARGIN_DEG),
  );
}

/** The bearings from whose destination the rest of the target leads home: all, for a start at home. */
function keepHomeInReach(bearings: number[], request: PlanRequest): number[] {
  const { start, home, targetDistanceM } = request;
  const ruler = createRuler(start);
  const outboundRadiusM = (targetDistanceM * OUTBOUND_SHARE) / DETOUR_FACTOR;
  const measureHomeShare = (bearingDeg: number) =>
    ruler.distance(ruler.destination(start, outboundRadiusM, bearingDeg), home) / targetDistanceM;
  const maxShare = Math.max(
    (1 - OUTBOUND_SHARE) / DETOUR_FACTOR,
    Math.min(...bearings.map(measureHomeShare)) + 0.02,
  );
  return bearings.filter(bearingDeg => {
    const share = measureHomeShare(bearingDeg);
    return share >= MIN_HOME_DISTANCE_SHARE && share <= maxShare;
  });
}

/** The share of probe points along each bearing that were walked before. */
function probeCoverage(bearings: number[], request: PlanRequest): number[] {
  const { start, targetDistanceM, coverage } = request;
  const ruler = createRuler(start);
  return bearings.map(
    bearingDeg =>
      PROBE_RADIUS_SHARES.filter(share =>
        isCovered(coverage, ruler.destination(start, share * targetDistanceM, bearingDeg)),
      ).length / PROBE_RADIUS_SHARES.length,
  );
}

function pickWeighted(values: number[], weights: number[], random: () => number): number {
  let remainder = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return values.find((_, index) => (remainder -= weights[index]) < 0) ?? values[0];
}

/**
 * Returns a function that draws the bearing for each attempt. It excludes the recent walks'
 * bearings, and favours those with few walked streets and far from the earlier attempts.
 */
export function createBearingPicker(request: PlanRequest, random: () => number): BearingPicker {
  const offsetDeg = random() * SECTOR_DEG;
  const allBearings = Array.from({ length: SECTOR_COUNT }, (_, i) => offsetDeg + i * SECTOR_DEG);
  const walkedShares = probeCoverage(allBearings, request);
  const bearings = avoidWalks(
    avoidWalks(
      keepHomeInReach(allBearings, request),
      request.recentWalks.slice(0, RECENT_WALK_COUNT),
    ),
    request.replacedPlan ? [request.replacedPlan] : [],
  );
  const triedBearings: number[] = [];

  const getNoveltyWeight = (bearingDeg: number) => {
    const sector = allBearings.indexOf(bearingDeg) + SECTOR_COUNT;
    let shareSum = 0;
    for (let step = -PROBE_SPREAD_SECTORS; step <= PROBE_SPREAD_SECTORS; step++) {
      shareSum += walkedShares[(sector + step) % SECTOR_COUNT];
    }
    const walkedShare = shareSum / (2 * PROBE_SPREAD_SECTORS + 1);
    return Math.exp(-walkedShare / COVERAGE_DECAY_SHARE);
  };
  const getSeparationWeight = (bearingDeg: number) => {
    const anglesDeg = triedBearings.map(triedDeg => measureAngleDeg(bearingDeg, triedDeg));
    return (Math.min(RETRY_SEPARATION_DEG, ...anglesDeg) / RETRY_SEPARATION_DEG) ** 4;
  };

  return preferredDeg => {
    const options = narrowBearings(
      bearings,
      bearingDeg =>
        preferredDeg === undefined ||
        measureAngleDeg(bearingDeg, preferredDeg) <= PREFERRED_BEARING_MARGIN_DEG,
    );
    const weights = options.map(
      bearingDeg => getNoveltyWeight(bearingDeg) * getSeparationWeight(bearingDeg),
    );
    const bearingDeg = pickWeighted(options, weights, random);
    triedBearings.push(bearingDeg);
    return bearingDeg;
  };
}
