import { useMutation, useQuery } from '@tanstack/react-query';
import { useForegroundListener } from '../../hooks/useForegroundListener';

interface PermissionSource<Permission> {
  permissionState(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

interface PermissionRequest<Permission> {
  /** Undefined while it is being read. */
  permission: Permission | 'denied' | undefined;
  isRequesting: boolean;
  requestPermission(): void;
}

/** A permission that cannot be read or requested counts as denied, so the page can be left. */
export function usePermissionRequest<Permission extends string>(
  name: string,
  source: PermissionSource<Permission>,
  onGranted: () => void,
): PermissionRequest<Permission> {
  const state = useQuery({
    queryKey: ['permission', name],
    queryFn: () => source.permissionState(),
  });
  useForegroundListener(state.refetch);
  const request = useMutation({
    mutationFn: async () => {
      const permission = await source.requestPermission();
      await state.refetch();
      return permission;
    },
  });

  return {
    permission: state.isError || request.isError ? 'denied' : state.data,
    isRequesting: request.isPending,
    requestPermission: () =>
      request.mutate(undefined, {
        onSuccess: permission => permission === 'granted' && onGranted(),
      }),
  };
}
