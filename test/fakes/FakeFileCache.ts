import type {
  CachedFile,
  DownloadRequest,
  FileCache,
} from '../../src/shared/services/files';
import type { Services } from '../../src/shared/services/Services';
import { readFakeUri, toFakeUri } from './fakeFiles';

export class FakeFileCache implements FileCache {
  readonly files = new Map<string, CachedFile>();

  constructor(private readonly fetch: Services['fetch']) {}

  writeFile(name: string, content: string, fields: Partial<CachedFile> = {}) {
    this.files.set(name, {
      name,
      uri: toFakeUri(content),
      sizeBytes: Buffer.byteLength(content),
      modifiedMs: Date.now(),
      ...fields,
    });
  }

  async listFiles() {
    return [...this.files.values()];
  }

  async getFile(name: string) {
    const file = this.files.get(name);
    if (!file) {
      throw new Error(`The file "${name}" does not exist`);
    }
    return file;
  }

  async downloadFile({ url, headers, name }: DownloadRequest) {
    // Android creates the file before the body has arrived.
    this.writeFile(name, '');
    const response = await this.fetch(url, { method: 'GET', headers });
    this.writeFile(name, await response.text());
    return response;
  }

  async importFile(sourceUri: string, name: string) {
    this.writeFile(name, readFakeUri(sourceUri));
  }

  async renameFile(name: string, newName: string) {
    this.files.set(newName, { ...(await this.getFile(name)), name: newName });
    this.files.delete(name);
  }

  async removeFile(name: string) {
    this.files.delete(name);
  }
}
