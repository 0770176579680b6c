import { SECOND_MS } from '@kilopost/domain';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { runWithLockedLog } from './lockedLog';
import { refreshTripSheets } from './refreshTripSheets';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
/** A claimed refresh that fails, or whose process dies, is retried after this time. */
const CLAIM_TIMEOUT = '1 minute';

/** Keeps `trip_sheets` current for open entries and console edits. Any number of processes can run it. */
export function attachTripSheetWorker(
  app: FastifyInstance,
  database: Database,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let runningPass: Promise<void> | undefined;
  let isStopped = false;

  async function drainQueue(): Promise<void> {
    while (!isStopped) {
      const driverId = await claimDueRefresh(database);
      if (!driverId) {
        return;
      }
      await runWithLockedLog(database, driverId, refreshTripSheets);
    }
  }

  function startPass(): void {
    runningPass ??= drainQueue()
      .catch(error =>
        app.log.warn(`Trip sheet refresh failed: ${String(error)}`),
      )
      .finally(() => {
        runningPass = undefined;
      });
  }

  app.addHook('onListen', done => {
    timer = setInterval(startPass, POLL_INTERVAL_MS);
    done();
  });

  app.addHook('preClose', async () => {
    isStopped = true;
    clearInterval(timer);
    await runningPass;
  });
}

async function claimDueRefresh(
  database: Database,
): Promise<string | undefined> {
  const dueRefresh = database
    .selectFrom('trip_sheet_refreshes')
    .select('driver_id')
    .where('due_at', '<=', sql<string>`now()`)
    .orderBy('due_at')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const claimed = await database
    .updateTable('trip_sheet_refreshes')
    .set({ due_at: addToNow(CLAIM_TIMEOUT) })
    .where('driver_id', '=', dueRefresh)
    .returning('driver_id')
    .executeTakeFirst();
  return claimed?.driver_id;
}
