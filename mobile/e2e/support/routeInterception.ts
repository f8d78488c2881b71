import type { Page } from '@playwright/test';
import type { RouteResponse } from '../../src/api/routingClient';

export const ROUTE_URL = '**/api/route';

/** Leaves route requests pending until the returned function is called. */
export async function holdRouteRequests(page: Page): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(ROUTE_URL, route => released.then(() => route.continue()));
  return releaseRequests;
}

/** Drops `via` and `avoid`, so that the way home repeats the way out. */
export async function forceShortestRoutes(page: Page): Promise<void> {
  await page.route(ROUTE_URL, route => {
    const { from, to } = route.request().postDataJSON();
    return route.continue({ postData: { from, to } });
  });
}

export async function replaceStreetNames(page: Page, streetName: string): Promise<void> {
  await page.route(ROUTE_URL, async route => {
    const response = await route.fetch();
    const json: RouteResponse = await response.json();
    const routes = response.ok() ? [json, ...json.alternatives] : [];
    for (const step of routes.flatMap(({ steps }) => steps.slice(0, -1))) {
      step.instruction = `${step.instruction.replace(/ (on|onto) .*/, '')} onto ${streetName}`;
    }
    await route.fulfill({ status: response.status(), json });
  });
}
