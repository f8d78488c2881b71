import { REQUEST_TIMEOUT_MS } from '../../src/api/routingClient';
import { createFakeServices } from './createFakeServices';

const REQUEST = { from: [13.2625, 53.5575], to: [13.27, 53.56] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lays a route between the requested points', async () => {
  const { geometry } = await createFakeServices().router.requestRoute(REQUEST);

  expect([geometry[0], geometry.at(-1)]).toEqual([REQUEST.from, REQUEST.to]);
});

it('rejects with the configured failure', async () => {
  const { router } = createFakeServices({ routerFailure: 'server-error' });

  await expect(router.requestRoute(REQUEST)).rejects.toMatchObject({ kind: 'server-error' });
});

it('is unreachable while the device is offline', async () => {
  const { router } = createFakeServices({ isOnline: false });

  await expect(router.requestRoute(REQUEST)).rejects.toMatchObject({ kind: 'unreachable' });
});

it('times out like the real client when the delay exceeds the request timeout', async () => {
  const { router } = createFakeServices({ routerDelayMs: 2 * REQUEST_TIMEOUT_MS });

  const result = router.requestRoute(REQUEST).catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ kind: 'timeout' });
});

it('rejects a delayed request as soon as it is aborted', async () => {
  const { router } = createFakeServices({ routerDelayMs: 3000 });
  const controller = new AbortController();

  const result = router.requestRoute(REQUEST, controller.signal);
  controller.abort();

  await expect(result).rejects.toMatchObject({ kind: 'aborted' });
});
