import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const ADDRESS = '66:22:8C:41:0A:17';
const DEVICE = { id: ADDRESS, address: ADDRESS, name: 'RPP-02N' };

// Only the native module is replaced, so the library's JavaScript runs.
const native = (NativeModules.RNBluetoothClassic = {
  addListener: jest.fn(),
  removeListener: jest.fn(),
  removeListeners: jest.fn(),
});
const { createClassicPrinterPort } = require('./classicPrinterPort');
let port;

beforeEach(() => {
  Platform.OS = 'android';
  Object.assign(native, {
    isBluetoothAvailable: jest.fn().mockResolvedValue(true),
    isBluetoothEnabled: jest.fn().mockResolvedValue(true),
    isDeviceConnected: jest.fn().mockResolvedValue(false),
    getBondedDevices: jest.fn().mockResolvedValue([]),
    startDiscovery: jest.fn(() => new Promise(() => {})),
    cancelDiscovery: jest.fn().mockResolvedValue(true),
    connectToDevice: jest.fn().mockResolvedValue(DEVICE),
    disconnectFromDevice: jest.fn().mockResolvedValue(true),
    writeToDevice: jest.fn().mockResolvedValue(true),
  });
  port = createClassicPrinterPort({ warn: jest.fn() });
});

it.each([
  ['isBluetoothEnabled', 'off'],
  ['isBluetoothAvailable', 'unsupported'],
])('maps a false %s to "%s"', async (methodName, expectedState) => {
  native[methodName].mockResolvedValue(false);

  expect(await port.getBluetoothState()).toBe(expectedState);
});

it('lists bonded printers although discovery fails', async () => {
  native.getBondedDevices.mockResolvedValue([DEVICE]);
  native.startDiscovery.mockRejectedValue(new Error('BLUETOOTH_IN_DISCOVERY'));
  const onDeviceFound = jest.fn();

  await port.startSearch(onDeviceFound);

  expect(onDeviceFound).toHaveBeenCalledWith({ id: ADDRESS, name: 'RPP-02N' });
});

it('reports only discovered devices that have a name', async () => {
  const onDeviceFound = jest.fn();
  await port.startSearch(onDeviceFound);

  DeviceEventEmitter.emit('DEVICE_DISCOVERED', {
    device: { ...DEVICE, name: ADDRESS },
  });
  DeviceEventEmitter.emit('DEVICE_DISCOVERED', { device: DEVICE });

  expect(onDeviceFound).toHaveBeenCalledTimes(1);
});

it('replaces a socket that the library still lists', async () => {
  native.isDeviceConnected.mockResolvedValue(true);

  await port.connect(ADDRESS);

  expect(native.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});

it('shares a running connection attempt', async () => {
  await Promise.all([port.connect(ADDRESS), port.connect(ADDRESS)]);

  expect(native.connectToDevice).toHaveBeenCalledTimes(1);
});

it('connects again after a failed attempt', async () => {
  native.connectToDevice.mockRejectedValueOnce(new Error('read failed'));
  await expect(port.connect(ADDRESS)).rejects.toThrow('read failed');

  await expect(port.connect(ADDRESS)).resolves.toBeUndefined();
});

it('delivers every byte value unchanged', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  await port.writeBytes(ADDRESS, bytes);

  expect(native.writeToDevice).toHaveBeenCalledWith(
    ADDRESS,
    Buffer.from(bytes).toString('base64'),
  );
});

it('rejects a failed write', async () => {
  native.writeToDevice.mockRejectedValue(new Error('WRITE_FAILED'));

  await expect(port.writeBytes(ADDRESS, Uint8Array.of(1))).rejects.toThrow(
    'WRITE_FAILED',
  );
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  port.onDisconnect(listener);

  DeviceEventEmitter.emit('DEVICE_DISCONNECTED', { device: DEVICE });

  expect(listener).toHaveBeenCalledWith(ADDRESS);
});
