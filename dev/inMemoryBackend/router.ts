import { ERROR_STATUSES, SERVER_TIME_HEADER } from '@kilopost/domain';
import { match } from 'path-to-regexp';
import { v5 as hashToUuid } from 'uuid';
import { z } from 'zod';
import { RequestError } from '../../backend/src/http/RequestError';

export interface EndpointRequest {
  /** The `:id` segment of the path. */
  id: string;
  query: Record<string, string>;
  /** Parsed JSON, or the FormData as it was sent. */
  body: unknown;
  sessionToken: string;
  /** Empty on a public endpoint. */
  driverId: string;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** An Express-style pattern such as /stops/:id. */
  path: string;
  isPublic?: boolean;
  /** Returns a JSON body or a whole Response, or throws a RequestError or ZodError. */
  handleRequest: (request: EndpointRequest) => unknown;
}

/** Answers a `fetch` call from a route table, with the real backend's headers and error bodies. */
export function routeRequest(
  endpoints: Endpoint[],
  getDriverId: (sessionToken: string) => string,
  url: string,
  init: RequestInit,
): Response {
  const { pathname, searchParams } = new URL(url);
  const headers = new Headers(init.headers);
  const sessionToken =
    headers.get('authorization')?.replace('Bearer ', '') ?? '';
  try {
    const { endpoint, id } = findEndpoint(endpoints, init.method, pathname);
    const result = endpoint.handleRequest({
      id,
      query: Object.fromEntries(searchParams),
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
      sessionToken,
      driverId: endpoint.isPublic ? '' : getDriverId(sessionToken),
    });
    if (result instanceof Response) {
      return result;
    }
    const etag = hashToUuid(JSON.stringify(result), hashToUuid.URL);
    return headers.get('if-none-match') === etag
      ? buildResponse(304, null, etag)
      : buildResponse(200, result, etag);
  } catch (error) {
    if (error instanceof z.ZodError) {
      return buildResponse(400, {
        code: 'invalid_request',
        message: z.prettifyError(error),
      });
    }
    if (error instanceof RequestError) {
      return buildResponse(ERROR_STATUSES[error.code], {
        code: error.code,
        message: error.message,
      });
    }
    throw error;
  }
}

export function buildResponse(
  status: number,
  body: unknown,
  etag = '',
): Response {
  const headers = { [SERVER_TIME_HEADER]: new Date().toISOString(), etag };
  return new Response(body === null ? null : JSON.stringify(body), {
    status,
    headers,
  });
}

function findEndpoint(
  endpoints: Endpoint[],
  method: string | undefined,
  pathname: string,
): { endpoint: Endpoint; id: string } {
  for (const endpoint of endpoints) {
    const result =
      endpoint.method === method &&
      match<{ id?: string }>(endpoint.path)(pathname);
    if (result) {
      return { endpoint, id: result.params.id ?? '' };
    }
  }
  throw new RequestError(
    'unknown_endpoint',
    `No endpoint matches ${method} ${pathname}`,
  );
}
