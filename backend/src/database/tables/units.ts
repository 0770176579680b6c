import type { Unit } from '@kilopost/domain';
import type { ColumnType, Generated } from 'kysely';

/** `pg` reads a numeric column as text. */
type Celsius = ColumnType<string, number, number>;

export interface UnitTables {
  units: {
    id: Generated<string>;
    company_id: string;
    kind: Generated<Unit['kind']>;
    number: string;
    attached_vehicle_id: string | null;
    attached_at: string | null;
    min_celsius: Celsius | null;
    max_celsius: Celsius | null;
  };
  unit_attachments: {
    id: Generated<string>;
    unit_id: string;
    vehicle_id: string;
    attached_at: string;
    detached_at: string | null;
  };
  unit_events: {
    id: Generated<string>;
    unit_id: string;
    vehicle_id: string;
    driver_id: string;
    action: 'attach' | 'detach';
    at: Generated<string>;
  };
  temp_readings: {
    id: Generated<string>;
    unit_id: string;
    at: Generated<string>;
    celsius: Celsius;
    manual: Generated<boolean>;
    driver_id: string | null;
  };
}
