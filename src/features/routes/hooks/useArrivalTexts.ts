import type { ArrivalEstimate, Stop } from '@kilopost/domain';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStopFormatter } from './useStopFormatter';

/** Words an estimate in the stop's time zone, like its window, and says so when the device's zone differs. */
export function useArrivalTexts(
  stop: Stop,
  { arrivalAt, punctuality, lateMin, restMin }: ArrivalEstimate,
): { summary: string; restNote: string; lateMessage: string } {
  const { t } = useTranslation();
  const now = useNow();
  const { formatter, isOtherZone } = useStopFormatter(stop, arrivalAt);
  return {
    summary: joinParts([
      t(
        isOtherZone
          ? 'advice.arrival.estimateLocal'
          : 'advice.arrival.estimate',
        {
          time: formatter.formatShortTime(arrivalAt, now),
        },
      ),
      punctuality &&
        t(`advice.arrival.${punctuality}`, {
          duration: formatter.formatDuration(lateMin),
        }),
    ]),
    restNote: t('advice.arrival.includedRest', {
      duration: formatter.formatDuration(restMin),
    }),
    lateMessage: t(
      isOtherZone ? 'advice.arrival.messageLocal' : 'advice.arrival.message',
      {
        stop: stop.name,
        day: formatter.formatDay(arrivalAt),
        time: formatter.formatTime(arrivalAt),
      },
    ),
  };
}
