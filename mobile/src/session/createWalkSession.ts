import { createStore } from 'zustand/vanilla';
import { restoreGuidanceState, toWalkRecord } from '../guidance/checkpoint';
import { createGuidanceState, type GuidanceState } from '../guidance/guidanceState';
import { reduceGuidance } from '../guidance/reduceGuidance';
import { getNextStatus, isActiveStatus } from '../guidance/walkStatus';
import type { WalkWithLegs } from '../storage/types';
import { getLocalDay, readSteps } from './readSteps';
import { runWalk, type RunningWalk } from './runWalk';
import type { WalkSession, WalkSessionDependencies, WalkSessionState } from './types';

export function createWalkSession(dependencies: WalkSessionDependencies): WalkSession {
  const { services, repositories } = dependencies;
  const store = createStore<WalkSessionState>(() => ({
    view: null,
    endedWalkId: null,
    isOnline: true,
    hasSaveError: false,
  }));
  let runningWalk: RunningWalk | null = null;
  /** Lets a `restore` or `start` that is waiting for the database detect a `dispose`. */
  let disposeCount = 0;

  function replaceRunningWalk(state: GuidanceState): void {
    runningWalk?.dispose();
    runningWalk = runWalk(state, store, dependencies);
  }

  async function restore(): Promise<boolean> {
    const initialDisposeCount = disposeCount;
    const active = await repositories.walks.findActive();
    if (!active || disposeCount !== initialDisposeCount) {
      return false;
    }
    const startedAtMs = Date.parse(active.walk.startedAt ?? active.walk.createdAt);
    const walkStart = { nowMs: startedAtMs, day: getLocalDay(startedAtMs) };
    const storedState = restoreGuidanceState(active.walk, active.legs, walkStart);
    const state = reduceGuidance(storedState, { type: 'interrupt' }, Date.now());
    if (!isActiveStatus(state.status)) {
      await repositories.walks.saveEnded({ walk: toWalkRecord(state) });
      return false;
    }
    replaceRunningWalk(state);
    return true;
  }

  async function start({ walk, legs }: WalkWithLegs): Promise<void> {
    const initialDisposeCount = disposeCount;
    const reading = await readSteps(services.steps);
    const nowMs = Date.now();
    const day = reading?.day ?? getLocalDay(nowMs);
    const isPlannedToday = getLocalDay(Date.parse(walk.createdAt)) === day;
    const stepsWhenPlanned = isPlannedToday ? walk.dailyGoal - walk.targetSteps : 0;
    const startedWalk = {
      ...walk,
      status: getNextStatus(walk.status, 'start'),
      startSteps: reading?.todaySteps ?? stepsWhenPlanned,
      startedAt: new Date(nowMs).toISOString(),
    };
    const state = createGuidanceState(startedWalk, legs, { nowMs, day });
    await repositories.walks.saveProgress({ walk: toWalkRecord(state) });
    if (disposeCount === initialDisposeCount) {
      replaceRunningWalk(state);
    }
  }

  return {
    store,
    restore,
    start,
    pause: () => runningWalk?.dispatch({ type: 'pause' }),
    resume: () => runningWalk?.dispatch({ type: 'resume' }),
    headHome: () => runningWalk?.dispatch({ type: 'head-home' }),
    async endWalk() {
      const endingWalk = runningWalk;
      await endingWalk?.refreshSteps();
      endingWalk?.dispatch({ type: 'end' });
    },
    dispose() {
      disposeCount++;
      runningWalk?.dispose();
      runningWalk = null;
    },
  };
}
