import { FILE_SIZE_HEADER, idSchema, isFileTooLarge } from '@kilopost/domain';
import { v5 as hashToUuid } from 'uuid';
import { z } from 'zod';
import {
  createNotFoundError,
  RequestError,
} from '../../backend/src/http/RequestError';
import type { Endpoint } from './router';

export interface FileTables {
  /** By storage key. */
  files: Record<string, File>;
}

export function createFileTables(): FileTables {
  return { files: {} };
}

export function getFile(tables: FileTables, storageKey: string): File {
  const file = tables.files[storageKey];
  if (!file) {
    throw createNotFoundError('storageKey', storageKey);
  }
  return file;
}

export function createFileEndpoints(tables: FileTables): Endpoint[] {
  return [
    {
      method: 'POST',
      path: '/files',
      handleRequest({ body }) {
        const form = z.instanceof(FormData).parse(body);
        const file = z.instanceof(File).parse(form.get('file'));
        if (isFileTooLarge(file.size)) {
          throw new RequestError(
            'payload_too_large',
            `body.file: ${file.size} bytes exceed the limit`,
          );
        }
        const storageKey = hashToUuid(
          idSchema.parse(form.get('id')),
          hashToUuid.URL,
        );
        tables.files[storageKey] ??= file;
        return { storageKey };
      },
    },
    {
      method: 'GET',
      path: '/files/:id',
      handleRequest({ id }) {
        const file = getFile(tables, id);
        return new Response(file, {
          headers: { [FILE_SIZE_HEADER]: String(file.size) },
        });
      },
    },
  ];
}
