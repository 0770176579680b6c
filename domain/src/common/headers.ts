/**
 * Response header with the backend's clock as an ISO string. Its presence also
 * distinguishes the backend from a proxy or captive portal.
 */
export const SERVER_TIME_HEADER = 'kilopost-time';

/** Request header with a UUID that is the same for every attempt of one write. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
