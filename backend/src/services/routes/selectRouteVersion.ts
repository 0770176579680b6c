import { ROUTE_VERSION_LENGTH } from '@kilopost/domain';
import { sql, type RawBuilder } from 'kysely';

/**
 * Returns a subquery on `routes` that hashes every row which `listRoutes` reads for a route.
 * The system column `xmin` changes with each update, so no content has to be read.
 */
export function selectRouteVersion(): RawBuilder<{ version: string }> {
  const digest = sql`sha256(string_agg(id::text || xmin::text, ',' order by id)::bytea)`;
  return sql`(
    select left(translate(encode(${digest}, 'base64'), '+/', '-_'), ${ROUTE_VERSION_LENGTH}) as version
    from (
      select routes.id, routes.xmin
      union all select id, xmin from route_files where route_id = routes.id
      union all select stop_rows.* from stops, lateral (
        select stops.id, stops.xmin
        union all select id, xmin from stop_tasks where stop_id = stops.id
        union all select id, xmin from documents where stop_id = stops.id
        union all select id, xmin from scans where stop_id = stops.id
        union all select id, xmin from signatures where stop_id = stops.id
      ) as stop_rows
      where stops.route_id = routes.id
    ) as route_rows
  )`;
}
