import {
  getDaySpan,
  getDurationMs,
  getHourStartMs,
  sumStateTotals,
  WORKING_STATES,
} from '@kilopost/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { STATE_ICONS, STATE_TONES } from '../../../shared/theme/workingStates';
import { getTimeOffset } from '../chartScale';
import { ChartLanes, type ChartMarks } from './ChartLanes';

const AXIS_HOURS = [0, 4, 8, 12, 16, 20, 24];
const AXIS_LABEL_WIDTH = 32;
const LANE_HEIGHTS = { regular: 30, compact: 24 };

interface ActivityChartProps extends ChartMarks {
  day: string;
  timeZone: string;
  isCompact?: boolean;
  onSelectTime?: (timeMs: number) => void;
}

/** One day with a lane for each activity. */
export function ActivityChart({
  day,
  timeZone,
  isCompact,
  onSelectTime,
  ...marks
}: ActivityChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const plotWidth = useRef(1);
  const pressX = useRef(0);
  const laneHeight = isCompact ? LANE_HEIGHTS.compact : LANE_HEIGHTS.regular;
  const daySpan = getDaySpan(day, timeZone);
  const ticks = AXIS_HOURS.map(hour => ({
    hour,
    timeMs: getHourStartMs(day, hour, timeZone),
  }));
  const totals = sumStateTotals(marks.periods);
  const summary = t('workingState.chart.summary', {
    driving: formatter.formatDuration(totals.drivingMin),
    work: formatter.formatDuration(totals.workMin),
    availability: formatter.formatDuration(totals.availMin),
    rest: formatter.formatDuration(totals.restMin),
  });

  return (
    <View style={styles.chart}>
      <View>
        {WORKING_STATES.map(state => (
          <View key={state} style={[styles.laneIcon, { height: laneHeight }]}>
            <Icon
              name={STATE_ICONS[state]}
              color={STATE_TONES[state]}
              size={20}
            />
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <View accessible role="img" aria-label={summary}>
          <ChartLanes
            {...marks}
            daySpan={daySpan}
            laneHeight={laneHeight}
            gridTimesMs={ticks.map(tick => tick.timeMs)}
          />
        </View>
        <View aria-hidden style={styles.axis}>
          {ticks.map(({ hour, timeMs }) => (
            <AppText
              key={hour}
              variant="caption"
              color="textSecondary"
              isCentered
              style={[
                styles.axisLabel,
                { left: getTimeOffset(timeMs, daySpan) },
              ]}
            >
              {hour}
            </AppText>
          ))}
        </View>
        {onSelectTime && (
          <Touchable
            label={t('workingState.chart.showDetail')}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent }) => {
              plotWidth.current = nativeEvent.layout.width;
            }}
            onPressIn={({ nativeEvent }) => {
              // A press from a hardware keyboard has no location.
              pressX.current = nativeEvent.locationX ?? 0;
            }}
            onPress={() =>
              onSelectTime(
                daySpan.startMs +
                  (getDurationMs(daySpan) * pressX.current) / plotWidth.current,
              )
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md, paddingRight: SPACING.sm },
  laneIcon: { justifyContent: 'center' },
  plot: { flex: 1 },
  axis: { height: SPACING.xl },
  axisLabel: {
    position: 'absolute',
    top: SPACING.xs,
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
  },
});
