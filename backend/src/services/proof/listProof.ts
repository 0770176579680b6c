import {
  PROOF_PAGE_SIZE,
  type Document,
  type Scan,
  type Signature,
  type StopDocument,
  type StopScan,
} from '@kilopost/domain';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { addToNow, formatInstant } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import type { Caller } from '../accounts/callers';

const RECENT_WINDOW = '31 days';
const LINK_COLUMNS = [
  'stop_id as stopId',
  'route_id as routeId',
  'stop_name as stopName',
] as const;

// A page includes the ties of its last row, so its oldest time is a complete cursor.

export function listDocuments(
  database: Database,
  caller: Caller,
  before?: string,
): Promise<Document[]> {
  const page = selectDocuments(database)
    .select([...LINK_COLUMNS, 'upload_state as uploadState'])
    .where('driver_id', '=', caller.driverId)
    .where(isInWindow('documents.created_at', before))
    .orderBy('documents.created_at', 'desc')
    .fetch(PROOF_PAGE_SIZE, 'with ties');
  return database
    .selectFrom(page.as('page'))
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('pageNumber')
    .orderBy('id')
    .execute();
}

export function listScans(
  database: Database,
  caller: Caller,
  before?: string,
): Promise<Scan[]> {
  const page = selectScans(database)
    .select([...LINK_COLUMNS, 'sent_at as sentAt'])
    .where('driver_id', '=', caller.driverId)
    .where(isInWindow('scanned_at', before))
    .orderBy('scanned_at', 'desc')
    .fetch(PROOF_PAGE_SIZE, 'with ties');
  return database
    .selectFrom(page.as('page'))
    .selectAll()
    .orderBy('scannedAt', 'desc')
    .orderBy('id')
    .execute();
}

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

function selectDocuments(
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

function selectScans(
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

function isInWindow(columnName: string, before?: string): RawBuilder<boolean> {
  return before
    ? sql`${sql.ref(columnName)} < ${before}`
    : sql`${sql.ref(columnName)} > ${addToNow(`-${RECENT_WINDOW}`)}`;
}
