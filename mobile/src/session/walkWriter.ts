import { toWalkRecord } from '../guidance/checkpoint';
import type { GuidanceState } from '../guidance/guidanceState';
import { isActiveStatus } from '../guidance/walkStatus';
import type { TrackPoint } from '../lib/types';
import type { WalkRepository } from '../storage/types';

const WRITE_INTERVAL_MS = 3000;

interface WalkWriter {
  /** Queues `state` for the next write, which a change of status, pause or leg starts at once. */
  enqueue(state: GuidanceState): void;
  flush(): void;
  dispose(): void;
}

interface WalkWriterOptions {
  walks: WalkRepository;
  /** The state that the database already holds. */
  storedState: GuidanceState;
  onSaved(state: GuidanceState): void;
  onError(): void;
}

/** Writes one update at a time. What a failed write held stays queued for the next one. */
export function createWalkWriter(options: WalkWriterOptions): WalkWriter {
  const { walks, onSaved, onError } = options;
  let { storedState } = options;
  let latestState = storedState;
  let trackPoints: TrackPoint[] = [];
  let isWriting = false;
  let isFlushRequested = false;
  const timer = setInterval(flush, WRITE_INTERVAL_MS);

  async function writeState(state: GuidanceState): Promise<void> {
    const changedProfiles = state.profiles.filter(
      (profile, index) => profile !== storedState.profiles[index],
    );
    const update = { walk: toWalkRecord(state), trackPoints: [...trackPoints] };
    // An update holds one leg. Both are unsaved only after a long run of failed writes.
    if (changedProfiles.length === 2) {
      await walks.saveProgress({ walk: toWalkRecord(storedState), leg: changedProfiles[0].leg });
    }
    const leg = changedProfiles.pop()?.leg;
    if (isActiveStatus(state.status)) {
      await walks.saveProgress({ ...update, leg });
    } else {
      await walks.saveEnded({ ...update, leg });
      clearInterval(timer);
    }
    storedState = state;
    trackPoints = trackPoints.slice(update.trackPoints.length);
  }

  function flush(): void {
    isFlushRequested = isWriting;
    if (isWriting || latestState === storedState) {
      return;
    }
    isWriting = true;
    writeState(latestState)
      .then(() => onSaved(storedState), onError)
      .finally(() => {
        isWriting = false;
        if (isFlushRequested) {
          flush();
        }
      });
  }

  function enqueue(state: GuidanceState): void {
    const previous = latestState;
    latestState = state;
    if (state.trackPosition && state.trackPosition !== previous.trackPosition) {
      const { point, accuracyM } = state.trackPosition;
      const t = new Date(state.clock.nowMs).toISOString();
      trackPoints.push({ walkId: state.walk.id, t, lon: point[0], lat: point[1], accuracyM });
    }
    if (
      state.status !== previous.status ||
      state.isPaused !== previous.isPaused ||
      state.profiles !== previous.profiles
    ) {
      flush();
    }
  }

  return { enqueue, flush, dispose: () => clearInterval(timer) };
}
