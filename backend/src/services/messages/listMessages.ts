import {
  MAX_UNREAD_MESSAGE_COUNT,
  MESSAGE_PAGE_SIZE,
  type MessagePageQuery,
  type PageDirection,
} from '@kilopost/domain';
import { queryRows, type Database } from '../../database/connection';
import type { Caller } from '../accounts/callers';
import { IS_DURING_ASSIGNMENT, IS_UNREAD } from './messageVisibility';

const CURSOR_CONDITIONS = {
  latest: 'true',
  before: '(sent_at, seq) < ($3, $4)',
  after: '(sent_at, seq) > ($3, $4)',
};

export const SELECT_LATEST_MESSAGES = buildPageStatement('latest');

/**
 * Returns one page as the JSON text of a `Message[]`, oldest first; without a cursor, the
 * latest page plus the unread messages. PostgreSQL builds the text, because parsing and
 * serialising the rows would double the time on Node's single thread.
 */
export async function listMessagesAsJson(
  database: Database,
  { vehicleId, driverId }: Caller,
  { before, after, seq }: MessagePageQuery,
): Promise<string> {
  const cursorTime = before ?? after;
  const [page] = await queryRows<{ json: string }>(
    database,
    cursorTime
      ? buildPageStatement(before ? 'before' : 'after')
      : SELECT_LATEST_MESSAGES,
    cursorTime ? [vehicleId, driverId, cursorTime, seq] : [vehicleId, driverId],
  );
  return page?.json ?? '[]';
}

/**
 * Parameters: $1 vehicle id, $2 driver id, and for a cursor $3 `sent_at` and $4 `seq`.
 * Each branch of the union is a bounded index scan, so the cost does not grow with the thread.
 */
function buildPageStatement(page: PageDirection | 'latest'): string {
  const order = page === 'after' ? 'sent_at, seq' : 'sent_at desc, seq desc';
  const candidates = `select * from messages where vehicle_id = $1 and ${CURSOR_CONDITIONS[page]}`;
  return `
    with visible as (
      select assigned.* from vehicle_assignments as assignment,
        lateral (${candidates} and ${IS_DURING_ASSIGNMENT} order by ${order} limit ${MESSAGE_PAGE_SIZE}) as assigned
      where assignment.vehicle_id = $1 and assignment.driver_id = $2
      union all
      (${candidates} and driver_id = $2 order by ${order} limit ${MESSAGE_PAGE_SIZE})
      union all
      (${candidates} and ${IS_UNREAD} order by ${order} limit ${MAX_UNREAD_MESSAGE_COUNT})
    ), ranked as (
      select distinct on (sent_at, seq) *, dense_rank() over (order by ${order}) as row_rank
      from visible order by ${order}
    ), page as (
      select id, seq::float8, vehicle_id as "vehicleId", driver_id as "driverId",
        from_role as "fromRole", body, format_instant(sent_at) as "sentAt",
        format_instant(read_at) as "readAt", delivery_state as "deliveryState"
      from ranked
      where row_rank <= ${MESSAGE_PAGE_SIZE} or (${page === 'latest'} and ${IS_UNREAD})
      order by sent_at, ranked.seq
    )
    select array_to_json(array_agg(page))::text as json from page`;
}
