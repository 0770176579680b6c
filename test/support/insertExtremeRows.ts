import { sql } from 'kysely';
import { storeFile } from '../../dev/dispatch/storeFile';
import { buildSamplePdf } from '../../dev/seed/sampleFiles';
import type { Fleet } from '../../dev/seed/seedFleet';
import type { TestBackend } from './startTestBackend';

const MAX_INTEGER = 2_147_483_647;
/** Markup, i18next syntax, a bidi override, combining marks, control characters and an invalid URL escape. */
const SPECIAL_TEXT =
  '<b>{{count}}$t(common.back)\u202eمرحبا🚚Z\u0351\u036b\u001b\n\t%E0%"\'\\';

/** The values at each end of what the schema's constraints allow. */
export const EXTREMES = {
  lowest: {
    text: '\u200b',
    optionalText: '',
    time: '1970-01-01T00:00:00Z',
    day: '1970-01-01',
    // PostgreSQL ignores the case of a zone's name.
    timeZone: 'pacific/pago_pago',
    lat: -90,
    lon: -180,
    seq: -MAX_INTEGER,
    minuteCount: 0,
    pageNumber: 1,
    odometer: 0,
    litres: 0.001,
    price: 0.0001,
    maxLitres: Number.MIN_VALUE,
    celsius: -1e12,
    svgPath: 'm-',
  },
  highest: {
    text: 'W'.repeat(150) + SPECIAL_TEXT + 'word '.repeat(600),
    optionalText: SPECIAL_TEXT + 'word '.repeat(600),
    time: '2199-12-31T23:59:59.999Z',
    day: '2199-12-31',
    timeZone: 'Pacific/Kiritimati',
    lat: 90,
    lon: 180,
    seq: MAX_INTEGER - 4,
    minuteCount: MAX_INTEGER,
    pageNumber: MAX_INTEGER,
    odometer: 9_999_999,
    litres: 1_500,
    price: 9_999,
    maxLitres: Number.MAX_VALUE,
    celsius: 1e12,
    svgPath: `M0 0L${'9'.repeat(400)} 1L99999999999 -99999999999C..,--Q${'L1 2'.repeat(24_000)}`,
  },
};

type Extreme = (typeof EXTREMES)['lowest'];

/** Gives every table that the app reads rows with the values of `extreme`, as the console could. */
export async function insertExtremeRows(
  { database, environment }: TestBackend,
  fleet: Fleet,
  extreme: Extreme,
) {
  const storageKey = await storeFile(
    database,
    environment.FILE_STORAGE_DIRECTORY,
    fleet.companyId,
    buildSamplePdf('CMR', []),
  );
  const statements = [
    ...buildAccountStatements(fleet, extreme),
    ...buildRouteStatements(fleet, extreme, storageKey),
    ...buildWorkingTimeStatements(fleet, extreme),
    ...buildFuelStatements(fleet, extreme, storageKey),
    ...buildUnitStatements(fleet, extreme),
  ];
  for (const statement of statements) {
    await statement.execute(database);
  }
}

/** A row at the current time is inside every collection's window. */
function selectTimes({ time }: Extreme) {
  return sql`unnest(array[${time}::timestamptz, now()]) as times (at)`;
}

function buildAccountStatements(
  { companyId, vehicleId }: Fleet,
  extreme: Extreme,
) {
  const { text, timeZone, seq } = extreme;
  return [
    sql`update companies set name = ${text}, time_zone = ${timeZone} where id = ${companyId}`,
    sql`update drivers set name = ${text} where company_id = ${companyId}`,
    sql`update vehicles set plate = ${text} where id = ${vehicleId}`,
    sql`insert into message_templates (company_id, seq, body) values (${companyId}, ${seq}, left(${text}, 200))`,
    sql`insert into messages (vehicle_id, from_role, delivery_state, body, sent_at)
        select ${vehicleId}, role, state, left(${text}, 2000), at from ${selectTimes(extreme)},
          (values ('driver', 'sent'), ('dispatcher', 'queued'), ('dispatcher', 'failed')) as kinds (role, state)`,
  ];
}

// The tour finds the assigned route and its file by the start of their names.
function buildRouteStatements(
  { driverId, vehicleId }: Fleet,
  extreme: Extreme,
  storageKey: string,
) {
  const {
    text,
    optionalText,
    time,
    timeZone,
    lat,
    lon,
    seq,
    minuteCount,
    pageNumber,
    svgPath,
  } = extreme;
  const routes = sql`(select * from routes where vehicle_id = ${vehicleId}) as routes`;
  const stops = sql`(select stops.id from stops join ${routes} on routes.id = route_id) as stops`;
  return [
    sql`insert into routes (vehicle_id, name, status, created_at)
        select ${vehicleId}, case when status = 'assigned' then 'Stuttgart – Lyon' else '' end || ${text}, status, ${time}
        from unnest(array['assigned', 'active', 'done', 'cancelled']) as status`,
    // The statuses lack the times and the reason that the backend would set with them.
    sql`insert into stops (route_id, seq, status, name, address, lat, lon, window_from, window_to,
          reference, contact_phone, instructions, time_zone, planned_drive_min)
        select id, ${seq} + number, stop_status, ${text}, ${optionalText}, ${lat}, ${lon} * sign(number - 2), '1970-01-01Z', ${time},
          ${optionalText}, ${optionalText}, ${optionalText}, ${timeZone}, least(${minuteCount}, 10080)
        from ${routes}, unnest(array['done', 'skipped', 'arrived', 'pending']) with ordinality as statuses (stop_status, number)
        where status <> 'cancelled'`,
    sql`insert into stop_tasks (stop_id, seq, kind, text, done_at)
        select id, ${seq}, kind, ${text}, case when kind = 'check' then ${time}::timestamptz end
        from ${stops}, unnest(array['check', 'document', 'scan', 'signature']) as kind`,
    sql`insert into route_files (route_id, storage_key, file_name, mime)
        select id, ${storageKey}, prefix || ${text}, mime
        from ${routes}, (values ('CMR', null), ('Other', ${text})) as kinds (prefix, mime)`,
    sql`insert into documents (driver_id, stop_id, type, storage_key, upload_state, page_number, page_count, created_at)
        select ${driverId}, id, 'delivery_note', ${storageKey}, 'failed', ${pageNumber}, ${pageNumber}, at
        from ${stops}, ${selectTimes(extreme)}`,
    sql`insert into scans (driver_id, stop_id, value, symbology, scanned_at, sent_at)
        select ${driverId}, id, ${text}, ${text}, at, null from ${stops}, ${selectTimes(extreme)}`,
    sql`insert into signatures (stop_id, signer_name, remarks, svg_path, signed_at)
        select id, ${text}, ${optionalText}, ${svgPath}, ${time} from ${stops}`,
  ];
}

function buildWorkingTimeStatements({ driverId }: Fleet, extreme: Extreme) {
  const { optionalText, time, day, timeZone, minuteCount, odometer } = extreme;
  return [
    sql`insert into trip_sheets (driver_id, day, driving_min, work_min, avail_min, rest_min, odo_start, odo_end, status, changed_after_acceptance)
        select ${driverId}, day, ${minuteCount}, ${minuteCount}, ${minuteCount}, ${minuteCount}, 0, ${odometer}, 'accepted', true
        from unnest(array[${day}::date, timezone(${timeZone}, now())::date - 1]) as day`,
    sql`insert into state_entries (driver_id, state, start_at, end_at, manual, note, created_at) values
          (${driverId}, 'driving', ${time}, null, false, ${optionalText}, ${time}),
          (${driverId}, 'other_work', '1970-01-01Z', ${time}, true, ${optionalText}, ${time}),
          (${driverId}, 'rest', now(), now(), true, ${optionalText}, ${time})`,
    sql`insert into tacho_activities (driver_id, activity, start_at, end_at, source)
        select ${driverId}, 'driving', '1970-01-01Z', at, ${optionalText} from ${selectTimes(extreme)}`,
  ];
}

function buildFuelStatements(
  { driverId, vehicleId }: Fleet,
  extreme: Extreme,
  storageKey: string,
) {
  const { text, time, lat, lon, odometer, litres, price, maxLitres } = extreme;
  return [
    sql`insert into fuel_directives (vehicle_id, valid_from, valid_to, created_at) values
          (${vehicleId}, '1970-01-01', '9999-12-30', ${time}), (${vehicleId}, '9999-12-31', '9999-12-31', ${time})`,
    sql`insert into fuel_directive_items (directive_id, station_name, lat, lon, rule, max_litres)
        select id, left(${text}, 200), ${lat}, ${lon}, rule, ${maxLitres}
        from fuel_directives, unnest(array['allowed', 'forbidden']) as rule where vehicle_id = ${vehicleId}`,
    sql`insert into fuel_records (vehicle_id, driver_id, at, odometer, litres, price_per_litre, currency, station,
          full_tank, receipt_key, lat, lon, outside_directive, exceeds_max_litres)
        select ${vehicleId}, ${driverId}, at, ${odometer}, ${litres}, ${price}, 'ZZZ', ${text},
          true, ${storageKey}, ${lat}, ${lon}, true, true
        from ${selectTimes(extreme)}, generate_series(1, 2)`,
  ];
}

function buildUnitStatements(
  { companyId, vehicleId }: Fleet,
  extreme: Extreme,
) {
  const { text, celsius } = extreme;
  const limit = Math.sign(celsius) * 80;
  return [
    sql`insert into units (company_id, number, attached_vehicle_id, attached_at, min_celsius, max_celsius)
        select ${companyId}, left(extract(year from at) || ${text}::text, 40), ${vehicleId}, at, ${limit}, ${limit}
        from ${selectTimes(extreme)}`,
    sql`insert into temp_readings (unit_id, at, celsius, manual)
        select id, at, celsius, manual
        from units, ${selectTimes(extreme)}, unnest(array[${celsius}, ${limit}, 1e-400]::numeric[]) as celsius,
          unnest(array[true, false]) as manual
        where attached_vehicle_id = ${vehicleId}`,
  ];
}
