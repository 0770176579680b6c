import type { FuelDirective } from '@kilopost/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';

const MAX_DAY = '9999-12-31';

/** Returns the directives that are valid on any day from `firstDay` to `lastDay`, oldest first. */
export function listFuelDirectives(
  database: Database,
  vehicleId: string | null,
  firstDay: string,
  lastDay = MAX_DAY,
): Promise<FuelDirective[]> {
  return database
    .selectFrom('fuel_directives')
    .select(eb => [
      'id',
      'vehicle_id as vehicleId',
      'valid_from as validFrom',
      'valid_to as validTo',
      'created_at as createdAt',
      jsonArrayFrom(
        eb
          .selectFrom('fuel_directive_items')
          .select([
            'station_name as stationName',
            'lat',
            'lon',
            'rule',
            'max_litres as maxLitres',
          ])
          .whereRef('directive_id', '=', 'fuel_directives.id')
          .orderBy('seq')
          .orderBy('fuel_directive_items.id'),
      ).as('items'),
    ])
    .where('vehicle_id', '=', vehicleId)
    .where('valid_to', '>=', firstDay)
    .where('valid_from', '<=', lastDay)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}
