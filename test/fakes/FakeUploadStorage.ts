import type {
  StoredFile,
  UploadStorage,
} from '../../src/shared/services/UploadStorage';

export class FakeUploadStorage implements UploadStorage {
  /** File contents by name. */
  readonly files = new Map<string, string>();

  async hasFile(name: string) {
    return this.files.has(name);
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
