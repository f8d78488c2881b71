import type { Settings } from '../src/lib/types';
import { createOnboardedServices, getRepositories, renderApp } from './renderApp';
import { type EndedWalkOptions, storeEndedWalk } from './walkFixtures';

export async function renderHomeWithWalks(
  walks: EndedWalkOptions[],
  settings: Partial<Settings> = {},
) {
  const services = await createOnboardedServices({}, settings);
  const repositories = await getRepositories(services);
  for (const walk of walks) {
    await storeEndedWalk(repositories, walk);
  }
  await renderApp(services);
  return services;
}
