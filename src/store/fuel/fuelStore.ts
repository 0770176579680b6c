import {
  applyFuelRecord,
  fuelDirectiveSchema,
  fuelRecordSchema,
  type FuelDirective,
  type FuelRecord,
} from '@kilopost/domain';
import { z } from 'zod';
import type { StoredFile } from '../../shared/services/UploadStorage';
import type { Collection } from '../../sync/collections/Collection';
import type { OutboxItem } from '../../sync/outbox/outboxItem';
import type { SyncEngine } from '../../sync/SyncEngine';
import { FuelHistory } from './FuelHistory';
import {
  fuelRecordWrite,
  getWrittenRecord,
  type FuelWrite,
} from './fuelWrites';

/** Each write resolves to the id of its outbox item, once that is stored. */
export interface FuelStore {
  directives: Collection<FuelDirective[]>;
  records: Collection<FuelRecord[]>;
  history: FuelHistory;
  selectWrites: (items: OutboxItem[]) => FuelWrite[];
  addRecord: (record: FuelRecord, receipt?: StoredFile) => Promise<string>;
  /** Replaces a record, whether it is sent, queued or rejected. */
  correctRecord: (record: FuelRecord, receipt?: StoredFile) => Promise<string>;
}

export function createFuelStore(sync: SyncEngine): FuelStore {
  const { outbox, services, sessions } = sync;
  const recordWrite = sync.addWriteKind(fuelRecordWrite);
  const history = new FuelHistory(sync);

  const directives = sync.addCollection({
    name: 'fuel-directives',
    owner: 'vehicle',
    polling: 'urgent',
    getPath: () => '/fuel-directives',
    schema: z.array(fuelDirectiveSchema),
    emptyData: [],
  });
  const records = sync.addCollection({
    name: 'fuel-records',
    owner: 'vehicle',
    getPath: () => '/fuel-records',
    schema: z.array(fuelRecordSchema),
    emptyData: [],
  });
  records.addReducer(recordWrite, (data, write) =>
    applyFuelRecord(data, getWrittenRecord(write)),
  );

  function selectWrites(items: OutboxItem[]): FuelWrite[] {
    return items
      .filter(({ kind }) => kind === recordWrite.kind)
      .flatMap(item => recordWrite.parseItem(item) ?? []);
  }

  function listUnsentWrites(recordId: string): FuelWrite[] {
    return selectWrites(outbox.getItems()).filter(
      ({ payload }) => payload.record.id === recordId,
    );
  }

  /** A pending correction stays, because a refuel queued after it can depend on its reading. */
  function removeSupersededWrites(recordId: string): void {
    const removals = listUnsentWrites(recordId)
      .slice(0, -1)
      .filter(
        ({ status, payload }) =>
          status === 'rejected' || payload.operation === 'create',
      )
      .map(({ id }) => outbox.removeItem(id, 'discarded'));
    Promise.all(removals).catch((error: unknown) =>
      services.logger.warn(
        `Could not remove a superseded write of fuel record ${recordId}`,
        error,
      ),
    );
  }

  outbox.onEvent(({ type, item }) => {
    const write = recordWrite.parseItem(item);
    if (write && (type === 'added' || type === 'rejected')) {
      removeSupersededWrites(write.payload.record.id);
    }
    if (write && type === 'sent') {
      void history.mergeRecord(getWrittenRecord(write));
    }
  });
  sessions.onCrewChange(() => history.resetPages());
  sync.vehicle.onChange(() => history.resetPages());

  return {
    directives,
    records,
    history,
    selectWrites,
    addRecord: (record, file) =>
      recordWrite.enqueueWrite(
        { operation: 'create', record },
        { file, driverId: record.driverId },
      ),
    correctRecord(record, file) {
      const isConfirmed = listUnsentWrites(record.id).every(
        ({ payload }) => payload.operation === 'update',
      );
      return recordWrite.enqueueWrite(
        { operation: isConfirmed ? 'update' : 'upsert', record },
        { file, driverId: record.driverId },
      );
    },
  };
}
