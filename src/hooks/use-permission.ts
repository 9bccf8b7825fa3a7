import { useEffect, useState } from 'react';
import type { Permission, Permissioned } from '@/services/permission';
import { useInView } from './use-in-view';

/** `permission` is null until the first check. It is rechecked on each return, as system settings may change it. */
export function usePermission(service: Permissioned) {
  const inView = useInView();
  const [permission, setPermission] = useState<Permission | null>(null);

  useEffect(() => {
    if (inView) void service.checkPermission().then(setPermission);
  }, [inView, service]);

  async function requestPermission() {
    const result = await service.requestPermission();
    setPermission(result);
    return result;
  }

  return { permission, requestPermission };
}
