import type { UploadStorage } from '../../src/shared/services/UploadStorage';

const CACHE_NAME = 'uploads';

/** Keeps files in the Cache API, which survives a reload as the phone's disk does. */
export const browserUploadStorage: UploadStorage = {
  async hasFile(name) {
    return (await caches.match(name, { cacheName: CACHE_NAME })) !== undefined;
  },

  async appendToForm(form, { name, fileName, mime }) {
    const response = await caches.match(name, { cacheName: CACHE_NAME });
    if (!response) {
      throw new Error(`The file "${name}" does not exist`);
    }
    form.append(
      'file',
      new File([await response.blob()], fileName, { type: mime }),
    );
  },

  async removeFile(name) {
    await (await caches.open(CACHE_NAME)).delete(name);
  },
};
