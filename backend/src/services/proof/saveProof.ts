import {
  findProofTask,
  type ProofKind,
  type ProofTarget,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { isWritableRoute } from '../routes/routeAccess';

interface LinkColumns {
  stop_id?: string;
  route_id?: string;
  stop_name?: string;
}

/** Inserts the row and returns the time of the proof, or undefined if its id exists. */
type InsertRow = (
  transaction: Database,
  columns: LinkColumns & { id: string; driver_id: string },
) => Promise<{ collectedAt: string } | undefined>;

/** Stores a document, scan or signature once, links it to its stop and completes its task. */
export function saveProof(
  database: Database,
  caller: Caller,
  kind: ProofKind,
  proof: ProofTarget & { id: string },
  insertRow: InsertRow,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    if (await isStored(transaction, caller, kind, proof.id)) {
      return;
    }
    const link = await resolveLink(transaction, caller, proof);
    const row = await insertRow(transaction, {
      ...link,
      id: proof.id,
      driver_id: caller.driverId,
    });
    // Without a row, either a concurrent replay won or the id is another driver's.
    if (!row && !(await isStored(transaction, caller, kind, proof.id))) {
      throw createNotFoundError(`${kind} id`, proof.id);
    }
    if (row && link.stop_id) {
      await completeTask(
        transaction,
        link.stop_id,
        kind,
        proof.taskId,
        row.collectedAt,
      );
    }
  });
}

async function isStored(
  database: Database,
  caller: Caller,
  kind: ProofKind,
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom(`${kind}s`)
    .select('id')
    .where('id', '=', id)
    .where('driver_id', '=', caller.driverId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Authorises the stop. The row locks keep dispatch from deleting it before the commit. */
async function resolveLink(
  transaction: Database,
  caller: Caller,
  { stopId, routeId, stopName }: ProofTarget,
): Promise<LinkColumns> {
  if (!stopId) {
    return {};
  }
  const routeQuery = transaction
    .selectFrom('routes')
    .select(['routes.id', isWritableRoute(caller).as('isWritable')])
    .forKeyShare();
  const stopRoute = await routeQuery
    .innerJoin('stops', 'stops.route_id', 'routes.id')
    .where('stops.id', '=', stopId)
    .executeTakeFirst();
  if (stopRoute?.isWritable) {
    return { stop_id: stopId };
  }
  if (routeId && stopName) {
    // Dispatch has deleted the stop, moved it to another route, or deleted the route.
    const namedRoute = await routeQuery
      .where('routes.id', '=', routeId)
      .executeTakeFirst();
    if (namedRoute?.isWritable || (!namedRoute && !stopRoute)) {
      return { route_id: namedRoute?.id, stop_name: stopName };
    }
  }
  throw createNotFoundError('stopId', stopId);
}

async function completeTask(
  transaction: Database,
  stopId: string,
  kind: ProofKind,
  taskId: string | null | undefined,
  doneAt: string,
): Promise<void> {
  const tasks = await transaction
    .selectFrom('stop_tasks')
    .select(['id', 'kind', 'done_at as doneAt'])
    .where('stop_id', '=', stopId)
    .where('done_at', 'is', null)
    .orderBy('seq')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const task = findProofTask(tasks, kind, taskId);
  if (task) {
    await transaction
      .updateTable('stop_tasks')
      .set({ done_at: doneAt })
      .where('id', '=', task.id)
      .execute();
  }
}
