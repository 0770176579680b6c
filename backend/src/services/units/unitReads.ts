import type { Unit, UnitAttachment } from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { createNotFoundError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';

// These keep each response, which the app stores as one value, far below Android's 2 MB.
const MAX_LISTED_UNIT_COUNT = 4_000;
const MAX_ATTACHMENT_COUNT = 500;

/** Matches the window of finished routes, whose handovers name their units. */
const ATTACHMENT_HISTORY_WINDOW = '14 days';

const UNIT_COLUMNS = [
  'units.id',
  'units.kind',
  'units.number',
  sql<number | null>`round(min_celsius, 6)::float8`.as('minCelsius'),
  sql<number | null>`round(max_celsius, 6)::float8`.as('maxCelsius'),
] as const;

/**
 * Lists the company's units, or the one with `number`. It leaves out who holds
 * each unit, so that its ETag survives other vehicles' attaching and detaching.
 */
export function listUnits(
  database: Database,
  caller: Caller,
  number: string | undefined,
): Promise<Unit[]> {
  const normalisedNumber = sql`normalise_unit_number(number)`;
  return database
    .selectFrom('units')
    .select(UNIT_COLUMNS)
    .where('company_id', '=', caller.companyId)
    .$if(number !== undefined, query =>
      query.where(normalisedNumber, '=', sql`normalise_unit_number(${number})`),
    )
    .orderBy(normalisedNumber)
    .limit(MAX_LISTED_UNIT_COUNT)
    .execute();
}

/** Lists the open and recent attachments of the caller's vehicle, oldest first. */
export async function listAttachments(
  database: Database,
  caller: Caller,
): Promise<UnitAttachment[]> {
  const recentAttachments = database
    .selectFrom('unit_attachments')
    .selectAll()
    .where('vehicle_id', '=', caller.vehicleId)
    .where(eb =>
      eb('detached_at', 'is', null).or(
        'detached_at',
        '>',
        addToNow(`-${ATTACHMENT_HISTORY_WINDOW}`),
      ),
    )
    .orderBy('detached_at', order => order.desc().nullsFirst())
    .orderBy('id')
    .limit(MAX_ATTACHMENT_COUNT);
  const rows = await database
    .selectFrom(recentAttachments.as('attachment'))
    .innerJoin('units', 'units.id', 'attachment.unit_id')
    .select(UNIT_COLUMNS)
    .select([
      'attachment.attached_at as attachedAt',
      'attachment.detached_at as detachedAt',
    ])
    .orderBy('attachment.id')
    .execute();
  return rows.map(({ attachedAt, detachedAt, ...unit }) => ({
    unit,
    attachedAt,
    detachedAt,
  }));
}

/** Throws `not_found` unless the unit belongs to the caller's company. */
export async function requireCompanyUnit(
  database: Database,
  caller: Caller,
  unitId: string,
): Promise<void> {
  await database
    .selectFrom('units')
    .select('id')
    .where('id', '=', unitId)
    .where('company_id', '=', caller.companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('unit id', unitId));
}
