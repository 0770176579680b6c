import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';
import { getDeliveryState, type DeliveryState } from '../deliveryStates';

/** Returns how far the write of a record has come. A record has the id of its outbox item. */
export function useDeliveryState(recordId: string): DeliveryState {
  const { outbox } = useStores().sync;
  return useStore(outbox.store, ({ sendingIds }) =>
    sendingIds.includes(recordId)
      ? 'sending'
      : getDeliveryState(outbox.getItem(recordId)),
  );
}
