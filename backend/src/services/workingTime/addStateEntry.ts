import {
  findRecordEndProblem,
  getTouchedDays,
  MINUTE_MS,
  toIsoString,
  type NewStateEntry,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { resolveVehicleId } from '../accounts/vehicleAccess';
import { runWithLockedLog, type LockedLog } from './lockedLog';
import { refreshTripSheets } from './refreshTripSheets';

/** Devices correct their clock only when it is more than 2 minutes off. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const END_PROBLEM_MESSAGES = {
  reversed: 'body.end: Must be after start',
  future: 'body.end: Must not be in the future',
};

/** Stores a tap or a manual record, and updates the trip sheets. A replay changes nothing. */
export function addStateEntry(
  database: Database,
  caller: Caller,
  entry: NewStateEntry,
): Promise<void> {
  return runWithLockedLog(database, caller.driverId, async log => {
    if (await isAlreadyStored(log, entry.id)) {
      return;
    }
    assertValidEnd(entry, log.now);
    // Working time is recorded even while dispatch has assigned no vehicle.
    const vehicleId = entry.vehicleId
      ? await resolveVehicleId(log.transaction, caller, entry.vehicleId)
      : caller.vehicleId;
    const end = entry.manual ? entry.end : await splitTapsAt(log, entry.start);
    await log.transaction
      .insertInto('state_entries')
      .values({
        id: entry.id,
        driver_id: caller.driverId,
        vehicle_id: vehicleId,
        state: entry.state,
        start_at: entry.start,
        end_at: end,
        manual: entry.manual,
        note: entry.note,
        lat: entry.position?.lat,
        lon: entry.position?.lon,
        created_at: entry.createdAt,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        createNotFoundError('state entry id', entry.id),
      );
    await markTouchedSheets(log, { ...entry, end: end ?? log.now });
    await refreshTripSheets(log, entry.start);
  });
}

async function isAlreadyStored(
  { transaction, driverId }: LockedLog,
  entryId: string,
): Promise<boolean> {
  const entry = await transaction
    .selectFrom('state_entries')
    .select('id')
    .where('id', '=', entryId)
    .where('driver_id', '=', driverId)
    .executeTakeFirst();
  return entry !== undefined;
}

function assertValidEnd({ start, end }: NewStateEntry, now: string): void {
  const latestEnd = toIsoString(Date.parse(now) + CLOCK_TOLERANCE_MS);
  const problem = end && findRecordEndProblem({ start, end }, latestEnd);
  if (problem) {
    throw new RequestError('invalid_request', END_PROBLEM_MESSAGES[problem]);
  }
}

/** Ends the tap that covers `time`. Returns the start of the next tap, or null if there is none. */
async function splitTapsAt(
  { transaction, driverId }: LockedLog,
  time: string,
): Promise<string | null> {
  await transaction
    .updateTable('state_entries')
    .set({ end_at: time })
    .where('driver_id', '=', driverId)
    .where('manual', '=', false)
    .where('start_at', '<=', time)
    .where(eb => eb('end_at', 'is', null).or('end_at', '>', time))
    .execute();
  const nextTap = await transaction
    .selectFrom('state_entries')
    .select('start_at')
    .where('driver_id', '=', driverId)
    .where('manual', '=', false)
    .where('start_at', '>', time)
    .orderBy('start_at')
    .limit(1)
    .executeTakeFirst();
  return nextTap?.start_at ?? null;
}

/** Any entry flags the accepted days that it touches. A manual record returns sent days to draft. */
async function markTouchedSheets(
  { transaction, driverId, timeZone }: LockedLog,
  entry: { start: string; end: string; manual: boolean },
): Promise<void> {
  const { firstDay, lastDay } = getTouchedDays(entry, timeZone);
  const touchedSheets = transaction
    .updateTable('trip_sheets')
    .where('driver_id', '=', driverId)
    .where(eb => eb.between('day', firstDay, lastDay));
  await touchedSheets
    .set({ changed_after_acceptance: true })
    .where('status', '=', 'accepted')
    .execute();
  if (entry.manual) {
    await touchedSheets
      .set({ status: 'draft' })
      .where('status', '=', 'sent')
      .execute();
  }
}
