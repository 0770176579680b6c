import type { FuelDirective } from '@kilopost/domain';
import type { Database } from '../../backend/src/database/connection';

export type DirectiveDraft = Pick<
  FuelDirective,
  'validFrom' | 'validTo' | 'items'
>;

/** Inserts a directive with at least one item, as the console does. */
export async function insertFuelDirective(
  database: Database,
  vehicleId: string,
  { validFrom, validTo, items }: DirectiveDraft,
): Promise<void> {
  const { id } = await database
    .insertInto('fuel_directives')
    .values({ vehicle_id: vehicleId, valid_from: validFrom, valid_to: validTo })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('fuel_directive_items')
    .values(
      items.map(({ stationName, lat, lon, rule, maxLitres }) => ({
        directive_id: id,
        station_name: stationName,
        lat,
        lon,
        rule,
        max_litres: maxLitres,
      })),
    )
    .execute();
}
