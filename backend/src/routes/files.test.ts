import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { MAX_FILE_SIZE_BYTES, MEGABYTE } from '@kilopost/domain';
import { createApiClient, logInDriver } from '../../../test/support/apiClient';
import { createFileClient } from '../../../test/support/fileClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { waitUntil } from '../../../test/support/waitUntil';
import { createApiKey } from '../admin/accounts';
import { readConfiguration } from '../configuration';
import { startServer } from '../server';

const PART_HEAD =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const backend = setUpBackendTests();
let files;
beforeEach(() => {
  files = createFileClient(backend.url, backend.driver.sessionToken);
});

function getStoragePath(...segments) {
  return path.join(backend.environment.FILE_STORAGE_DIRECTORY, ...segments);
}

function listIncomingFiles() {
  return readdir(getStoragePath('incoming'));
}

function waitForIncomingFileCount(expectedCount) {
  return waitUntil(
    `${expectedCount} files are incoming`,
    async () => (await listIncomingFiles()).length === expectedCount,
  );
}

/** Starts an upload whose body the test writes by hand. */
function openUpload(headers = {}, backendUrl = backend.url) {
  const request = http.request(`${backendUrl}/files`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${backend.driver.sessionToken}`,
      connection: 'keep-alive',
      'content-type': 'multipart/form-data; boundary=x',
      ...headers,
    },
  });
  // Tests abort the request on purpose.
  request.on('error', () => {});
  request.write(PART_HEAD);
  return request;
}

async function readStatus(request) {
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

describe('POST /files', () => {
  it('stores a file of exactly 20 MB byte for byte', async () => {
    const content = randomBytes(MAX_FILE_SIZE_BYTES);

    const { storageKey } = await files.uploadFile({ content });

    const response = await files.downloadFile(storageKey);
    expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(
      true,
    );
  });

  it('refuses one byte more with 413 and keeps nothing', async () => {
    const { status } = await files.uploadFile({
      content: Buffer.alloc(MAX_FILE_SIZE_BYTES + 1),
    });

    expect(status).toBe(413);
    expect(await listIncomingFiles()).toEqual([]);
  });

  it('refuses a Content-Length of 1 GB before the body arrives', async () => {
    const request = openUpload({ 'content-length': 1024 * MEGABYTE });

    expect(await readStatus(request)).toBe(413);
  });

  it('refuses an endless body once it passes the limit', async () => {
    const request = openUpload();

    request.write(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1_000));

    expect(await readStatus(request)).toBe(413);
  });

  it('refuses an endless field and keeps nothing', async () => {
    const request = openUpload();

    request.write(
      'photo\r\n--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n',
    );
    request.write(Buffer.alloc(MAX_FILE_SIZE_BYTES + MEGABYTE));

    expect(await readStatus(request)).toBe(413);
    expect(await listIncomingFiles()).toEqual([]);
  });

  it('leaves no partial file after an aborted upload', async () => {
    const request = openUpload();
    request.write(Buffer.alloc(100_000));
    await waitForIncomingFileCount(1);

    request.destroy();

    await waitForIncomingFileCount(0);
    expect(await readdir(getStoragePath())).not.toContain(
      backend.fleet.companyId,
    );
  });

  it('leaves no partial file after the idle timeout', async () => {
    const idleTimeoutMs = 3_000;
    const server = await startServer(
      readConfiguration(backend.environment),
      idleTimeoutMs,
    );

    openUpload({}, server.url).write(Buffer.alloc(100_000));
    await waitForIncomingFileCount(1);

    await waitForIncomingFileCount(0);
    await server.close();
    expect(await readdir(getStoragePath())).not.toContain(
      backend.fleet.companyId,
    );
  });

  it.each([
    ['without its closing boundary', 'half a photo'],
    ['with two files', `first\r\n${PART_HEAD}second\r\n--x--\r\n`],
  ])('refuses a body %s and keeps nothing', async (_name, body) => {
    expect(await readStatus(openUpload().end(body))).toBe(400);
    expect(await listIncomingFiles()).toEqual([]);
  });

  it('keeps one file for concurrent replays', async () => {
    const fields = { id: randomUUID() };

    const uploads = await Promise.all(
      [1, 2, 3].map(() => files.uploadFile({ fields })),
    );

    const storageKeys = new Set(uploads.map(upload => upload.storageKey));
    expect(storageKeys.size).toBe(1);
    expect(await readdir(getStoragePath(backend.fleet.companyId))).toEqual([
      ...storageKeys,
    ]);
  });

  it.each([
    ['body.id', { fields: { id: '../../etc' } }],
    ['body.fileName', { fields: { fileName: 'a\0b' } }],
    ['body.file', { content: '' }],
  ])('names %s when it is invalid', async (fieldName, options) => {
    expect(await files.uploadFile(options)).toMatchObject({
      status: 400,
      message: expect.stringContaining(fieldName),
    });
  });

  it('refuses a JSON body', async () => {
    expect(
      (await backend.driver.sendRequest('POST', '/files', {})).status,
    ).toBe(400);
  });

  it('answers a storage failure with 500, so that the app retries', async () => {
    await rm(getStoragePath('incoming'), { recursive: true });

    const { status } = await files.uploadFile();

    await mkdir(getStoragePath('incoming'));
    expect(status).toBe(500);
  });
});

describe('GET /files/:key', () => {
  it('serves an attachment whose name stays text', async () => {
    const { storageKey } = await files.uploadFile({
      fields: { fileName: "../Dvořák's\r\nX: 1.svg" },
    });

    const { headers } = await files.downloadFile(storageKey);

    expect(headers.get('content-disposition')).toBe(
      "attachment; filename*=UTF-8''..%2FDvo%C5%99%C3%A1k%27s%0D%0AX%3A%201.svg",
    );
  });

  it('refuses a key that is a path', async () => {
    expect((await files.downloadFile('..%2Fincoming')).status).toBe(400);
  });

  it('answers 404 when the volume lacks the file', async () => {
    const { storageKey } = await files.uploadFile();
    await rm(getStoragePath(backend.fleet.companyId, storageKey));

    expect((await files.downloadFile(storageKey)).status).toBe(404);
  });

  it.each([
    [
      'driver',
      async fleet =>
        (await logInDriver(backend.url, fleet.companyCode)).sessionToken,
    ],
    ['API key', fleet => createApiKey(backend.database, fleet.companyId)],
  ])("answers 404 to another company's %s", async (_name, createToken) => {
    const { storageKey } = await files.uploadFile();
    const token = await createToken(await backend.createFleet());

    const response = await createFileClient(backend.url, token).downloadFile(
      storageKey,
    );

    expect(response.status).toBe(404);
  });

  it('answers 401 to an unknown token', async () => {
    const { storageKey } = await files.uploadFile();

    expect(
      (await createFileClient(backend.url, 'unknown').downloadFile(storageKey))
        .status,
    ).toBe(401);
  });
});

describe('a company API key', () => {
  let apiKey;
  beforeEach(async () => {
    apiKey = await createApiKey(backend.database, backend.fleet.companyId);
  });

  it("downloads a driver's file", async () => {
    const { storageKey } = await files.uploadFile({ content: 'CMR' });

    const response = await createFileClient(backend.url, apiKey).downloadFile(
      storageKey,
    );

    expect(await response.text()).toBe('CMR');
  });

  it('is valid on /files alone', async () => {
    const { status } = await createApiClient(backend.url, apiKey).sendRequest(
      'GET',
      '/documents',
    );

    expect(status).toBe(401);
  });
});
