import { profileSchema, type Profile } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Services } from '../shared/services/Services';
import type { StoredFile } from '../shared/services/UploadStorage';
import type { Unsubscribe } from '../shared/utils/emitter';
import { ApiClient } from './api/ApiClient';
import { SignedOutError } from './api/errors';
import { HttpClient } from './api/HttpClient';
import { ServerClock } from './api/ServerClock';
import { Sessions } from './api/Sessions';
import { Collection } from './collections/Collection';
import {
  CACHE_KEY_PREFIX,
  VEHICLE_OWNER_ID,
  type CollectionDefinition,
  type CollectionOptions,
} from './collections/collectionDefinition';
import {
  CACHED_VEHICLE_ID,
  CurrentVehicle,
} from './collections/CurrentVehicle';
import { startLiveUpdates } from './live/startLiveUpdates';
import { Outbox } from './outbox/Outbox';
import type { OutboxItem } from './outbox/outboxItem';
import { OutboxSender } from './outbox/OutboxSender';
import { UnsendableItemError } from './outbox/UnsendableItemError';
import { uploadFile } from './outbox/uploadFile';
import {
  WriteKind,
  type WriteDefinition,
  type WriteOrigin,
  type WriteSummary,
} from './outbox/WriteKind';
import { WriteResults } from './outbox/WriteResults';
import { DeviceStorage } from './storage/DeviceStorage';
import { StoredValue, type StoredValueDefinition } from './storage/StoredValue';

// The members that do not depend on the type parameter.
type AnyCollection = Pick<
  Collection<unknown>,
  | 'fetchData'
  | 'setDrivers'
  | 'resetVehicleData'
  | 'mergeItem'
  | 'applyOutboxEvent'
> & { definition: CollectionOptions };
type AnyWriteKind = Pick<WriteKind<unknown>, 'buildRequest' | 'getSummary'>;
type AnyStoredValue = Pick<
  StoredValue<unknown>,
  'lifetime' | 'loadValue' | 'resetValue'
>;

type UploadHandler = (file: StoredFile, storageKey: string) => Promise<void>;

/** Connects storage, sessions, collections and the outbox. Stores register their data here. */
export class SyncEngine {
  readonly storage: DeviceStorage;
  readonly clock: ServerClock;
  readonly sessions: Sessions;
  readonly vehicle: CurrentVehicle;
  readonly api: ApiClient;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  readonly writeResults: WriteResults;
  readonly profile: Collection<Profile | null>;
  private readonly collections = new Set<AnyCollection>();
  private readonly writeKinds = new Map<string, AnyWriteKind>();
  private readonly storedValues: AnyStoredValue[] = [];
  private readonly uploadHandlers: UploadHandler[] = [];

  constructor(readonly services: Services) {
    this.storage = new DeviceStorage(services.storage, services.logger);
    this.clock = new ServerClock(this.storage);
    this.sessions = new Sessions(this.storage, services.logger);
    this.vehicle = new CurrentVehicle(this.addStoredValue(CACHED_VEHICLE_ID));
    this.api = new ApiClient(
      new HttpClient(services, this.clock),
      this.sessions,
      services.logger,
    );
    this.outbox = new Outbox(services, this.storage, this.sessions);
    this.sender = new OutboxSender(services, this.outbox, item =>
      this.deliverItem(item),
    );
    this.writeResults = new WriteResults(this.outbox);
    this.profile = this.addCollection<Profile | null>({
      name: 'me',
      owner: 'driver',
      polling: 'urgent',
      getPath: () => '/me',
      schema: profileSchema,
      emptyData: null,
    });

    this.outbox.onEvent(event => {
      this.collections.forEach(collection =>
        collection.applyOutboxEvent(event),
      );
      this.sender.sendDueItems();
    });
    this.sessions.onCrewChange(() => void this.applyCrew());
    this.profile.store.subscribe(() =>
      this.vehicle.applyProfile(this.profile.getView().data),
    );
    this.vehicle.onChange(() => this.resetVehicleData());
  }

  /** A collection that is added after start-up reads its cache with `setDrivers`. */
  addCollection<Data>(
    definition: CollectionDefinition<Data>,
  ): Collection<Data> {
    const collection = new Collection(definition, this);
    this.collections.add(collection);
    return collection;
  }

  /** Stops fetching a collection and deletes its caches. */
  removeCollection(collection: AnyCollection): Promise<void> {
    this.collections.delete(collection);
    return collection.setDrivers([]);
  }

  addWriteKind<Payload>(
    definition: WriteDefinition<Payload>,
  ): WriteKind<Payload> {
    const writeKind = new WriteKind(definition, this.outbox, () =>
      this.getWriteOrigin(),
    );
    this.writeKinds.set(definition.kind, writeKind);
    return writeKind;
  }

  addStoredValue<Value>(
    definition: StoredValueDefinition<Value>,
  ): StoredValue<Value> {
    const storedValue = new StoredValue(definition, this.storage);
    this.storedValues.push(storedValue);
    return storedValue;
  }

  /** `handleUpload` runs after each upload, while the file is still on the device. It must not reject. */
  addUploadHandler(handleUpload: UploadHandler): void {
    this.uploadHandlers.push(handleUpload);
  }

  /** Reads everything that was registered from the device. It makes no network call. */
  async loadFromDevice(): Promise<void> {
    await this.sessions.loadSessions();
    await this.outbox.loadItems();
    await Promise.all(
      [this.clock.contact, ...this.storedValues].map(value =>
        value.loadValue(),
      ),
    );
    await this.applyCrew();
  }

  /** Starts sending and fetching. Returns a function that stops both. */
  startSync(): Unsubscribe {
    this.sender.startSending();
    const stopLiveUpdates = startLiveUpdates(this);
    return () => {
      this.sender.stopSending();
      stopLiveUpdates();
    };
  }

  async fetchCollections(
    isMatch: (definition: CollectionOptions) => boolean = () => true,
  ): Promise<void> {
    const collections = Array.from(this.collections).filter(({ definition }) =>
      isMatch(definition),
    );
    await Promise.all(collections.map(collection => collection.fetchData()));
  }

  getItemSummary(item: OutboxItem, t: TFunction): WriteSummary {
    const summary = this.writeKinds.get(item.kind)?.getSummary(item, t);
    return (
      summary ?? {
        icon: 'file-question-outline',
        title: t('outbox.unknownItem'),
        detail: '',
      }
    );
  }

  /** Returns the origin of a write made now. An action that awaits before it enqueues calls this first. */
  getWriteOrigin(): WriteOrigin {
    const driverId = this.sessions.getActiveDriverId();
    if (!driverId) {
      throw new SignedOutError('A write requires an active driver');
    }
    const vehicleId = this.profile.getView().data?.vehicle?.id ?? null;
    return { driverId, vehicleId, createdAt: this.clock.getNow() };
  }

  private async deliverItem(item: OutboxItem): Promise<void> {
    if (item.file && !item.storageKey) {
      const storageKey = await uploadFile(
        this.api,
        this.services.uploadStorage,
        item,
        item.file,
      );
      await this.outbox.updateItem(item.id, { storageKey });
      for (const handleUpload of this.uploadHandlers) {
        await handleUpload(item.file, storageKey);
      }
      return this.deliverItem({ ...item, storageKey });
    }
    const request = this.writeKinds.get(item.kind)?.buildRequest(item);
    if (!request) {
      throw new UnsendableItemError(
        'item_unreadable',
        `Item ${item.id} has no valid payload for the kind "${item.kind}"`,
      );
    }
    await this.api.sendRequest(item.driverId, {
      ...request,
      idempotencyKey: item.id,
    });
    await Promise.all(
      Array.from(this.collections, collection => collection.mergeItem(item)),
    );
  }

  private resetVehicleData(): void {
    Promise.all(
      Array.from(this.collections, collection => collection.resetVehicleData()),
    ).catch((error: unknown) =>
      this.services.logger.warn(
        'Could not remove the data of the previous vehicle',
        error,
      ),
    );
  }

  /** Shows the data of the signed-in drivers, and deletes what is cached for anybody else. */
  private async applyCrew(): Promise<void> {
    const driverIds = this.sessions.getDriverIds();
    const ownerIds =
      driverIds.length > 0 ? [VEHICLE_OWNER_ID, ...driverIds] : [];
    const expiredValues = this.storedValues.filter(
      ({ lifetime }) => lifetime === 'signIn' && driverIds.length === 0,
    );
    this.outbox.publishItems();
    try {
      await Promise.all([
        ...Array.from(this.collections, collection =>
          collection.setDrivers(driverIds),
        ),
        ...expiredValues.map(value => value.resetValue()),
        this.storage.removeWhere(key => isForeignCacheKey(key, ownerIds)),
      ]);
    } catch (error) {
      this.services.logger.warn(
        'Could not remove the data of a signed-out driver',
        error,
      );
    }
  }
}

function isForeignCacheKey(key: string, ownerIds: string[]): boolean {
  return (
    key.startsWith(CACHE_KEY_PREFIX) &&
    !ownerIds.some(ownerId => key.startsWith(`${CACHE_KEY_PREFIX}${ownerId}:`))
  );
}
