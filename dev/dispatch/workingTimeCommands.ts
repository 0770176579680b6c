import { sql } from 'kysely';
import { SAMPLE_TACHO_SOURCE } from '../seed/seedWorkingTime';
import type { DispatchCommand } from './DispatchCommand';

const DEFAULT_DRIVING_MIN = '255';

export const WORKING_TIME_COMMANDS: DispatchCommand[] = [
  {
    name: 'tacho',
    usage: `[minutes]  Report that the active driver has been driving that long (default ${DEFAULT_DRIVING_MIN})`,
    buttonLabel: 'Report 4:15 of driving',
    async runCommand(
      database,
      { vehicleId },
      minuteText = DEFAULT_DRIVING_MIN,
    ) {
      if (!/^[1-9]\d{0,3}$/.test(minuteText)) {
        throw new Error(
          `minutes must be an integer from 1 to 9999, received "${minuteText}"`,
        );
      }
      await sql`
        insert into tacho_activities (driver_id, activity, start_at, end_at, source)
        select current_driver_id, 'driving', now() - make_interval(mins => ${minuteText}), now(), ${SAMPLE_TACHO_SOURCE}
        from vehicles where id = ${vehicleId}`.execute(database);
      return `Reported ${minuteText} minutes of driving. The app fetches it within 5 minutes, or when Tachograph opens.`;
    },
  },
  {
    name: 'states',
    usage: 'Print the working states of the last 24 hours',
    async runCommand(database, { companyId }) {
      const { rows } = await sql`
        select name as driver, state, start_at, end_at, manual, note
        from state_entries join drivers on drivers.id = driver_id
        where drivers.company_id = ${companyId} and coalesce(end_at, now()) > now() - interval '1 day'
        order by name, start_at`.execute(database);
      return rows;
    },
  },
  {
    name: 'sheets',
    usage: 'Print the trip sheets of the last 7 days',
    async runCommand(database, { companyId }) {
      const { rows } = await sql`
        select name as driver, day, driving_min, work_min, avail_min, rest_min,
          odo_end - odo_start as km, status, changed_after_acceptance
        from trip_sheets join drivers on drivers.id = driver_id
        where company_id = ${companyId} and day > current_date - 7
        order by name, day`.execute(database);
      return rows;
    },
  },
  {
    name: 'accept-sheets',
    usage: 'Accept every sent trip sheet',
    buttonLabel: 'Accept trip sheets',
    async runCommand(database, { companyId }) {
      const { numAffectedRows } = await sql`
        update trip_sheets set status = 'accepted'
        from drivers
        where drivers.id = driver_id and company_id = ${companyId} and status = 'sent'`.execute(
        database,
      );
      return `Accepted trip sheets: ${numAffectedRows}`;
    },
  },
];
