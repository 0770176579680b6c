import type {
  BluetoothState,
  PrinterDevice,
  PrinterPort,
} from '../../src/shared/services/PrinterPort';
import { createEmitter } from '../../src/shared/utils/emitter';

/** Bluetooth with printers in range. It records the bytes of each connection as one printout. */
export class FakePrinter implements PrinterPort {
  private readonly bluetoothChanges = createEmitter<void>();
  private readonly disconnections = createEmitter<string>();
  private bluetoothState: BluetoothState = 'on';
  private isPowered = true;
  private currentPrintout: number[] = [];
  readonly onBluetoothChange = this.bluetoothChanges.subscribe;
  readonly onDisconnect = this.disconnections.subscribe;
  readonly printouts: number[][] = [];
  devices: PrinterDevice[] = [
    { id: '66:22:8C:41:0A:17', name: 'RPP-02N' },
    { id: '00:01:90:C4:5E:B2', name: 'TM-P80II' },
  ];
  connectedId: string | null = null;
  isSearching = false;
  /** A write fails once the connection has carried this many bytes. */
  maxByteCount = Infinity;

  setBluetoothState(state: BluetoothState) {
    this.bluetoothState = state;
    this.dropConnection();
    this.bluetoothChanges.emit();
  }

  /** While the printer is off, connecting hangs. */
  setPowered(isPowered: boolean) {
    this.isPowered = isPowered;
    this.dropConnection();
  }

  async getBluetoothState() {
    return this.bluetoothState;
  }

  async startSearch(onDeviceFound: (device: PrinterDevice) => void) {
    this.isSearching = true;
    if (this.isPowered) {
      this.devices.forEach(device => onDeviceFound(device));
    }
  }

  async stopSearch() {
    this.isSearching = false;
  }

  async connect(printerId: string) {
    if (!this.isPowered) {
      await new Promise(() => {});
    }
    this.connectedId = printerId;
    this.currentPrintout = [];
  }

  async writeBytes(printerId: string, bytes: Uint8Array) {
    if (
      printerId !== this.connectedId ||
      this.currentPrintout.length >= this.maxByteCount
    ) {
      throw new Error(`Printer ${printerId} is not connected`);
    }
    if (this.currentPrintout.length === 0) {
      this.printouts.push(this.currentPrintout);
    }
    this.currentPrintout.push(...bytes);
  }

  async disconnect(printerId: string) {
    if (printerId === this.connectedId) {
      this.dropConnection();
    }
  }

  private dropConnection() {
    const printerId = this.connectedId;
    this.connectedId = null;
    if (printerId) {
      this.disconnections.emit(printerId);
    }
  }
}
