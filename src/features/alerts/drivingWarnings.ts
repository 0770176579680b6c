import {
  BREAK_WARNING_LEAD_MS,
  ceilToMinutes,
  DRIVING_WARNING_KINDS,
  floorToMinutes,
  getBreakEndAlertState,
  getDeadlineWarningState,
  getDrivingWarningState,
  getTimeUntilDeadlineMs,
  PARKING_MARGIN_MS,
  WARNED_DEADLINE_REASONS,
  type DriverStatus,
  type DrivingWarningKind,
  type DrivingWarningState,
  type WarnedDeadlineReason,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Announcement } from '../../store/announcer';

export interface DrivingWarning {
  kind: string;
  getState: (
    status: DriverStatus,
    announcedAtMs: number | undefined,
  ) => DrivingWarningState;
  /** Without `status`, the texts are those for the moment at which the warning falls due. */
  buildTexts: (
    t: TFunction,
    status?: DriverStatus,
  ) => Pick<Announcement, 'title' | 'text'>;
}

const DEADLINE_TEXT_KEYS = {
  workBreak: 'workBreak',
  dailyDriving: 'dailyLimit',
  extendedDriving: 'dailyLimit',
  dailyRest: 'dailyRest',
  shortDailyRest: 'dailyRest',
  weeklyDriving: 'weeklyLimit',
  fortnightDriving: 'weeklyLimit',
  weeklyWork: 'weeklyLimit',
  weeklyRest: 'weeklyRest',
} as const satisfies Record<WarnedDeadlineReason, string>;

export const BREAK_END_ALERT: DrivingWarning = {
  kind: 'breakEnd',
  getState: getBreakEndAlertState,
  buildTexts: t => ({
    title: t('advice.rest.finishedTitle'),
    text: t('advice.rest.finishedText'),
  }),
};

/** Everything that is announced about a driver's hours. */
export const DRIVING_WARNINGS: DrivingWarning[] = [
  ...DRIVING_WARNING_KINDS.map(createLimitWarning),
  ...WARNED_DEADLINE_REASONS.map(createDeadlineWarning),
  BREAK_END_ALERT,
];

export function buildWarningAnnouncement(
  { kind, buildTexts }: DrivingWarning,
  t: TFunction,
  status?: DriverStatus,
): Announcement {
  return {
    id: `drivingWarning:${kind}`,
    ...buildTexts(t, status),
    target: { name: 'Tachograph' },
  };
}

function createLimitWarning(kind: DrivingWarningKind): DrivingWarning {
  return {
    kind,
    getState: (status, announcedAtMs) =>
      getDrivingWarningState(kind, status, announcedAtMs),
    buildTexts(t, status) {
      const count =
        status?.limits.timeUntilBreakMin ??
        floorToMinutes(BREAK_WARNING_LEAD_MS);
      const textKey = kind === 'break' && count === 0 ? 'breakNow' : kind;
      return {
        title: t(`tachograph.warnings.${textKey}.title`, { count }),
        text: t(`tachograph.warnings.${textKey}.text`),
      };
    },
  };
}

function createDeadlineWarning(reason: WarnedDeadlineReason): DrivingWarning {
  return {
    kind: reason,
    getState: (status, announcedAtMs) =>
      getDeadlineWarningState(reason, status, announcedAtMs),
    buildTexts(t, status) {
      const remainingMs = status
        ? getTimeUntilDeadlineMs(reason, status.rules)
        : PARKING_MARGIN_MS;
      return {
        title: t(`advice.warnings.${DEADLINE_TEXT_KEYS[reason]}`, {
          count: ceilToMinutes(remainingMs),
        }),
        text: t('advice.warnings.text'),
      };
    },
  };
}
