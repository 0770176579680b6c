import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';

export type UploadState = OutboxItem['status'] | 'uploading' | 'sent';

/** Returns the outbox item of a record that is not sent yet. */
export function useOutboxItem(recordId: string): OutboxItem | undefined {
  const { outbox } = useStores().sync;
  return useStore(outbox.store, () => outbox.getItem(recordId));
}

export function useUploadState(recordId: string): UploadState {
  const { outbox } = useStores().sync;
  return useStore(outbox.store, ({ sendingIds }) =>
    sendingIds.includes(recordId)
      ? 'uploading'
      : (outbox.getItem(recordId)?.status ?? 'sent'),
  );
}
