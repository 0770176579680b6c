import type { UploadFields } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import type { FileCaller } from './fileAccess';
import type { FileStorage, IncomingFile } from './FileStorage';

export type Upload = IncomingFile & UploadFields;

/** Commits a received file and returns its storage key. A replay returns the first upload's key. */
export async function saveUpload(
  database: Database,
  storage: FileStorage,
  { companyId, driverId }: FileCaller,
  upload: Upload,
): Promise<string> {
  // The file comes first and stays if the INSERT fails, because a statement
  // can commit and still lose its connection. No row ever lacks its file.
  await storage.commitFile(companyId, upload.storageKey);
  const { storageKey } = await database
    .insertInto('files')
    .values({
      storage_key: upload.storageKey,
      company_id: companyId,
      uploader_id: driverId,
      upload_id: upload.id,
      file_name: upload.fileName,
      mime: upload.mime,
      size_bytes: upload.sizeBytes,
    })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflict(conflict =>
      conflict
        .columns(['company_id', 'uploader_id', 'upload_id'])
        .doUpdateSet({ company_id: companyId }),
    )
    .returning('storage_key as storageKey')
    .executeTakeFirstOrThrow();
  if (storageKey !== upload.storageKey) {
    await storage.removeFile(companyId, upload.storageKey);
  }
  return storageKey;
}

/** Returns a file's metadata. Throws `not_found` unless it belongs to the company. */
export function getFileRecord(
  database: Database,
  companyId: string,
  storageKey: string,
): Promise<{ fileName: string; mime: string; sizeBytes: number }> {
  return database
    .selectFrom('files')
    .select(['file_name as fileName', 'mime', 'size_bytes as sizeBytes'])
    .where('storage_key', '=', storageKey)
    .where('company_id', '=', companyId)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('storageKey', storageKey),
    );
}
