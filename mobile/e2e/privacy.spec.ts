import { expect, type Request } from '@playwright/test';
import { test } from './support/fixtures';
import { ROUTE_URL } from './support/routeInterception';

const FILE_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font'];
const BROWSER_HEADER_PATTERN = /^(accept|connection|content-|host|origin|referer|sec-|user-agent)/;
const COORDINATE = [expect.any(Number), expect.any(Number)];

test('a whole journey sends only coordinates, and only to the routing server', async ({
  baseURL,
  context,
  preview,
}) => {
  const requests: Request[] = [];
  context.on('request', request => requests.push(request));

  await preview.relaunch({ todaySteps: 8800 });
  await preview.completeOnboarding();
  await preview.press('Start Dynamic Walk', 'Regenerate');
  await preview.expectText('4 of 5');
  await preview.press('Start');
  await preview.walkFor(60);
  const recompute = preview.page.waitForResponse(ROUTE_URL);
  await preview.setState({ isOffRoute: true });
  await preview.advanceClock(50);
  await recompute;
  await preview.setState({ isOffRoute: false });
  await preview.finishWalk();
  await preview.app.getByRole('textbox', { name: 'Note' }).fill('A private note');
  await preview.press('Save note', 'Export GPX', 'Done', 'History', 'Back', 'Settings');

  const networkRequests = requests.filter(request => !/^(blob|data):/.test(request.url()));
  const origins = new Set(networkRequests.map(request => new URL(request.url()).origin));
  expect([...origins]).toEqual([baseURL]);

  // The preview's own files and map tiles stand for the app bundle and Apple's tiles.
  const appRequests = networkRequests.filter(
    request =>
      !FILE_RESOURCE_TYPES.includes(request.resourceType()) &&
      !/\/tiles(\/\d+){3}$/.test(request.url()),
  );
  expect(appRequests.length).toBeGreaterThanOrEqual(5);
  for (const request of appRequests) {
    expect(`${request.method()} ${request.url()}`).toBe(`POST ${baseURL}/api/route`);
    const { from, to, via = from, avoid = [], ...otherFields } = request.postDataJSON();
    const points = [from, to, via, ...avoid];
    expect(otherFields).toEqual({});
    expect(points).toEqual(points.map(() => COORDINATE));
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames.filter(name => !BROWSER_HEADER_PATTERN.test(name))).toEqual([]);
  }
});
