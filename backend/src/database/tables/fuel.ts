import type { FuelDirectiveItem } from '@kilopost/domain';
import type { Generated } from 'kysely';

export interface FuelTables {
  fuel_directives: {
    id: Generated<string>;
    vehicle_id: string;
    valid_from: string;
    valid_to: string;
    created_at: Generated<string>;
  };
  fuel_directive_items: {
    id: Generated<string>;
    directive_id: string;
    seq: Generated<string>;
    station_name: string;
    lat: number;
    lon: number;
    rule: FuelDirectiveItem['rule'];
    max_litres: number | null;
  };
  fuel_records: {
    id: Generated<string>;
    company_id: Generated<string>;
    vehicle_id: string;
    driver_id: string;
    at: Generated<string>;
    odometer: number;
    litres: string;
    price_per_litre: string;
    currency: string;
    station: string;
    full_tank: Generated<boolean>;
    receipt_key: string | null;
    lat: number | null;
    lon: number | null;
    outside_directive: Generated<boolean>;
    exceeds_max_litres: Generated<boolean>;
    created_at: Generated<string>;
    corrected_at: string | null;
  };
}
