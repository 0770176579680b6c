import { FakePrinter } from '../../test/fakes/FakePrinter';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn, subscribeToSwitch } from './deviceSwitches';

/**
 * The fake printer under the switches "printerOff" and "bluetoothOff". It copies
 * the bytes printed since the app started to sessionStorage, where tests read them.
 */
export class BrowserPrinter extends FakePrinter {
  constructor() {
    super();
    this.applySwitches();
    this.publishPrintouts();
    subscribeToSwitch('printerOff', () => this.applySwitches());
    subscribeToSwitch('bluetoothOff', () => this.applySwitches());
  }

  override async writeBytes(
    printerId: string,
    bytes: Uint8Array,
  ): Promise<void> {
    const previousCount = this.printouts.length;
    await super.writeBytes(printerId, bytes);
    this.publishPrintouts();
    if (this.printouts.length > previousCount) {
      logDeviceEvent(`Printed on ${printerId}`);
    }
  }

  private applySwitches(): void {
    this.setPowered(!isSwitchOn('printerOff'));
    this.setBluetoothState(isSwitchOn('bluetoothOff') ? 'off' : 'on');
  }

  private publishPrintouts(): void {
    sessionStorage.setItem('printouts', JSON.stringify(this.printouts));
  }
}
