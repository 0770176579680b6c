import {
  mergeReadings,
  MINUTE_MS,
  tempReadingSchema,
  type TempReading,
  type Unit,
} from '@kilopost/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { Collection } from '../../sync/collections/Collection';
import {
  CACHE_KEY_PREFIX,
  VEHICLE_OWNER_ID,
  type CollectionView,
} from '../../sync/collections/collectionDefinition';
import type { WriteKind } from '../../sync/outbox/WriteKind';
import type { StoredValue } from '../../sync/storage/StoredValue';
import type { SyncEngine } from '../../sync/SyncEngine';
import {
  listReadingSegments,
  SEGMENT_NAME_PREFIX,
  type ReadingSegment,
} from './readingSegments';
import type { UnitsStore } from './unitsStore';
import { manualReadingWrite } from './unitWrites';

/** Notices a new UTC day well within the hour that the recent segment covers. */
const SEGMENT_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

const VEHICLE_CACHE_KEY_PREFIX = `${CACHE_KEY_PREFIX}${VEHICLE_OWNER_ID}:`;

/** Keeps the temperature logs of the vehicle's units on the device, one collection for each segment. */
export class TemperaturesStore {
  /** Each unit's readings, oldest first, by unit id. */
  readonly store = createStore<
    Record<string, CollectionView<TempReading[]> | undefined>
  >(() => ({}));
  /** By alarm id, the ISO time of the last reading that its announcement covered. */
  readonly alarmTimes: StoredValue<Record<string, string>>;
  private segments: ReadingSegment[] = [];
  private readonly collectionsByName = new Map<
    string,
    Collection<TempReading[]>
  >();
  private readonly readingWrite: WriteKind<{ unit: Unit; celsius: number }>;

  constructor(
    private readonly sync: SyncEngine,
    private readonly units: UnitsStore,
  ) {
    this.readingWrite = sync.addWriteKind(manualReadingWrite);
    this.alarmTimes = sync.addStoredValue({
      key: 'temperatureAlarmTimes',
      schema: z.record(z.string(), z.string()),
      initialValue: {},
      lifetime: 'signIn',
    });
  }

  addReading(unit: Unit, celsius: number): Promise<string> {
    return this.readingWrite.enqueueWrite({ unit, celsius });
  }

  /** Fetches each unit's recent hours, and every segment that is missing. It never rejects. */
  async fetchData(): Promise<void> {
    const dueCollections = Array.from(this.collectionsByName.values()).filter(
      collection => {
        const { isLoaded, hasError } = collection.getView();
        return (
          collection.definition.polling === 'telemetry' || !isLoaded || hasError
        );
      },
    );
    await Promise.all(dueCollections.map(collection => collection.fetchData()));
  }

  /** Follows the attachments and the date. Returns a function that stops it. */
  startCaching(): Unsubscribe {
    const updateSegments = (): void => this.updateSegments();
    const timer = setInterval(updateSegments, SEGMENT_CHECK_INTERVAL_MS);
    const subscriptions = [
      this.units.attachments.store.subscribe(updateSegments),
      this.sync.services.lifecycle.onChange(updateSegments),
      this.sync.outbox.onEvent(({ type, item }) => {
        // The backend returns a unit's readings only once it has accepted the attach.
        if (type === 'sent' && item.kind === this.units.attachWrite.kind) {
          this.collectionsByName.forEach(
            collection => void collection.fetchData(),
          );
        }
      }),
    ];
    updateSegments();
    this.removeExpiredCaches().catch(this.logFailure);
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  private updateSegments(): void {
    const previousSegments = this.segments;
    this.segments = listReadingSegments(
      this.units.attachments.getView().data,
      this.sync.clock.getNow(),
    );
    const names = new Set(this.segments.map(({ name }) => name));
    for (const segment of previousSegments.filter(
      ({ name }) => !names.has(name),
    )) {
      this.closeSegment(segment).catch(this.logFailure);
    }
    for (const segment of this.segments.filter(
      ({ name }) => !this.collectionsByName.has(name),
    )) {
      this.openSegment(segment).catch(this.logFailure);
    }
  }

  private async openSegment({
    name,
    unitId,
    isRecent,
    getRange,
  }: ReadingSegment): Promise<void> {
    const collection = this.sync.addCollection({
      name,
      owner: 'vehicle',
      polling: isRecent ? 'telemetry' : undefined,
      getPath(now) {
        const { from, to } = getRange(now);
        return `/units/${unitId}/temp-readings?from=${from}&to=${to}`;
      },
      schema: z.array(tempReadingSchema),
      emptyData: [],
    });
    collection.addReducer(
      this.readingWrite,
      (readings, { payload, createdAt: at }) => {
        const { from, to } = getRange(at);
        return payload.unit.id === unitId && at >= from && at < to
          ? mergeReadings(readings, [
              { at, celsius: payload.celsius, manual: true },
            ])
          : readings;
      },
    );
    collection.store.subscribe(() => this.publishReadings(unitId));
    this.collectionsByName.set(name, collection);
    await collection.setDrivers(this.sync.sessions.getDriverIds());
    await collection.fetchData();
  }

  private async closeSegment({ name, unitId }: ReadingSegment): Promise<void> {
    const collection = this.collectionsByName.get(name);
    this.collectionsByName.delete(name);
    this.publishReadings(unitId);
    if (collection) {
      await this.sync.removeCollection(collection);
    }
  }

  private publishReadings(unitId: string): void {
    const views = this.segments
      .filter(segment => segment.unitId === unitId)
      .flatMap(({ name }) => this.collectionsByName.get(name)?.getView() ?? []);
    this.store.setState({
      [unitId]: {
        data: views.map(({ data }) => data).reduce(mergeReadings, []),
        isLoaded: views.every(({ isLoaded }) => isLoaded),
        hasError: views.some(({ hasError }) => hasError),
      },
    });
  }

  /** Deletes the segments that expired while the app was closed. */
  private removeExpiredCaches(): Promise<void> {
    return this.sync.storage.removeWhere(
      key =>
        key.startsWith(VEHICLE_CACHE_KEY_PREFIX + SEGMENT_NAME_PREFIX) &&
        !this.collectionsByName.has(key.slice(VEHICLE_CACHE_KEY_PREFIX.length)),
    );
  }

  private readonly logFailure = (error: unknown): void =>
    this.sync.services.logger.warn(
      'Could not update the temperature caches',
      error,
    );
}
