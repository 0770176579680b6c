import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';

/** Returns undefined once the item is sent or discarded. */
export function useOutboxItem(itemId: string): OutboxItem | undefined {
  const { outbox } = useStores().sync;
  return useStore(outbox.store, () => outbox.getItem(itemId));
}
