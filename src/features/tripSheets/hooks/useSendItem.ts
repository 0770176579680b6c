import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';

/** Returns the newest outbox item that sends the sheet of `day` to dispatch. */
export function useSendItem(day: string): OutboxItem | undefined {
  const { sync, workingTime } = useStores();
  return useStore(sync.outbox.store, ({ items }) =>
    items.filter(item => workingTime.findSentDay(item) === day).at(-1),
  );
}
