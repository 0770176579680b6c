import { toIsoString, type DriverStatus } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';

/** "Tachograph data up to 10:41" or "From your working states" */
export function describeDataSource(
  t: TFunction,
  formatter: Formatter,
  { rules, tachoDataEndMs }: DriverStatus,
): string {
  if (tachoDataEndMs === null) {
    return t('tachograph.sources.states');
  }
  return t('tachograph.sources.tachograph', {
    time: formatter.formatShortTime(
      toIsoString(tachoDataEndMs),
      toIsoString(rules.timeline.nowMs),
    ),
  });
}
