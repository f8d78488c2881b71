import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRepositories } from '../../context/AppDataContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { countStreakDays, getWeekStart } from '../../history/statistics';
import { useToday } from '../../hooks/useToday';
import type { LonLat } from '../../lib/types';
import type { HistoryEntry, HistoryOverview } from '../../storage/types';

export const HISTORY_PAGE_SIZE = 20;

export interface HistoryFigures extends HistoryOverview {
  streakDayCount: number;
}

function flattenPages({ pages }: InfiniteData<HistoryEntry[]>): HistoryEntry[] {
  return pages.flat();
}

export function useHistoryEntries(): UseInfiniteQueryResult<HistoryEntry[]> {
  const { history } = useRepositories();
  return useInfiniteQuery({
    queryKey: ['walks', 'pages'],
    queryFn: ({ pageParam }) => history.listPage(HISTORY_PAGE_SIZE, pageParam),
    initialPageParam: null as HistoryEntry | null,
    getNextPageParam: page => page[HISTORY_PAGE_SIZE - 1],
    select: flattenPages,
    // A later visit starts from the first page instead of refetching every page seen before.
    gcTime: 0,
  });
}

/** The ended walks that started today, newest first. */
export function useTodayWalks(): UseQueryResult<HistoryEntry[]> {
  const { history } = useRepositories();
  const today = useToday();
  return useQuery({
    queryKey: ['walks', 'since', today],
    queryFn: () => history.listSince(new Date(today).toISOString()),
  });
}

export function useHistoryFigures(): UseQueryResult<HistoryFigures> {
  const { history } = useRepositories();
  const today = useToday();
  return useQuery({
    queryKey: ['walks', 'figures', today],
    queryFn: async () => {
      const overview = await history.getOverview(getWeekStart(today));
      return { ...overview, streakDayCount: countStreakDays(overview.latestRun, today) };
    },
    placeholderData: keepPreviousData,
  });
}

export function useStreetMap(): UseQueryResult<LonLat[][]> {
  const { coverage } = useRepositories();
  return useQuery({
    queryKey: ['walks', 'streetMap'],
    queryFn: () => coverage.loadStreetMap(),
    // Thousands of points: read again only after an invalidation, and skip the deep comparison.
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function useDeleteWalk(): UseMutationResult<void, Error, string> {
  const { walks } = useRepositories();
  const queryClient = useQueryClient();
  const showMessage = useSnackbar();
  return useMutation({
    mutationFn: walkId => walks.deleteById(walkId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['walks'] }),
    onError: () =>
      showMessage('The walk could not be deleted. Free up some storage and try again.'),
  });
}
