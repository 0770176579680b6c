import { z } from 'zod';

/** The API's stable error codes, each with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  not_found: 404,
  unknown_endpoint: 404,
  another_route_active: 409,
  invalid_stop_transition: 409,
  trip_sheet_accepted: 409,
  unit_attached_elsewhere: 409,
  payload_too_large: 413,
  odometer_too_low: 422,
  odometer_too_high: 422,
  refuel_in_future: 422,
  too_many_attempts: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `code` accepts any string, because the backend can be newer than the app. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
