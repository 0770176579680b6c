import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_FILE_SIZE_BYTES = 20 * MEGABYTE;

export const JPEG_MIME = 'image/jpeg';
export const PDF_MIME = 'application/pdf';
const UNKNOWN_MIME = 'application/octet-stream';
const MAX_FILE_NAME_LENGTH = 255;

/**
 * Response header with the size of a download. Unlike Content-Length, a proxy
 * that compresses the body leaves it alone, and a captive portal lacks it.
 */
export const FILE_SIZE_HEADER = 'kilopost-file-size';

/** A UUID, so that it is safe in a path and in a URL. */
export const storageKeySchema = idSchema;

/** Replaces anything that is not a plain media type, so that the result is safe in a header. */
export const mimeSchema = z
  .string()
  .toLowerCase()
  .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
  .catch(UNKNOWN_MIME);

export const uploadFieldsSchema = z.object({
  /** Identifies the upload, so that a replay returns the first storage key. */
  id: idSchema.optional(),
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  mime: mimeSchema,
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const routeFileSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  storageKey: z.string(),
});
export type RouteFile = z.infer<typeof routeFileSchema>;

export type FileKind = 'pdf' | 'image' | 'spreadsheet' | 'other';

/** `image` covers the formats that both Android and iOS can display. */
export function getFileKind(mime: string): FileKind {
  if (mime === PDF_MIME) {
    return 'pdf';
  }
  if (/^image\/(jpeg|png|gif|webp)$/.test(mime)) {
    return 'image';
  }
  return /spreadsheet|excel|csv/.test(mime) ? 'spreadsheet' : 'other';
}

export function isFileTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_FILE_SIZE_BYTES;
}

/** Returns an extension that is safe in a path, such as ".pdf", or else "". */
export function getFileExtension(fileName: string): string {
  return /\.[a-z0-9]{1,8}$/.exec(fileName.toLowerCase())?.[0] ?? '';
}
