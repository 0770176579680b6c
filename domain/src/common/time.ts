export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Response header with the backend's clock as an ISO string. Its presence also
 * distinguishes the backend from a proxy or captive portal.
 */
export const SERVER_TIME_HEADER = 'kilopost-time';

export function toIsoString(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
