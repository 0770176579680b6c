import type { MessageDay } from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { hasSqlState } from '../../database/errors';
import { RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { IS_DURING_ASSIGNMENT, IS_UNREAD } from './messageVisibility';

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
        driver_id = ${driverId} or (${sql.raw(IS_UNREAD)}) or exists (
          select from vehicle_assignments as assignment
          where assignment.driver_id = ${driverId} and assignment.vehicle_id = ${vehicleId}
            and ${sql.raw(IS_DURING_ASSIGNMENT)}
        )
      )
      group by day order by day`.execute(database);
    return rows;
  } catch (error) {
    if (hasSqlState(error, 'invalid_parameter_value')) {
      throw new RequestError(
        'invalid_request',
        `querystring.timeZone: Unknown time zone "${timeZone}"`,
      );
    }
    throw error;
  }
}
