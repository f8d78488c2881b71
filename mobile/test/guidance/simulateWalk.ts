import { listAnnouncedSteps } from '../../src/guidance/cues';
import { createGuidanceState, type GuidanceState } from '../../src/guidance/guidanceState';
import { getPointAt, getStepProgressM } from '../../src/guidance/legProfile';
import { reduceGuidance, type GuidanceEvent } from '../../src/guidance/reduceGuidance';
import { isActiveStatus } from '../../src/guidance/walkStatus';
import { getHomePoint, measureDistanceM } from '../../src/lib/geometry';
import { ARRIVAL_RADIUS_M } from '../../src/planning/thresholds';
import type { WalkWithLegs } from '../../src/storage/types';
import { createSeededRandom } from '../seededRandom';
import { createGpsReceiver, drawUniform, type Random } from './gpsModel';

const SIGMA_RANGE_M = [5, 15] as const;
const SPEED_RANGE_MPS = [1.1, 1.7] as const;
const DROPOUTS = { meanIntervalS: 600, durationRangeS: [5, 60] } as const;
const STOPS = { meanIntervalS: 360, durationRangeS: [10, 120] } as const;
/** How long the walker stands at the end of a leg for the app to notice. */
const MAX_WAIT_S = 90;

const MAX_DISTANCE_ERROR = 0.05;
const EARLY_ARRIVAL_SIGMA_COUNT = 3;
/** A turn that the walker passes without a signal, or this soon after, cannot be announced. */
const SIGNAL_RECOVERY_S = 5;

export type WalkFailure =
  'incomplete' | 'false off-route' | 'early arrival' | 'skipped instruction' | 'distance error';

interface TurnRecord {
  isDepart: boolean;
  wasShown: boolean;
  /** The true distance to the turn when it was announced; negative if already passed. */
  announcedAtM: number | null;
  wasPassedInDropout: boolean;
}

interface SimulationResult {
  sigmaM: number;
  failures: WalkFailure[];
  /** Recorded over true distance, minus one. */
  distanceError: number;
  /** The true distance to the pin or the leg's end at each arrival. */
  arrivalDistancesM: number[];
  turns: TurnRecord[];
}

/** Returns a function that is called once a second and tells whether an episode is in progress. */
function createEpisodes(
  random: Random,
  episodes: { meanIntervalS: number; durationRangeS: readonly [number, number] },
): () => boolean {
  let remainingS = 0;
  return () => {
    if (remainingS <= 0 && random() < 1 / episodes.meanIntervalS) {
      remainingS = drawUniform(random, episodes.durationRangeS);
    }
    return remainingS-- > 0;
  };
}

function isSkipped({ wasShown, announcedAtM, wasPassedInDropout }: TurnRecord): boolean {
  return !wasPassedInDropout && (!wasShown || announcedAtM === null);
}

/** Walks both legs exactly, a second at a time, and compares the guidance with the truth. */
export function simulateWalk({ walk, legs }: WalkWithLegs, seed: number): SimulationResult {
  const random = createSeededRandom(seed);
  const sigmaM = drawUniform(random, SIGMA_RANGE_M);
  const speedMps = drawUniform(random, SPEED_RANGE_MPS);
  const readFix = createGpsReceiver(sigmaM, random);
  const isInDropout = createEpisodes(random, DROPOUTS);
  const isStopped = createEpisodes(random, STOPS);

  const start = { nowMs: 0, day: '2027-01-10' };
  let state: GuidanceState = createGuidanceState({ ...walk, status: 'outbound' }, legs, start);
  const { profiles } = state;
  const turnsByLeg = legs.map(leg =>
    leg.steps.slice(0, -1).map(({ maneuver }): TurnRecord => ({
      isDepart: maneuver === 'depart',
      wasShown: false,
      announcedAtM: null,
      wasPassedInDropout: false,
    })),
  );
  const truth = { legIndex: 0, progressM: 0, waitS: 0, lastDropoutS: -Infinity };
  const arrivalDistancesM: number[] = [];
  let wasOffRoute = false;

  const getTruePoint = () => getPointAt(profiles[truth.legIndex], truth.progressM);
  const getLegStartM = (legIndex: number) => legIndex * profiles[0].lengthM;
  const getTrueDistanceM = () => getLegStartM(truth.legIndex) + truth.progressM;

  function moveWalker(timeS: number): void {
    const profile = profiles[truth.legIndex];
    const fromM = truth.progressM;
    truth.progressM = Math.min(profile.lengthM, fromM + (isStopped() ? 0 : speedMps));
    turnsByLeg[truth.legIndex].forEach((turn, stepIndex) => {
      const turnM = getStepProgressM(profile, stepIndex);
      if (fromM <= turnM && turnM < truth.progressM) {
        turn.wasPassedInDropout = timeS - truth.lastDropoutS <= SIGNAL_RECOVERY_S;
      }
    });
    if (truth.progressM === profile.lengthM) {
      truth.waitS++;
      if (truth.legIndex === 0 && state.status === 'returning') {
        Object.assign(truth, { legIndex: 1, progressM: 0, waitS: 0 });
      }
    }
  }

  function dispatch(event: GuidanceEvent, nowMs: number): void {
    const previous = state;
    state = reduceGuidance(previous, event, nowMs);
    const { legIndex } = state;
    wasOffRoute ||= state.deviation?.isConfirmed ?? false;
    for (const stepIndex of listAnnouncedSteps(previous, state)) {
      const turnM = getLegStartM(legIndex) + getStepProgressM(profiles[legIndex], stepIndex);
      turnsByLeg[legIndex][stepIndex].announcedAtM = turnM - getTrueDistanceM();
    }
    const shownTurn = turnsByLeg[legIndex][state.directions.stepIndex];
    if (shownTurn && state.status !== 'arrived') {
      shownTurn.wasShown = true;
    }
    if (legIndex !== previous.legIndex || state.isHome !== previous.isHome) {
      const targets = state.isHome ? [profiles[1].end, getHomePoint(walk)] : [profiles[0].end];
      arrivalDistancesM.push(
        Math.min(...targets.map(target => measureDistanceM(getTruePoint(), target))),
      );
    }
  }

  for (let timeS = 1; isActiveStatus(state.status) && truth.waitS <= MAX_WAIT_S; timeS++) {
    if (isInDropout()) {
      truth.lastDropoutS = timeS;
    }
    moveWalker(timeS);
    const fix = readFix(getTruePoint());
    if (truth.lastDropoutS !== timeS) {
      dispatch({ type: 'fix', ...fix }, timeS * 1000);
    }
    dispatch({ type: 'tick' }, timeS * 1000 + 500);
  }

  const maxArrivalDistanceM = ARRIVAL_RADIUS_M + EARLY_ARRIVAL_SIGMA_COUNT * sigmaM;
  // Arrival replaces the turns of the last metres of a leg.
  const turns = turnsByLeg.flatMap((legTurns, legIndex) =>
    legTurns.filter((_, stepIndex) => {
      const profile = profiles[legIndex];
      const point = getPointAt(profile, getStepProgressM(profile, stepIndex));
      const isFinal = measureDistanceM(point, profile.end) <= maxArrivalDistanceM;
      return !isFinal;
    }),
  );
  const distanceError = state.odometer.distanceM / getTrueDistanceM() - 1;
  const checks: [WalkFailure, boolean][] = [
    ['incomplete', state.status !== 'completed'],
    ['false off-route', wasOffRoute],
    ['early arrival', Math.max(...arrivalDistancesM) > maxArrivalDistanceM],
    ['skipped instruction', turns.some(isSkipped)],
    ['distance error', Math.abs(distanceError) > MAX_DISTANCE_ERROR],
  ];
  const failures = checks.filter(([, hasFailed]) => hasFailed).map(([failure]) => failure);
  return { sigmaM, failures, distanceError, arrivalDistancesM, turns };
}
