import { ERROR_STATUSES, type ErrorCode } from '@kilopost/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasSqlState } from '../database/errors';
import { RequestError } from './RequestError';

const MAX_REPORTED_ISSUE_COUNT = 5;

export function sendError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof RequestError) {
    sendErrorBody(reply, error.code, error.message);
  } else if (error.validation) {
    sendErrorBody(reply, 'invalid_request', describeValidationError(error));
  } else if (error.statusCode === ERROR_STATUSES.payload_too_large) {
    sendErrorBody(reply, 'payload_too_large', error.message);
  } else if (error.statusCode && error.statusCode < 500) {
    sendErrorBody(reply, 'invalid_request', error.message);
  } else if (hasSqlState(error, 'lock_not_available')) {
    sendErrorBody(
      reply,
      'database_unavailable',
      'Another transaction has locked the record',
    );
  } else {
    // Only the stack is logged: the `detail` of a database error can contain a whole row.
    request.log.error(
      { stack: error.stack },
      `${request.method} ${request.routeOptions.url} failed`,
    );
    sendErrorBody(reply, 'internal_error', 'Internal server error');
  }
}

export function sendNotFound(
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendErrorBody(
    reply,
    'unknown_endpoint',
    `No endpoint matches ${request.method} ${request.url}`,
  );
}

function sendErrorBody(
  reply: FastifyReply,
  code: ErrorCode,
  message: string,
): void {
  reply.code(ERROR_STATUSES[code]).send({ code, message });
}

/** Returns, for example, "body.arrivedAt: Invalid ISO datetime". */
function describeValidationError({
  validation = [],
  validationContext,
}: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => {
      const fieldPath = [validationContext, ...issue.instancePath.split('/')]
        .filter(Boolean)
        .join('.');
      return `${fieldPath}: ${issue.message}`;
    })
    .join('; ');
}
