import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { StepPermission, StepSource } from '../../device/types';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { useToday } from '../../hooks/useToday';

const REFRESH_INTERVAL_MS = 30_000;

interface StepReading {
  permission: StepPermission;
  /** Null without permission. */
  stepCount: number | null;
}

export interface TodaySteps {
  /** The last successful reading of the current day. */
  reading: StepReading | undefined;
  readAtMs: number;
  /** Whether the latest attempt failed. */
  isError: boolean;
  refresh(): Promise<unknown>;
}

async function readSteps(steps: StepSource): Promise<StepReading> {
  const permission = await steps.permissionState();
  return { permission, stepCount: permission === 'granted' ? await steps.todaySteps() : null };
}

/** Refreshes on focus, on foreground, at midnight, and periodically while the screen is focused. */
export function useTodaySteps(): TodaySteps {
  const { steps } = useServices();
  const { data, dataUpdatedAt, isError, refetch } = useQuery({
    queryKey: ['todaySteps', useToday()],
    queryFn: () => readSteps(steps),
  });

  useForegroundListener(refetch);
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
      const timer = setInterval(refetch, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );

  return { reading: data, readAtMs: dataUpdatedAt, isError, refresh: refetch };
}
