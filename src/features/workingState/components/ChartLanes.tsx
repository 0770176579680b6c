import {
  joinPeriods,
  WORKING_STATES,
  type Period,
  type TimeSpan,
  type WorkingState,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/theme';
import { STATE_TONES } from '../../../shared/theme/workingStates';
import { getBarBounds, getTimeOffset } from '../chartScale';

const LANE_PADDING = 3;

export interface ChartMarks {
  /** Inside the day, and closed. */
  periods: Period[];
  /** Unrecorded time, shaded across all lanes. */
  gaps?: TimeSpan[];
  selectedSpan?: TimeSpan;
  nowMs: number;
}

interface ChartLanesProps extends ChartMarks {
  daySpan: TimeSpan;
  gridTimesMs: number[];
  laneHeight: number;
}

export function ChartLanes({
  periods,
  gaps = [],
  selectedSpan,
  nowMs,
  daySpan,
  gridTimesMs,
  laneHeight,
}: ChartLanesProps): ReactElement {
  const { colors } = useTheme();
  const barHeight = laneHeight - 2 * LANE_PADDING;
  const chartHeight = laneHeight * WORKING_STATES.length;

  function getBarTop(state: WorkingState): number {
    return WORKING_STATES.indexOf(state) * laneHeight + LANE_PADDING;
  }

  return (
    <Svg width="100%" height={chartHeight}>
      {WORKING_STATES.map(state => (
        <Rect
          key={state}
          y={getBarTop(state)}
          width="100%"
          height={barHeight}
          rx={3}
          fill={colors.surfaceRaised}
          opacity={0.6}
        />
      ))}
      {gridTimesMs.map(timeMs => (
        <Rect
          key={timeMs}
          x={getTimeOffset(timeMs, daySpan)}
          width={1}
          height={chartHeight}
          fill={colors.border}
        />
      ))}
      {gaps.map(gap => (
        <Rect
          key={gap.startMs}
          {...getBarBounds(gap, daySpan)}
          height={chartHeight}
          fill={colors.textSecondary}
          opacity={0.25}
        />
      ))}
      {selectedSpan && (
        <Rect
          {...getBarBounds(selectedSpan, daySpan)}
          y={0.5}
          height={chartHeight - 1}
          rx={2}
          fill={colors.text}
          fillOpacity={0.1}
          stroke={colors.textSecondary}
        />
      )}
      {joinPeriods(periods).map(period => (
        <Rect
          key={period.startMs}
          {...getBarBounds(period, daySpan)}
          y={getBarTop(period.activity)}
          height={barHeight}
          rx={2}
          fill={colors[STATE_TONES[period.activity]]}
        />
      ))}
      {nowMs >= daySpan.startMs && nowMs < daySpan.endMs && (
        <Rect
          x={getTimeOffset(nowMs, daySpan)}
          width={2}
          height={chartHeight}
          fill={colors.text}
        />
      )}
    </Svg>
  );
}
