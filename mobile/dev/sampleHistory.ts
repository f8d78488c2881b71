import moment from 'moment';
import { nanoid } from 'nanoid/non-secure';
import type { RoutingClient } from '../src/api/routingClient';
import { createRuler, measureLengthM } from '../src/lib/geometry';
import { DAILY_GOAL_RANGE, STRIDE_RANGE_M } from '../src/lib/settingRanges';
import type { LonLat, Walk } from '../src/lib/types';
import { createPlannedWalk } from '../src/planning/plannedWalk';
import { getPlanningArea, planWalk, RECENT_WALK_COUNT } from '../src/planning/planWalk';
import { estimateDistanceM, estimateDurationS, estimateSteps } from '../src/planning/target';
import type { WalkPlan } from '../src/planning/types';
import type { Repositories } from '../src/storage/types';
import { createSeededRandom } from '../test/seededRandom';
import { createTrack } from '../test/walkFixtures';

const RANDOM_SEED = 7;
const DAILY_GOAL = DAILY_GOAL_RANGE.defaultValue;

interface SampleWalk {
  daysAgo: number;
  /** Local time of day, "H:mm". */
  time: string;
  targetSteps: number;
  /** Below 1, the walk is abandoned after this share of the route. */
  walkedRatio?: number;
  note?: string;
}

export interface SampleHistoryOptions {
  repositories: Repositories;
  router: RoutingClient;
  home: LonLat;
  /** The walker's true stride. More than 5% from the setting, it causes the stride offer. */
  strideM?: number;
  /** Oldest first. */
  walks?: SampleWalk[];
}

const SAMPLE_WALKS: SampleWalk[] = [
  { daysAgo: 24, time: '17:40', targetSteps: 3200 },
  { daysAgo: 22, time: '12:15', targetSteps: 4600, note: 'Found a bakery that opens on Sundays.' },
  { daysAgo: 19, time: '18:05', targetSteps: 2400 },
  { daysAgo: 16, time: '9:50', targetSteps: 6800 },
  { daysAgo: 14, time: '16:30', targetSteps: 5200, walkedRatio: 0.7 },
  { daysAgo: 12, time: '11:10', targetSteps: 3900 },
  { daysAgo: 9, time: '14:25', targetSteps: 7400, note: 'Frost on the trees all the way back.' },
  { daysAgo: 7, time: '10:20', targetSteps: 5700 },
  { daysAgo: 5, time: '18:12', targetSteps: 4800, walkedRatio: 0.45, note: 'Rain won. Bus home.' },
  { daysAgo: 3, time: '7:45', targetSteps: 2900 },
  { daysAgo: 2, time: '12:40', targetSteps: 4700 },
  { daysAgo: 1, time: '17:05', targetSteps: 3300, note: 'Herons by the lake path.' },
];

/** Plans a walk from `home` as the app does, with the stored walks and their coverage. */
export async function planFromHistory(
  { repositories, router, home }: SampleHistoryOptions,
  targetDistanceM: number,
  random: () => number,
): Promise<WalkPlan> {
  const { center, radiusM } = getPlanningArea(home, home, targetDistanceM);
  const recentWalks = await repositories.walks.listRecent(RECENT_WALK_COUNT);
  const coverage = await repositories.coverage.loadAround(center, radiusM);
  return planWalk(
    { start: home, home, targetDistanceM, strategy: 'auto', recentWalks, coverage },
    { router, random },
  );
}

async function addSampleWalk(
  options: SampleHistoryOptions,
  { daysAgo, time, targetSteps, walkedRatio = 1, note }: SampleWalk,
  random: () => number,
): Promise<void> {
  const { repositories, home, strideM = STRIDE_RANGE_M.defaultValue } = options;
  const plan = await planFromHistory(options, estimateDistanceM(targetSteps, strideM), random);
  const start = moment(time, 'H:mm').subtract(daysAgo, 'days');
  const planned = createPlannedWalk(plan, {
    targetSteps,
    dailyGoal: DAILY_GOAL,
    nowMs: start.valueOf(),
    createId: nanoid,
  });

  const route = [...plan.outbound.geometry, ...plan.inbound.geometry];
  const actualDistanceM = walkedRatio * measureLengthM(route);
  const walkedLine = createRuler(home).lineSliceAlong(0, actualDistanceM, route);
  const durationS = estimateDurationS(actualDistanceM);
  const startSteps = DAILY_GOAL - targetSteps;
  const startedAt = start.toISOString();
  const walk: Walk = {
    ...planned.walk,
    status: walkedRatio < 1 ? 'abandoned' : 'completed',
    startSteps,
    endSteps: startSteps + estimateSteps(actualDistanceM, strideM),
    actualDistanceM,
    durationS,
    startedAt,
    endedAt: start.add(durationS, 'seconds').toISOString(),
    note: note ?? null,
  };
  await repositories.walks.savePlanned(planned);
  await repositories.walks.saveEnded({
    walk,
    trackPoints: createTrack(walk.id, walkedLine, startedAt),
  });
}

/** Stores a few weeks of walks from `home`, each planned by the app's planner over `router`. */
export async function addSampleHistory(options: SampleHistoryOptions): Promise<void> {
  const random = createSeededRandom(RANDOM_SEED);
  for (const sampleWalk of options.walks ?? SAMPLE_WALKS) {
    await addSampleWalk(options, sampleWalk, random);
  }
}
