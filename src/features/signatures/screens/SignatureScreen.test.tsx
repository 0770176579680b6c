import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildTask } from '../../../../test/builders/routes';
import {
  fillField,
  pressControl,
  runAndSettle,
  setWindowSize,
} from '../../../../test/support/renderApp';
import { renderStop } from '../../../../test/support/renderStop';
import { TEST_NOW } from '../../../../test/support/testSetup';

const STROKE = [
  { x: 20, y: 150 },
  { x: 90, y: 40 },
  { x: 160, y: 170 },
  { x: 280, y: 90 },
];

function resizePad(layout) {
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout },
  });
}

async function openSignature() {
  const app = await renderStop({
    tasks: [buildTask({ kind: 'signature', text: 'Get a signature' })],
  });
  await pressControl('Get a signature');
  resizePad({ width: 350, height: 300 });
  return app;
}

function drawStroke(points = STROKE) {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('signature-gesture'), points),
  );
}

async function signAsPetra(points) {
  await fillField('Signer’s name', 'Petra Müller');
  await drawStroke(points);
}

it('sends the signature for its stop and ticks the task', async () => {
  const { getSentStop } = await openSignature();
  await signAsPetra();
  await fillField('Remarks (optional)', 'Torn wrap');

  await pressControl('Save');

  expect(getSentStop()).toMatchObject({
    signatures: [
      { signerName: 'Petra Müller', remarks: 'Torn wrap', signedAt: TEST_NOW },
    ],
    tasks: [{ doneAt: TEST_NOW }],
  });
});

it('shows an offline signature on Stop detail', async () => {
  const { setConnected } = await openSignature();
  await setConnected(false);
  await signAsPetra();

  await pressControl('Save');

  expect(screen.getByLabelText('Signature of Petra Müller')).toBeOnTheScreen();
});

it('refuses strokes without a name', async () => {
  await openSignature();
  await drawStroke();

  await pressControl('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('refuses a single dot', async () => {
  const { getSentStop } = await openSignature();
  await signAsPetra([{ x: 50, y: 50 }]);

  await pressControl('Save');

  expect(screen.getByText('Sign here before saving.')).toBeOnTheScreen();
  expect(getSentStop().signatures).toEqual([]);
});

it('refuses a cleared pad', async () => {
  await openSignature();
  await signAsPetra();

  await pressControl('Clear');
  await pressControl('Save');

  expect(screen.getByText('Sign here before saving.')).toBeOnTheScreen();
});

it('keeps the name and the strokes through a rotation', async () => {
  const { getSentStop } = await openSignature();
  await signAsPetra();

  setWindowSize({ width: 844, height: 390 });
  await pressControl('Save');

  expect(getSentStop().signatures).toHaveLength(1);
});

it('saves while the keyboard leaves the pad no height', async () => {
  const { getSentStop } = await openSignature();
  await signAsPetra();

  resizePad({ width: 350, height: 10 });
  await pressControl('Save');

  expect(getSentStop().signatures).toHaveLength(1);
});

it('sends the stop name when dispatch removes the stop during signing', async () => {
  const { backend, device, pushChange } = await openSignature();
  await signAsPetra();
  backend.tables.routes = [];
  await pushChange('routes');

  await pressControl('Save');

  expect(device.network.findRequests('POST /signatures')).toMatchObject([
    { body: { stopName: 'Frischelager Süd' } },
  ]);
});

it('asks before strokes are lost', async () => {
  await openSignature();
  await drawStroke();

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
