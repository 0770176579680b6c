import {
  DEFAULT_PRINT_FORMAT,
  MINUTE_MS,
  printFormatSchema,
  SECOND_MS,
} from '@kilopost/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type {
  BluetoothState,
  PrinterDevice,
} from '../../shared/services/PrinterPort';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/utils/emitter';
import { runWithTimeout } from '../../shared/utils/runWithTimeout';
import type { StoredValue } from '../../sync/storage/StoredValue';
import type { SyncEngine } from '../../sync/SyncEngine';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
/** The first connection can wait for the driver to type the printer's PIN. */
const PAIRING_TIMEOUT_MS = 40 * SECOND_MS;
const RECONNECT_INTERVAL_MS = MINUTE_MS;

const printerSchema = printFormatSchema.extend({
  id: z.string(),
  name: z.string(),
  lastConnected: z.string(),
});
export type Printer = z.infer<typeof printerSchema>;

/** The radio's state, or the status of the permission while that is missing. */
export type BluetoothAccess = BluetoothState | 'requestable' | 'blocked';

interface ConnectionState {
  /** Null until the first check has answered. */
  bluetooth: BluetoothAccess | null;
  link: 'connecting' | 'connected' | 'disconnected';
}

/** Remembers the last printer, and stays connected to it while the app is in front. */
export class PrinterConnection {
  readonly store = createStore<ConnectionState>(() => ({
    bluetooth: null,
    link: 'disconnected',
  }));
  readonly pairedPrinter: StoredValue<Printer | null>;
  private readonly attemptsByPrinterId = new Map<string, Promise<boolean>>();
  private readonly services: Services;

  constructor(private readonly sync: SyncEngine) {
    this.services = sync.services;
    this.pairedPrinter = sync.addStoredValue({
      key: 'printer',
      schema: printerSchema.nullable(),
      initialValue: null,
      lifetime: 'device',
    });
  }

  /** Follows Bluetooth and reconnects by itself. Returns a function that stops it. */
  startMonitoring(): Unsubscribe {
    const { lifecycle, printer } = this.services;
    const restoreInForeground = (): void => {
      if (lifecycle.isInForeground()) {
        void this.restoreConnection();
      }
    };
    const timer = setInterval(restoreInForeground, RECONNECT_INTERVAL_MS);
    const subscriptions = [
      lifecycle.onChange(restoreInForeground),
      printer.onBluetoothChange(restoreInForeground),
      printer.onDisconnect(printerId => {
        if (this.store.getState().link === 'connected') {
          this.setLink(printerId, 'disconnected');
        }
      }),
    ];
    restoreInForeground();
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** Checks Bluetooth, and connects unless the printer is connected. It never rejects. */
  async restoreConnection(): Promise<void> {
    await this.checkBluetooth();
    if (this.store.getState().link === 'disconnected') {
      await this.connectPrinter();
    }
  }

  /** Resolves to whether the paired printer answered. Concurrent callers share one attempt. */
  connectPrinter(): Promise<boolean> {
    const printerId = this.pairedPrinter.getValue()?.id;
    if (!printerId || this.store.getState().bluetooth !== 'on') {
      return Promise.resolve(false);
    }
    const attempt =
      this.attemptsByPrinterId.get(printerId) ??
      this.reconnectPrinter(printerId).finally(() =>
        this.attemptsByPrinterId.delete(printerId),
      );
    this.attemptsByPrinterId.set(printerId, attempt);
    return attempt;
  }

  /** Makes `device` the paired printer if it answers, and resolves to whether it did. */
  async pairPrinter(device: PrinterDevice): Promise<boolean> {
    if (!(await this.openLink(device.id, PAIRING_TIMEOUT_MS))) {
      this.setLink(device.id, 'disconnected');
      return false;
    }
    const previous = this.pairedPrinter.getValue();
    if (previous?.id !== device.id) {
      await this.disconnectPrinter();
    }
    const format = previous?.id === device.id ? previous : DEFAULT_PRINT_FORMAT;
    await this.pairedPrinter.setValue({
      ...format,
      ...device,
      lastConnected: this.sync.clock.getNow(),
    });
    this.setLink(device.id, 'connected');
    return true;
  }

  async forgetPrinter(): Promise<void> {
    await this.disconnectPrinter();
    await this.pairedPrinter.resetValue();
  }

  /** It never rejects. */
  async disconnectPrinter(): Promise<void> {
    const printer = this.pairedPrinter.getValue();
    if (printer && this.store.getState().link !== 'disconnected') {
      this.setLink(printer.id, 'disconnected');
      await this.closeLink(printer.id);
    }
  }

  private async reconnectPrinter(printerId: string): Promise<boolean> {
    this.setLink(printerId, 'connecting');
    const isConnected = await this.openLink(printerId, CONNECT_TIMEOUT_MS);
    this.setLink(printerId, isConnected ? 'connected' : 'disconnected');
    const printer = this.pairedPrinter.getValue();
    if (printer?.id !== printerId) {
      // The printer was forgotten or replaced during the attempt.
      await this.closeLink(printerId);
      return false;
    }
    if (isConnected) {
      await this.pairedPrinter.trySetValue({
        ...printer,
        lastConnected: this.sync.clock.getNow(),
      });
    }
    return isConnected;
  }

  private async openLink(
    printerId: string,
    timeoutMs: number,
  ): Promise<boolean> {
    try {
      await runWithTimeout('connect', timeoutMs, () =>
        this.services.printer.connect(printerId),
      );
      return true;
    } catch (error) {
      this.services.logger.warn(
        `Could not connect to the printer ${printerId}`,
        error,
      );
      // iOS keeps trying until the attempt is cancelled.
      await this.closeLink(printerId);
      return false;
    }
  }

  private async closeLink(printerId: string): Promise<void> {
    try {
      await this.services.printer.disconnect(printerId);
    } catch (error) {
      this.services.logger.warn(
        `Could not disconnect from the printer ${printerId}`,
        error,
      );
    }
  }

  /** Ignores a late result for a printer that has been replaced. */
  private setLink(printerId: string, link: ConnectionState['link']): void {
    if (printerId === this.pairedPrinter.getValue()?.id) {
      this.store.setState({ link });
    }
  }

  private async checkBluetooth(): Promise<void> {
    const bluetooth = await getBluetoothAccess(this.services);
    this.store.setState(
      bluetooth === 'on' ? { bluetooth } : { bluetooth, link: 'disconnected' },
    );
  }
}

async function getBluetoothAccess({
  logger,
  permissions,
  printer,
}: Services): Promise<BluetoothAccess> {
  try {
    const status = await permissions.getStatus('bluetooth');
    if (status === 'granted') {
      return await printer.getBluetoothState();
    }
    return status === 'unavailable' ? 'unsupported' : status;
  } catch (error) {
    logger.warn('Could not read the Bluetooth state', error);
    return 'unsupported';
  }
}
