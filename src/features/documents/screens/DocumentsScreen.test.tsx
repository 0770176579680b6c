import { HOUR_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { toFakeUri } from '../../../../test/fakes/fakeFiles';
import {
  advanceTime,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { renderStop } from '../../../../test/support/renderStop';
import { buildErrorResponse } from '../../../../test/support/testSetup';

const PHOTO_SOURCE = { uri: toFakeUri('photo 1') };

async function openDocuments() {
  const app = await renderApp();
  await pressControl('Documents');
  return app;
}

async function sendPhoto() {
  await pressControl('Capture document');
  await pressControl('Take photo');
  await pressControl('Send');
}

it('says what to do when there are none', async () => {
  await openDocuments();

  expect(screen.getByText('No recent documents')).toBeOnTheScreen();
});

it.each([
  ['Sent', () => {}],
  ['Queued', network => network.setConnected(false)],
  ['Retrying', network => network.failRequests('POST /files')],
  ['Sending', network => network.stallRequests('POST /files')],
  [
    'Not accepted',
    network =>
      network.interceptRequests('POST /files', () =>
        buildErrorResponse('payload_too_large'),
      ),
  ],
])('shows the upload state "%s"', async (expectedState, prepareNetwork) => {
  const { device } = await openDocuments();
  await runAndSettle(() => prepareNetwork(device.network));

  await sendPhoto();

  expect(
    screen.getByRole('button', {
      name: `Delivery note, 10:42, ${expectedState}`,
    }),
  ).toBeOnTheScreen();
});

it('shows the thumbnail of a queued photo after a restart', async () => {
  const { restartApp, setConnected } = await openDocuments();
  await setConnected(false);
  await sendPhoto();

  await restartApp();
  await pressControl('Documents');

  expect(screen.getByTestId('thumbnail')).toHaveProp('source', PHOTO_SOURCE);
});

it('shows the thumbnail of a sent photo without another request', async () => {
  const { device } = await openDocuments();
  device.network.failRequests('GET');

  await sendPhoto();

  expect(screen.getByTestId('thumbnail')).toHaveProp('source', PHOTO_SOURCE);
});

it('downloads a photo that is no longer on the device', async () => {
  const { device, restartApp } = await openDocuments();
  await sendPhoto();
  device.fileCache.files.clear();

  await restartApp();
  await pressControl('Documents');

  expect(screen.getByTestId('thumbnail')).toHaveProp('source', PHOTO_SOURCE);
});

it('sends a failed photo again from its own screen', async () => {
  const { backend, device } = await openDocuments();
  device.network.failRequests('POST /files');
  await sendPhoto();
  await advanceTime(HOUR_MS);
  device.network.clearInterceptors();

  await pressControl(/^Delivery note.*Not sent/);
  await pressControl('Try again');

  expect(backend.tables.documents).toHaveLength(1);
});

it('says when the file of a queued photo has gone', async () => {
  const { device, setConnected } = await openDocuments();
  await setConnected(false);
  await sendPhoto();
  device.uploadStorage.files.clear();
  await setConnected(true);

  await pressControl(/^Delivery note/);

  expect(screen.getByText('Capture it again')).toBeOnTheScreen();
});

it('captures a lost page again for its stop', async () => {
  const { device, getSentStop, setConnected } = await renderStop();
  await setConnected(false);
  await sendPhoto();
  device.uploadStorage.files.clear();
  await setConnected(true);
  await pressControl(/needs your attention/);
  await pressControl('View');

  await sendPhoto();

  expect(getSentStop().documents).toHaveLength(1);
});
