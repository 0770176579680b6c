import {
  ceilToMinutes,
  findFirstDeadline,
  PARKING_MARGIN_MS,
  toIsoString,
  type DeadlineReason,
  type DriverStatus,
  type LimitLevel,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { LIMIT_TONES } from '../limitTones';
import { useWindowDimensions } from 'react-native';
import { AdviceLine } from '../../../shared/components/AdviceLine';

/** In a narrower window, the full-size text wraps. */
const MIN_FULL_SIZE_WIDTH = 375;

const TEXT_KEYS = {
  break: 'break',
  workBreak: 'break',
  dailyDriving: 'dailyRest',
  extendedDriving: 'extendedDriving',
  dailyRest: 'dailyRest',
  shortDailyRest: 'shortDailyRest',
  weeklyDriving: 'weeklyLimit',
  fortnightDriving: 'weeklyLimit',
  weeklyWork: 'weeklyLimit',
  weeklyRest: 'weeklyRest',
} as const satisfies Record<DeadlineReason, string>;

/** "Stop by 14:35 for a 45 min break" */
export function StopByLine({
  status,
  isCentered,
}: {
  status: DriverStatus;
  isCentered?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const { nowMs } = status.rules.timeline;
  const { reason, dueAtMs, restMs } = findFirstDeadline(status.rules);
  const level = getDeadlineLevel(dueAtMs - nowMs);
  const textKey = TEXT_KEYS[reason];
  return (
    <AdviceLine
      icon={textKey === 'break' ? 'coffee' : 'bed'}
      isCentered={isCentered}
      isCompact={width < MIN_FULL_SIZE_WIDTH}
      tone={LIMIT_TONES[level]}
      text={t(
        `advice.${level === 'reached' ? 'stopNow' : 'stopBy'}.${textKey}`,
        {
          time: formatter.formatShortTime(
            toIsoString(dueAtMs),
            toIsoString(nowMs),
          ),
          duration: formatter.formatDuration(ceilToMinutes(restMs)),
        },
      )}
    />
  );
}

function getDeadlineLevel(remainingMs: number): LimitLevel {
  if (remainingMs <= 0) {
    return 'reached';
  }
  return remainingMs <= PARKING_MARGIN_MS ? 'near' : 'normal';
}
