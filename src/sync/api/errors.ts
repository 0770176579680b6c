import type { ErrorBody } from '@kilopost/domain';

/** The backend answered with its own error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, { code, message }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The backend did not answer: a network failure, a timeout, or a reply from something else. */
export class NetworkError extends Error {}

/** The driver of a request has no session on this device. */
export class SignedOutError extends Error {}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether repeating the request would be refused again. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    // The backend is older than the app, or its proxy is misconfigured.
    error.code !== 'unknown_endpoint'
  );
}

export function isUnauthorised(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
