import type {
  FilePickers,
  FileViewer,
  TemporaryFile,
} from '../../src/shared/services/files';

// A fake URI contains its file's content, so the fakes need no shared disk.
const URI_PREFIX = 'data:,';

export function toFakeUri(content: string) {
  return URI_PREFIX + content;
}

export function readFakeUri(uri: string) {
  return uri.slice(URI_PREFIX.length);
}

export function buildTemporaryFile(
  content: string,
  fields: Partial<TemporaryFile> = {},
): TemporaryFile {
  return {
    uri: toFakeUri(content),
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: content.length,
    ...fields,
  };
}

export class FakeFilePickers implements FilePickers {
  /** What the driver chooses in either picker. Null cancels. */
  result: TemporaryFile | Error | null = buildTemporaryFile('picked photo');

  pickFile = async () => {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  };

  pickImage = this.pickFile;
}

export class FakeFileViewer implements FileViewer {
  readonly openedContents: string[] = [];
  hasApp = true;

  async openFile({ uri }: { uri: string }) {
    if (this.hasApp) {
      this.openedContents.push(readFakeUri(uri));
    }
    return this.hasApp;
  }
}
