import { MAX_FILE_SIZE_BYTES } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../../test/builders/routes';
import { buildTemporaryFile } from '../../../../test/fakes/fakeFiles';
import {
  openCapture,
  readSentPages,
  takeTwoPhotos,
} from '../../../../test/support/captureScreens';
import { pressControl } from '../../../../test/support/renderApp';
import { renderStop } from '../../../../test/support/renderStop';
import { TEST_NOW } from '../../../../test/support/testSetup';

it('sends a photo with the chosen type', async () => {
  const { backend } = await openCapture();
  await pressControl('Take photo');

  await pressControl(/^Type of document/);
  await pressControl('Invoice', 'radio');
  await pressControl('Send');

  expect(backend.tables.documents).toMatchObject([
    { type: 'invoice', stopId: null },
  ]);
});

it('numbers several pages', async () => {
  const { backend } = await openCapture();
  await takeTwoPhotos();

  await pressControl('Send');

  expect(await readSentPages(backend)).toEqual(['1/2 photo 1', '2/2 photo 2']);
});

it('replaces the page that is retaken', async () => {
  const { backend } = await openCapture();
  await takeTwoPhotos();

  await pressControl('Page 1');
  await pressControl('Retake');
  await pressControl('Take photo');
  await pressControl('Send');

  expect(await readSentPages(backend)).toEqual(['1/2 photo 3', '2/2 photo 2']);
});

it('keeps the page when a retake is abandoned', async () => {
  const { backend } = await openCapture();
  await pressControl('Take photo');

  await pressControl('Retake');
  await pressControl('Check 1 page');
  await pressControl('Send');

  expect(await readSentPages(backend)).toEqual(['1/1 photo 1']);
});

it('leaves out a removed page', async () => {
  const { backend } = await openCapture();
  await takeTwoPhotos();

  await pressControl('Remove this page');
  await pressControl('Remove');
  await pressControl('Send');

  expect(await readSentPages(backend)).toEqual(['1/1 photo 1']);
});

it.each(['Gallery', 'File'])('sends a page from %s', async buttonName => {
  const { backend } = await openCapture();

  await pressControl(buttonName);
  await pressControl('Send');

  expect(await readSentPages(backend)).toEqual(['1/1 picked photo']);
});

it.each([
  [
    'This file is 20.1 MB. The limit is 20 MB.',
    buildTemporaryFile('', { sizeBytes: MAX_FILE_SIZE_BYTES + 1 }),
  ],
  ['This file is empty. Choose another one.', buildTemporaryFile('')],
  [
    'That did not work. Check the free storage and try again.',
    new Error('No space'),
  ],
])('refuses a file with "%s"', async (expectedText, pickerResult) => {
  const { device } = await openCapture();
  device.filePickers.result = pickerResult;

  await pressControl('File');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the camera mounted while it takes a photo', async () => {
  const { device } = await openCapture();
  device.camera.takePhoto = () => new Promise(() => {});
  await pressControl('Take photo');

  await pressControl('Back');

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});

it('asks before captured pages are lost', async () => {
  await openCapture();
  await pressControl('Take photo');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it("links a photo to its stop and ticks the stop's task", async () => {
  const { getSentStop } = await renderStop({
    tasks: [buildTask({ kind: 'document', text: 'Photograph the CMR' })],
  });
  await pressControl('Photograph the CMR');

  await pressControl('Take photo');
  await pressControl('Send');

  expect(getSentStop()).toMatchObject({
    documents: [{ type: 'delivery_note' }],
    tasks: [{ doneAt: TEST_NOW }],
  });
});
