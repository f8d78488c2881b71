import { createRoot } from 'react-dom/client';
import { createRoutingClient, type RoutingClient } from '../src/api/routingClient';
import { App } from '../src/App';
import type { Services } from '../src/device/services';
import { openRepositories } from '../src/storage/repositories';
import { createSeededRandom } from '../test/seededRandom';
import { openBrowserDatabase } from './browserDatabase';
import { createSimulatedServices } from './device/simulatedServices';
import { previewMap } from './map/previewMap';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './phone/PhoneFrame';
import { createPreviewActions, type PreviewActions } from './previewActions';
import { previewStore } from './previewStore';
import { startRouteSimulator } from './routeSimulator';
import './page.css';

declare global {
  interface Window {
    /** The control panel's state and actions, for browser tests and the console. */
    preview: PreviewActions & Pick<typeof previewStore, 'getState' | 'setState'>;
  }
}

const database = await openBrowserDatabase();
const repositories = await openRepositories(database);
const simulated = createSimulatedServices(previewStore, async () => database);
const serverRouter = createRoutingClient('/api');

const router: RoutingClient = {
  requestRoute(request, signal) {
    // The fake router is also the one that fails while the phone is offline.
    const { isRouterFake, isOnline } = previewStore.getState();
    const client = isRouterFake || !isOnline ? simulated.router : serverRouter;
    return client.requestRoute(request, signal);
  },
};
const { randomSeed } = previewStore.getState();
const random = randomSeed === null ? Math.random : createSeededRandom(randomSeed);
const services: Services = { ...simulated, map: previewMap, router, random };
const actions = createPreviewActions(database, repositories, router);

window.preview = { ...actions, getState: previewStore.getState, setState: previewStore.setState };
startRouteSimulator(repositories.walks, simulated.location.emitFix);

createRoot(document.getElementById('root')!).render(
  <>
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
    <ControlPanel actions={actions} />
  </>,
);
