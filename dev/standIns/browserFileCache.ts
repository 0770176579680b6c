import type { CachedFile, FileCache } from '../../src/shared/services/files';
import { BrowserDirectory } from './BrowserDirectory';

const directory = new BrowserDirectory('downloads');

async function getFile(name: string): Promise<CachedFile> {
  const file = await directory.readFile(name);
  return {
    name,
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    modifiedMs: file.lastModified,
  };
}

export const browserFileCache: FileCache = {
  listFiles: async () =>
    Promise.all((await directory.listNames()).map(getFile)),
  getFile,

  async downloadFile({ url, headers, name, onProgress }) {
    const response = await fetch(url, { headers });
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress(receivedBytes);
        controller.enqueue(chunk);
      },
    });
    const body = new Response(
      response.body?.pipeThrough(progressStream),
      response,
    );
    await directory.writeFile(name, await body.blob());
    return response;
  },

  importFile: (sourceUri, name) => directory.importFile(sourceUri, name),

  async renameFile(name, newName) {
    await directory.writeFile(newName, await directory.readFile(name));
    await directory.removeFile(name);
  },

  removeFile: name => directory.removeFile(name),
};
