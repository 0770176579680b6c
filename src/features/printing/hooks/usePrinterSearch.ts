import { SECOND_MS } from '@kilopost/domain';
import { useEffect, useState } from 'react';
import type { PrinterDevice } from '../../../shared/services/PrinterPort';
import { useServices } from '../../../shared/services/ServicesContext';

/** Android's inquiry scan takes about 12 s. */
const SEARCH_DURATION_MS = 15 * SECOND_MS;

interface PrinterSearch {
  status: 'searching' | 'finished' | 'failed';
  /** In the order found, so that no row moves under a finger. */
  devices: PrinterDevice[];
  restartSearch: () => void;
  stopSearch: () => void;
}

/** Searches from the moment the component mounts. */
export function usePrinterSearch(): PrinterSearch {
  const { logger, printer } = useServices();
  const [status, setStatus] = useState<PrinterSearch['status']>('searching');
  const [devices, setDevices] = useState<PrinterDevice[]>([]);

  useEffect(() => {
    if (status !== 'searching') {
      return;
    }
    function addDevice(device: PrinterDevice): void {
      setDevices(known =>
        known.some(({ id }) => id === device.id) ? known : [...known, device],
      );
    }
    printer.startSearch(addDevice).catch((error: unknown) => {
      logger.warn('Could not start the printer search', error);
      setStatus('failed');
    });
    const timer = setTimeout(() => setStatus('finished'), SEARCH_DURATION_MS);
    return () => {
      clearTimeout(timer);
      printer
        .stopSearch()
        .catch((error: unknown) =>
          logger.warn('Could not stop the printer search', error),
        );
    };
  }, [logger, printer, status]);

  return {
    status,
    devices,
    stopSearch: () => setStatus('finished'),
    restartSearch() {
      setDevices([]);
      setStatus('searching');
    },
  };
}
