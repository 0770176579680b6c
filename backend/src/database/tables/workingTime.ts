import type { TripSheet, WorkingState } from '@kilopost/domain';
import type { Generated } from 'kysely';

export interface WorkingTimeTables {
  state_entries: {
    id: Generated<string>;
    company_id: Generated<string>;
    driver_id: string;
    vehicle_id: string | null;
    state: WorkingState;
    start_at: string;
    end_at: string | null;
    manual: Generated<boolean>;
    note: string | null;
    lat: number | null;
    lon: number | null;
    created_at: Generated<string>;
  };
  tacho_activities: {
    id: Generated<string>;
    driver_id: string;
    activity: WorkingState;
    start_at: string;
    end_at: string;
    source: Generated<string>;
  };
  trip_sheets: {
    id: Generated<string>;
    driver_id: string;
    day: string;
    driving_min: Generated<number>;
    work_min: Generated<number>;
    avail_min: Generated<number>;
    rest_min: Generated<number>;
    odo_start: number | null;
    odo_end: number | null;
    status: Generated<TripSheet['status']>;
    changed_after_acceptance: Generated<boolean>;
  };
  trip_sheet_refreshes: {
    driver_id: string;
    stale_from: string;
    due_at: string;
  };
}
