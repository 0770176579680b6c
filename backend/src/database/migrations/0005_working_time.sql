create domain working_state as text
  check (value in ('driving', 'other_work', 'availability', 'rest'));

create table state_entries (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  driver_id uuid not null,
  vehicle_id uuid,
  state working_state not null,
  start_at instant not null,
  end_at instant,
  manual boolean not null default false,
  note text,
  lat latitude,
  lon longitude,
  created_at instant not null default now(),
  constraint state_entries_time_order check (start_at <= end_at),
  constraint manual_entry_has_end check (not manual or end_at is not null),
  foreign key (driver_id, company_id) references drivers (id, company_id),
  foreign key (vehicle_id, company_id) references vehicles (id, company_id)
);
create unique index one_open_state_entry_per_driver on state_entries (driver_id)
  where end_at is null;
create index on state_entries (driver_id, start_at);
create index on state_entries (driver_id, end_at);
create index on state_entries (vehicle_id);

create table tacho_activities (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  activity working_state not null,
  start_at instant not null,
  end_at instant not null,
  source text not null default '',
  constraint tacho_activities_time_order check (start_at <= end_at)
);
create index on tacho_activities (driver_id, end_at);

create table trip_sheets (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  day date not null check (day >= '1970-01-01' and day < '2200-01-01'),
  driving_min integer not null default 0 check (driving_min >= 0),
  work_min integer not null default 0 check (work_min >= 0),
  avail_min integer not null default 0 check (avail_min >= 0),
  rest_min integer not null default 0 check (rest_min >= 0),
  odo_start integer check (odo_start between 0 and 9999999),
  odo_end integer check (odo_end between 0 and 9999999),
  status text not null default 'draft' check (status in ('draft', 'sent', 'accepted')),
  changed_after_acceptance boolean not null default false,
  unique (driver_id, day),
  constraint trip_sheets_odometer_order check (odo_start <= odo_end)
);

-- The backend's work queue: at `due_at`, recalculate the driver's sheets from `stale_from` on.
create table trip_sheet_refreshes (
  driver_id uuid primary key references drivers on delete cascade,
  stale_from instant not null,
  due_at instant not null
);
create index on trip_sheet_refreshes (due_at);

create function request_trip_sheet_refresh(uuid, timestamptz, timestamptz) returns void
language sql as $$
  insert into trip_sheet_refreshes as queued (driver_id, stale_from, due_at)
  values ($1, $2, $3)
  on conflict (driver_id) do update set
    stale_from = least(queued.stale_from, excluded.stale_from),
    due_at = least(queued.due_at, excluded.due_at)
$$;

create function invalidate_trip_sheets() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    perform request_trip_sheet_refresh(old.driver_id, old.start_at, now());
  end if;
  if tg_op <> 'DELETE' then
    perform request_trip_sheet_refresh(new.driver_id, new.start_at, now());
  end if;
  return null;
end $$;

create function reopen_trip_sheet() returns trigger language plpgsql as $$
begin
  new.changed_after_acceptance := false;
  perform request_trip_sheet_refresh(new.driver_id, timezone(time_zone, new.day::timestamp), now())
  from drivers join companies on companies.id = company_id
  where drivers.id = new.driver_id;
  return new;
end $$;

create trigger reopen_sheet before update of status on trip_sheets
for each row when (old.status = 'accepted' and new.status <> 'accepted')
execute function reopen_trip_sheet();

-- Devices cut the days of their cached log in the new zone at once, so the sheets must follow.
create function apply_time_zone_to_sheets() returns trigger language plpgsql as $$
begin
  perform request_trip_sheet_refresh(id, now() - interval '29 days', now())
  from drivers where company_id = new.id;
  return null;
end $$;

create trigger apply_time_zone after update of time_zone on companies
for each row when (old.time_zone <> new.time_zone) execute function apply_time_zone_to_sheets();

create trigger set_company before insert on state_entries
for each row execute function set_company_from_driver();

create trigger invalidate_sheets after insert or update or delete on state_entries
for each row when (is_external_write()) execute function invalidate_trip_sheets();

create trigger publish_change after insert or update or delete on state_entries
for each row when (is_external_write())
execute function publish_row_change('driver', 'driver_id', 'stateEntries');

create trigger publish_change after insert or update or delete on trip_sheets
for each row when (is_external_write())
execute function publish_row_change('driver', 'driver_id', 'tripSheets');
