import {
  FILE_SIZE_HEADER,
  MAX_FILE_SIZE_BYTES,
  MINUTE_MS,
} from '@kilopost/domain';
import { buildFileTable, buildRouteFile } from '../../../test/builders/proof';
import { buildRoute } from '../../../test/builders/routes';
import { buildTemporaryFile } from '../../../test/fakes/fakeFiles';
import {
  buildErrorResponse,
  createTestSetup,
  DRIVER_LOGIN,
} from '../../../test/support/testSetup';
import { createAppRuntime } from '../../createAppRuntime';
import { MAX_CACHE_SIZE_BYTES } from './BoundedFileCache';
import { selectPrefetchFiles } from './routeFilePrefetch';

const FILE = buildRouteFile();
const OTHER_FILE = buildRouteFile();
const CACHE_NAME = `${FILE.storageKey}.pdf`;

let backend;
let device;
beforeEach(() => {
  ({ backend, device } = createTestSetup({
    routes: [buildRoute({ files: [FILE] })],
    files: buildFileTable([FILE, OTHER_FILE]),
  }));
});

async function startApp() {
  const runtime = createAppRuntime(device);
  await runtime.startApp();
  if (!runtime.stores.sync.sessions.getActiveDriverId()) {
    await runtime.stores.auth.signIn(DRIVER_LOGIN);
  }
  await jest.advanceTimersByTimeAsync(0);
  return { ...runtime.stores, stopApp: runtime.stopApp };
}

function listCacheNames() {
  return [...device.fileCache.files.keys()];
}

describe('downloading ahead of time', () => {
  it('caches the files of an open route', async () => {
    await startApp();

    expect(listCacheNames()).toEqual([CACHE_NAME]);
  });

  it('skips the files of a finished route', async () => {
    backend.tables.routes[0].status = 'done';

    await startApp();

    expect(listCacheNames()).toEqual([]);
  });

  it('does not download again after a restart', async () => {
    (await startApp()).stopApp();

    await startApp();

    expect(device.network.findRequests('GET /files')).toHaveLength(1);
  });

  it('retries a failed download after 5 minutes', async () => {
    device.network.failRequests('GET /files');
    await startApp();
    device.network.clearInterceptors();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS + 1);

    expect(listCacheNames()).toEqual([CACHE_NAME]);
  });

  it('refreshes an expired token', async () => {
    device.network.interceptRequests('GET /files', () => {
      device.network.clearInterceptors();
      return buildErrorResponse('invalid_token');
    });

    await startApp();

    expect(device.network.findRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it("prefers the active route's files when not all fit", () => {
    const largeFiles = Array.from({ length: 20 }, () =>
      buildRouteFile({ sizeBytes: MAX_FILE_SIZE_BYTES }),
    );

    const files = selectPrefetchFiles([
      buildRoute({ files: largeFiles }),
      buildRoute({ status: 'active', files: [FILE] }),
    ]);

    expect(files).toEqual([FILE, ...largeFiles.slice(0, 11)]);
  });
});

describe('the cache', () => {
  it.each([
    [
      'a network failure',
      () => Promise.reject(new TypeError('Network request failed')),
    ],
    ['an error response', () => buildErrorResponse('internal_error')],
    [
      'a truncated body',
      () => new Response('CM', { headers: { [FILE_SIZE_HEADER]: '7' } }),
    ],
    ["a captive portal's page", () => new Response('<html>')],
  ])('keeps nothing of %s', async (_name, answerRequest) => {
    device.network.interceptRequests('GET /files', answerRequest);

    await startApp();

    expect(listCacheNames()).toEqual([]);
  });

  it('drops the partial file of a killed download', async () => {
    (await startApp()).stopApp();
    device.fileCache.writeFile('partial-1', 'CM');

    await startApp();

    expect(listCacheNames()).toEqual([CACHE_NAME]);
  });

  it('evicts the oldest file that no open route needs', async () => {
    (await startApp()).stopApp();
    const sizeBytes = MAX_CACHE_SIZE_BYTES / 2;
    device.fileCache.writeFile('newer.jpg', '', {
      sizeBytes,
      modifiedMs: Date.now() + 2,
    });
    device.fileCache.writeFile('older.jpg', '', {
      sizeBytes,
      modifiedMs: Date.now() + 1,
    });
    const { files } = await startApp();

    await files.downloads.fetchFile(OTHER_FILE);

    expect(listCacheNames()).toEqual([
      CACHE_NAME,
      'newer.jpg',
      `${OTHER_FILE.storageKey}.pdf`,
    ]);
  });

  it('is emptied by sign-out, also of a download that ends later', async () => {
    const { auth, files, sync } = await startApp();
    device.network.interceptRequests('GET /files', async forwardRequest => {
      const response = await forwardRequest();
      await auth.signOut(sync.sessions.getActiveDriverId());
      return response;
    });

    await files.downloads.fetchFile(OTHER_FILE);

    await jest.advanceTimersByTimeAsync(0);
    expect(listCacheNames()).toEqual([]);
  });
});

describe('storeFile', () => {
  const photo = buildTemporaryFile('photo');

  it('removes the temporary file once its item is stored', async () => {
    const { files } = await startApp();

    await files.storeFile(photo, async () => 'item id');

    expect(device.uploadStorage.removedTemporaryUris).toEqual([photo.uri]);
  });

  it('keeps only the temporary file when the item cannot be stored', async () => {
    const { files } = await startApp();

    const saving = files.storeFile(photo, () =>
      Promise.reject(new Error('disk is full')),
    );

    await expect(saving).rejects.toThrow('disk is full');
    expect(device.uploadStorage.files.size).toBe(0);
    expect(device.uploadStorage.removedTemporaryUris).toEqual([]);
  });
});
