import type { Preferences } from '../../src/lib/types';
import { createWalkSession } from '../../src/session/createWalkSession';
import type { WalkSession } from '../../src/session/types';
import { openRepositories } from '../../src/storage/repositories';
import { createFakeServices } from '../fakes/createFakeServices';
import { answerRouteRequest } from '../syntheticRouter';
import { SETTINGS_FIXTURE } from '../walkFixtures';
import {
  createTestWalk,
  samplePath,
  toPoint,
  type PathM,
  type PointM,
  type WalkOptions,
} from './guidanceDriver';

/** Installs fake timers for each test of the file, at 9:30 local time. */
export function setUpSessionClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 30) });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}

export async function waitSeconds(seconds: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** A session on a simulated phone and real SQLite, with a planned walk that is not started. */
export async function createSessionDriver(options: WalkOptions = {}) {
  const services = createFakeServices({ position: toPoint([0, 0]) });
  const requestRoute = jest.fn(async request => answerRouteRequest(request));
  const repositories = await openRepositories(await services.openDatabase());
  const preferences: Pick<Preferences, 'isSpeechEnabled' | 'isHapticsEnabled'> = {
    isSpeechEnabled: true,
    isHapticsEnabled: true,
  };
  const planned = createTestWalk(options);
  await repositories.walks.savePlanned(planned);

  const createSession = (): WalkSession =>
    createWalkSession({
      services: { ...services, router: { requestRoute } },
      repositories,
      getSettings: () => SETTINGS_FIXTURE,
      getPreferences: () => preferences,
    });

  const driver = {
    session: createSession(),
    services,
    device: services.device,
    repositories,
    requestRoute,
    preferences,
    planned,
    getView: () => driver.session.store.getState().view!,
    findStored: async () => (await repositories.walks.findById(planned.walk.id))!,
    listTrack: () => repositories.walks.listTrackPoints(planned.walk.id),
    walk: (path: PathM) => services.device.replayPath(samplePath(path)),

    /** One fix, followed by enough silence for it to be accepted. */
    async jumpTo(pointM: PointM) {
      services.device.moveTo(toPoint(pointM));
      await waitSeconds(2);
    },

    /** Stops the session without a final write, and restores a new one `seconds` later. */
    async killAndRelaunch(seconds = 0) {
      driver.session.dispose();
      jest.setSystemTime(Date.now() + seconds * 1000);
      driver.session = createSession();
      return driver.session.restore();
    },
  };
  return driver;
}

export async function startSession(options: WalkOptions = {}) {
  const driver = await createSessionDriver(options);
  await driver.session.start(driver.planned);
  await waitSeconds(0);
  return driver;
}
