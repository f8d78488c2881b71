import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRepositories } from '../context/AppDataContext';
import { useServices } from '../context/ServicesContext';
import { applyLateSteps } from '../guidance/lateSteps';
import type { Walk } from '../lib/types';
import { readSteps, STEP_REFRESH_INTERVAL_MS } from '../session/readSteps';

/** Polls the health store, and stores the steps that reach it after `walk` has ended. */
export function useLateSteps(walk: Walk): { hasSaveError: boolean } {
  const { steps } = useServices();
  const { walks } = useRepositories();
  const queryClient = useQueryClient();

  async function syncLateSteps(): Promise<boolean> {
    const reading = await readSteps(steps);
    const result = reading && applyLateSteps(walk, reading, Date.now());
    if (!result) {
      return false;
    }
    await walks.saveLateSteps(walk.id, result);
    await queryClient.invalidateQueries({ queryKey: ['walks'] });
    return true;
  }

  const { isError } = useQuery({
    queryKey: ['lateSteps', walk.id],
    queryFn: syncLateSteps,
    refetchInterval: STEP_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  return { hasSaveError: isError };
}
