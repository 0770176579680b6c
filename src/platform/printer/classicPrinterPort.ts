import Bluetooth, {
  type BluetoothEventSubscription,
} from 'react-native-bluetooth-classic';
import type { Logger } from '../../shared/services/device';
import type {
  PrinterDevice,
  PrinterPort,
} from '../../shared/services/PrinterPort';
import { waitForTransfer } from './waitForTransfer';

/** Android: the Serial Port Profile of Bluetooth Classic. The first connection makes the system ask for the PIN. */
export function createClassicPrinterPort(logger: Logger): PrinterPort {
  const attemptsByAddress = new Map<string, Promise<void>>();
  let discoverySubscription: BluetoothEventSubscription | undefined;

  async function disconnectPrinter(address: string): Promise<void> {
    if (
      (await Bluetooth.isBluetoothEnabled()) &&
      (await Bluetooth.isDeviceConnected(address))
    ) {
      await Bluetooth.disconnectFromDevice(address);
    }
  }

  // The library's "connected" is a map lookup, so only a new socket proves that the printer is on.
  async function replaceSocket(address: string): Promise<void> {
    await disconnectPrinter(address);
    await Bluetooth.connectToDevice(address);
  }

  return {
    async getBluetoothState() {
      if (!(await Bluetooth.isBluetoothAvailable())) {
        return 'unsupported';
      }
      return (await Bluetooth.isBluetoothEnabled()) ? 'on' : 'off';
    },

    onBluetoothChange(listener) {
      const subscription = Bluetooth.onStateChanged(() => listener());
      return () => subscription.remove();
    },

    async startSearch(onDeviceFound) {
      function reportDevice({ id, name }: PrinterDevice): void {
        // The library substitutes the address for a missing name.
        if (name !== id) {
          onDeviceFound({ id, name });
        }
      }
      discoverySubscription = Bluetooth.onDeviceDiscovered(({ device }) =>
        reportDevice(device),
      );
      // It settles only when discovery ends, and never without the location permission before Android 12.
      Bluetooth.startDiscovery().then(
        devices => devices.forEach(reportDevice),
        (error: unknown) => logger.warn('Bluetooth discovery failed', error),
      );
      (await Bluetooth.getBondedDevices()).forEach(reportDevice);
    },

    async stopSearch() {
      discoverySubscription?.remove();
      discoverySubscription = undefined;
      await Bluetooth.cancelDiscovery();
    },

    // A native attempt cannot be cancelled, and the library refuses a second one beside it.
    connect(address) {
      const attempt =
        attemptsByAddress.get(address) ??
        replaceSocket(address).finally(() => attemptsByAddress.delete(address));
      attemptsByAddress.set(address, attempt);
      return attempt;
    },

    async writeBytes(address, bytes) {
      await Bluetooth.writeToDevice(
        address,
        String.fromCharCode(...bytes),
        'latin1',
      );
      await waitForTransfer(bytes.length);
    },

    disconnect: disconnectPrinter,

    onDisconnect(listener) {
      const subscription = Bluetooth.onDeviceDisconnected(({ device }) =>
        listener(device.address),
      );
      return () => subscription.remove();
    },
  };
}
