import { DRIVER_ID } from '../../../dev/inMemoryBackend/accounts';
import { startNotesSync } from '../../../test/support/startNotesSync';
import { CO_DRIVER_LOGIN, DRIVER_LOGIN } from '../../../test/support/testSetup';

let context;
beforeEach(async () => {
  context = await startNotesSync();
});

async function queueNotes(texts) {
  context.network.failRequests('POST /notes');
  for (const text of texts) {
    await context.addNote(text);
  }
  context.network.clearInterceptors();
}

async function signIn(login) {
  await context.sync.sessions.addSession(await context.sync.api.logIn(login));
  await jest.advanceTimersByTimeAsync(0);
}

it('refuses a write that cannot be stored, and does not show it', async () => {
  context.device.storage.isFull = true;

  await expect(context.addNote('a')).rejects.toThrow('disk is full');

  expect(context.notes.getView().data).toEqual([]);
});

it('keeps the order when the device clock is set back', async () => {
  await queueNotes(['a']);
  jest.setSystemTime(Date.now() - 3_600_000);
  await queueNotes(['b']);

  await context.restartEngine();

  expect(context.getReceivedTexts()).toEqual(['a', 'b']);
});

it('loads the other items when one is unreadable', async () => {
  await queueNotes(['a', 'b', 'c']);
  context.device.storage.values.set(
    `outbox:${context.sync.outbox.getItems()[1].id}`,
    '{"version":1,"da',
  );

  await context.restartEngine();

  expect(context.getReceivedTexts()).toEqual(['a', 'c']);
});

it('does not let an item with a damaged payload block its ordering key', async () => {
  await queueNotes(['a', 'b']);
  const { values } = context.device.storage;
  const key = `outbox:${context.sync.outbox.getItems()[0].id}`;
  values.set(key, values.get(key).replace('"text":"a"', '"text":0'));

  await context.restartEngine();

  expect(context.getReceivedTexts()).toEqual(['b']);
});

it('keeps the file of a removed item for a correction that is still being stored', async () => {
  const { device, noteWrite, sync } = context;
  const file = {
    name: 'receipt.jpg',
    fileName: 'receipt.jpg',
    mime: 'image/jpeg',
  };
  const note = { text: 'a', thread: 'default' };
  device.network.setConnected(false);
  await device.uploadStorage.writeText(file.name, 'photo');
  const id = await noteWrite.enqueueWrite(note, { file });

  await Promise.all([
    sync.outbox.removeItem(id, 'sent'),
    noteWrite.enqueueWrite(note, { file }),
  ]);

  expect(await device.uploadStorage.hasFile(file.name)).toBe(true);
});

describe('when a driver signs out with three items and another signs in', () => {
  beforeEach(async () => {
    await queueNotes(['a', 'b', 'c']);
    await context.sync.sessions.removeSession(DRIVER_ID);
    await signIn(CO_DRIVER_LOGIN);
  });

  it('shows none of them', () => {
    expect(context.sync.outbox.getItems()).toEqual([]);
    expect(context.notes.getView().data).toEqual([]);
  });

  it("sends only the new driver's items", async () => {
    await context.addNote('d');

    expect(context.getReceivedTexts()).toEqual(['d']);
  });

  it('sends them as their author after the author signs in again', async () => {
    await signIn(DRIVER_LOGIN);

    expect(context.receivedNotes.map(note => note.driverId)).toEqual([
      DRIVER_ID,
      DRIVER_ID,
      DRIVER_ID,
    ]);
  });
});
