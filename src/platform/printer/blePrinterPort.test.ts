import BleManager from 'react-native-ble-manager';
import { createBlePrinterPort } from './blePrinterPort';

jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {},
  BleState: { On: 'on', Unsupported: 'unsupported' },
}));

const PRINTER_ID = '0B7F2A64-6C1D-4E0B-9D55-0F3A4C1E7B21';
const DATA_CHARACTERISTIC = {
  service: '18F0',
  characteristic: '2AF1',
  properties: { Write: 'Write' },
};

beforeEach(() => {
  Object.assign(BleManager, {
    start: jest.fn().mockResolvedValue(),
    checkState: jest.fn().mockResolvedValue('on'),
    scan: jest.fn(),
    connect: jest.fn(),
    retrieveServices: jest.fn(),
    getMaximumWriteValueLengthForWithoutResponse: jest
      .fn()
      .mockResolvedValue(2),
    write: jest.fn(),
    writeWithoutResponse: jest.fn(),
    onDidUpdateState: jest.fn(),
    onDiscoverPeripheral: jest.fn(),
  });
});

async function connectPort(characteristics) {
  BleManager.retrieveServices.mockResolvedValue({ characteristics });
  const port = createBlePrinterPort();
  await port.connect(PRINTER_ID);
  return port;
}

it('shows no permission prompt for a subscription', () => {
  createBlePrinterPort().onBluetoothChange(jest.fn());

  expect(BleManager.start).not.toHaveBeenCalled();
});

it.each([
  ['on', 'on'],
  ['resetting', 'off'],
  ['unsupported', 'unsupported'],
])('maps the state "%s" to "%s"', async (state, expectedState) => {
  BleManager.checkState.mockResolvedValue(state);

  expect(await createBlePrinterPort().getBluetoothState()).toBe(expectedState);
});

it('does not forward the event that a state check repeats', () => {
  const listener = jest.fn();
  createBlePrinterPort().onBluetoothChange(listener);
  const [emitState] = BleManager.onDidUpdateState.mock.lastCall;

  emitState({ state: 'on' });
  emitState({ state: 'on' });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports only named, connectable peripherals', async () => {
  const onDeviceFound = jest.fn();
  await createBlePrinterPort().startSearch(onDeviceFound);
  const [emitPeripheral] = BleManager.onDiscoverPeripheral.mock.lastCall;

  emitPeripheral({ id: 'a', advertising: {} });
  emitPeripheral({
    id: 'b',
    name: 'Beacon',
    advertising: { isConnectable: false },
  });
  emitPeripheral({ id: 'c', advertising: { localName: 'RPP-02N' } });

  expect(onDeviceFound.mock.calls).toEqual([[{ id: 'c', name: 'RPP-02N' }]]);
});

it('prefers a known printer characteristic to another writable one', async () => {
  const port = await connectPort([
    { ...DATA_CHARACTERISTIC, characteristic: 'FFA1' },
    DATA_CHARACTERISTIC,
  ]);

  await port.writeBytes(PRINTER_ID, Uint8Array.of(1));

  expect(BleManager.write).toHaveBeenCalledWith(
    PRINTER_ID,
    '18F0',
    '2AF1',
    [1],
    1,
  );
});

it('splits a chunk into packets of the negotiated size', async () => {
  const port = await connectPort([DATA_CHARACTERISTIC]);

  await port.writeBytes(PRINTER_ID, Uint8Array.of(1, 2, 3));

  expect(BleManager.write.mock.calls.map(call => call[3])).toEqual([
    [1, 2],
    [3],
  ]);
});

it('writes without response when the printer offers nothing else', async () => {
  const port = await connectPort([
    {
      ...DATA_CHARACTERISTIC,
      properties: { WriteWithoutResponse: 'WriteWithoutResponse' },
    },
  ]);

  await port.writeBytes(PRINTER_ID, Uint8Array.of(1));

  expect(BleManager.writeWithoutResponse).toHaveBeenCalledTimes(1);
});

it('rejects a peripheral without a writable characteristic', async () => {
  await expect(
    connectPort([{ ...DATA_CHARACTERISTIC, properties: { Read: 'Read' } }]),
  ).rejects.toThrow('no writable characteristic');
});

it('rejects a failed write', async () => {
  const port = await connectPort([DATA_CHARACTERISTIC]);
  BleManager.write.mockRejectedValue('Peripheral did disconnect');

  await expect(port.writeBytes(PRINTER_ID, Uint8Array.of(1))).rejects.toBe(
    'Peripheral did disconnect',
  );
});
