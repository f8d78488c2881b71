import axios from 'axios';
import type { components } from './schema';

export type RouteRequest = components['schemas']['RouteRequest'];
export type RouteResponse = components['schemas']['RouteResponse'];
type ErrorResponse = components['schemas']['ApiError'];

export const REQUEST_TIMEOUT_MS = 15_000;

export type RoutingErrorKind =
  'timeout' | 'unreachable' | 'server-error' | 'outside-coverage' | 'no-route' | 'aborted';

export class RoutingError extends Error {
  readonly kind: RoutingErrorKind;
  /** The request field that the server refused; `from`, `to` or `via` for `outside-coverage`. */
  readonly field: string | undefined;

  constructor(kind: RoutingErrorKind, message: string, field?: string) {
    super(message);
    this.name = 'RoutingError';
    this.kind = kind;
    this.field = field;
  }
}

export interface RoutingClient {
  /** Rejects with a `RoutingError`. */
  requestRoute(request: RouteRequest, signal?: AbortSignal): Promise<RouteResponse>;
}

function toRoutingError(error: unknown): unknown {
  if (!axios.isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return error;
  }
  if (error.code === 'ERR_CANCELED') {
    return new RoutingError('aborted', 'POST /route was aborted');
  }
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return new RoutingError('timeout', `POST /route exceeded ${REQUEST_TIMEOUT_MS} ms`);
  }
  if (!error.response) {
    return new RoutingError('unreachable', `POST /route got no response: ${error.message}`);
  }
  const { status, data } = error.response;
  const message = `POST /route returned ${status}: ${data?.message ?? error.message}`;
  switch (data?.code) {
    case 'outside_coverage':
      return new RoutingError('outside-coverage', message, data.field);
    case 'no_route':
    case 'distance_too_long':
      return new RoutingError('no-route', message, data.field);
    default:
      return new RoutingError('server-error', message, data?.field);
  }
}

/** `headers` overrides what the platform's HTTP stack adds by default, such as `User-Agent`. */
export function createRoutingClient(
  baseUrl: string,
  headers?: Record<string, string>,
): RoutingClient {
  // React Native stores and sends cookies unless `withCredentials` is false.
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    headers,
  });

  return {
    async requestRoute({ from, to, via, avoid }, signal) {
      const { data } = await http
        .post<RouteResponse | null>('/route', { from, to, via, avoid }, { signal })
        .catch(error => Promise.reject(toRoutingError(error)));
      // A captive portal answers 200 with an HTML page.
      if (!Array.isArray(data?.geometry)) {
        throw new RoutingError('unreachable', 'POST /route returned a body without geometry');
      }
      return data;
    },
  };
}
