import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../services/device';
import { useServices } from '../services/ServicesContext';

interface Permission {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings when no prompt is possible. */
  requestAccess: () => void;
}

/** Tracks a permission, also when the driver changes it in the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { lifecycle, logger, permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const logFailure = useCallback(
    (error: unknown) =>
      logger.warn(`Could not access the permission "${name}"`, error),
    [logger, name],
  );

  useEffect(() => {
    function refreshStatus(): void {
      permissions.getStatus(name).then(setStatus, logFailure);
    }
    refreshStatus();
    return lifecycle.onChange(refreshStatus);
  }, [lifecycle, logFailure, name, permissions]);

  function requestAccess(): void {
    const request =
      status === 'requestable'
        ? permissions.request(name).then(setStatus)
        : permissions.openSettings();
    request.catch(logFailure);
  }

  return { status, requestAccess };
}
