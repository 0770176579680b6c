import { existsSync } from 'node:fs';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fastify from 'fastify';
import { waitUntil } from '../../../../test/support/waitUntil';
import { attachUploadCleanup } from './attachUploadCleanup';
import { FileStorage } from './FileStorage';

let app;
let storageDirectory;
let partialFilePath;

beforeEach(async () => {
  storageDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-test-'));
  const storage = new FileStorage(storageDirectory);
  await storage.createDirectories();
  partialFilePath = path.join(storageDirectory, 'incoming', 'partial');
  await writeFile(partialFilePath, 'half a photo');
  app = fastify();
  attachUploadCleanup(app, storage, 20);
});

afterEach(async () => {
  await app.close();
  await rm(storageDirectory, { recursive: true });
});

it('removes a stale partial file at start-up', async () => {
  await utimes(partialFilePath, 0, 0);

  await app.ready();

  expect(existsSync(partialFilePath)).toBe(false);
});

it('keeps a file that another process may be writing', async () => {
  await app.ready();

  expect(existsSync(partialFilePath)).toBe(true);
});

it('removes a file that becomes stale after start-up', async () => {
  await app.listen({ host: '127.0.0.1', port: 0 });

  await utimes(partialFilePath, 0, 0);

  await waitUntil(
    'the partial file is removed',
    () => !existsSync(partialFilePath),
  );
});
