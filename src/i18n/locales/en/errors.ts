/** Why a write was rejected, by error code. */
export const errors = {
  unknown: 'Dispatch could not accept this.',
  invalid_request: 'Dispatch could not accept these details.',
  not_found: 'Dispatch has removed this, or it is no longer yours.',
  another_route_active: 'Another route is already active.',
  invalid_stop_transition: 'Someone else changed this stop in the meantime.',
  trip_sheet_accepted: 'Dispatch has already accepted this trip sheet.',
  payload_too_large: 'The file is larger than 20 MB.',
  file_missing: 'The file is no longer on this device.',
};
