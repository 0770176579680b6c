import { randomUUID } from 'node:crypto';
import type { Document, RouteFile, Scan } from '@kilopost/domain';

const NO_STOP = { stopId: null, routeId: null, stopName: null };

export function buildScan(fields: Partial<Scan> = {}): Scan {
  return {
    ...NO_STOP,
    id: randomUUID(),
    value: 'PAL-0042',
    symbology: 'code-128',
    scannedAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  };
}

export function buildDocument(fields: Partial<Document> = {}): Document {
  return {
    ...NO_STOP,
    id: randomUUID(),
    driverId: randomUUID(),
    type: 'invoice',
    storageKey: randomUUID(),
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 1_000,
    pageNumber: 1,
    pageCount: 1,
    createdAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  };
}

export function buildRouteFile(fields: Partial<RouteFile> = {}): RouteFile {
  return {
    id: randomUUID(),
    routeId: randomUUID(),
    fileName: 'CMR.pdf',
    mime: 'application/pdf',
    sizeBytes: 1_000,
    storageKey: randomUUID(),
    ...fields,
  };
}

/** Builds the in-memory backend's `files` table. Each file contains its own name. */
export function buildFileTable(
  files: Pick<RouteFile, 'storageKey' | 'fileName'>[],
) {
  return Object.fromEntries(
    files.map(({ storageKey, fileName }) => [
      storageKey,
      new File([fileName], fileName),
    ]),
  );
}
