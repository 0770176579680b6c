import type { Route, Stop, StopTask } from '@kilopost/domain';
import type { Generated } from 'kysely';

export interface RouteTables {
  routes: {
    id: Generated<string>;
    company_id: Generated<string>;
    vehicle_id: string;
    driver_id: string | null;
    name: string;
    status: Generated<Route['status']>;
    created_at: Generated<string>;
    updated_at: Generated<string>;
    started_at: string | null;
  };
  route_reassignments: {
    route_id: string;
    previous_vehicle_id: string;
    reassigned_at: Generated<string>;
  };
  stops: {
    id: Generated<string>;
    route_id: string;
    seq: number;
    name: string;
    address: Generated<string>;
    lat: number;
    lon: number;
    window_from: string | null;
    window_to: string | null;
    status: Generated<Stop['status']>;
    skip_reason: string | null;
    arrived_at: string | null;
    arrived_lat: number | null;
    arrived_lon: number | null;
    done_at: string | null;
    done_lat: number | null;
    done_lon: number | null;
    skipped_at: string | null;
    skipped_lat: number | null;
    skipped_lon: number | null;
    kind: Generated<Stop['kind']>;
    reference: string | null;
    contact_phone: string | null;
    instructions: string | null;
    time_zone: string | null;
    planned_drive_min: number | null;
  };
  stop_tasks: {
    id: Generated<string>;
    stop_id: string;
    seq: Generated<string>;
    kind: Generated<StopTask['kind']>;
    text: string;
    done_at: string | null;
  };
}
