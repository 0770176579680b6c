import {
  findDirectiveViolation,
  findExceededLimit,
  findOdometerJumpKm,
  FORBIDDEN_RADIUS_M,
  type FuelRecord,
  type StationVisit,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';

export interface RefuelWarning {
  title: string;
  text: string;
}

/** Returns what the driver must confirm before `record` is saved among the vehicle's `records`. */
export function listRefuelWarnings(
  t: TFunction,
  record: FuelRecord,
  visit: StationVisit,
  records: FuelRecord[],
): RefuelWarning[] {
  const warnings: RefuelWarning[] = [];
  const jumpKm = findOdometerJumpKm(records, record);
  if (jumpKm !== null) {
    warnings.push({
      title: t('fuel.warnings.jumpTitle'),
      text: t('fuel.warnings.jump', {
        odometer: record.odometer,
        kilometres: jumpKm,
      }),
    });
  }
  const violation = findDirectiveViolation(visit);
  if (violation) {
    warnings.push({
      title: t('fuel.warnings.directiveTitle'),
      text: t(`fuel.warnings.${violation.reason}`, {
        station: violation.stationName,
        metres: FORBIDDEN_RADIUS_M,
      }),
    });
  }
  const limit = findExceededLimit(visit, record.litres);
  if (limit !== null) {
    warnings.push({
      title: t('fuel.warnings.limitTitle'),
      text: t('fuel.warnings.limit', {
        litres: limit,
        station: record.station,
      }),
    });
  }
  return warnings;
}
