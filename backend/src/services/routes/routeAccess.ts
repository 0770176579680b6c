import { sql, type RawBuilder } from 'kysely';
import { addToNow } from '../../database/expressions';
import type { Caller } from '../accounts/callers';
import {
  isWritableVehicle,
  LATE_WRITE_WINDOW,
} from '../accounts/vehicleAccess';

/**
 * Returns a SQL condition on `routes`: the route is on one of the caller's
 * writable vehicles, or dispatch recently took it from one.
 */
export function isWritableRoute(caller: Caller): RawBuilder<boolean> {
  return sql<boolean>`(routes.company_id = ${caller.companyId} and (
    ${isWritableVehicle(caller, sql.ref('routes.vehicle_id'))}
    or exists (
      select from route_reassignments as reassignment
      where reassignment.route_id = routes.id
        and reassignment.reassigned_at > ${addToNow(`-${LATE_WRITE_WINDOW}`)}
        and ${isWritableVehicle(caller, sql.ref('reassignment.previous_vehicle_id'))}
    )
  ))`;
}
