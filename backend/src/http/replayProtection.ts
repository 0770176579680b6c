import { idSchema, IDEMPOTENCY_KEY_HEADER } from '@kilopost/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../database/connection';
import {
  findWriteResponse,
  saveWriteResponse,
  type WriteIdentity,
} from '../services/accounts/writeResponses';
import { RequestError } from './RequestError';

/**
 * Answers a repeated PUT or PATCH of `scope` from its first response. These overwrite
 * a record, so a copy that the network delayed past its retry would undo later writes.
 */
export function protectFromReplays(
  scope: FastifyInstance,
  database: Database,
): void {
  scope.addHook('onRoute', route => {
    if (route.method !== 'PUT' && route.method !== 'PATCH') {
      return;
    }
    const applyWrite = route.handler.bind(scope);
    route.handler = async (request, reply) => {
      const write = getWriteIdentity(request);
      const firstResponse = write && (await findWriteResponse(database, write));
      if (firstResponse) {
        return firstResponse;
      }
      const response = await applyWrite(request, reply);
      if (write) {
        await saveWriteResponse(database, write, response);
      }
      return response;
    };
  });
}

function getWriteIdentity({
  caller,
  headers,
  url,
}: FastifyRequest): WriteIdentity | undefined {
  const result = idSchema.optional().safeParse(headers[IDEMPOTENCY_KEY_HEADER]);
  if (!result.success) {
    throw new RequestError(
      'invalid_request',
      `headers.${IDEMPOTENCY_KEY_HEADER}: Expected a UUID`,
    );
  }
  return result.data
    ? { driverId: caller.driverId, idempotencyKey: result.data, url }
    : undefined;
}
