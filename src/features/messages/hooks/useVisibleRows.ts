import type { FlashListProps, ViewToken } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ThreadRow } from '../buildThreadRows';

/** A row is visible when most of it is in view or, for a long message, when it fills most of the list. */
const VIEWABILITY_CONFIGS = [
  { itemVisiblePercentThreshold: 75 },
  { viewAreaCoveragePercentThreshold: 60 },
];

interface VisibleRows {
  visibleRows: ThreadRow[];
  viewabilityPairs: FlashListProps<ThreadRow>['viewabilityConfigCallbackPairs'];
}

export function useVisibleRows(rows: ThreadRow[]): VisibleRows {
  const [idsByConfigIndex, setIdsByConfigIndex] = useState<
    Record<number, string[]>
  >({});

  const viewabilityPairs = useMemo(
    () =>
      VIEWABILITY_CONFIGS.map((viewabilityConfig, index) => ({
        viewabilityConfig,
        onViewableItemsChanged(change: {
          viewableItems: ViewToken<ThreadRow>[];
        }): void {
          const ids = change.viewableItems.map(({ key }) => key);
          setIdsByConfigIndex(previous => ({ ...previous, [index]: ids }));
        },
      })),
    [],
  );

  const visibleRows = useMemo(() => {
    const ids = new Set(Object.values(idsByConfigIndex).flat());
    return rows.filter(({ message }) => ids.has(message.id));
  }, [idsByConfigIndex, rows]);

  return { visibleRows, viewabilityPairs };
}
