import type { TFunction } from 'i18next';
import type { ChipProps } from '../../shared/components/Chip';
import type { Tone } from '../../shared/theme';
import type { OutboxItem } from '../../sync/outbox/outboxItem';

export type DeliveryState =
  OutboxItem['status'] | 'sending' | 'retrying' | 'sent';

const TONES: Record<DeliveryState, Tone> = {
  queued: 'textSecondary',
  sending: 'accent',
  retrying: 'warning',
  sent: 'success',
  failed: 'danger',
  rejected: 'danger',
};

/** A record without an outbox item is sent. */
export function getDeliveryState(item: OutboxItem | undefined): DeliveryState {
  if (!item) {
    return 'sent';
  }
  return item.status === 'queued' && item.attemptCount > 0
    ? 'retrying'
    : item.status;
}

export function getDeliveryChip(t: TFunction, state: DeliveryState): ChipProps {
  return { tone: TONES[state], text: t(`outbox.states.${state}`) };
}
