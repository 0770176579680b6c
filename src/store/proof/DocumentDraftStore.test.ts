import { screen } from '@testing-library/react-native';
import {
  openCapture,
  readSentPages,
  takeTwoPhotos,
} from '../../../test/support/captureScreens';
import { pressControl, runAndSettle } from '../../../test/support/renderApp';
import { renderStop } from '../../../test/support/renderStop';
import { CO_DRIVER_LOGIN, DRIVER_LOGIN } from '../../../test/support/testSetup';

const BOTH_PAGES = ['1/2 photo 1', '2/2 photo 2'];

/** Refuses every write after that of the next outbox item. */
function fillStorageAfterNextItem({ storage }) {
  const setItem = storage.setItem.bind(storage);
  const spy = jest
    .spyOn(storage, 'setItem')
    .mockImplementation(async (key, value) => {
      await setItem(key, value);
      if (key.startsWith('outbox:')) {
        storage.isFull = true;
        spy.mockRestore();
      }
    });
}

async function replaceDriver({ auth, sync }, login) {
  await runAndSettle(() => auth.signOut(sync.sessions.getActiveDriverId()));
  await runAndSettle(() => auth.signIn(login));
}

describe('after the app is killed before Send', () => {
  it('offers the pages on Home', async () => {
    const { backend, restartApp } = await openCapture();
    await takeTwoPhotos();

    await restartApp();
    await pressControl('Continue');
    await pressControl('Send');

    expect(await readSentPages(backend)).toEqual(BOTH_PAGES);
  });

  it('keeps the chosen type', async () => {
    const { restartApp } = await openCapture();
    await pressControl('Take photo');
    await pressControl(/^Type of document/);
    await pressControl('Invoice', 'radio');

    await restartApp();

    expect(screen.getByText('Invoice · 1 page')).toBeOnTheScreen();
  });

  it('keeps the link to the stop', async () => {
    const { getSentStop, restartApp } = await renderStop();
    await pressControl('Capture document');
    await pressControl('Take photo');

    await restartApp();
    await pressControl('Continue');
    await pressControl('Send');

    expect(getSentStop().documents).toHaveLength(1);
  });

  it("keeps a stop's pages out of another document", async () => {
    const { backend, restartApp } = await renderStop();
    await pressControl('Capture document');
    await pressControl('Take photo');

    await restartApp();
    await pressControl('Documents');
    await pressControl('Capture document');
    await pressControl('Take photo');
    await pressControl('Send');

    expect(await readSentPages(backend)).toEqual(['1/1 photo 2']);
  });
});

describe('when Send is interrupted between two pages', () => {
  let app;
  beforeEach(async () => {
    app = await openCapture();
    await app.setConnected(false);
    await takeTwoPhotos();
    fillStorageAfterNextItem(app.device);
    await pressControl('Send');
    app.device.storage.isFull = false;
  });

  it('sends each page once at the next tap', async () => {
    await pressControl('Send');
    await app.setConnected(true);

    expect(await readSentPages(app.backend)).toEqual(BOTH_PAGES);
  });

  it('sends each page once after a restart', async () => {
    await app.restartApp();
    await app.setConnected(true);

    await pressControl('Continue');
    await pressControl('Send');

    expect(await readSentPages(app.backend)).toEqual(BOTH_PAGES);
  });
});

describe('after a sign-out', () => {
  let stores;
  beforeEach(async () => {
    stores = (await openCapture()).getStores();
    await pressControl('Take photo');
    await replaceDriver(stores, CO_DRIVER_LOGIN);
  });

  it('hides the draft from the next driver', () => {
    expect(screen.queryByText('Unsent document')).toBeNull();
  });

  it('offers the draft to its author again', async () => {
    await replaceDriver(stores, DRIVER_LOGIN);

    expect(screen.getByText('Unsent document')).toBeOnTheScreen();
  });
});

it('reports full storage at the shutter', async () => {
  const { device } = await openCapture();
  device.storage.isFull = true;

  await pressControl('Take photo');

  expect(screen.getByText(/Check the free storage/)).toBeOnTheScreen();
});

it('keeps a page when its retake cannot be stored', async () => {
  const { backend, device } = await openCapture();
  await pressControl('Take photo');
  device.uploadStorage.maxFileCount = 1;

  await pressControl('Retake');
  await pressControl('Take photo');
  await pressControl('Check 1 page');
  await pressControl('Send');

  expect(await readSentPages(backend)).toEqual(['1/1 photo 1']);
});

it('deletes the file of a retaken page', async () => {
  const { device } = await openCapture();
  await pressControl('Take photo');

  await pressControl('Retake');
  await pressControl('Take photo');

  expect([...device.uploadStorage.files.values()]).toEqual(['photo 2']);
});

it('deletes the files when the driver leaves without saving', async () => {
  const { device } = await openCapture();
  await takeTwoPhotos();

  await pressControl('Back');
  await pressControl('Leave');

  expect(device.uploadStorage.files.size).toBe(0);
});

it('offers no draft after Send', async () => {
  const { restartApp } = await openCapture();
  await takeTwoPhotos();

  await pressControl('Send');
  await restartApp();

  expect(screen.queryByText('Unsent document')).toBeNull();
});
