import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/services/ServicesContext';

/** Returns the result of the stable function `readStatus`, read again after a visit to the system settings. */
export function useDeviceStatus<Status>(
  readStatus: () => Promise<Status>,
): Status | undefined {
  const { lifecycle, logger } = useServices();
  const [status, setStatus] = useState<Status>();

  useEffect(() => {
    function refreshStatus(): void {
      readStatus().then(setStatus, (error: unknown) =>
        logger.warn('Could not read a device status', error),
      );
    }
    refreshStatus();
    return lifecycle.onChange(refreshStatus);
  }, [lifecycle, logger, readStatus]);

  return status;
}
