import type { Signature, StopDocument, StopScan } from '@kilopost/domain';
import type { Expression, RawBuilder, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { formatInstant } from '../../database/expressions';
import type { Tables } from '../../database/tables';

export function selectStopDocuments(
  database: Database,
  stopId: Expression<string>,
): RawBuilder<StopDocument[]> {
  return jsonArrayFrom(
    selectDocuments(database)
      .where('stop_id', '=', stopId)
      .orderBy('documents.created_at')
      .orderBy('page_number')
      .orderBy('id'),
  );
}

export function selectStopScans(
  database: Database,
  stopId: Expression<string>,
): RawBuilder<StopScan[]> {
  return jsonArrayFrom(
    selectScans(database)
      .where('stop_id', '=', stopId)
      .orderBy('scanned_at')
      .orderBy('id'),
  );
}

export function selectStopSignatures(
  database: Database,
  stopId: Expression<string>,
): RawBuilder<Signature[]> {
  return jsonArrayFrom(
    database
      .selectFrom('signatures')
      .select(eb => [
        'id',
        'signer_name as signerName',
        'remarks',
        'svg_path as svgPath',
        formatInstant(eb.ref('signed_at')).as('signedAt'),
      ])
      .where('stop_id', '=', stopId)
      .orderBy('signed_at')
      .orderBy('id'),
  );
}

export function selectDocuments(
  database: Database,
): SelectQueryBuilder<Tables, 'documents' | 'files', StopDocument> {
  return database
    .selectFrom('documents')
    .innerJoin('files', 'files.storage_key', 'documents.storage_key')
    .select(eb => [
      'id',
      'driver_id as driverId',
      'type',
      'files.storage_key as storageKey',
      'file_name as fileName',
      'mime',
      'size_bytes as sizeBytes',
      'page_number as pageNumber',
      'page_count as pageCount',
      formatInstant(eb.ref('documents.created_at')).as('createdAt'),
    ]);
}

export function selectScans(
  database: Database,
): SelectQueryBuilder<Tables, 'scans', StopScan> {
  return database
    .selectFrom('scans')
    .select(eb => [
      'id',
      'value',
      'symbology',
      formatInstant(eb.ref('scanned_at')).as('scannedAt'),
    ]);
}
