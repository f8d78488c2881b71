import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRepositories } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { WalkedPath } from '../../coverage/trackMatching';
import { formatGpx, formatGpxFileName, GPX_MIME_TYPE } from '../../history/gpx';
import type { Walk } from '../../lib/types';
import type { WalkWithLegs } from '../../storage/types';

export interface WalkSummary extends WalkWithLegs {
  paths: WalkedPath[];
}

export function useWalkSummary(walkId: string): UseQueryResult<WalkSummary> {
  const { walks, coverage } = useRepositories();
  return useQuery({
    queryKey: ['walks', 'summary', walkId],
    queryFn: async () => {
      const [stored, paths] = await Promise.all([
        walks.findById(walkId),
        coverage.listWalkedPaths(walkId),
      ]);
      if (!stored) {
        throw new Error(`Walk ${walkId} is not stored`);
      }
      return { ...stored, paths };
    },
  });
}

export function useGpxExport(): UseMutationResult<void, Error, Walk> {
  const { walks } = useRepositories();
  const { shareSheet } = useServices();
  const showMessage = useSnackbar();
  return useMutation({
    mutationFn: async walk => {
      const track = await walks.listTrackPoints(walk.id);
      if (track.length === 0) {
        showMessage('No GPS track was recorded on this walk, so there is nothing to export.');
        return;
      }
      await shareSheet.shareFile({
        fileName: formatGpxFileName(walk),
        mimeType: GPX_MIME_TYPE,
        contents: formatGpx(walk, track),
      });
    },
    onError: () => showMessage('The walk could not be exported. Try again.'),
  });
}
