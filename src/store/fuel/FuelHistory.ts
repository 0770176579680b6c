import {
  applyFuelRecord,
  fuelRecordSchema,
  getFuelWindowStart,
  getMonthStart,
  type FuelRecord,
} from '@kilopost/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { HistoryStatus } from '../../shared/components/HistoryFooter';
import type { SyncEngine } from '../../sync/SyncEngine';

interface FuelHistoryState {
  records: FuelRecord[];
  /** The start of the oldest loaded month, or null before the first page. */
  startAt: string | null;
  status: HistoryStatus;
}

const INITIAL_STATE: FuelHistoryState = {
  records: [],
  startAt: null,
  status: 'idle',
};

/** The months before the cached window. They are fetched page by page and kept in memory. */
export class FuelHistory {
  readonly store = createStore(() => INITIAL_STATE);
  private resetCount = 0;

  constructor(private readonly sync: SyncEngine) {}

  /** Drops every page, including a response that is still under way. */
  resetPages(): void {
    this.resetCount += 1;
    this.store.setState(INITIAL_STATE);
  }

  /** It never rejects; a failure sets `status`. */
  async loadNextPage(): Promise<void> {
    const { startAt, status } = this.store.getState();
    if (status === 'loading' || status === 'complete') {
      return;
    }
    this.store.setState({ status: 'loading' });
    await this.fetchPage(startAt ?? this.getWindowStart(), (page, records) => {
      const oldestRecord = page.at(-1);
      if (!oldestRecord) {
        return { status: 'complete' };
      }
      const monthStart = getMonthStart(oldestRecord.at, this.getTimeZone());
      return {
        // The API refuses a time before 1970.
        status: Date.parse(monthStart) > 0 ? 'idle' : 'complete',
        startAt: monthStart,
        records: page.reduce(applyFuelRecord, records),
      };
    });
  }

  /** Keeps an accepted record that the cached window will not contain, then fetches its flags. It never rejects. */
  async mergeRecord(record: FuelRecord): Promise<void> {
    if (record.at >= this.getWindowStart()) {
      return;
    }
    this.store.setState(({ records }) => ({
      records: applyFuelRecord(records, record),
    }));
    await this.fetchPage(
      getMonthStart(record.at, this.getTimeZone(), 1),
      (page, records) => ({
        records: applyFuelRecord(
          records,
          page.find(({ id }) => id === record.id) ?? record,
        ),
      }),
    );
  }

  private async fetchPage(
    before: string,
    getChanges: (
      page: FuelRecord[],
      loadedRecords: FuelRecord[],
    ) => Partial<FuelHistoryState>,
  ): Promise<void> {
    const { api, services } = this.sync;
    const resetCountAtStart = this.resetCount;
    let changes: Partial<FuelHistoryState>;
    try {
      const page = await api.fetchJson(
        `/fuel-records?before=${before}`,
        z.array(fuelRecordSchema),
      );
      changes = getChanges(page, this.store.getState().records);
    } catch (error) {
      services.logger.warn(
        `Could not fetch the fuel records before ${before}`,
        error,
      );
      changes = { status: 'failed' };
    }
    if (this.resetCount === resetCountAtStart) {
      this.store.setState(changes);
    }
  }

  private getWindowStart(): string {
    return getFuelWindowStart(this.sync.clock.getNow(), this.getTimeZone());
  }

  private getTimeZone(): string {
    return this.sync.profile.getView().data?.company.timeZone ?? 'UTC';
  }
}
