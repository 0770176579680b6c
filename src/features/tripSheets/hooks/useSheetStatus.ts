import type { TripSheet } from '@kilopost/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/types/icons';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { useSendItem } from './useSendItem';

interface Appearance {
  tone: Tone;
  icon?: IconName;
}

const APPEARANCES = {
  draft: { tone: 'textSecondary' },
  restDay: { tone: 'textSecondary', icon: 'bed' },
  notSent: { tone: 'warning' },
  queued: { tone: 'textSecondary', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  sent: { tone: 'accent', icon: 'check' },
  accepted: { tone: 'success', icon: 'check-all' },
} satisfies Record<string, Appearance>;

type SendState = keyof typeof APPEARANCES;

export function useSheetStatus(
  sheet: TripSheet,
  today: string,
): Appearance & { state: SendState; text: string } {
  const { t } = useTranslation();
  const state = getSendState(sheet, useSendItem(sheet.day)?.status, today);
  return {
    ...APPEARANCES[state],
    state,
    text: t(`tripSheets.statuses.${state}`),
  };
}

function getSendState(
  sheet: TripSheet,
  itemStatus: OutboxItem['status'] | undefined,
  today: string,
): SendState {
  if (sheet.status === 'sent') {
    return itemStatus === 'queued' || itemStatus === 'failed'
      ? itemStatus
      : 'sent';
  }
  if (sheet.status === 'accepted') {
    return 'accepted';
  }
  if (itemStatus === 'rejected') {
    return 'rejected';
  }
  if (sheet.day >= today) {
    return 'draft';
  }
  const dutyMin = sheet.drivingMin + sheet.workMin + sheet.availMin;
  return dutyMin === 0 && sheet.restMin > 0 ? 'restDay' : 'notSent';
}
