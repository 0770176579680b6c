-- Wide enough for the error values of broken sensors. The check excludes NaN and infinity.
create domain degrees_celsius as numeric check (value between -1e12 and 1e12);

-- The form in which unit numbers are compared, as in `normaliseUnitNumber`.
create function normalise_unit_number(number text) returns text
language sql immutable
return upper(regexp_replace(number, '[\s\u00a0\u2010-\u2015-]', '', 'g'));

create table units (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  kind text not null default 'trailer' check (kind in ('trailer', 'container')),
  number text not null check (length(number) <= 40 and normalise_unit_number(number) <> ''),
  attached_vehicle_id uuid,
  attached_at instant,
  min_celsius degrees_celsius check (min_celsius between -80 and 80),
  max_celsius degrees_celsius check (max_celsius between -80 and 80),
  constraint units_range_order check (min_celsius <= max_celsius),
  foreign key (attached_vehicle_id, company_id) references vehicles (id, company_id)
);
create unique index units_number_key on units (company_id, normalise_unit_number(number));
create index on units (attached_vehicle_id);

-- The history of `units.attached_vehicle_id`, maintained by a trigger.
create table unit_attachments (
  id bigint primary key generated always as identity,
  unit_id uuid not null references units on delete cascade,
  vehicle_id uuid not null references vehicles on delete cascade,
  attached_at instant not null,
  detached_at instant check (detached_at >= attached_at)
);
create unique index one_vehicle_per_unit on unit_attachments (unit_id) where detached_at is null;
create index on unit_attachments (unit_id, vehicle_id);
create index on unit_attachments (vehicle_id, detached_at);

-- Each Attach and Detach that a driver sent. The client's id makes a replay recognisable.
create table unit_events (
  id uuid primary key default gen_random_uuid(),
  unit_id uuid not null references units on delete cascade,
  vehicle_id uuid not null references vehicles on delete cascade,
  driver_id uuid not null references drivers on delete cascade,
  action text not null check (action in ('attach', 'detach')),
  at instant not null default now()
);
create index on unit_events (unit_id, at);
create index on unit_events (vehicle_id);
create index on unit_events (driver_id);

-- Telemetry: no trigger publishes its changes.
create table temp_readings (
  id uuid primary key default gen_random_uuid(),
  unit_id uuid not null references units on delete cascade,
  at instant not null default now(),
  celsius degrees_celsius not null,
  manual boolean not null default false,
  driver_id uuid references drivers
);
create index on temp_readings (unit_id, at);
create index on temp_readings (driver_id) where driver_id is not null;

create function check_reading_driver() returns trigger language plpgsql as $$
begin
  if not exists (
    select from units join drivers using (company_id)
    where units.id = new.unit_id and drivers.id = new.driver_id
  ) then
    raise foreign_key_violation using message = format(
      'driver_id %s and unit_id %s must belong to one company', new.driver_id, new.unit_id
    );
  end if;
  return new;
end $$;

-- A conditional trigger instead of a composite key spares sensor rows a company lookup.
create trigger check_driver before insert or update on temp_readings
for each row when (new.driver_id is not null) execute function check_reading_driver();

-- Keeps `attached_at` in step when a statement sets only `attached_vehicle_id`.
create function set_attached_at() returns trigger language plpgsql as $$
begin
  if new.attached_vehicle_id is null then
    new.attached_at := null;
  elsif new.attached_at is null
    or (new.attached_vehicle_id <> old.attached_vehicle_id and new.attached_at = old.attached_at)
  then
    new.attached_at := now();
  end if;
  return new;
end $$;

create trigger set_attached_at before insert or update on units
for each row execute function set_attached_at();

create function record_unit_attachment() returns trigger language plpgsql as $$
begin
  update unit_attachments set detached_at = greatest(attached_at, now())
  where unit_id = new.id and detached_at is null
    and vehicle_id is distinct from new.attached_vehicle_id;

  if new.attached_vehicle_id is not null then
    insert into unit_attachments (unit_id, vehicle_id, attached_at)
    values (new.id, new.attached_vehicle_id, new.attached_at)
    on conflict (unit_id) where detached_at is null
    do update set attached_at = excluded.attached_at;
  end if;
  return null;
end $$;

create trigger record_attachment after insert or update of attached_vehicle_id, attached_at
on units for each row execute function record_unit_attachment();

create trigger publish_attachment_change after insert or update or delete on units
for each row when (is_external_write())
execute function publish_row_change('vehicle', 'attached_vehicle_id', 'unit-attachments');

create trigger publish_list_change after insert or update of kind, number or delete on units
for each row when (is_external_write())
execute function publish_row_change('company', 'company_id', 'units');
