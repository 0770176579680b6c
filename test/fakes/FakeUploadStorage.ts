import type {
  StoredFile,
  UploadStorage,
} from '../../src/shared/services/UploadStorage';
import { readFakeUri, toFakeUri } from './fakeFiles';

export class FakeUploadStorage implements UploadStorage {
  /** File contents by name. */
  readonly files = new Map<string, string>();
  readonly removedTemporaryUris: string[] = [];
  /** The disk is full once it holds this many files. */
  maxFileCount = Infinity;

  importFile(temporaryUri: string, name: string) {
    return this.writeText(name, readFakeUri(temporaryUri));
  }

  async removeTemporaryFile(temporaryUri: string) {
    this.removedTemporaryUris.push(temporaryUri);
  }

  async writeText(name: string, text: string) {
    if (this.files.size >= this.maxFileCount) {
      throw new Error('ENOSPC: no space left on device');
    }
    this.files.set(name, text);
  }

  async hasFile(name: string) {
    return this.files.has(name);
  }

  async getUri(name: string) {
    return toFakeUri(this.files.get(name) ?? '');
  }

  async appendToForm(form: FormData, { name, fileName, mime }: StoredFile) {
    form.append(
      'file',
      new File([this.files.get(name) ?? ''], fileName, { type: mime }),
    );
  }

  async removeFile(name: string) {
    this.files.delete(name);
  }
}
