import { MINUTE_MS } from '@kilopost/domain';
import { startNotesSync } from '../../../test/support/startNotesSync';

let context;
beforeEach(async () => {
  context = await startNotesSync();
});

async function addPhoto(name, { isStored = true } = {}) {
  if (isStored) {
    context.device.uploadStorage.files.set(name, 'bytes');
  }
  await context.noteWrite.enqueueWrite(
    { text: name, thread: name },
    { file: { name, fileName: name, mime: 'image/jpeg' } },
  );
  await jest.advanceTimersByTimeAsync(0);
}

it('posts the record with the storage key of its file', async () => {
  await addPhoto('a.jpg');

  expect(context.receivedNotes).toMatchObject([{ storageKey: 'key-1' }]);
});

it('deletes the file once the record is accepted', async () => {
  await addPhoto('a.jpg');

  expect(context.device.uploadStorage.files.size).toBe(0);
});

it('does not upload again when only the record failed', async () => {
  context.network.failRequests('POST /notes');
  await addPhoto('a.jpg');

  await context.restartEngine();

  expect(context.network.findRequests('POST /files')).toHaveLength(1);
});

it('rejects an item whose file is missing', async () => {
  await addPhoto('a.jpg', { isStored: false });

  expect(context.sync.outbox.getItems()).toMatchObject([
    { status: 'rejected', errorCode: 'file_missing' },
  ]);
});

it.each([
  [9, 0],
  [10, 1],
])(
  'counts an upload that stalls for %i minutes as %i attempts',
  async (durationMin, attemptCount) => {
    context.network.stallRequests('POST /files');
    await addPhoto('a.jpg');

    await jest.advanceTimersByTimeAsync(durationMin * MINUTE_MS);

    expect(context.sync.outbox.getItems()).toMatchObject([{ attemptCount }]);
  },
);

describe('with 30 stalled uploads', () => {
  beforeEach(async () => {
    context.network.stallRequests('POST /files');
    for (let index = 0; index < 30; index += 1) {
      await addPhoto(`${index}.jpg`);
    }
  });

  it('runs two at a time', () => {
    expect(context.network.findRequests('POST /files')).toHaveLength(2);
  });

  it('still sends an item without a file', async () => {
    await context.addNote('a');

    expect(context.getReceivedTexts()).toEqual(['a']);
  });
});
