import multipart from '@fastify/multipart';
import { FILE_SIZE_HEADER, storageKeySchema } from '@kilopost/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/connection';
import type { Api } from '../http/api';
import { getBearerToken } from '../http/authentication';
import { receiveUpload } from '../http/receiveUpload';
import { createNotFoundError } from '../http/RequestError';
import type { CallerLoader } from '../services/accounts/CallerLoader';
import {
  authenticateFileCaller,
  type FileCaller,
} from '../services/files/fileAccess';
import { getFileRecord, saveUpload } from '../services/files/fileRecords';
import type { FileStorage } from '../services/files/FileStorage';

const keyParamsSchema = z.object({ key: storageKeySchema });

/** These are the only endpoints that also accept a company API key. */
export async function registerFileEndpoints(
  api: Api,
  database: Database,
  callerLoader: CallerLoader,
  storage: FileStorage,
): Promise<void> {
  await api.register(multipart);

  function authenticateRequest(request: FastifyRequest): Promise<FileCaller> {
    const token = getBearerToken(request);
    return authenticateFileCaller(database, callerLoader, token);
  }

  api.post('/files', async request => {
    const caller = await authenticateRequest(request);
    const upload = await receiveUpload(request, storage);
    return { storageKey: await saveUpload(database, storage, caller, upload) };
  });

  api.get(
    '/files/:key',
    { schema: { params: keyParamsSchema }, compress: false },
    async (request, reply) => {
      const { key } = request.params;
      const { companyId } = await authenticateRequest(request);
      const file = await getFileRecord(database, companyId, key);
      const content = await storage.openFile(companyId, key);
      if (!content) {
        request.log.warn(`FILE_STORAGE_DIRECTORY lacks the file ${key}`);
        throw createNotFoundError('storageKey', key);
      }
      return reply
        .headers({
          'content-type': file.mime,
          'content-length': file.sizeBytes,
          'content-disposition': `attachment; filename*=UTF-8''${encodeHeaderValue(file.fileName)}`,
          [FILE_SIZE_HEADER]: file.sizeBytes,
        })
        .send(content);
    },
  );
}

/** RFC 8187 also reserves four characters that encodeURIComponent keeps. */
function encodeHeaderValue(text: string): string {
  return encodeURIComponent(text).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
}
