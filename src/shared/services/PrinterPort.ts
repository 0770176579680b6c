import type { Subscribe } from '../utils/emitter';

export type BluetoothState = 'on' | 'off' | 'unsupported';

export interface PrinterDevice {
  /** Stable across restarts: a MAC address on Android, a peripheral UUID on iOS. */
  id: string;
  name: string;
}

/**
 * A Bluetooth receipt printer. Every method needs the `bluetooth` permission.
 * `connect` and `writeBytes` can hang, so callers set a timeout.
 */
export interface PrinterPort {
  getBluetoothState: () => Promise<BluetoothState>;
  onBluetoothChange: Subscribe<void>;
  /** Reports devices until `stopSearch`, possibly one of them several times. */
  startSearch: (
    onDeviceFound: (device: PrinterDevice) => void,
  ) => Promise<void>;
  stopSearch: () => Promise<void>;
  /** Resolves once the printer has answered, also when it already counted as connected. */
  connect: (printerId: string) => Promise<void>;
  /** Sends one chunk of a job. Resolves when the printer can take the next. */
  writeBytes: (printerId: string, bytes: Uint8Array) => Promise<void>;
  disconnect: (printerId: string) => Promise<void>;
  /** Reports the id of any device whose connection has ended. */
  onDisconnect: Subscribe<string>;
}
