import {
  newDocumentSchema,
  newScanSchema,
  newSignatureSchema,
  toStopLink,
  toVisibleScanValue,
  type Document,
  type Scan,
} from '@kilopost/domain';
import { z } from 'zod';
import { joinParts } from '../../shared/utils/joinParts';
import type { Write } from '../../sync/outbox/outboxItem';
import { defineWrite } from '../../sync/outbox/WriteKind';

// The outbox item supplies the id, the time and the storage key.

const documentPayloadSchema = newDocumentSchema
  .omit({ id: true, createdAt: true, storageKey: true })
  .extend({ fileName: z.string(), mime: z.string(), sizeBytes: z.number() });
export type DocumentPayload = z.infer<typeof documentPayloadSchema>;

const scanPayloadSchema = newScanSchema.omit({ id: true, scannedAt: true });

export function toDocument({
  id,
  driverId,
  createdAt,
  storageKey,
  payload,
}: Write<DocumentPayload>): Document {
  return {
    ...payload,
    ...toStopLink(payload),
    id,
    driverId,
    createdAt,
    storageKey,
  };
}

export function toScan({
  id,
  createdAt,
  payload,
}: Write<z.infer<typeof scanPayloadSchema>>): Scan {
  return { ...payload, ...toStopLink(payload), id, scannedAt: createdAt };
}

export const documentWrite = defineWrite({
  kind: 'document',
  schema: documentPayloadSchema,
  getOrderingKey: ({ id }) => `document:${id}`,
  buildRequest: ({ id, createdAt, storageKey, payload }) => ({
    method: 'POST',
    path: '/documents',
    body: { ...payload, id, createdAt, storageKey },
  }),
  getSummary(write, t) {
    const { type, pageNumber, pageCount, stopName } = write.payload;
    return {
      icon: 'file-document-outline',
      title: t(`documents.types.${type}`),
      detail: joinParts([
        pageCount > 1 && t('files.page', { pageNumber, pageCount }),
        stopName,
      ]),
      target: { name: 'Document', params: { document: toDocument(write) } },
    };
  },
});

export const scanWrite = defineWrite({
  kind: 'scan',
  schema: scanPayloadSchema,
  // With a key each, a truckload of scans would take every connection.
  getOrderingKey: ({ driverId }) => `scans:${driverId}`,
  buildRequest: ({ id, createdAt, payload }) => ({
    method: 'POST',
    path: '/scans',
    body: { ...payload, id, scannedAt: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'barcode-scan',
    title: t('scans.barcode'),
    detail: joinParts([toVisibleScanValue(payload.value), payload.stopName]),
  }),
});

export const signatureWrite = defineWrite({
  kind: 'signature',
  schema: newSignatureSchema.omit({
    id: true,
    signedAt: true,
    storageKey: true,
  }),
  getOrderingKey: ({ id }) => `signature:${id}`,
  buildRequest: ({ id, createdAt, storageKey, payload }) => ({
    method: 'POST',
    path: '/signatures',
    body: { ...payload, id, signedAt: createdAt, storageKey },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'draw',
    title: t('signatures.title'),
    detail: joinParts([payload.signerName, payload.stopName]),
  }),
});
