import { shiftDay } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { getMonday, type WeekSummary } from '../groupSheetsByWeek';

export function WeekHeader({
  week,
  today,
}: {
  week: WeekSummary;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter('UTC');

  function getWeekName(): string {
    switch (week.monday) {
      case getMonday(today):
        return t('tripSheets.week.current');
      case getMonday(shiftDay(today, -7)):
        return t('tripSheets.week.previous');
      default:
        return t('tripSheets.week.numbered', {
          number: formatter.toMoment(week.monday).isoWeek(),
        });
    }
  }

  return (
    <SectionLabel
      text={getWeekName()}
      detail={joinParts([
        t('tripSheets.week.driving', {
          duration: formatter.formatHours(week.drivingMin),
        }),
        week.distanceKm !== null &&
          t('tripSheets.distance', { distance: week.distanceKm }),
      ])}
    />
  );
}
