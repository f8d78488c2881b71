import { createRuler, measureDistanceM } from '../src/lib/geometry';
import type { LonLat, RouteLeg } from '../src/lib/types';
import type { WalkRepository } from '../src/storage/types';
import { previewStore, type PreviewState } from './previewStore';

const STRIDE_M = 0.75;
const FIX_INTERVAL_MS = 1000;
const MAX_FIX_SPACING_M = 7;
const OFF_ROUTE_DISTANCES_M = [70, 110, 160];
const MIN_OFF_ROUTE_CLEARANCE_M = 60;

async function findActiveLeg(walks: WalkRepository): Promise<RouteLeg | null> {
  const active = await walks.findActive();
  return active && active.legs[active.walk.status === 'returning' ? 1 : 0];
}

/** A recomputed leg keeps its walked part, so the search starts at the previous progress. */
function followLeg(state: PreviewState, leg: RouteLeg): Partial<PreviewState> {
  const ruler = createRuler(leg.geometry[0]);
  const legKey = `${leg.walkId}:${leg.phase}`;
  const legLengthM = ruler.lineDistance(leg.geometry);
  if (legKey !== state.legKey) {
    return { legKey, legLengthM, progressM: 0, isOffRoute: false };
  }
  if (legLengthM === state.legLengthM) {
    return {};
  }
  const rest = ruler.lineSliceAlong(state.progressM, Infinity, leg.geometry);
  const line = rest.length > 1 ? rest : leg.geometry;
  const remainingM = ruler.lineDistance(ruler.lineSlice(state.position, line.at(-1)!, line));
  return { legLengthM, progressM: legLengthM - remainingM, isOffRoute: false };
}

/** Walks straight to the leg first, then along it. */
function advanceWalker(
  state: PreviewState,
  line: LonLat[],
  distanceM: number,
): Partial<PreviewState> {
  const ruler = createRuler(line[0]);
  const entry = ruler.along(line, state.progressM);
  const approachM = Math.min(distanceM, ruler.distance(state.position, entry));
  const progressM = Math.min(state.legLengthM, state.progressM + distanceM - approachM);
  const walkedM = approachM + progressM - state.progressM;
  return {
    position:
      approachM === distanceM
        ? ruler.along([state.position, entry], distanceM)
        : ruler.along(line, progressM),
    progressM,
    pendingSteps: state.pendingSteps + walkedM / STRIDE_M,
  };
}

function getOffRoutePosition(position: LonLat, line: LonLat[]): LonLat {
  const ruler = createRuler(position);
  const candidates = OFF_ROUTE_DISTANCES_M.flatMap(distanceM =>
    [0, 45, 90, 135, 180, 225, 270, 315].map(bearing =>
      ruler.destination(position, distanceM, bearing),
    ),
  );
  const isClear = (point: LonLat) =>
    ruler.distance(point, ruler.pointOnLine(line, point).point) >= MIN_OFF_ROUTE_CLEARANCE_M;
  return [position, ...candidates].find(isClear) ?? candidates.at(-1)!;
}

function moveWalker(leg: RouteLeg, elapsedMs: number): void {
  previewStore.setState(followLeg(previewStore.getState(), leg));
  const state = previewStore.getState();
  if (state.isOffRoute) {
    const position = getOffRoutePosition(state.position, leg.geometry);
    const stepCount = measureDistanceM(state.position, position) / STRIDE_M;
    previewStore.setState({ position, pendingSteps: state.pendingSteps + stepCount });
  } else if (state.isWalking) {
    previewStore.setState(advanceWalker(state, leg.geometry, (state.speedMps * elapsedMs) / 1000));
  }
}

function reportPendingSteps(): void {
  const { isStepCountLagging, todaySteps, pendingSteps } = previewStore.getState();
  if (!isStepCountLagging && pendingSteps > 0) {
    previewStore.setState({ todaySteps: todaySteps + pendingSteps, pendingSteps: 0 });
  }
}

/** Emits a fix at least once a second, and moves the walker along the active walk's stored leg. */
export function startRouteSimulator(walks: WalkRepository, emitFix: () => void): void {
  let tickedAt = Date.now();

  async function tick(): Promise<void> {
    const elapsedMs = Math.max(0, Date.now() - tickedAt);
    tickedAt = Date.now();
    const { isWalking, speedMps } = previewStore.getState();
    const spacingMs = isWalking ? (1000 * MAX_FIX_SPACING_M) / speedMps : Infinity;
    setTimeout(tick, Math.min(FIX_INTERVAL_MS, spacingMs));

    const leg = await findActiveLeg(walks);
    if (leg) {
      moveWalker(leg, elapsedMs);
    }
    reportPendingSteps();
    emitFix();
  }

  tick();
}
