import { useMutation, useQuery } from '@tanstack/react-query';
import type { ButtonProps } from '../../components/Button';
import { ensurePermission, type PermissionSource } from '../../device/ensurePermission';
import { useForegroundListener } from '../../hooks/useForegroundListener';

interface PermissionPage<Permission> {
  /** One that cannot be read or requested counts as denied, so that the page can be left. */
  permission: Permission | 'denied' | 'undetermined';
  /** Opens the system prompt while the permission is undecided, and otherwise moves on. */
  action: ButtonProps;
}

/** App Review requires the page before a system prompt to have one neutral button that opens it. */
export function usePermissionPage<Permission extends string>(
  name: string,
  source: PermissionSource<Permission>,
  showNextPage: () => void,
): PermissionPage<Permission> {
  const state = useQuery({
    queryKey: ['permission', name],
    queryFn: () => source.permissionState(),
  });
  useForegroundListener(state.refetch);
  const request = useMutation({
    mutationFn: () => ensurePermission(source),
    onSuccess: () => state.refetch(),
  });
  const permission = state.isError || request.isError ? 'denied' : (state.data ?? 'undetermined');

  function requestPermission(): void {
    request.mutate(undefined, { onSuccess: answer => answer === 'granted' && showNextPage() });
  }

  const isUndecided = permission === 'undetermined' && !request.isSuccess;
  return {
    permission,
    action: {
      label: 'Continue',
      isLoading: request.isPending,
      onPress: isUndecided ? requestPermission : showNextPage,
    },
  };
}
