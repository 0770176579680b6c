-- NOTIFY serialises commits, so triggers skip it for the backend's own writes.
create function is_external_write() returns boolean
language sql stable
return current_setting('application_name') <> 'kilopost-backend';

-- Sends an event to the sockets in a room. `room_kind` is vehicle, driver,
-- company or session. A null `room_id` sends nothing. The sockets of
-- `source_session_id` are skipped.
create function publish_event(
  room_kind text,
  room_id uuid,
  collection text,
  event text default 'collection:changed',
  record_id uuid default null,
  source_session_id uuid default null
) returns void language plpgsql as $$
begin
  if room_id is not null then
    perform pg_notify('kilopost_events', json_strip_nulls(json_build_object(
      'room', room_kind || ':' || room_id,
      'event', event,
      'collection', collection,
      'id', record_id,
      'excludedRoom', 'session:' || source_session_id
    ))::text);
  end if;
end $$;

-- Row trigger. Arguments: room kind, the column with the room's id, the
-- collection, and optionally the event for an INSERT.
create function publish_row_change() returns trigger language plpgsql as $$
declare
  old_room_id uuid := to_jsonb(old) ->> tg_argv[1];
  new_room_id uuid := to_jsonb(new) ->> tg_argv[1];
begin
  if tg_op = 'INSERT' and tg_nargs = 4 then
    perform publish_event(tg_argv[0], new_room_id, tg_argv[2], tg_argv[3], new.id);
  else
    -- PostgreSQL delivers identical payloads of one transaction once.
    perform publish_event(tg_argv[0], old_room_id, tg_argv[2]);
    perform publish_event(tg_argv[0], new_room_id, tg_argv[2]);
  end if;
  return null;
end $$;

-- Row trigger that makes the backend authorise a room's sockets again.
-- Arguments: room kind and the column with the room's id.
create function publish_access_change() returns trigger language plpgsql as $$
declare
  room_id uuid := coalesce(to_jsonb(new), to_jsonb(old)) ->> tg_argv[1];
begin
  perform publish_event(tg_argv[0], room_id, 'all', 'access:changed');
  return null;
end $$;

create trigger publish_access after delete on sessions
for each row execute function publish_access_change('session', 'id');

create trigger publish_access after insert or update or delete on vehicle_assignments
for each row execute function publish_access_change('driver', 'driver_id');

create trigger publish_access after update of auth_user_id or delete on drivers
for each row execute function publish_access_change('driver', 'id');

create trigger publish_change after update on companies
for each row when (is_external_write())
execute function publish_row_change('company', 'id', 'me');

create trigger publish_change after update on drivers
for each row when (is_external_write())
execute function publish_row_change('driver', 'id', 'me');

create trigger publish_change after update on vehicles
for each row when (is_external_write())
execute function publish_row_change('vehicle', 'id', 'me');
