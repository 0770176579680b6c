import type { EventSubscription } from 'react-native';
import BleManager, {
  BleState,
  type Characteristic,
} from 'react-native-ble-manager';
import type { PrinterPort } from '../../shared/services/PrinterPort';
import { waitForTransfer } from './waitForTransfer';

/** BLE has no printing profile. These are the data characteristics of common printer modules. */
const KNOWN_CHARACTERISTIC_UUIDS = [
  '2af1',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
];

interface Channel extends Characteristic {
  packetByteCount: number;
}

/** iOS: Bluetooth Low Energy, because Bluetooth Classic is open only to MFi accessories. */
export function createBlePrinterPort(): PrinterPort {
  const channelsByPrinterId = new Map<string, Channel>();
  let managerStart: Promise<void> | undefined;
  let discoverySubscription: EventSubscription | undefined;

  // Starting shows the permission prompt, so it waits for the first use.
  function startManager(): Promise<void> {
    managerStart ??= BleManager.start({ showAlert: false });
    return managerStart;
  }

  return {
    async getBluetoothState() {
      await startManager();
      const state = await BleManager.checkState();
      if (state === BleState.Unsupported) {
        return 'unsupported';
      }
      return state === BleState.On ? 'on' : 'off';
    },

    onBluetoothChange(listener) {
      // `checkState` emits this event too, so forwarding an unchanged state would loop.
      let previousState: BleState | undefined;
      const subscription = BleManager.onDidUpdateState(({ state }) => {
        if (state !== previousState) {
          previousState = state;
          listener();
        }
      });
      return () => subscription.remove();
    },

    async startSearch(onDeviceFound) {
      discoverySubscription = BleManager.onDiscoverPeripheral(
        ({ id, name, advertising }) => {
          const deviceName = advertising.localName ?? name;
          if (deviceName && advertising.isConnectable !== false) {
            onDeviceFound({ id, name: deviceName });
          }
        },
      );
      await startManager();
      await BleManager.scan({});
    },

    async stopSearch() {
      discoverySubscription?.remove();
      await BleManager.stopScan();
    },

    async connect(printerId) {
      await startManager();
      await BleManager.connect(printerId);
      channelsByPrinterId.set(printerId, await findChannel(printerId));
    },

    async writeBytes(printerId, bytes) {
      const channel = channelsByPrinterId.get(printerId);
      if (!channel) {
        throw new Error(`Printer ${printerId} is not connected`);
      }
      for (
        let offset = 0;
        offset < bytes.length;
        offset += channel.packetByteCount
      ) {
        await writePacket(
          printerId,
          channel,
          Array.from(bytes.subarray(offset, offset + channel.packetByteCount)),
        );
      }
    },

    async disconnect(printerId) {
      channelsByPrinterId.delete(printerId);
      await BleManager.disconnect(printerId);
    },

    onDisconnect(listener) {
      const subscription = BleManager.onDisconnectPeripheral(({ peripheral }) =>
        listener(peripheral),
      );
      return () => subscription.remove();
    },
  };
}

async function findChannel(printerId: string): Promise<Channel> {
  const { characteristics = [] } = await BleManager.retrieveServices(printerId);
  const writable = characteristics.filter(
    ({ properties }) => properties.Write ?? properties.WriteWithoutResponse,
  );
  const target =
    writable.find(({ characteristic }) =>
      KNOWN_CHARACTERISTIC_UUIDS.includes(characteristic.toLowerCase()),
    ) ?? writable[0];
  if (!target) {
    throw new Error(`Peripheral ${printerId} has no writable characteristic`);
  }
  // The limit for acknowledged writes is larger, but relies on long writes, which printers may lack.
  const packetByteCount =
    await BleManager.getMaximumWriteValueLengthForWithoutResponse(printerId);
  return { ...target, packetByteCount };
}

async function writePacket(
  printerId: string,
  { service, characteristic, properties }: Channel,
  packet: number[],
): Promise<void> {
  if (properties.Write) {
    await BleManager.write(
      printerId,
      service,
      characteristic,
      packet,
      packet.length,
    );
  } else {
    await BleManager.writeWithoutResponse(
      printerId,
      service,
      characteristic,
      packet,
      packet.length,
    );
    await waitForTransfer(packet.length);
  }
}
