import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePreferences, useRepositories, useSettings } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { StrategyChoice } from '../../lib/types';
import {
  generatePlan,
  loadAllowance,
  type PlanOptions,
  type PlanProblem,
  type StoredPlan,
} from './generatePlan';

const ALLOWANCE_REFRESH_MS = 60_000;

export interface RoutePlan {
  /** Stays set while a regeneration runs, and when it fails. */
  storedPlan: StoredPlan | null;
  problem: PlanProblem | null;
  isGenerating: boolean;
  strategy: StrategyChoice;
  remainingRegenerations: number | undefined;
  /** Plans again, with `changes` applied to this and all later plans of the screen. */
  generateRoute(changes?: Partial<Pick<PlanOptions, 'strategy' | 'isLoopToStart'>>): void;
}

/** Plans on mount. Unmounting aborts the request and deletes the plan unless it was started. */
export function useRoutePlan(targetSteps: number): RoutePlan {
  const services = useServices();
  const repositories = useRepositories();
  const { settings } = useSettings();
  const { strategy } = usePreferences().preferences;
  const showMessage = useSnackbar();
  const [options, setOptions] = useState({ targetSteps, strategy, isLoopToStart: false });
  const [storedPlan, setStoredPlan] = useState<StoredPlan | null>(null);
  const [problem, setProblem] = useState<PlanProblem | null>(null);
  const [isGenerating, setIsGenerating] = useState(true);
  const activeRequest = useRef<AbortController | null>(null);
  const allowance = useQuery({
    queryKey: ['regenerateAllowance'],
    queryFn: () => loadAllowance(repositories),
    refetchInterval: ALLOWANCE_REFRESH_MS,
  });

  async function generateRoute(changes: Partial<PlanOptions> = {}): Promise<void> {
    activeRequest.current?.abort();
    activeRequest.current = new AbortController();
    const { signal } = activeRequest.current;
    setOptions({ ...options, ...changes });
    setProblem(null);
    setIsGenerating(true);

    const result = await generatePlan(
      { ...options, ...changes, replacedPlan: storedPlan?.plan },
      { services, repositories, settings, signal },
    ).catch((cause: Error): PlanProblem => ({ kind: 'unexpected', cause }));
    if (signal.aborted) {
      return;
    }
    if ('plan' in result) {
      setStoredPlan(result);
    } else {
      setProblem(result);
    }
    setIsGenerating(false);
    allowance.refetch();
  }

  const generateFirstPlan = useEffectEvent(generateRoute);
  useEffect(() => {
    generateFirstPlan();
    return () => {
      activeRequest.current?.abort();
      repositories.walks
        .deletePlanned()
        .catch(() => showMessage('The unused route will be removed when Longway next opens.'));
    };
  }, [repositories, showMessage]);

  return {
    storedPlan,
    problem,
    isGenerating,
    strategy: options.strategy,
    remainingRegenerations: allowance.data?.remainingCount,
    generateRoute,
  };
}
