/** `denied` can still be asked for again; `blocked` can be changed only in the system's settings. */
export type Permission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Permissioned = {
  /** Never prompts. */
  checkPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
};

export const isRefused = (permission: Permission | null) => permission === 'denied' || permission === 'blocked';

export function fromExpoPermission({ status, canAskAgain }: { status: string; canAskAgain: boolean }): Permission {
  if (status === 'granted' || status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}

const BROWSER_STATES = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' } as const;

export async function queryBrowserPermission(name: PermissionName): Promise<Permission> {
  try {
    return BROWSER_STATES[(await navigator.permissions.query({ name })).state];
  } catch {
    // Not every browser can be asked about every permission.
    return 'undetermined';
  }
}
