import { sql } from 'kysely';
import type { DispatchCommand } from './DispatchCommand';

const CELSIUS_PATTERN = /^[+-]?\d{1,3}(\.\d+)?$/;

export const UNIT_COMMANDS: DispatchCommand[] = [
  {
    name: 'temperature',
    usage:
      '[celsius]  Send a sensor reading for each attached unit (default: the middle of its range)',
    async runCommand(database, { vehicleId }, celsiusText) {
      if (celsiusText && !CELSIUS_PATTERN.test(celsiusText)) {
        throw new Error(
          `celsius must be a number such as -18.5, received "${celsiusText}"`,
        );
      }
      const celsius = sql`coalesce(${celsiusText ?? null}, round((min_celsius + max_celsius) / 2, 1))`;
      const { numAffectedRows } = await sql`
        insert into temp_readings (unit_id, celsius)
        select id, ${celsius} from units
        where attached_vehicle_id = ${vehicleId} and ${celsius} is not null`.execute(
        database,
      );
      return `Sensor readings sent: ${numAffectedRows}`;
    },
  },
  {
    name: 'free-unit',
    usage: '[number]  Take a unit off whichever vehicle holds it',
    async runCommand(database, { companyId }, number = 'TR-481') {
      const { rows } = await sql`
        update units set attached_vehicle_id = null
        where company_id = ${companyId}
          and normalise_unit_number(number) = normalise_unit_number(${number})
        returning number, kind`.execute(database);
      return rows;
    },
  },
  {
    name: 'units',
    usage: 'Print the units and their vehicles',
    async runCommand(database, { companyId }) {
      const { rows } = await sql`
        select number, kind, plate, attached_at, min_celsius, max_celsius
        from units left join vehicles on vehicles.id = attached_vehicle_id
        where units.company_id = ${companyId} order by number`.execute(
        database,
      );
      return rows;
    },
  },
  {
    name: 'readings',
    usage: 'Print the temperatures that drivers entered',
    async runCommand(database, { companyId }) {
      const { rows } = await sql`
        select number, at, celsius, drivers.name as driver
        from temp_readings
        join units on units.id = unit_id
        join drivers on drivers.id = driver_id
        where units.company_id = ${companyId} order by at`.execute(database);
      return rows;
    },
  },
];
