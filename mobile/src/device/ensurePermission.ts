export interface PermissionSource<Permission> {
  permissionState(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

/** The permission's state, after the system prompt if the walker has not decided yet. */
export async function ensurePermission<Permission extends string>(
  source: PermissionSource<Permission>,
): Promise<Permission> {
  const permission = await source.permissionState();
  return permission === 'undetermined' ? source.requestPermission() : permission;
}
