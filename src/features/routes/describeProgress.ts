import type { Route } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { joinParts } from '../../shared/utils/joinParts';

/** Returns, for example, "2 of 4 stops done · 1 skipped". */
export function describeProgress({ stops }: Route, t: TFunction): string {
  const doneCount = stops.filter(stop => stop.status === 'done').length;
  const skippedCount = stops.filter(stop => stop.status === 'skipped').length;
  return joinParts([
    t('routes.progress', { doneCount, count: stops.length }),
    skippedCount > 0 && t('routes.skippedCount', { skippedCount }),
  ]);
}
