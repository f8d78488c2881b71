import {
  REQUEST_TIMEOUT_MS,
  RoutingError,
  type RouteRequest,
  type RoutingClient,
  type RoutingErrorKind,
} from '../src/api/routingClient';
import { answerRouteRequest } from '../test/syntheticRouter';

/** `server-error` stands for HTTP 503, `unreachable` for a failed connection. */
export type RouterFailure = Exclude<RoutingErrorKind, 'aborted'>;

export interface RouterBehavior {
  /** From `REQUEST_TIMEOUT_MS` up, a request times out. */
  delayMs: number;
  failure: RouterFailure | null;
}

export interface FakeRouter extends RoutingClient {
  requests: RouteRequest[];
}

/** Resolves early when `signal` aborts. */
function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** A router without streets, which lays a fixed shape between the requested points. */
export function createFakeRouter(getBehavior: () => RouterBehavior): FakeRouter {
  const requests: RouteRequest[] = [];
  return {
    requests,
    async requestRoute(request, signal) {
      requests.push(request);
      const { delayMs, failure } = getBehavior();
      if (delayMs > 0) {
        await sleep(Math.min(delayMs, REQUEST_TIMEOUT_MS), signal);
      }
      if (signal?.aborted) {
        throw new RoutingError('aborted', 'The fake router request was aborted');
      }
      const kind = delayMs >= REQUEST_TIMEOUT_MS ? 'timeout' : failure;
      if (kind) {
        const field = kind === 'outside-coverage' ? 'from' : undefined;
        throw new RoutingError(kind, `The fake router is set to fail with ${kind}`, field);
      }
      return answerRouteRequest(request);
    },
  };
}
