import {
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { UploadStorage } from '../shared/services/UploadStorage';

function getPath(name: string): string {
  return `${DocumentDirectoryPath}/uploads/${name}`;
}

export const uploadStorage: UploadStorage = {
  hasFile: name => exists(getPath(name)),

  appendToForm(form, { name, fileName, mime }) {
    form.append('file', {
      uri: encodeURI(`file://${getPath(name)}`),
      name: fileName,
      type: mime,
    });
    return Promise.resolve();
  },

  async removeFile(name) {
    if (await exists(getPath(name))) {
      await unlink(getPath(name));
    }
  },
};
