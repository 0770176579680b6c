import { sql } from 'kysely';
import { buildExtraRoute } from '../seed/seedRoutes';
import type { DispatchCommand } from './DispatchCommand';
import { insertRoute } from './insertRoute';

export const ROUTE_COMMANDS: DispatchCommand[] = [
  {
    name: 'route',
    usage: '[name]  Send a route with three stops',
    buttonLabel: 'Send a route',
    async runCommand(database, { vehicleId }, name) {
      const route = buildExtraRoute(name);
      await insertRoute(database, vehicleId, route);
      return `Sent the route "${route.name}"`;
    },
  },
  {
    name: 'cancel-route',
    usage: 'Cancel the newest open route',
    async runCommand(database, { vehicleId }) {
      const { rows } = await sql`
        update routes set status = 'cancelled'
        where id = (
          select id from routes
          where vehicle_id = ${vehicleId} and status in ('assigned', 'active')
          order by created_at desc limit 1
        )
        returning name, status`.execute(database);
      return rows;
    },
  },
  {
    name: 'stops',
    usage: 'Print the progress that the driver sent',
    async runCommand(database, { vehicleId }) {
      const { rows } = await sql`
        select routes.name as route, routes.status as route_status, seq, stops.name as stop,
          stops.status, arrived_at, done_at, skip_reason
        from routes join stops on stops.route_id = routes.id
        where vehicle_id = ${vehicleId}
        order by routes.updated_at, routes.id, seq`.execute(database);
      return rows;
    },
  },
];
