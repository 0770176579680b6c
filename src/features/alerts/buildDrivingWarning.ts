import {
  BREAK_WARNING_LEAD_MS,
  floorToMinutes,
  type DrivingWarningKind,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Announcement } from '../../store/announcer';

/** `timeUntilBreakMin` is below its default when the crossing was noticed late. */
export function buildDrivingWarning(
  t: TFunction,
  kind: DrivingWarningKind,
  timeUntilBreakMin = floorToMinutes(BREAK_WARNING_LEAD_MS),
): Announcement {
  const wording =
    kind === 'break' && timeUntilBreakMin === 0 ? 'breakNow' : kind;
  return {
    id: `drivingWarning:${kind}`,
    title: t(`tachograph.warnings.${wording}.title`, {
      count: timeUntilBreakMin,
    }),
    text: t(`tachograph.warnings.${wording}.text`),
    target: { name: 'Tachograph' },
  };
}
