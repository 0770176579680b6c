import {
  getPastMidnightMs,
  LOG_HISTORY_DAY_COUNT,
  toIsoString,
  type TimeSpan,
} from '@kilopost/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type {
  Collection,
  ReadableCollection,
} from '../../sync/collections/Collection';
import type { CollectionView } from '../../sync/collections/collectionDefinition';
import type { SyncEngine } from '../../sync/SyncEngine';

type Views<Row> = Record<string, CollectionView<Row[]> | undefined>;

interface ActivityLogDefinition<Row> {
  name: string;
  path: string;
  rowSchema: z.ZodType<Row>;
  /** For a log that sends no socket events. */
  polling?: 'telemetry';
}

/** A driver's last 29 UTC days, read as one collection. Only the small recent part is polled. */
export interface ActivityLog<Row> extends ReadableCollection<Row[]> {
  recent: Collection<Row[]>;
  history: Collection<Row[]>;
  /** Reads older rows, which are not cached. */
  fetchRows: (span: TimeSpan) => Promise<Row[]>;
}

export function createActivityLog<Row extends { id: string }>(
  sync: SyncEngine,
  { name, path, rowSchema, polling }: ActivityLogDefinition<Row>,
): ActivityLog<Row> {
  const schema = z.array(rowSchema);
  const definition = {
    topic: name,
    owner: 'driver' as const,
    schema,
    emptyData: [],
  };

  function buildPath({ startMs, endMs }: TimeSpan): string {
    return `${path}?from=${toIsoString(startMs)}&to=${toIsoString(endMs)}`;
  }

  const recent = sync.addCollection<Row[]>({
    ...definition,
    name: `${name}.recent`,
    polling,
    getPath: now => `${path}?from=${toIsoString(getPastMidnightMs(now, 1))}`,
  });
  // Both parts hold yesterday. Otherwise a day would be missing after midnight,
  // from the next poll of `recent` until the next fetch of `history`.
  const history = sync.addCollection<Row[]>({
    ...definition,
    name: `${name}.history`,
    getPath: now =>
      buildPath({
        startMs: getPastMidnightMs(now, LOG_HISTORY_DAY_COUNT),
        endMs: getPastMidnightMs(now, 0),
      }),
  });
  const store = createStore<Views<Row>>(() => ({}));

  function updateViews(views: Views<Row>, previousViews: Views<Row>): void {
    for (const driverId of Object.keys(views)) {
      if (views[driverId] !== previousViews[driverId]) {
        store.setState({
          [driverId]: combineViews(
            history.getView(driverId),
            recent.getView(driverId),
          ),
        });
      }
    }
  }
  recent.store.subscribe(updateViews);
  history.store.subscribe(updateViews);

  return {
    recent,
    history,
    store,
    getView: (driverId = sync.sessions.getActiveDriverId()) =>
      (driverId && store.getState()[driverId]) || recent.getView(driverId),
    async fetchData() {
      await Promise.all([recent.fetchData(), history.fetchData()]);
    },
    fetchRows: span => sync.api.fetchJson(buildPath(span), schema),
  };
}

function combineViews<Row extends { id: string }>(
  history: CollectionView<Row[]>,
  recent: CollectionView<Row[]>,
): CollectionView<Row[]> {
  const recentIds = new Set(recent.data.map(row => row.id));
  return {
    data: history.data
      .filter(row => !recentIds.has(row.id))
      .concat(recent.data),
    isLoaded: history.isLoaded && recent.isLoaded,
    hasError: history.hasError || recent.hasError,
  };
}
