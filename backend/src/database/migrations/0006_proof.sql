-- The files that POST /files stored. Only the backend writes this table.
create table files (
  storage_key text primary key check (storage_key ~ '^[0-9a-f-]{36}$'),
  company_id uuid not null references companies,
  -- Null for the console. A replay finds only the caller's own upload.
  uploader_id uuid references drivers,
  upload_id uuid not null default gen_random_uuid(),
  file_name nonblank_text not null,
  mime nonblank_text not null,
  size_bytes integer not null check (size_bytes between 1 and 20 * 1024 * 1024),
  created_at instant not null default now(),
  unique (storage_key, company_id),
  unique nulls not distinct (uploader_id, company_id, upload_id)
);

create table route_files (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  route_id uuid not null,
  file_name nonblank_text not null,
  mime nonblank_text not null,
  size_bytes integer not null check (size_bytes > 0),
  storage_key text not null,
  foreign key (route_id, company_id) references routes (id, company_id) on delete cascade,
  foreign key (storage_key, company_id) references files (storage_key, company_id)
);
create index on route_files (route_id);

create function fill_route_file() returns trigger language plpgsql as $$
begin
  select company_id, coalesce(new.file_name, file_name), coalesce(new.mime, mime), size_bytes
  into new.company_id, new.file_name, new.mime, new.size_bytes
  from files where storage_key = new.storage_key;
  if not found then
    raise foreign_key_violation using
      message = format('storage_key %L does not exist', new.storage_key),
      hint = 'Upload the file with POST /files first.';
  end if;
  return new;
end $$;

create trigger fill_from_file before insert or update of storage_key on route_files
for each row execute function fill_route_file();

-- Proof outlives its stop and its route: deleting either only clears the
-- reference, and `stop_name` stays.

-- One row a page. The pages of a document share `driver_id` and `created_at`.
create table documents (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  driver_id uuid not null,
  stop_id uuid references stops on delete set null,
  route_id uuid,
  stop_name text,
  type text not null default 'other' check (type in ('invoice', 'order', 'delivery_note', 'other')),
  storage_key text not null,
  upload_state text not null default 'sent'
    check (upload_state in ('queued', 'uploading', 'sent', 'failed')),
  page_number integer not null default 1 check (page_number > 0),
  page_count integer not null default 1 check (page_count > 0),
  created_at instant not null default now(),
  foreign key (driver_id, company_id) references drivers (id, company_id),
  foreign key (route_id, company_id) references routes (id, company_id) on delete set null (route_id),
  foreign key (storage_key, company_id) references files (storage_key, company_id)
);
create index on documents (driver_id, created_at);
create index on documents (stop_id);
create index on documents (route_id);

create table scans (
  id uuid primary key default gen_random_uuid(),
  company_id uuid,
  driver_id uuid,
  stop_id uuid references stops on delete set null,
  route_id uuid,
  stop_name text,
  value text not null check (value <> ''),
  symbology nonblank_text not null,
  scanned_at instant not null default now(),
  sent_at instant default now(),
  foreign key (driver_id, company_id) references drivers (id, company_id),
  foreign key (route_id, company_id) references routes (id, company_id) on delete set null (route_id)
);
create index on scans (driver_id, scanned_at);
create index on scans (stop_id);
create index on scans (route_id);

create table signatures (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  driver_id uuid,
  stop_id uuid references stops on delete set null,
  route_id uuid,
  stop_name text,
  signer_name nonblank_text not null,
  remarks text,
  -- SVG path data for viewBox="0 0 600 300".
  svg_path text not null check (svg_path ~ '^[Mm][MLQCmlqc0-9 ,.-]+$' and length(svg_path) <= 100000),
  storage_key text,
  signed_at instant not null default now(),
  foreign key (driver_id, company_id) references drivers (id, company_id),
  foreign key (route_id, company_id) references routes (id, company_id) on delete set null (route_id),
  foreign key (storage_key, company_id) references files (storage_key, company_id)
);
create index on signatures (driver_id);
create index on signatures (stop_id);
create index on signatures (route_id);

-- Fills `route_id` and `stop_name` from the stop, and `company_id` from the
-- driver or else the route.
create function fill_proof_link() returns trigger language plpgsql as $$
begin
  if new.stop_id is not null then
    select route_id, name into new.route_id, new.stop_name from stops where id = new.stop_id;
  end if;
  new.company_id := coalesce(
    (select company_id from drivers where id = new.driver_id),
    (select company_id from routes where id = new.route_id),
    new.company_id
  );
  return new;
end $$;

create trigger fill_link before insert or update of stop_id, driver_id on documents
for each row execute function fill_proof_link();
create trigger fill_link before insert or update of stop_id, driver_id on scans
for each row execute function fill_proof_link();
create trigger fill_link before insert or update of stop_id, driver_id on signatures
for each row execute function fill_proof_link();

create trigger publish_change after insert or update or delete on route_files
for each row when (is_external_write()) execute function publish_route_change();
create trigger publish_change after insert or update or delete on documents
for each row when (is_external_write()) execute function publish_route_change();
create trigger publish_change after insert or update or delete on scans
for each row when (is_external_write()) execute function publish_route_change();
create trigger publish_change after insert or update or delete on signatures
for each row when (is_external_write()) execute function publish_route_change();

create trigger publish_driver_change after insert or update or delete on documents
for each row when (is_external_write())
execute function publish_row_change('driver', 'driver_id', 'documents');
create trigger publish_driver_change after insert or update or delete on scans
for each row when (is_external_write())
execute function publish_row_change('driver', 'driver_id', 'scans');
