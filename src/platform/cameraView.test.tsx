import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { CameraView } from './cameraView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 900 }),
}));
jest.mock('react-native-vision-camera', () => {
  const { Component } = require('react');
  const CameraSurface =
    require('../../test/fakes/createFakeView').createFakeView('camera');
  return {
    Camera: class extends Component {
      takePhoto() {}
      render() {
        return <CameraSurface {...this.props} />;
      }
    },
    useCameraDevice: jest.fn(),
    useCameraFormat: (_device, filters) => filters[0],
    useCodeScanner: scanner => scanner,
  };
});

function renderCamera(props = {}, devices = { back: { hasTorch: true } }) {
  useCameraDevice.mockImplementation(position => devices[position]);
  render(<CameraView isActive isTorchOn={false} {...props} />);
  return screen.queryByTestId('camera');
}

function scanCodes(codes) {
  const onBarcodes = jest.fn();
  renderCamera({ onBarcodes }).props.codeScanner.onCodeScanned(codes);
  return onBarcodes.mock.calls[0][0];
}

it.each([
  ['Android', '/cache/a.jpg'],
  ['iOS', 'file:///cache/a.jpg'],
])(
  'returns a file URI for the path of a photo on %s',
  async (_platform, path) => {
    jest.spyOn(Camera.prototype, 'takePhoto').mockResolvedValue({ path });
    const ref = createRef();
    renderCamera({ ref });

    expect(await ref.current.takePhoto()).toMatchObject({
      uri: 'file:///cache/a.jpg',
      sizeBytes: 900,
    });
  },
);

it('asks for photos with a long side of 2,400 pixels', () => {
  expect(renderCamera()).toHaveProp('format', {
    photoResolution: { width: 2_400, height: 1_800 },
  });
});

it('reports an empty camera list', () => {
  const onMissingCamera = jest.fn();

  renderCamera({ onMissingCamera }, {});

  expect(onMissingCamera).toHaveBeenCalled();
});

it('falls back to the front camera', () => {
  const front = { id: 'front' };

  expect(renderCamera({}, { front })).toHaveProp('device', front);
});

it('never switches on a torch that the device lacks', () => {
  expect(
    renderCamera({ isTorchOn: true }, { back: { hasTorch: false } }),
  ).toHaveProp('torch', 'off');
});

it('is ready once the session is initialised', () => {
  const onReady = jest.fn();

  fireEvent(renderCamera({ onReady }), 'initialized');

  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

it('renames the symbology "upce" of iOS', () => {
  expect(scanCodes([{ type: 'upce', value: '04252614' }])).toEqual([
    { symbology: 'upc-e', value: '04252614' },
  ]);
});

it('keeps the leading zero of a UPC-A code that iOS reads as EAN-13', () => {
  expect(scanCodes([{ type: 'ean-13', value: '0036000291452' }])).toEqual([
    { symbology: 'ean-13', value: '0036000291452' },
  ]);
});

it('drops a code without a value', () => {
  expect(scanCodes([{ type: 'qr' }])).toEqual([]);
});
