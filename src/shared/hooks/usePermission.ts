import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../services/device';
import { useServices } from '../services/ServicesContext';

interface Permission {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  /** Whether the driver refused the last prompt that this hook showed. */
  wasDenied: boolean;
  /** Shows the system prompt, or opens the system settings when no prompt is possible. */
  requestAccess: () => void;
}

/** Tracks a permission, also when the driver changes it in the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { lifecycle, logger, permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [wasDenied, setWasDenied] = useState(false);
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

  function applyPromptResult(result: PermissionStatus): void {
    setStatus(result);
    setWasDenied(result !== 'granted');
  }

  function requestAccess(): void {
    const request =
      status === 'requestable'
        ? permissions.request(name).then(applyPromptResult)
        : permissions.openSettings();
    request.catch(logFailure);
  }

  return { status, wasDenied, requestAccess };
}
