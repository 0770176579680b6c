import { z } from 'zod';
import { NetworkError, SignedOutError } from '../api/errors';
import {
  CACHE_KEY_PREFIX,
  VEHICLE_OWNER_ID,
  type CollectionDefinition,
  type CollectionDependencies,
} from './collectionDefinition';

export type FetchResult = 'changed' | 'unchanged' | 'failed';

/** One owner's copy of a collection as the backend has it, without pending writes. */
export class CollectionCache<Data> {
  data: Data | undefined;
  private etag: string | null = null;
  private localChangeCount = 0;
  private runningFetch: Promise<void> | undefined;
  private isStale = false;
  private isClosed = false;
  private readonly storageKey: string;

  constructor(
    private readonly definition: CollectionDefinition<Data>,
    private readonly ownerId: string,
    private readonly dependencies: CollectionDependencies,
    private readonly onFetchEnd: (result: FetchResult) => void,
  ) {
    this.storageKey = `${CACHE_KEY_PREFIX}${ownerId}:${definition.name}`;
  }

  async loadData(): Promise<void> {
    const schema = z.object({
      data: this.definition.schema,
      etag: z.string().nullable(),
    });
    const stored = await this.dependencies.storage.readValue(
      this.storageKey,
      schema,
    );
    if (stored && this.data === undefined && this.localChangeCount === 0) {
      this.data = stored.data;
      this.etag = stored.etag;
    }
  }

  /** A call during a running fetch causes one more fetch after it. It never rejects. */
  fetchData(): Promise<void> {
    this.isStale = true;
    this.runningFetch ??= this.fetchUntilFresh();
    return this.runningFetch;
  }

  /** Applies a write that the backend has accepted. The ETag no longer describes the result. */
  async mergeWrite(applyWrite: (data: Data) => Data): Promise<void> {
    this.localChangeCount += 1;
    if (this.data !== undefined) {
      await this.saveData(applyWrite(this.data), null);
    }
  }

  /** Forgets the data. A response that is still under way is discarded and fetched again. */
  clearData(): Promise<void> {
    this.localChangeCount += 1;
    this.data = undefined;
    this.etag = null;
    return this.dependencies.storage.removeValue(this.storageKey);
  }

  /** Deletes the stored copy and ignores any response that is still under way. */
  removeData(): Promise<void> {
    this.isClosed = true;
    return this.clearData();
  }

  private async fetchUntilFresh(): Promise<void> {
    do {
      this.isStale = false;
      await this.fetchOnce().catch((error: unknown) =>
        this.reportFailure(error),
      );
    } while (this.isStale);
    this.runningFetch = undefined;
  }

  private async fetchOnce(): Promise<void> {
    const { api, clock, sessions, services } = this.dependencies;
    const driverId =
      this.ownerId === VEHICLE_OWNER_ID
        ? sessions.getActiveDriverId()
        : this.ownerId;
    if (this.isClosed || !driverId || !services.connectivity.isConnected()) {
      return;
    }
    const localChangeCountAtStart = this.localChangeCount;
    const { emptyData, getPath, parseResponse, schema } = this.definition;
    const cachedData = this.data ?? emptyData;
    const path = getPath(clock.getNow(), cachedData);
    const response = await api.sendRequest(driverId, {
      method: 'GET',
      path,
      etag: this.etag,
    });
    if (this.isClosed) {
      return;
    }
    if (this.localChangeCount !== localChangeCountAtStart) {
      // The response may predate a merged write or a change of vehicle.
      this.isStale = true;
    } else if (response.isNotModified) {
      this.onFetchEnd('unchanged');
    } else {
      const saving = this.saveData(
        parseResponse
          ? parseResponse(response.body, cachedData)
          : schema.parse(response.body),
        response.etag,
      );
      this.onFetchEnd('changed');
      await saving;
    }
  }

  private reportFailure(error: unknown): void {
    if (!(error instanceof NetworkError || error instanceof SignedOutError)) {
      this.dependencies.services.logger.warn(
        `Could not fetch the collection "${this.definition.name}"`,
        error,
      );
    }
    if (!this.isClosed) {
      this.onFetchEnd('failed');
    }
  }

  private saveData(data: Data, etag: string | null): Promise<void> {
    this.data = data;
    this.etag = etag;
    return this.dependencies.storage.tryWriteValue(this.storageKey, {
      data,
      etag,
    });
  }
}
