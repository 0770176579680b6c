import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import type { WriteSummary } from '../../../sync/outbox/WriteKind';

/** Returns an item's summary, with the time of the tap in front of its detail. */
export function useItemSummary(item: OutboxItem): WriteSummary {
  const { t } = useTranslation();
  const { sync } = useStores();
  const time = useFormatter().formatShortTime(
    item.createdAt,
    sync.clock.getNow(),
  );
  const summary = sync.getItemSummary(item, t);
  return { ...summary, detail: joinParts([time, summary.detail]) };
}
