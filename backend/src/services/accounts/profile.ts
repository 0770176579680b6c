import type { Profile } from '@kilopost/domain';
import {
  jsonArrayFrom,
  jsonBuildObject,
  jsonObjectFrom,
} from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { selectMessageTemplates } from '../messages/selectMessageTemplates';
import type { Caller } from './callers';

export function getProfile(
  database: Database,
  caller: Caller,
): Promise<Profile> {
  return database
    .selectFrom('drivers')
    .innerJoin('companies', 'companies.id', 'drivers.company_id')
    .select(eb => [
      jsonBuildObject({
        id: eb.ref('drivers.id'),
        name: eb.ref('drivers.name'),
        autoLogin: eb.ref('drivers.auto_login'),
      }).as('driver'),
      jsonBuildObject({
        id: eb.ref('companies.id'),
        code: eb.ref('companies.code'),
        name: eb.ref('companies.name'),
        timeZone: eb.ref('companies.time_zone'),
      }).as('company'),
      jsonObjectFrom(
        database
          .selectFrom('vehicles')
          .select([
            'id',
            'plate',
            'current_driver_id as currentDriverId',
            'co_driver_id as coDriverId',
          ])
          .where('id', '=', caller.vehicleId),
      ).as('vehicle'),
      jsonArrayFrom(
        database
          .selectFrom('vehicle_assignments')
          .innerJoin('drivers as member', 'member.id', 'driver_id')
          .select(['member.id', 'member.name'])
          .where('vehicle_id', '=', caller.vehicleId)
          .where('end_at', 'is', null)
          .orderBy('member.name')
          .orderBy('member.id'),
      ).as('crew'),
      selectMessageTemplates(caller.companyId).as('messageTemplates'),
    ])
    .where('drivers.id', '=', caller.driverId)
    .executeTakeFirstOrThrow();
}
