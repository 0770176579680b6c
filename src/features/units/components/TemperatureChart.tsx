import { toIsoString, type TemperatureLog, type Unit } from '@kilopost/domain';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { getTint, SPACING, TYPOGRAPHY, useTheme } from '../../../shared/theme';
import { buildChartGeometry, type Band } from '../buildChartGeometry';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';

const PLOT = { left: 36, top: 8, height: 150 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const TIME_AXIS_HEIGHT = 26;
const CHART_HEIGHT = PLOT_BOTTOM + TIME_AXIS_HEIGHT;
/** Until the first layout has measured the real one. */
const INITIAL_WIDTH = 300;
const MARK_RADIUS = 4;
const EXCURSION_OPACITY = 0.4;

interface TemperatureChartProps {
  log: TemperatureLog;
  extremes: { minimum: number; maximum: number };
  unit: Unit;
  now: string;
}

export function TemperatureChart({
  log,
  extremes,
  unit,
  now,
}: TemperatureChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const range = useTemperatureTexts().formatRange(extremes);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const right = width - MARK_RADIUS;
  const geometry = useMemo(
    () => buildChartGeometry(log, unit, { ...PLOT, width: right - PLOT.left }),
    [log, right, unit],
  );

  const from = formatter.formatShortTime(log.period.from, now);
  const to = formatter.formatShortTime(log.period.to, now);
  const middle = formatter.formatShortTime(
    toIsoString((Date.parse(log.period.from) + Date.parse(log.period.to)) / 2),
    now,
  );
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: TYPOGRAPHY.caption.fontFamily,
    fontSize: TYPOGRAPHY.label.fontSize,
  };
  const timeLabelProps = { ...labelProps, y: CHART_HEIGHT - SPACING.xs };
  return (
    <View
      accessible
      role="img"
      aria-label={t('temperatures.chartSummary', { from, to, range })}
      style={styles.chart}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || INITIAL_WIDTH)
      }
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={buildBandPath(geometry.gaps)} fill={getTint(colors.warning)} />
        <Path
          d={buildBandPath(geometry.excursions)}
          fill={colors.danger}
          fillOpacity={EXCURSION_OPACITY}
        />
        {geometry.ticks.map(({ celsius, y }) => (
          <Fragment key={celsius}>
            <Line
              x1={PLOT.left}
              x2={right}
              y1={y}
              y2={y}
              stroke={colors.border}
            />
            <Text
              {...labelProps}
              x={PLOT.left - SPACING.sm}
              y={y + SPACING.xs}
              textAnchor="end"
            >
              {`${formatter.formatNumber(celsius)}°`}
            </Text>
          </Fragment>
        ))}
        {geometry.limitYs.map((y, index) => (
          <Line
            key={index}
            x1={PLOT.left}
            x2={right}
            y1={y}
            y2={y}
            stroke={colors.success}
            strokeWidth={1.5}
            strokeDasharray="3 5"
          />
        ))}
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {geometry.manualPoints.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={MARK_RADIUS}
            fill={colors.otherWork}
            stroke={colors.surface}
          />
        ))}
        <Path
          d={geometry.faultyXs.map(buildCrossPath).join('')}
          stroke={colors.danger}
          strokeWidth={2}
        />
        <Text {...timeLabelProps} x={PLOT.left}>
          {from}
        </Text>
        <Text
          {...timeLabelProps}
          x={(PLOT.left + right) / 2}
          textAnchor="middle"
        >
          {middle}
        </Text>
        <Text {...timeLabelProps} x={right} textAnchor="end">
          {to}
        </Text>
      </Svg>
    </View>
  );
}

function buildBandPath(bands: Band[]): string {
  return bands
    .map(({ x, width }) => `M${x} ${PLOT.top}h${width}V${PLOT_BOTTOM}H${x}Z`)
    .join('');
}

/** A cross on the time axis. */
function buildCrossPath(x: number): string {
  const size = 2 * MARK_RADIUS;
  return `M${x - MARK_RADIUS} ${PLOT_BOTTOM - MARK_RADIUS}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
});
