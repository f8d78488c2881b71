import { createServer } from 'node:http';
import { answerRouteRequest } from '../../test/syntheticRouter';
import { createLine } from '../../test/walkFixtures';
import { createRoutingClient } from './routingClient';

const [from, to, via] = createLine([0, 0], [0, 500], [200, 200]);
const ROUTE = answerRouteRequest({ from, to });

let server;

/** Starts a loopback server that answers with `status` and `body`, or never without them. */
async function startServer(status?, body?) {
  let resolveRequest;
  const received = new Promise(resolve => (resolveRequest = resolve));
  server = createServer(async (request, response) => {
    const chunks = await request.toArray();
    const { method, url, headers } = request;
    resolveRequest({ method, url, headers, body: JSON.parse(chunks.join('')) });
    if (status) {
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return { baseUrl, client: createRoutingClient(baseUrl), received };
}

function stopServer() {
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
}

afterEach(async () => {
  jest.useRealTimers();
  await stopServer();
});

it('returns the route of a successful response', async () => {
  const { client } = await startServer(200, ROUTE);

  expect(await client.requestRoute({ from, to })).toEqual(ROUTE);
});

it('posts the coordinates and drops every other property', async () => {
  const { client, received } = await startServer(200, ROUTE);

  await client.requestRoute({ from, to, via, avoid: [from, to], targetSteps: 4000 });

  const { method, url, body } = await received;
  expect([method, url, body]).toEqual(['POST', '/route', { from, to, via, avoid: [from, to] }]);
});

it("replaces the platform's default headers with the given ones", async () => {
  const { baseUrl, received } = await startServer(200, ROUTE);

  await createRoutingClient(baseUrl, { 'User-Agent': 'Longway' }).requestRoute({ from, to });

  expect((await received).headers['user-agent']).toBe('Longway');
});

it.each([
  [422, { code: 'outside_coverage', field: 'to' }, { kind: 'outside-coverage', field: 'to' }],
  [422, { code: 'no_route' }, { kind: 'no-route' }],
  [422, { code: 'distance_too_long' }, { kind: 'no-route' }],
  [422, { code: 'invalid_request', field: 'via' }, { kind: 'server-error', field: 'via' }],
  [503, { code: 'service_unavailable' }, { kind: 'server-error' }],
  [502, '<html>Bad Gateway</html>', { kind: 'server-error' }],
  [200, '<html>Sign in to the Wi-Fi</html>', { kind: 'unreachable' }],
])('maps status %d with body %j to the error %j', async (status, body, expected) => {
  const { client } = await startServer(status, body);

  await expect(client.requestRoute({ from, to })).rejects.toMatchObject(expected);
});

it('reports a refused connection as unreachable', async () => {
  const { client } = await startServer();
  await stopServer();

  await expect(client.requestRoute({ from, to })).rejects.toMatchObject({ kind: 'unreachable' });
});

it('reports a timeout after 15 s without a response', async () => {
  const { client, received } = await startServer();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const response = client.requestRoute({ from, to });
  await received;
  jest.advanceTimersByTime(15_000);

  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
});

it('reports a request that its signal aborts', async () => {
  const { client, received } = await startServer();
  const controller = new AbortController();

  const response = client.requestRoute({ from, to }, controller.signal);
  await received;
  controller.abort();

  await expect(response).rejects.toMatchObject({ kind: 'aborted' });
});
