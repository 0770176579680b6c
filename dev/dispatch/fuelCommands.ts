import { sql } from 'kysely';
import { buildSampleDirective } from '../seed/seedFuel';
import type { DispatchCommand } from './DispatchCommand';
import { insertFuelDirective } from './insertFuelDirective';

export const FUEL_COMMANDS: DispatchCommand[] = [
  {
    name: 'directive',
    usage: 'Send a fuel directive for the next seven days',
    buttonLabel: 'Send a fuel directive',
    async runCommand(database, { vehicleId }) {
      const directive = buildSampleDirective(0, 6);
      await insertFuelDirective(database, vehicleId, directive);
      return `Sent a fuel directive valid from ${directive.validFrom} to ${directive.validTo}`;
    },
  },
  {
    name: 'refuels',
    usage: 'Print the latest 20 refuels',
    async runCommand(database, { vehicleId }) {
      const { rows } = await sql`
        select at, station, odometer, litres, round(litres * price_per_litre, 2) as cost, currency,
          outside_directive, exceeds_max_litres, receipt_key
        from fuel_records
        where vehicle_id = ${vehicleId}
        order by at desc limit 20`.execute(database);
      return rows;
    },
  },
];
