import { z } from 'zod';
import { SyncEngine } from '../../src/sync/SyncEngine';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createTestSetup, DRIVER_LOGIN } from './testSetup';

const noteSchema = z.object({ text: z.string(), thread: z.string() });

/** Starts the sync layer alone, with one collection and one kind of write that exist only for its tests. */
export async function startNotesSync({ autoLogin = true } = {}) {
  const { backend, device } = createTestSetup();
  const receivedNotes: { id: string; text: string; driverId: string }[] = [];
  backend.endpoints.unshift(
    {
      method: 'GET',
      path: '/notes',
      handleRequest: () => receivedNotes.map(note => note.text),
    },
    {
      method: 'POST',
      path: '/files',
      handleRequest: () => ({ storageKey: 'key-1' }),
    },
    {
      method: 'POST',
      path: '/notes',
      handleRequest({ body, driverId }) {
        const note = z
          .looseObject({ id: z.string(), text: z.string() })
          .parse(body);
        if (!receivedNotes.some(({ id }) => id === note.id)) {
          receivedNotes.push({ ...note, driverId });
        }
        return { id: note.id };
      },
    },
  );

  const context = {
    ...(await startEngine(device)),
    backend,
    device,
    network: device.network,
    receivedNotes,
    getReceivedTexts: () => receivedNotes.map(note => note.text),
    getAttemptCount: () => device.network.findRequests('POST /notes').length,

    async addNote(text: string, thread = 'default') {
      const id = await context.noteWrite.enqueueWrite({ text, thread });
      await jest.advanceTimersByTimeAsync(0);
      return id;
    },

    async restartEngine() {
      context.stopSync();
      Object.assign(context, await startEngine(device));
    },
  };
  await context.sync.sessions.addSession(
    await context.sync.api.logIn({ ...DRIVER_LOGIN, autoLogin }),
  );
  device.pushChannel.emitStatus('connected');
  await jest.advanceTimersByTimeAsync(0);
  device.network.requests = [];
  return context;
}

async function startEngine(device: FakeDevice) {
  const sync = new SyncEngine(device);
  const noteWrite = sync.addWriteKind({
    kind: 'note',
    schema: noteSchema,
    getOrderingKey: ({ payload }) => payload.thread,
    buildRequest: ({ id, createdAt, storageKey, payload }) => ({
      method: 'POST',
      path: '/notes',
      body: { id, createdAt, storageKey, text: payload.text },
    }),
    getSummary: ({ payload }) => ({
      icon: 'note',
      title: 'Note',
      detail: payload.text,
    }),
  });
  const notes = sync.addCollection({
    name: 'notes',
    owner: 'vehicle',
    polling: 'urgent',
    getPath: () => '/notes',
    schema: z.array(z.string()),
    emptyData: [],
  });
  notes.addReducer(noteWrite, (texts, { payload }) =>
    texts.includes(payload.text) ? texts : [...texts, payload.text],
  );
  await sync.loadFromDevice();
  const stopSync = sync.startSync();
  await jest.advanceTimersByTimeAsync(0);
  return { sync, noteWrite, notes, stopSync };
}
