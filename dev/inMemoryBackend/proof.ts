import {
  addDocument,
  addScan,
  applyStopDocument,
  applyStopScan,
  applyStopSignature,
  DAY_MS,
  newDocumentSchema,
  newScanSchema,
  newSignatureSchema,
  toStopLink,
  type Document,
  type Scan,
} from '@kilopost/domain';
import { getFile, type FileTables } from './files';
import type { Endpoint } from './router';
import type { RouteTables } from './routes';

const RECENT_WINDOW_MS = 31 * DAY_MS;

/** Signatures are kept on the stops of `routes`. */
export interface ProofTables {
  documents: Document[];
  scans: Scan[];
}

export function createProofTables(): ProofTables {
  return { documents: [], scans: [] };
}

export function createProofEndpoints(
  tables: ProofTables & FileTables & RouteTables,
): Endpoint[] {
  return [
    {
      method: 'GET',
      path: '/documents',
      handleRequest: ({ driverId, query }) =>
        tables.documents.filter(
          document =>
            document.driverId === driverId &&
            isInWindow(document.createdAt, query.before),
        ),
    },
    {
      method: 'GET',
      path: '/scans',
      handleRequest: ({ query }) =>
        tables.scans.filter(scan => isInWindow(scan.scannedAt, query.before)),
    },
    {
      method: 'POST',
      path: '/documents',
      handleRequest({ body, driverId }) {
        const fields = newDocumentSchema.parse(body);
        const file = getFile(tables, fields.storageKey);
        const document = {
          createdAt: new Date().toISOString(),
          ...fields,
          ...toStopLink(fields),
          driverId,
          fileName: file.name,
          mime: file.type,
          sizeBytes: file.size,
        };
        tables.documents = addDocument(tables.documents, document);
        tables.routes = applyStopDocument(tables.routes, fields, document);
        return { id: fields.id };
      },
    },
    {
      method: 'POST',
      path: '/scans',
      handleRequest({ body }) {
        const fields = newScanSchema.parse(body);
        const scan = {
          scannedAt: new Date().toISOString(),
          ...fields,
          ...toStopLink(fields),
        };
        tables.scans = addScan(tables.scans, scan);
        tables.routes = applyStopScan(tables.routes, fields, scan);
        return { id: fields.id };
      },
    },
    {
      method: 'POST',
      path: '/signatures',
      handleRequest({ body }) {
        const fields = newSignatureSchema.parse(body);
        const signature = { signedAt: new Date().toISOString(), ...fields };
        tables.routes = applyStopSignature(tables.routes, fields, signature);
        return { id: fields.id };
      },
    },
  ];
}

function isInWindow(time: string, before: string | undefined): boolean {
  return before
    ? time < before
    : Date.parse(time) > Date.now() - RECENT_WINDOW_MS;
}
