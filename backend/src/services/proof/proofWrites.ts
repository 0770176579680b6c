import type { NewDocument, NewScan, NewSignature } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import type { Caller } from '../accounts/callers';
import { getFileRecord } from '../files/fileRecords';
import { saveProof } from './saveProof';

export async function saveDocument(
  database: Database,
  caller: Caller,
  document: NewDocument,
): Promise<void> {
  await getFileRecord(database, caller.companyId, document.storageKey);
  await saveProof(
    database,
    caller,
    'document',
    document,
    (transaction, columns) =>
      transaction
        .insertInto('documents')
        .values({
          ...columns,
          type: document.type,
          storage_key: document.storageKey,
          page_number: document.pageNumber,
          page_count: document.pageCount,
          created_at: document.createdAt,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('created_at as collectedAt')
        .executeTakeFirst(),
  );
}

export function saveScan(
  database: Database,
  caller: Caller,
  scan: NewScan,
): Promise<void> {
  return saveProof(database, caller, 'scan', scan, (transaction, columns) =>
    transaction
      .insertInto('scans')
      .values({
        ...columns,
        value: scan.value,
        symbology: scan.symbology,
        scanned_at: scan.scannedAt,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('scanned_at as collectedAt')
      .executeTakeFirst(),
  );
}

export async function saveSignature(
  database: Database,
  caller: Caller,
  signature: NewSignature,
): Promise<void> {
  if (signature.storageKey) {
    await getFileRecord(database, caller.companyId, signature.storageKey);
  }
  await saveProof(
    database,
    caller,
    'signature',
    signature,
    (transaction, columns) =>
      transaction
        .insertInto('signatures')
        .values({
          ...columns,
          signer_name: signature.signerName,
          remarks: signature.remarks,
          svg_path: signature.svgPath,
          storage_key: signature.storageKey,
          signed_at: signature.signedAt,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('signed_at as collectedAt')
        .executeTakeFirst(),
  );
}
