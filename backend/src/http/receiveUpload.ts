import type { Multipart, MultipartFile } from '@fastify/multipart';
import {
  KILOBYTE,
  MAX_FILE_SIZE_BYTES,
  uploadFieldsSchema,
} from '@kilopost/domain';
import type { FastifyRequest } from 'fastify';
import type { Upload } from '../services/files/fileRecords';
import type { FileStorage, IncomingFile } from '../services/files/FileStorage';
import { RequestError } from './RequestError';

const MAX_FORM_BYTES = MAX_FILE_SIZE_BYTES + 64 * KILOBYTE;
const FORM_LIMITS = {
  fileSize: MAX_FILE_SIZE_BYTES,
  files: 1,
  fields: 8,
  fieldSize: 2 * KILOBYTE,
};

/** Streams the file of a multipart request to the storage. A failure leaves nothing on disk. */
export async function receiveUpload(
  request: FastifyRequest,
  storage: FileStorage,
): Promise<Upload> {
  const declaredSizeBytes = Number(request.headers['content-length']);
  if (declaredSizeBytes > MAX_FORM_BYTES) {
    throw createTooLargeError();
  }
  const fields = new Map<string, unknown>();
  let file: IncomingFile | undefined;
  try {
    for await (const part of readParts(request)) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
      } else {
        file = await receiveFilePart(part, storage);
        fields.set('fileName', fields.get('fileName') ?? part.filename);
        fields.set('mime', part.mimetype);
      }
    }
    return parseUpload(file, Object.fromEntries(fields));
  } catch (error) {
    // Most clients read the response only after they have sent the whole body.
    request.raw.unpipe().resume();
    if (file) {
      await storage.discardFile(file.storageKey);
    }
    throw error instanceof RequestError || isSystemError(error)
      ? error
      : new RequestError(
          'invalid_request',
          `body: Expected multipart/form-data with one file (${String(error)})`,
        );
  }
}

/** Also bounds the whole form, because the parser skips an oversized field to its end. */
async function* readParts(request: FastifyRequest): AsyncGenerator<Multipart> {
  const parts = request.parts({ limits: FORM_LIMITS });
  const overflow = new Promise<never>((_resolve, reject) => {
    let byteCount = 0;
    request.raw.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_FORM_BYTES) {
        reject(createTooLargeError());
      }
    });
  });
  let result = await Promise.race([overflow, parts.next()]);
  while (!result.done) {
    yield result.value;
    result = await Promise.race([overflow, parts.next()]);
  }
}

function receiveFilePart(
  { file }: MultipartFile,
  storage: FileStorage,
): Promise<IncomingFile> {
  file.once('limit', () => file.destroy(createTooLargeError()));
  return storage.receiveFile(file);
}

function parseUpload(file: IncomingFile | undefined, fields: object): Upload {
  if (!file || file.sizeBytes === 0) {
    throw new RequestError(
      'invalid_request',
      'body.file: Expected a file that is not empty',
    );
  }
  const result = uploadFieldsSchema.safeParse(fields);
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `body.${issue.path.join('.')}: ${issue.message}`,
    );
    throw new RequestError('invalid_request', messages.join('; '));
  }
  return { ...file, ...result.data };
}

/** A failed system call, such as a write to a full disk. The client must retry after it. */
function isSystemError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'syscall' in error;
}

function createTooLargeError(): RequestError {
  return new RequestError(
    'payload_too_large',
    `body.file: Expected at most ${MAX_FILE_SIZE_BYTES} bytes`,
  );
}
