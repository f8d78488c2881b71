import { ensurePermission } from '../device/ensurePermission';
import type { LocationPermission, Unsubscribe } from '../device/types';
import { listCues } from '../guidance/cues';
import type { GuidanceState } from '../guidance/guidanceState';
import { reduceGuidance, type GuidanceEvent } from '../guidance/reduceGuidance';
import { isActiveStatus } from '../guidance/walkStatus';
import { toLonLat } from '../lib/geometry';
import { playCues } from './playCues';
import { readSteps, STEP_REFRESH_INTERVAL_MS } from './readSteps';
import { requestRecompute } from './requestRecompute';
import type { WalkSession, WalkSessionDependencies } from './types';
import { toWalkView } from './walkView';
import { createWalkWriter } from './walkWriter';

const TICK_INTERVAL_MS = 1000;

export interface RunningWalk {
  dispatch(event: GuidanceEvent): void;
  refreshSteps(): Promise<void>;
  dispose(): void;
}

function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

/** Feeds one stored, active walk with the device's events and carries out what they lead to. */
export function runWalk(
  initialState: GuidanceState,
  store: WalkSession['store'],
  dependencies: WalkSessionDependencies,
): RunningWalk {
  const { services, repositories, getSettings } = dependencies;
  let state = initialState;
  let permission: LocationPermission = 'granted';
  let recomputeController: AbortController | null = null;
  let subscriptions: Unsubscribe[] = [];
  let isStopped = false;

  const writer = createWalkWriter({
    walks: repositories.walks,
    storedState: initialState,
    onSaved: ({ status, walk }) =>
      store.setState({ hasSaveError: false, endedWalkId: isActiveStatus(status) ? null : walk.id }),
    onError: () => store.setState({ hasSaveError: true }),
  });

  function publishView(): void {
    const previous = store.getState().view ?? undefined;
    const view = toWalkView(state, permission, previous);
    if (view !== previous) {
      store.setState({ view });
    }
  }

  function syncRecompute(): void {
    if (!state.deviation?.isRecomputing) {
      recomputeController?.abort();
      recomputeController = null;
    } else if (!recomputeController) {
      recomputeController = new AbortController();
      const { signal } = recomputeController;
      const settleRecompute = (event: GuidanceEvent) => {
        if (!signal.aborted) {
          recomputeController = null;
          dispatch(event);
        }
      };
      requestRecompute(state, services.router, signal).then(
        route => settleRecompute({ type: 'recompute-succeeded', route }),
        () => settleRecompute({ type: 'recompute-failed' }),
      );
    }
  }

  function dispatch(event: GuidanceEvent): void {
    if (isStopped) {
      return;
    }
    const previous = state;
    state = reduceGuidance(previous, event, Date.now());
    writer.enqueue(state);
    playCues(listCues(previous, state, getSettings().units), dependencies);
    if (isActiveStatus(state.status)) {
      syncRecompute();
    } else {
      stopListening();
    }
    publishView();
  }

  async function refreshSteps(): Promise<void> {
    const reading = await readSteps(services.steps);
    dispatch({ type: 'steps', reading, strideM: getSettings().strideM });
  }

  async function refreshPermission(): Promise<void> {
    // If the check fails and fixes have stopped too, the no-fix banner reports it.
    permission = await services.location.permissionState().catch(() => permission);
    dispatch({ type: 'tick' });
  }

  function refreshDeviceState(): void {
    refreshSteps();
    refreshPermission();
  }

  /** "Allow Once" expires while the app is in the background, and only a new prompt renews it. */
  async function renewPermission(): Promise<void> {
    permission = await ensurePermission(services.location).catch(() => permission);
    dispatch({ type: 'tick' });
  }

  function handleConnectivity(isOnline: boolean): void {
    store.setState({ isOnline });
    dispatch({ type: 'connectivity', isOnline });
  }

  function handleLifecycle(isForeground: boolean): void {
    dispatch({ type: 'interrupt' });
    if (isForeground) {
      refreshSteps();
      renewPermission();
    } else {
      writer.flush();
    }
  }

  function stopListening(): void {
    if (!isStopped) {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      recomputeController?.abort();
      services.display.setKeepAwake(false);
    }
  }

  store.setState({
    view: toWalkView(state, permission, undefined),
    endedWalkId: null,
    hasSaveError: false,
  });
  services.display.setKeepAwake(true);
  subscriptions = [
    startInterval(() => dispatch({ type: 'tick' }), TICK_INTERVAL_MS),
    startInterval(refreshDeviceState, STEP_REFRESH_INTERVAL_MS),
    services.connectivity.subscribe(handleConnectivity),
    services.lifecycle.subscribe(handleLifecycle),
    services.location.watch(
      fix => dispatch({ type: 'fix', point: toLonLat(fix), accuracyM: fix.accuracyM }),
      refreshPermission,
    ),
  ];
  services.connectivity.isOnline().then(handleConnectivity);
  refreshSteps();
  renewPermission();

  return {
    dispatch,
    refreshSteps,
    dispose() {
      stopListening();
      writer.dispose();
    },
  };
}
