import { createHash } from 'node:crypto';
import {
  isRouteOpen,
  ROUTE_VERSION_LENGTH,
  type Route,
} from '@kilopost/domain';

/** Gives each closed route a version, and replaces the route with it when it is in `knownVersions`. */
export function omitKnownRoutes(
  routes: Route[],
  knownVersions: string[],
): (Route | string)[] {
  return routes.map(route => {
    if (isRouteOpen(route)) {
      return route;
    }
    const version = createHash('sha256')
      .update(JSON.stringify(route))
      .digest('base64url')
      .slice(0, ROUTE_VERSION_LENGTH);
    return knownVersions.includes(version) ? version : { ...route, version };
  });
}
