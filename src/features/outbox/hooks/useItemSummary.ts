import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import type { WriteSummary } from '../../../sync/outbox/WriteKind';

interface ItemSummary extends WriteSummary {
  /** Undefined when the summary has no `target`. */
  openTarget: (() => void) | undefined;
}

/** Returns an item's summary, with the time of the tap in front of its detail. */
export function useItemSummary(item: OutboxItem): ItemSummary {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useStores();
  const time = useFormatter().formatShortTime(
    item.createdAt,
    sync.clock.getNow(),
  );
  const summary = sync.getItemSummary(item, t);
  const { target } = summary;
  return {
    ...summary,
    detail: joinParts([time, summary.detail]),
    openTarget:
      target &&
      (() =>
        navigation.dispatch(
          CommonActions.navigate(target.name, target.params),
        )),
  };
}
