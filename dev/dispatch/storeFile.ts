import { Readable } from 'node:stream';
import type { Database } from '../../backend/src/database/connection';
import { saveUpload } from '../../backend/src/services/files/fileRecords';
import { FileStorage } from '../../backend/src/services/files/FileStorage';
import type { SampleFile } from '../seed/sampleFiles';

/** Does what POST /files does, without a running backend. Returns the storage key. */
export async function storeFile(
  database: Database,
  storageDirectory: string,
  companyId: string,
  { content, ...fields }: SampleFile,
): Promise<string> {
  const storage = new FileStorage(storageDirectory);
  await storage.createDirectories();
  const file = await storage.receiveFile(Readable.from([content]));
  return saveUpload(database, storage, { companyId }, { ...file, ...fields });
}
