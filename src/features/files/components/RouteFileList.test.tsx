import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildFileTable,
  buildRouteFile,
} from '../../../../test/builders/proof';
import { buildRoute } from '../../../../test/builders/routes';
import { toFakeUri } from '../../../../test/fakes/fakeFiles';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';

const FILES = [
  buildRouteFile(),
  buildRouteFile({ fileName: 'Plan.csv', mime: 'text/csv' }),
];

/** The route is finished, so nothing is downloaded ahead of time. */
async function openRouteFiles() {
  const app = await renderApp({
    tables: {
      routes: [buildRoute({ status: 'done', files: FILES })],
      files: buildFileTable(FILES),
    },
  });
  await pressControl(/^Routes/);
  await pressControl('Done', 'tab');
  await pressControl(/^Praha – Stuttgart.*2 files/);
  return app;
}

it('opens a PDF in the app', async () => {
  await openRouteFiles();

  await pressControl(/^CMR.pdf/);

  expect(screen.getByTestId('pdf-view')).toHaveProp(
    'uri',
    toFakeUri('CMR.pdf'),
  );
});

it('offers the system viewer for a PDF that cannot be shown', async () => {
  const { device } = await openRouteFiles();
  await pressControl(/^CMR.pdf/);
  fireEvent(screen.getByTestId('pdf-view'), 'error');

  await pressControl('Open in another app');

  expect(screen.getByText(/cannot be shown here/)).toBeOnTheScreen();
  expect(device.fileViewer.openedContents).toEqual(['CMR.pdf']);
});

it('opens any other file in the system viewer', async () => {
  const { device } = await openRouteFiles();

  await pressControl(/^Plan.csv/);

  expect(device.fileViewer.openedContents).toEqual(['Plan.csv']);
});

it('says when no app can open a file', async () => {
  const { device } = await openRouteFiles();
  device.fileViewer.hasApp = false;

  await pressControl(/^Plan.csv/);

  expect(
    screen.getByText('No app on this device can open Plan.csv.'),
  ).toBeOnTheScreen();
});

it('says offline that a file is not on the device', async () => {
  const { setConnected } = await openRouteFiles();
  await setConnected(false);

  await pressControl(/^Plan.csv/);

  expect(screen.getByText(/not on the device yet/)).toBeOnTheScreen();
});

it('downloads again after a failure', async () => {
  const { device } = await openRouteFiles();
  device.network.failRequests('GET /files');
  await pressControl(/^Plan.csv/);
  device.network.clearInterceptors();

  await pressControl(/^Plan.csv.*Download failed/);

  expect(screen.getByText('1 kB · Available offline')).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  const { device } = await openRouteFiles();
  device.fileCache.downloadFile = ({ onProgress }) =>
    new Promise(() => onProgress(400));

  await pressControl(/^Plan.csv/);

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

it('does not open a slow download over another screen', async () => {
  const { device } = await openRouteFiles();
  let finishDownload;
  device.network.interceptRequests('GET /files', forwardRequest =>
    new Promise(resolve => (finishDownload = resolve)).then(forwardRequest),
  );
  await pressControl(/^Plan.csv/);
  await pressControl('Back');

  await runAndSettle(finishDownload);

  expect(device.fileViewer.openedContents).toEqual([]);
});
