import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';

describe.each([
  ['Scan barcode', ['Scan']],
  ['Capture document', ['Documents', 'Capture document']],
])('the camera of %s', (_name, buttonNames) => {
  async function openCamera({ status = 'granted', isPresent = true } = {}) {
    const { device } = await renderApp();
    device.permissions.statuses.camera = status;
    device.camera.isPresent = isPresent;
    for (const name of buttonNames) {
      await pressControl(name);
    }
    return device;
  }

  it('starts once the driver allows it', async () => {
    await openCamera({ status: 'requestable' });

    await pressControl('Allow camera');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('explains a denial and offers the settings', async () => {
    const { permissions } = await openCamera({ status: 'requestable' });
    permissions.promptResult = 'requestable';

    await pressControl('Allow camera');

    expect(screen.getByText('Camera not allowed')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });

  it('opens the settings when it is blocked', async () => {
    const { permissions } = await openCamera({ status: 'blocked' });

    await pressControl('Open settings');

    expect(permissions.settingsOpenCount).toBe(1);
  });

  it('starts on return from the settings', async () => {
    const { lifecycle, permissions } = await openCamera({ status: 'blocked' });

    permissions.statuses.camera = 'granted';
    await runAndSettle(() => lifecycle.setInForeground(true));

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('says when the device has none', async () => {
    await openCamera({ isPresent: false });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  it('restarts after a failure', async () => {
    await openCamera();
    fireEvent(
      screen.getByTestId('camera-view'),
      'error',
      new Error('camera in use'),
    );

    await pressControl('Retry');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await openCamera();

    await pressControl('Turn the torch on');

    expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
  });

  it('pauses in the background', async () => {
    const { lifecycle } = await openCamera();

    await runAndSettle(() => lifecycle.setInForeground(false));

    expect(screen.getByTestId('camera-view')).toHaveProp('isActive', false);
  });
});
