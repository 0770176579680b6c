import {
  MAX_UNREAD_MESSAGE_COUNT,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessageDay,
  type MessagePageQuery,
} from '@kilopost/domain';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';

// A driver sees those messages of their vehicle that were sent during one of their
// assignments, that they wrote or read, or that no driver has read yet.

const IS_UNREAD = sql`from_role = 'dispatcher' and read_at is null`;

const IS_DURING_ASSIGNMENT = sql`sent_at
  between date_trunc('milliseconds', assignment.start_at)
  and coalesce(assignment.end_at::timestamptz, 'infinity')`;

/** SQLSTATE invalid_parameter_value. */
const UNKNOWN_TIME_ZONE_CODE = '22023';

/**
 * Returns one page, oldest first; without a cursor, the latest page plus the unread messages.
 * Each branch of the union is a bounded index scan, so the cost does not grow with the thread.
 */
export async function listMessages(
  database: Database,
  { driverId, vehicleId }: Caller,
  { before, after, seq }: MessagePageQuery,
): Promise<Message[]> {
  const cursorTime = before ?? after;
  const order = after ? sql`sent_at, seq` : sql`sent_at desc, seq desc`;
  const operator = after ? sql`>` : sql`<`;
  const isPastCursor = cursorTime
    ? sql`(sent_at, seq) ${operator} (${cursorTime}, ${seq})`
    : sql`true`;
  const candidates = sql`select * from messages where vehicle_id = ${vehicleId} and ${isPastCursor}`;
  const pageSize = sql.lit(MESSAGE_PAGE_SIZE);

  const { rows } = await sql<Message>`
    with visible as (
      select page.* from vehicle_assignments as assignment,
        lateral (${candidates} and ${IS_DURING_ASSIGNMENT} order by ${order} limit ${pageSize}) as page
      where assignment.driver_id = ${driverId} and assignment.vehicle_id = ${vehicleId}
      union all
      (${candidates} and driver_id = ${driverId} order by ${order} limit ${pageSize})
      union all
      (${candidates} and ${IS_UNREAD} order by ${order} limit ${sql.lit(MAX_UNREAD_MESSAGE_COUNT)})
    ), ranked as (
      select distinct on (sent_at, seq) *, dense_rank() over (order by ${order}) as row_rank
      from visible order by ${order}
    )
    select id, seq::float8, vehicle_id as "vehicleId", driver_id as "driverId",
      from_role as "fromRole", body, format_instant(sent_at) as "sentAt",
      format_instant(read_at) as "readAt", delivery_state as "deliveryState"
    from ranked
    where row_rank <= ${pageSize} or (${sql.lit(!cursorTime)} and ${IS_UNREAD})
    order by sent_at, ranked.seq`.execute(database);
  return rows;
}

/** Returns the days that have messages, oldest first. `timeZone` defaults to the company's. */
export async function listMessageDays(
  database: Database,
  { companyId, driverId, vehicleId }: Caller,
  timeZone: string | undefined,
): Promise<MessageDay[]> {
  const zone =
    timeZone ?? sql`(select time_zone from companies where id = ${companyId})`;
  try {
    const { rows } = await sql<MessageDay>`
      select (sent_at at time zone ${zone})::date as day,
        min(sent_at) as "firstSentAt", count(*)::integer as "messageCount"
      from messages
      where vehicle_id = ${vehicleId} and (
        driver_id = ${driverId} or (${IS_UNREAD}) or exists (
          select from vehicle_assignments as assignment
          where assignment.driver_id = ${driverId} and assignment.vehicle_id = ${vehicleId}
            and ${IS_DURING_ASSIGNMENT}
        )
      )
      group by day order by day`.execute(database);
    return rows;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === UNKNOWN_TIME_ZONE_CODE
    ) {
      throw new RequestError(
        'invalid_request',
        `querystring.timeZone: Unknown time zone "${timeZone}"`,
      );
    }
    throw error;
  }
}
