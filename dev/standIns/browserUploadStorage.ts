import type { UploadStorage } from '../../src/shared/services/UploadStorage';
import { BrowserDirectory } from './BrowserDirectory';

const directory = new BrowserDirectory('uploads');

export const browserUploadStorage: UploadStorage = {
  importFile: (temporaryUri, name) => directory.importFile(temporaryUri, name),
  removeTemporaryFile: temporaryUri =>
    Promise.resolve(URL.revokeObjectURL(temporaryUri)),
  writeText: (name, text) => directory.writeFile(name, new Blob([text])),
  hasFile: async name => (await directory.listNames()).includes(name),
  getUri: async name => URL.createObjectURL(await directory.readFile(name)),
  async appendToForm(form, { name, fileName, mime }) {
    form.append(
      'file',
      new File([await directory.readFile(name)], fileName, { type: mime }),
    );
  },
  removeFile: name => directory.removeFile(name),
};
