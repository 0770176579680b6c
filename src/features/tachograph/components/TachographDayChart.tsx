import {
  clipPeriods,
  findGaps,
  getDaySpan,
  getElapsedSpan,
  sumStateTotals,
  type Period,
  type TimeSpan,
  type WorkingState,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { STATE_TONES } from '../../../shared/theme/workingStates';
import { joinParts } from '../../../shared/utils/joinParts';
import { ActivityChart } from '../../workingState/components/ActivityChart';
import { StateTotalsRow } from '../../workingState/components/StateTotalsRow';
import {
  formatSpanDuration,
  formatSpanTimes,
} from '../../workingState/formatSpan';
import { Stepper } from './Stepper';

/** A gap has no activity. */
type Segment = TimeSpan & { activity?: WorkingState };

interface TachographDayChartProps {
  /** They may extend beyond the day. */
  periods: Period[];
  day: string;
  nowMs: number;
}

export function TachographDayChart({
  periods,
  day,
  nowMs,
}: TachographDayChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedStartMs, setSelectedStartMs] = useState<number>();

  const elapsedSpan = getElapsedSpan(
    getDaySpan(day, formatter.timeZone),
    nowMs,
  );
  const dayPeriods = clipPeriods(periods, elapsedSpan);
  const gaps = clipPeriods(findGaps(periods), elapsedSpan);
  const segments: Segment[] = [...dayPeriods, ...gaps].sort(
    (a, b) => a.startMs - b.startMs,
  );
  const selectedIndex = segments.findIndex(
    ({ startMs }) => startMs === selectedStartMs,
  );
  const selected = segments[selectedIndex];

  /** A second tap on the selected segment returns to the totals. */
  function toggleSegmentAt(timeMs: number): void {
    const segment =
      segments.find(({ endMs }) => timeMs < endMs) ?? segments.at(-1);
    setSelectedStartMs(segment === selected ? undefined : segment?.startMs);
  }

  return (
    <>
      <ActivityChart
        periods={dayPeriods}
        gaps={gaps}
        selectedSpan={selected}
        day={day}
        timeZone={formatter.timeZone}
        nowMs={nowMs}
        onSelectTime={segments.length > 0 ? toggleSegmentAt : undefined}
      />
      {selected && (
        // Stepping reaches the activities of a minute or two, which are too narrow to tap.
        <Stepper
          previousLabel={t('tachograph.chart.previousActivity')}
          nextLabel={t('tachograph.chart.nextActivity')}
          hasPrevious={selectedIndex > 0}
          hasNext={selectedIndex < segments.length - 1}
          onStep={offset =>
            setSelectedStartMs(segments[selectedIndex + offset]?.startMs)
          }
        >
          <AppText
            variant="heading"
            color={selected.activity && STATE_TONES[selected.activity]}
            isCentered
          >
            {selected.activity
              ? t(`workingState.states.${selected.activity}`)
              : t('tachograph.chart.gap')}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered isTabular>
            {joinParts([
              formatSpanTimes(formatter, selected),
              formatSpanDuration(formatter, selected),
            ])}
          </AppText>
        </Stepper>
      )}
      {!selected && dayPeriods.length > 0 && (
        <StateTotalsRow totals={sumStateTotals(dayPeriods)} />
      )}
      {!selected && dayPeriods.length === 0 && (
        <AppText color="textSecondary" isCentered>
          {t('tachograph.chart.emptyDay')}
        </AppText>
      )}
    </>
  );
}
