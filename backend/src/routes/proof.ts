import {
  newDocumentSchema,
  newScanSchema,
  newSignatureSchema,
  proofPageQuerySchema,
} from '@kilopost/domain';
import type { Database } from '../database/connection';
import type { Api } from '../http/api';
import { notifyCrew } from '../realtime/notifyCrew';
import type { Caller } from '../services/accounts/callers';
import { listDocuments, listScans } from '../services/proof/listProof';
import {
  saveDocument,
  saveScan,
  saveSignature,
} from '../services/proof/proofWrites';

export function registerProofEndpoints(api: Api, database: Database): void {
  /** Tells the crew about proof on a stop, and returns the response body. */
  async function publishProof(
    caller: Caller,
    { id, stopId }: { id: string; stopId?: string | null },
  ): Promise<{ id: string }> {
    if (stopId) {
      await notifyCrew(database, caller, 'routes');
    }
    return { id };
  }

  api.get(
    '/documents',
    { schema: { querystring: proofPageQuerySchema } },
    ({ caller, query }) => listDocuments(database, caller, query.before),
  );

  api.get(
    '/scans',
    { schema: { querystring: proofPageQuerySchema } },
    ({ caller, query }) => listScans(database, caller, query.before),
  );

  api.post(
    '/documents',
    { schema: { body: newDocumentSchema } },
    async ({ caller, body }) => {
      await saveDocument(database, caller, body);
      return publishProof(caller, body);
    },
  );

  api.post(
    '/scans',
    { schema: { body: newScanSchema } },
    async ({ caller, body }) => {
      await saveScan(database, caller, body);
      return publishProof(caller, body);
    },
  );

  api.post(
    '/signatures',
    { schema: { body: newSignatureSchema } },
    async ({ caller, body }) => {
      await saveSignature(database, caller, body);
      return publishProof(caller, body);
    },
  );
}
