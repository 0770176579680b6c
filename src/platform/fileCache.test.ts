import {
  downloadFile,
  exists,
  moveFile,
  stat,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fileCache } from './fileCache';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

function startDownload(promise, onProgress = () => {}) {
  downloadFile.mockReturnValue({ jobId: 7, promise });
  return fileCache.downloadFile({
    url: 'https://kilopost.test/files/a',
    headers: {},
    name: 'a',
    onProgress,
  });
}

it('reports the status of an error response, for which the library resolves', async () => {
  const { status } = await startDownload(Promise.resolve({ statusCode: 404 }));

  expect(status).toBe(404);
});

it('finds a header in any letter case', async () => {
  const { headers } = await startDownload(
    Promise.resolve({
      statusCode: 200,
      headers: { 'Kilopost-File-Size': '5' },
    }),
  );

  expect(headers.get('kilopost-file-size')).toBe('5');
});

it('rejects after a network failure', async () => {
  await expect(
    startDownload(Promise.reject(new Error('timeout'))),
  ).rejects.toThrow('timeout');
});

it('stops a download that never settles', async () => {
  const failure = startDownload(new Promise(() => {})).catch(
    error => error.message,
  );

  await jest.advanceTimersByTimeAsync(45_000);

  expect(await failure).toMatch(/no progress/);
  expect(stopDownload).toHaveBeenCalledWith(7);
});

it('lets a slow download continue while it makes progress', async () => {
  const onProgress = jest.fn();
  startDownload(new Promise(() => {}), onProgress);
  await jest.advanceTimersByTimeAsync(40_000);

  downloadFile.mock.calls[0][0].progress({ bytesWritten: 100 });
  await jest.advanceTimersByTimeAsync(40_000);

  expect(onProgress).toHaveBeenCalledWith(100);
  expect(stopDownload).not.toHaveBeenCalled();
});

it('reports a file as missing when the final move on iOS failed silently', async () => {
  await startDownload(Promise.resolve({ statusCode: 200 }));
  stat.mockRejectedValue(new Error('ENOENT'));

  await expect(fileCache.getFile('a')).rejects.toThrow('ENOENT');
});

it('replaces the target of a rename', async () => {
  exists.mockResolvedValue(true);

  await fileCache.renameFile('partial', 'a.pdf');

  expect(unlink).toHaveBeenCalledWith('/data/downloads/a.pdf');
  expect(moveFile).toHaveBeenCalledWith(
    '/data/downloads/partial',
    '/data/downloads/a.pdf',
  );
});
