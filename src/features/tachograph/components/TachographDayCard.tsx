import {
  getDayAt,
  getDaySpan,
  resolveTachoActivities,
  shiftDay,
  toIsoString,
} from '@kilopost/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import { useLogSpan } from '../../workingState/hooks/useLogSpan';
import { Stepper } from './Stepper';
import { TachographDayChart } from './TachographDayChart';

/** Pages through the tachograph's days, in the device's time zone. */
export function TachographDayCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const [dayOffset, setDayOffset] = useState(0);
  const day = shiftDay(getDayAt(now, formatter.timeZone), dayOffset);
  const daySpan = getDaySpan(day, formatter.timeZone);
  const log = useLogSpan(useStores().workingTime.tachoLog, daySpan, now);
  const periods = useMemo(() => resolveTachoActivities(log.data), [log.data]);
  const dayText = formatter.formatDay(toIsoString(daySpan.startMs));
  return (
    <Card>
      <Stepper
        previousLabel={t('tachograph.chart.previousDay')}
        nextLabel={t('tachograph.chart.nextDay')}
        hasPrevious
        hasNext={dayOffset < 0}
        onStep={offset => setDayOffset(dayOffset + offset)}
      >
        <AppText variant="heading" isCentered>
          {dayOffset === 0
            ? t('tachograph.chart.today', { day: dayText })
            : dayText}
        </AppText>
      </Stepper>
      {log.isLoaded ? (
        <TachographDayChart
          key={day}
          periods={periods}
          day={day}
          nowMs={Date.parse(now)}
        />
      ) : (
        <LoadPlaceholder status={log} cardCount={1} />
      )}
    </Card>
  );
}
