import { PROOF_PAGE_SIZE, type Document, type Scan } from '@kilopost/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import type { Caller } from '../accounts/callers';
import { selectDocuments, selectScans } from './selectProof';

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

function isInWindow(columnName: string, before?: string): RawBuilder<boolean> {
  return before
    ? sql`${sql.ref(columnName)} < ${before}`
    : sql`${sql.ref(columnName)} > ${addToNow(`-${RECENT_WINDOW}`)}`;
}
