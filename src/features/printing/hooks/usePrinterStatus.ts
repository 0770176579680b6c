import { useStore } from 'zustand';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/types/icons';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import type {
  BluetoothAccess,
  Printer,
} from '../../../store/printing/PrinterConnection';

type BluetoothProblem = Exclude<BluetoothAccess, 'on'>;

type StatusName =
  | BluetoothProblem
  | 'unpaired'
  | 'connecting'
  | 'connected'
  | 'disconnected'
  | 'printing';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

interface PrinterStatus extends Appearance {
  name: StatusName;
  printer: Printer | null;
  bluetoothProblem: BluetoothProblem | null;
  /** Whether a job is connecting or printing. */
  isBusy: boolean;
}

const APPEARANCES: Record<StatusName, Appearance> = {
  unpaired: { icon: 'printer-outline', tone: 'textSecondary' },
  connecting: { icon: 'printer-search', tone: 'textSecondary' },
  connected: { icon: 'printer-check', tone: 'success' },
  printing: { icon: 'printer-wireless', tone: 'accent' },
  disconnected: { icon: 'printer-off-outline', tone: 'warning' },
  off: { icon: 'printer-alert', tone: 'warning' },
  requestable: { icon: 'printer-alert', tone: 'warning' },
  blocked: { icon: 'printer-alert', tone: 'warning' },
  unsupported: { icon: 'printer-alert', tone: 'warning' },
};

export function usePrinterStatus(): PrinterStatus {
  const { printerConnection, printJobs } = useStores();
  const printer = useStoredValue(printerConnection.pairedPrinter);
  const { bluetooth, link } = useStore(printerConnection.store);
  const isBusy = useStore(
    printJobs.store,
    ({ activeKey }) => activeKey !== null,
  );
  const bluetoothProblem = bluetooth === 'on' ? null : bluetooth;
  const linkName = isBusy && link === 'connected' ? 'printing' : link;
  const name = printer ? (bluetoothProblem ?? linkName) : 'unpaired';
  return { name, printer, bluetoothProblem, isBusy, ...APPEARANCES[name] };
}
