import { z } from 'zod';
import type {
  StoredFile,
  UploadStorage,
} from '../../shared/services/UploadStorage';
import type { ApiClient } from '../api/ApiClient';
import type { OutboxItem } from './outboxItem';
import { UnsendableItemError } from './UnsendableItemError';

const uploadResponseSchema = z.object({ storageKey: z.string() });

/** Uploads an item's file under the item's id and returns its storage key. */
export async function uploadFile(
  api: ApiClient,
  uploadStorage: UploadStorage,
  item: OutboxItem,
  file: StoredFile,
): Promise<string> {
  // React Native reports a missing file as a network failure, which would be retried.
  if (!(await uploadStorage.hasFile(file.name))) {
    throw new UnsendableItemError(
      'file_missing',
      `The file "${file.name}" of item ${item.id} does not exist`,
    );
  }
  const form = new FormData();
  form.append('id', item.id);
  await uploadStorage.appendToForm(form, file);
  const { body } = await api.sendRequest(item.driverId, {
    method: 'POST',
    path: '/files',
    body: form,
  });
  return uploadResponseSchema.parse(body).storageKey;
}
