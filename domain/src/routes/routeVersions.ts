import { z } from 'zod';
import { routeSchema, type Route } from './schemas';

// Two weeks of closed routes with their proof are most of `GET /routes`, and rarely change.
// A client names the versions that it has, and the response holds only the version of those routes.

export const ROUTE_VERSION_LENGTH = 12;
/** Keeps the URL under 4 kB. */
const MAX_KNOWN_VERSION_COUNT = 300;

export const routeQuerySchema = z.object({
  known: z
    .string()
    .regex(/^[\w,-]+$/, 'Expected route versions separated by commas')
    .max(MAX_KNOWN_VERSION_COUNT * (ROUTE_VERSION_LENGTH + 1))
    .optional(),
});

export const routesResponseSchema = z.array(z.union([z.string(), routeSchema]));

export function buildRoutesPath(cachedRoutes: Route[]): string {
  const versions = cachedRoutes
    .flatMap(({ version }) => version ?? [])
    .slice(-MAX_KNOWN_VERSION_COUNT);
  return versions.length > 0
    ? `/routes?known=${versions.join(',')}`
    : '/routes';
}

/** Validates the response to `buildRoutesPath(cachedRoutes)`, and replaces each version with its route. */
export function parseRoutesResponse(
  body: unknown,
  cachedRoutes: Route[],
): Route[] {
  return routesResponseSchema.parse(body).map(entry => {
    if (typeof entry !== 'string') {
      return entry;
    }
    const route = cachedRoutes.find(({ version }) => version === entry);
    if (!route) {
      throw new Error(`No cached route has the version "${entry}"`);
    }
    return route;
  });
}
