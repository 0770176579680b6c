import {
  applyUnitAttach,
  applyUnitDetach,
  buildUnitIndex,
  normaliseUnitNumber,
  SECOND_MS,
  unitAttachmentSchema,
  unitQuerySchema,
  unitSchema,
  type Unit,
  type UnitAttachment,
} from '@kilopost/domain';
import { z } from 'zod';
import { runWithTimeout } from '../../shared/utils/runWithTimeout';
import type { Collection } from '../../sync/collections/Collection';
import type { WriteResult } from '../../sync/outbox/WriteResults';
import type { WriteKind } from '../../sync/outbox/WriteKind';
import type { SyncEngine } from '../../sync/SyncEngine';
import { unitAttachWrite, unitDetachWrite } from './unitWrites';

/** How long a driver waits for the backend before the app carries on as if offline. */
const ANSWER_TIMEOUT_MS = 5 * SECOND_MS;

export interface UnitsStore {
  companyUnits: Collection<Unit[]>;
  /** The vehicle's open and recent attachments, oldest first. */
  attachments: Collection<UnitAttachment[]>;
  attachWrite: WriteKind<{ unit: Unit }>;
  /** `notCached` means that the backend could not be asked. It never rejects. */
  findUnit: (text: string) => Promise<Unit | 'unknown' | 'notCached'>;
  /** Online, it waits for the backend's answer and drops a rejected write. */
  attachUnit: (unit: Unit) => Promise<WriteResult>;
  detachUnit: (unit: Unit) => Promise<string>;
}

export function createUnitsStore(sync: SyncEngine): UnitsStore {
  const { connectivity, logger } = sync.services;
  const attachWrite = sync.addWriteKind(unitAttachWrite);
  const detachWrite = sync.addWriteKind(unitDetachWrite);

  const companyUnits = sync.addCollection({
    name: 'units',
    owner: 'vehicle',
    getPath: () => '/units',
    schema: z.array(unitSchema),
    emptyData: [],
  });
  const attachments = sync.addCollection({
    name: 'unit-attachments',
    owner: 'vehicle',
    getPath: () => '/unit-attachments',
    schema: z.array(unitAttachmentSchema),
    emptyData: [],
  });
  attachments.addReducer(attachWrite, (data, { payload, createdAt }) =>
    applyUnitAttach(data, payload.unit, createdAt),
  );
  attachments.addReducer(detachWrite, (data, { payload, createdAt }) =>
    applyUnitDetach(data, payload.unit.id, createdAt),
  );

  async function findUnit(text: string): ReturnType<UnitsStore['findUnit']> {
    const number = normaliseUnitNumber(text);
    const cachedUnit = buildUnitIndex(companyUnits.getView().data).get(number);
    if (cachedUnit) {
      return cachedUnit;
    }
    if (!unitQuerySchema.safeParse({ number }).success) {
      return 'unknown';
    }
    if (!connectivity.isConnected()) {
      return 'notCached';
    }
    // The cached list can be out of date, and is cut off for a very large fleet.
    try {
      const [unit] = await runWithTimeout('GET /units', ANSWER_TIMEOUT_MS, () =>
        sync.api.fetchJson(
          `/units?number=${encodeURIComponent(number)}`,
          z.array(unitSchema),
        ),
      );
      return unit ?? 'unknown';
    } catch (error) {
      logger.warn(`Could not look up the unit number "${number}"`, error);
      return 'notCached';
    }
  }

  async function attachUnit(unit: Unit): Promise<WriteResult> {
    const itemId = await attachWrite.enqueueWrite({ unit });
    if (!connectivity.isConnected()) {
      return { status: 'queued' };
    }
    const result = await sync.writeResults.waitForResult(
      itemId,
      ANSWER_TIMEOUT_MS,
    );
    if (result.status === 'rejected') {
      await sync.outbox.removeItem(itemId, 'discarded');
    }
    return result;
  }

  return {
    companyUnits,
    attachments,
    attachWrite,
    findUnit,
    attachUnit,
    detachUnit: unit => detachWrite.enqueueWrite({ unit }),
  };
}
