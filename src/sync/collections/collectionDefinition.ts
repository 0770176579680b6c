import type { z } from 'zod';
import type { Services } from '../../shared/services/Services';
import type { ApiClient } from '../api/ApiClient';
import type { ServerClock } from '../api/ServerClock';
import type { Sessions } from '../api/Sessions';
import type { Outbox } from '../outbox/Outbox';
import type { DeviceStorage } from '../storage/DeviceStorage';
import type { CurrentVehicle } from './CurrentVehicle';

export const CACHE_KEY_PREFIX = 'cache:';

/** The owner id of the caches that the whole crew shares. */
export const VEHICLE_OWNER_ID = 'vehicle';

/** The part of a definition that does not depend on the type of its data. */
export interface CollectionOptions {
  /** Unique. It is part of the storage key. */
  name: string;
  /** The name in socket events, when several collections share one. Defaults to `name`. */
  topic?: string;
  /** A `driver` collection has one cache for each signed-in driver. */
  owner: 'driver' | 'vehicle';
  /**
   * Also applies the writes made in a previous vehicle. For records that dispatch
   * can move along with the driver, and that reducers find by id.
   */
  hasMovableRecords?: boolean;
  /**
   * Fetches besides those for socket events. `urgent`: every 10 s while the
   * socket is down. `telemetry`: every 5 minutes.
   */
  polling?: 'urgent' | 'telemetry';
}

export interface CollectionDefinition<Data> extends CollectionOptions {
  getPath: (now: string, cachedData: Data) => string;
  schema: z.ZodType<Data>;
  /** For a response that refers to the cache. By default, `schema` parses the body. */
  parseResponse?: (body: unknown, cachedData: Data) => Data;
  /** What pending writes are applied to before the first fetch. */
  emptyData: Data;
}

export interface CollectionDependencies {
  services: Pick<Services, 'connectivity' | 'logger'>;
  storage: DeviceStorage;
  clock: ServerClock;
  sessions: Sessions;
  api: ApiClient;
  outbox: Outbox;
  vehicle: CurrentVehicle;
}

export interface CollectionView<Data> {
  /** The cached data with the pending writes applied. */
  data: Data;
  /** Whether the data has ever been fetched. */
  isLoaded: boolean;
  /** Whether the latest fetch failed. */
  hasError: boolean;
}

/** A fetch that changed the cache. Pending writes are applied to both values. */
export interface CollectionChange<Data> {
  ownerId: string;
  /** Undefined for the first fetch after sign-in. */
  previous: Data | undefined;
  current: Data;
}
