import {
  addDocument,
  addScan,
  applyStopDocument,
  applyStopScan,
  applyStopSignature,
  buildSignatureSvg,
  documentSchema,
  scanSchema,
  type Document,
  type ProofTarget,
  type Route,
  type Scan,
  type SignatureFields,
  type StopTarget,
} from '@kilopost/domain';
import { z } from 'zod';
import type { Barcode } from '../../shared/services/camera';
import type { StoredFile } from '../../shared/services/UploadStorage';
import type { Collection } from '../../sync/collections/Collection';
import type { OutboxItem } from '../../sync/outbox/outboxItem';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { FilesStore } from '../files/filesStore';
import {
  documentWrite,
  scanWrite,
  signatureWrite,
  toDocument,
  toScan,
  type DocumentPayload,
} from './proofWrites';

// Scans come in runs of dozens, and a fetch after each would cost megabytes a stop.
const WITHOUT_FETCH = { isExact: true };

/** A page's file in the upload storage. */
export type StoredPage = StoredFile & { sizeBytes: number };

type PageFields = Omit<DocumentPayload, keyof StoredPage> & {
  driverId: string;
  /** The same for every page of a document. */
  createdAt: string;
};

/** Each write resolves to the id of its record, once that is stored on the device. */
export interface ProofStore {
  documents: Collection<Document[]>;
  scans: Collection<Scan[]>;
  saveDocumentPage: (page: StoredPage, fields: PageFields) => Promise<string>;
  saveScan: (barcode: Barcode, target?: ProofTarget) => Promise<string>;
  saveSignature: (
    fields: SignatureFields,
    target: StopTarget,
  ) => Promise<string>;
  /** Returns the documents among `items`. A collection leaves out the rejected ones. */
  parseDocuments: (items: OutboxItem[]) => Document[];
}

export function createProofStore(
  sync: SyncEngine,
  routes: Collection<Route[]>,
  files: FilesStore,
): ProofStore {
  const documentKind = sync.addWriteKind(documentWrite);
  const scanKind = sync.addWriteKind(scanWrite);
  const signatureKind = sync.addWriteKind(signatureWrite);

  const documents = sync.addCollection({
    name: 'documents',
    owner: 'driver',
    getPath: () => '/documents',
    schema: z.array(documentSchema),
    emptyData: [],
  });
  documents.addReducer(documentKind, (data, write) =>
    addDocument(data, toDocument(write)),
  );

  const scans = sync.addCollection({
    name: 'scans',
    owner: 'driver',
    getPath: () => '/scans',
    schema: z.array(scanSchema),
    emptyData: [],
  });
  scans.addReducer(
    scanKind,
    (data, write) => addScan(data, toScan(write)),
    WITHOUT_FETCH,
  );

  routes.addReducer(documentKind, (data, write) =>
    applyStopDocument(data, write.payload, toDocument(write)),
  );
  routes.addReducer(
    scanKind,
    (data, write) => applyStopScan(data, write.payload, toScan(write)),
    WITHOUT_FETCH,
  );
  routes.addReducer(signatureKind, (data, { id, createdAt, payload }) =>
    applyStopSignature(data, payload, { ...payload, id, signedAt: createdAt }),
  );

  return {
    documents,
    scans,

    saveDocumentPage: ({ name, ...page }, { driverId, createdAt, ...fields }) =>
      documentKind.enqueueWrite(
        { ...fields, ...page },
        {
          driverId,
          createdAt,
          file: { name, fileName: page.fileName, mime: page.mime },
        },
      ),

    saveScan: (barcode, target) =>
      scanKind.enqueueWrite({ ...target, ...barcode }),

    saveSignature(fields, target) {
      const source = {
        text: buildSignatureSvg(fields.svgPath),
        fileName: 'signature.svg',
        mime: 'image/svg+xml',
      };
      const origin = sync.getWriteOrigin();
      return files.storeFile(source, file =>
        signatureKind.enqueueWrite(
          { ...target, ...fields },
          { ...origin, file },
        ),
      );
    },

    parseDocuments: items =>
      items.flatMap(item => documentKind.parseItem(item) ?? []).map(toDocument),
  };
}
