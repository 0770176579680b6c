import type { Stop } from '@kilopost/domain';
import type { Formatter } from '../../../i18n/Formatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** Returns the formatter of the stop's time zone, and whether the device's UTC offset differs at `time`. */
export function useStopFormatter(
  stop: Stop,
  time: string,
): { formatter: Formatter; isOtherZone: boolean } {
  const deviceOffset = useFormatter().toMoment(time).utcOffset();
  const formatter = useFormatter(stop.timeZone);
  return {
    formatter,
    isOtherZone: formatter.toMoment(time).utcOffset() !== deviceOffset,
  };
}
