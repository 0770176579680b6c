-- Types shared by all tables. Their checks exclude values that JSON cannot
-- carry, such as NaN and infinity.
create domain instant as timestamptz
  check (value >= '1970-01-01Z' and value < '2200-01-01Z');
create domain latitude as double precision check (value between -90 and 90);
create domain longitude as double precision check (value between -180 and 180);
-- Other collations count characters as space that the API's trim() keeps, such as U+0085.
create domain nonblank_text as text check (value collate "C" ~ '\S');
-- timezone() raises an error for an unknown name.
create domain time_zone_name as text check (
  value is null
  or (value ~ '^(UTC|[A-Za-z]+(/[A-Za-z_-]+)+)$'
      and timezone(value, timestamptz '2000-01-01Z') is not null)
);

-- Formats a time as the API does, for use inside JSON aggregates.
create function format_instant(value timestamptz) returns text
language sql stable
return to_char(value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create table companies (
  id uuid primary key default gen_random_uuid(),
  code nonblank_text not null check (code = btrim(code)),
  name nonblank_text not null,
  time_zone time_zone_name not null default 'UTC'
);
create unique index companies_code_key on companies (lower(code));

create table auth_users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  username nonblank_text not null check (username = btrim(username)),
  password_hash text not null,
  unique (id, company_id)
);
create unique index auth_users_username_key on auth_users (company_id, lower(username));

create table drivers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name nonblank_text not null,
  auth_user_id uuid unique,
  auto_login boolean not null default false,
  unique (id, company_id),
  foreign key (auth_user_id, company_id) references auth_users (id, company_id)
);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  plate nonblank_text not null,
  current_driver_id uuid,
  co_driver_id uuid,
  -- Orders crew changes that arrive late or twice.
  crew_changed_at instant,
  unique (id, company_id),
  constraint vehicles_distinct_crew check (current_driver_id <> co_driver_id),
  foreign key (current_driver_id, company_id) references drivers (id, company_id),
  foreign key (co_driver_id, company_id) references drivers (id, company_id)
);
create unique index vehicles_plate_key on vehicles (company_id, lower(plate));
create index on vehicles (current_driver_id);
create index on vehicles (co_driver_id);

-- The crew history of `vehicles`, maintained by a trigger.
create table vehicle_assignments (
  id uuid primary key default gen_random_uuid(),
  vehicle_id uuid not null references vehicles on delete cascade,
  driver_id uuid not null references drivers on delete cascade,
  start_at instant not null default now(),
  end_at instant,
  -- Deferred, so that one transaction can swap the drivers of two vehicles.
  constraint one_vehicle_per_driver exclude (driver_id with =) where (end_at is null)
    deferrable initially deferred
);
create index on vehicle_assignments (driver_id, vehicle_id);
create index on vehicle_assignments (vehicle_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  auth_user_id uuid not null references auth_users on delete cascade,
  session_token_hash text not null unique,
  session_expires_at instant not null,
  refresh_token_hash text not null unique,
  refresh_expires_at instant not null,
  created_at instant not null default now()
);
create index on sessions (auth_user_id);

create table login_attempts (
  account_hash text primary key,
  attempt_count integer not null default 1,
  window_start_at instant not null default now()
);
create index on login_attempts (window_start_at);

-- The answered PUT and PATCH requests that carried an idempotency key.
create table write_responses (
  driver_id uuid not null references drivers on delete cascade,
  idempotency_key uuid not null,
  url text not null,
  response json not null,
  applied_at instant not null default now(),
  primary key (driver_id, idempotency_key)
);
create index on write_responses (driver_id, applied_at);

create table api_keys (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  key_hash text not null unique,
  created_at instant not null default now()
);

create function record_vehicle_assignments() returns trigger language plpgsql as $$
declare
  crew_ids uuid[] := array_remove(array[new.current_driver_id, new.co_driver_id], null);
begin
  update vehicle_assignments set end_at = now()
  where vehicle_id = new.id and end_at is null and driver_id <> all (crew_ids);

  insert into vehicle_assignments (vehicle_id, driver_id)
  select new.id, unnest(crew_ids)
  except
  select vehicle_id, driver_id from vehicle_assignments
  where vehicle_id = new.id and end_at is null;
  return null;
end $$;

create trigger record_assignments after insert or update of current_driver_id, co_driver_id
on vehicles for each row execute function record_vehicle_assignments();
