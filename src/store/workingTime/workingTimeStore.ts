import {
  applyRecordToTripSheets,
  applyStateEntry,
  applyTripSheetUpdate,
  stateEntrySchema,
  tachoActivitySchema,
  tripSheetSchema,
  type StateEntry,
  type TachoActivity,
  type TripSheet,
  type WorkingState,
} from '@kilopost/domain';
import { z } from 'zod';
import type { Collection } from '../../sync/collections/Collection';
import type { OutboxItem, Write } from '../../sync/outbox/outboxItem';
import type { StoredValue } from '../../sync/storage/StoredValue';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { PositionStore } from '../positionStore';
import { createActivityLog, type ActivityLog } from './activityLog';
import {
  activityRecordWrite,
  stateChangeWrite,
  tripSheetWrite,
  type ActivityRecord,
  type TripSheetChange,
} from './workingTimeWrites';

const TRIP_SHEET_PAGE_SIZE = 31;

/** Writes belong to the active driver by default. Each resolves to the id of its outbox item, once that is stored. */
export interface WorkingTimeStore {
  stateLog: ActivityLog<StateEntry>;
  tachoLog: ActivityLog<TachoActivity>;
  tripSheets: Collection<TripSheet[]>;
  /** When each warning was announced, in epoch milliseconds, by driver id and kind. */
  warningTimes: StoredValue<Record<string, number | undefined>>;
  changeState: (
    state: WorkingState,
    author?: { driverId: string },
  ) => Promise<string>;
  addActivityRecord: (record: ActivityRecord) => Promise<string>;
  saveTripSheet: (change: TripSheetChange) => Promise<string>;
  /** Returns the day of the sheet that `item` sends to dispatch, if it sends one. */
  findSentDay: (item: OutboxItem) => string | undefined;
  /** Extends `tripSheets` by one page, until the app restarts. */
  fetchEarlierSheets: () => Promise<'idle' | 'complete' | 'failed'>;
}

export function createWorkingTimeStore(
  sync: SyncEngine,
  position: PositionStore,
): WorkingTimeStore {
  const stateChange = sync.addWriteKind(stateChangeWrite);
  const activityRecord = sync.addWriteKind(activityRecordWrite);
  const tripSheet = sync.addWriteKind(tripSheetWrite);

  const stateLog = createActivityLog(sync, {
    name: 'stateEntries',
    path: '/state-entries',
    rowSchema: stateEntrySchema,
  });
  stateLog.recent.addReducer(stateChange, applyStateChange);
  stateLog.recent.addReducer(activityRecord, applyActivityRecord);
  stateLog.history.addReducer(activityRecord, applyActivityRecord);

  let sheetLimit: number | undefined;
  const tripSheets = sync.addCollection({
    name: 'tripSheets',
    owner: 'driver',
    getPath: () =>
      sheetLimit ? `/trip-sheets?limit=${sheetLimit}` : '/trip-sheets',
    schema: z.array(tripSheetSchema),
    emptyData: [],
  });
  tripSheets.addReducer(tripSheet, (sheets, { payload }) =>
    applyTripSheetUpdate(sheets, payload.day, payload.update),
  );
  tripSheets.addReducer(activityRecord, (sheets, { driverId, payload }) =>
    applyRecordToTripSheets(
      sheets,
      payload,
      sync.profile.getView(driverId).data?.company.timeZone ?? 'UTC',
    ),
  );

  return {
    stateLog,
    tachoLog: createActivityLog(sync, {
      name: 'tachoActivities',
      path: '/tacho/activities',
      rowSchema: tachoActivitySchema,
      polling: 'telemetry',
    }),
    tripSheets,
    warningTimes: sync.addStoredValue({
      key: 'drivingWarningTimes',
      schema: z.record(z.string(), z.number().optional()),
      initialValue: {},
      lifetime: 'device',
    }),
    changeState: (state, author) =>
      stateChange.enqueueWrite(
        { state, position: position.getRecentPosition() },
        author,
      ),
    addActivityRecord: record => activityRecord.enqueueWrite(record),
    saveTripSheet: change => tripSheet.enqueueWrite(change),

    findSentDay(item) {
      const payload = tripSheet.parseItem(item)?.payload;
      return payload?.update.status === 'sent' ? payload.day : undefined;
    },

    async fetchEarlierSheets() {
      sheetLimit = tripSheets.getView().data.length + TRIP_SHEET_PAGE_SIZE;
      await tripSheets.fetchData();
      const { data, hasError } = tripSheets.getView();
      if (hasError || !sync.services.connectivity.isConnected()) {
        return 'failed';
      }
      return data.length < sheetLimit ? 'complete' : 'idle';
    },
  };
}

function applyStateChange(
  entries: StateEntry[],
  {
    id,
    driverId,
    vehicleId,
    createdAt,
    payload,
  }: Write<{ state: WorkingState }>,
): StateEntry[] {
  return applyStateEntry(entries, {
    id,
    driverId,
    vehicleId,
    createdAt,
    state: payload.state,
    start: createdAt,
    end: null,
    manual: false,
    note: null,
  });
}

function applyActivityRecord(
  entries: StateEntry[],
  { id, driverId, vehicleId, createdAt, payload }: Write<ActivityRecord>,
): StateEntry[] {
  return applyStateEntry(entries, {
    ...payload,
    id,
    driverId,
    vehicleId,
    createdAt,
    manual: true,
  });
}
