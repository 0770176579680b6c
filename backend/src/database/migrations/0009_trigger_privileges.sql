-- These triggers maintain tables that the console's role may not write, so they
-- run with their owner's privileges. Listing pg_temp last keeps a caller's
-- temporary table from taking the place of a real one.
alter function record_vehicle_assignments security definer set search_path = public, pg_temp;
alter function record_route_reassignment security definer set search_path = public, pg_temp;
alter function record_unit_attachment security definer set search_path = public, pg_temp;
alter function invalidate_trip_sheets security definer set search_path = public, pg_temp;
alter function reopen_trip_sheet security definer set search_path = public, pg_temp;
alter function apply_time_zone_to_sheets security definer set search_path = public, pg_temp;

-- Firing a trigger needs no privilege. Attaching its function to another table does.
revoke execute on function
  record_vehicle_assignments, record_route_reassignment, record_unit_attachment,
  invalidate_trip_sheets, reopen_trip_sheet, apply_time_zone_to_sheets
from public;
