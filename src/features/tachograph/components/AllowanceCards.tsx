import {
  getLimitLevel,
  MAX_CONTINUOUS_WORK_MS,
  MAX_DAILY_DRIVING_MS,
  MAX_EXTENDED_DAILY_DRIVING_MS,
  MAX_EXTENSION_COUNT,
  MAX_FORTNIGHT_DRIVING_MS,
  MAX_REDUCED_REST_COUNT,
  MAX_WEEKLY_DRIVING_MS,
  MAX_WEEKLY_WORK_MS,
  type DrivingLimits,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { AllowanceRow, DeadlineRow, UsageRow } from './AllowanceRow';

export function AllowanceCards({
  limits,
}: {
  limits: DrivingLimits;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isExtending =
    limits.dailyRemainingMin === 0 && limits.canExtendDailyDriving;

  function formatRemainingCount(usedCount: number, maxCount: number): string {
    return t('tachograph.fraction', {
      part: Math.max(0, maxCount - usedCount),
      total: maxCount,
    });
  }

  return (
    <>
      <Card>
        <SectionLabel text={t('tachograph.driving.title')} />
        <UsageRow
          label={t('tachograph.driving.daily')}
          kind="daily"
          usedMin={limits.dailyDrivingMin}
          limitMs={
            isExtending ? MAX_EXTENDED_DAILY_DRIVING_MS : MAX_DAILY_DRIVING_MS
          }
        />
        <UsageRow
          label={t('tachograph.driving.weekly')}
          kind="weekly"
          usedMin={limits.weeklyDrivingMin}
          limitMs={MAX_WEEKLY_DRIVING_MS}
        />
        <UsageRow
          label={t('tachograph.driving.fortnight')}
          kind="weekly"
          usedMin={limits.fortnightDrivingMin}
          limitMs={MAX_FORTNIGHT_DRIVING_MS}
        />
        <AllowanceRow
          label={t('tachograph.driving.extensions')}
          value={formatRemainingCount(
            limits.extensionCount,
            MAX_EXTENSION_COUNT,
          )}
        />
      </Card>
      <Card>
        <SectionLabel text={t('tachograph.rest.title')} />
        <AllowanceRow
          label={t('tachograph.rest.permittedDriving')}
          value={formatter.formatDuration(limits.permittedDrivingMin)}
          level={getLimitLevel('break', limits.permittedDrivingMin)}
        />
        <AllowanceRow
          label={t('tachograph.rest.nextBreak')}
          value={formatter.formatDuration(limits.requiredBreakMin)}
        />
        <DeadlineRow
          label={t('tachograph.rest.dailyDeadline')}
          kind="daily"
          dueAt={limits.dailyRestDueAt}
        />
        <DeadlineRow
          label={t('tachograph.rest.shortDeadline')}
          kind="daily"
          dueAt={limits.shortDailyRestDueAt}
        />
        <AllowanceRow
          label={t('tachograph.rest.reductions')}
          value={formatRemainingCount(
            limits.reducedRestCount,
            MAX_REDUCED_REST_COUNT,
          )}
        />
        <DeadlineRow
          label={t('tachograph.rest.weeklyDeadline')}
          kind="weekly"
          dueAt={limits.weeklyRestDueAt}
        />
        <AllowanceRow
          label={t('tachograph.rest.weeklyLength')}
          value={formatter.formatDuration(limits.requiredWeeklyRestMin)}
        />
        {limits.restCompensations.map(({ owedMin, dueAt }, index) => (
          <DeadlineRow
            key={index}
            label={t('tachograph.rest.compensation', {
              duration: formatter.formatDuration(owedMin),
            })}
            kind="weekly"
            dueAt={dueAt}
          />
        ))}
      </Card>
      <Card>
        <SectionLabel text={t('tachograph.work.title')} />
        <UsageRow
          label={t('tachograph.work.continuous')}
          kind="break"
          usedMin={limits.continuousWorkMin}
          limitMs={MAX_CONTINUOUS_WORK_MS}
        />
        <UsageRow
          label={t('tachograph.work.weekly')}
          kind="weekly"
          usedMin={limits.weeklyWorkMin}
          limitMs={MAX_WEEKLY_WORK_MS}
        />
        {limits.owedWorkBreakMin > 0 && (
          <AllowanceRow
            label={t('tachograph.work.owedBreak')}
            value={formatter.formatDuration(limits.owedWorkBreakMin)}
            level="near"
          />
        )}
      </Card>
    </>
  );
}
