/** Why a write was rejected, by error code. */
export const errors = {
  unknown: 'Dispatch could not accept this.',
  invalid_request: 'Dispatch could not accept these details.',
  not_found: 'Dispatch has removed this, or it is no longer yours.',
  another_route_active: 'Another route is already active.',
  invalid_stop_transition: 'Someone else changed this stop in the meantime.',
  trip_sheet_accepted: 'Dispatch has already accepted this trip sheet.',
  unit_attached_elsewhere: 'Unit is attached to another vehicle',
  payload_too_large: 'The file is larger than 20 MB.',
  odometer_too_low: 'The odometer reading is lower than at the refuel before.',
  odometer_too_high: 'The odometer reading is higher than at the refuel after.',
  refuel_in_future: 'The date and time are in the future.',
  file_missing: 'The file is no longer on this device.',
  item_unreadable: 'This entry is damaged. Enter it again.',
};
