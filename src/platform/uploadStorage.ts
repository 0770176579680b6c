import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { UploadStorage } from '../shared/services/UploadStorage';
import {
  createPrivateDirectory,
  removeIfPresent,
  toFileUri,
  toPath,
} from './localFiles';

const DIRECTORY = `${DocumentDirectoryPath}/uploads`;

function getPath(name: string): string {
  return `${DIRECTORY}/${name}`;
}

export const uploadStorage: UploadStorage = {
  async importFile(temporaryUri, name) {
    await createPrivateDirectory(DIRECTORY);
    await copyFile(toPath(temporaryUri), getPath(name));
  },

  removeTemporaryFile: temporaryUri => removeIfPresent(toPath(temporaryUri)),

  async writeText(name, text) {
    await createPrivateDirectory(DIRECTORY);
    await writeFile(getPath(name), text, 'utf8');
  },

  hasFile: name => exists(getPath(name)),

  getUri: name => Promise.resolve(toFileUri(getPath(name))),

  appendToForm(form, { name, fileName, mime }) {
    // React Native percent-encodes a part's file name, so a field carries the real one.
    form.append('fileName', fileName);
    form.append('file', { uri: toFileUri(getPath(name)), name, type: mime });
    return Promise.resolve();
  },

  removeFile: name => removeIfPresent(getPath(name)),
};
