import {
  findExcursions,
  getDeviation,
  getReadingKind,
  getSpanMinuteCount,
  groupReadings,
  hasSetRange,
  MINUTE_MS,
  type PrintBlock,
  type ReadingGroup,
  type TemperatureLog,
  type Unit,
} from '@kilopost/domain';
import { joinParts } from '../../../shared/utils/joinParts';
import {
  buildHeader,
  buildList,
  buildPair,
  buildSection,
  formatPaperTime,
  type PaperContext,
} from './paperContext';

/** About 40 cm of paper. */
const MAX_ROW_COUNT = 100;
const ROW_INTERVALS_MIN = [5, 10, 15, 30, 60];
const MAX_ROW_INTERVAL_MIN = 120;
const MAX_GAP_COUNT = 20;
const MAX_EXCURSION_COUNT = 20;

interface TemperatureLogSubject {
  unit: Unit;
  log: TemperatureLog;
  /** False when the backend may have readings that the device lacks. */
  isComplete: boolean;
}

export function buildTemperatureLogBlocks(
  context: PaperContext,
  { unit, log, isComplete }: TemperatureLogSubject,
): PrintBlock[] {
  const { t, formatter, temperatureTexts } = context;
  return [
    ...buildHeader(context, t('paper.temperatureLog.title')),
    ...buildSection([
      ...buildPair(t('paper.vehicle'), context.plate),
      ...buildPair(t(`units.kinds.${unit.kind}`), unit.number),
      ...buildPair(
        t('temperatures.setRange'),
        temperatureTexts.formatSetRange(unit),
      ),
      ...buildPair(
        t('paper.temperatureLog.from'),
        formatPaperTime(context, log.period.from),
      ),
      ...buildPair(
        t('paper.temperatureLog.to'),
        formatPaperTime(context, log.period.to),
      ),
      ...buildPair(t('paper.timeZone'), formatter.timeZone),
    ]),
    ...buildSection(
      isComplete
        ? []
        : [{ kind: 'heading', text: t('paper.temperatureLog.incomplete') }],
    ),
    ...buildSection(buildStatistics(context, log)),
    ...buildSection(buildExcursions(context, unit, log)),
    ...buildSection(buildGaps(context, log)),
    ...buildSection(buildReadings(context, unit, log)),
    ...buildSection([
      ...buildPair(t('paper.driver'), context.driverName),
      ...buildPair(t('paper.issued'), formatPaperTime(context, context.now)),
      { kind: 'paragraph', text: t('paper.temperatureLog.disclaimer') },
    ]),
  ];
}

function buildStatistics(
  { t, formatter, temperatureTexts }: PaperContext,
  { statistics, readings, faultyCount }: TemperatureLog,
): PrintBlock[] {
  const blocks: PrintBlock[] = statistics
    ? [
        ...buildPair(
          t('temperatures.minimum'),
          temperatureTexts.formatCelsius(statistics.minimum),
        ),
        ...buildPair(
          t('temperatures.maximum'),
          temperatureTexts.formatCelsius(statistics.maximum),
        ),
        ...buildPair(
          t('temperatures.mean'),
          temperatureTexts.formatCelsius(statistics.mean),
        ),
        ...buildPair(
          t('paper.temperatureLog.readings'),
          formatter.formatNumber(readings.length - faultyCount),
        ),
      ]
    : [{ kind: 'paragraph', text: t('temperatures.emptyPeriod') }];
  return faultyCount > 0
    ? [
        ...blocks,
        {
          kind: 'paragraph',
          text: t('temperatures.faultyNote', { count: faultyCount }),
        },
      ]
    : blocks;
}

function buildExcursions(
  context: PaperContext,
  unit: Unit,
  log: TemperatureLog,
): PrintBlock[] {
  if (!hasSetRange(unit) || !log.statistics) {
    return [];
  }
  const { temperatureTexts } = context;
  const excursions = findExcursions(log.readings, unit);
  return [
    { kind: 'heading', text: temperatureTexts.describeExcursions(excursions) },
    ...buildList(context, excursions, MAX_EXCURSION_COUNT, excursion => ({
      kind: 'pair',
      label: formatPaperTime(context, excursion.from),
      value: joinParts(
        [
          temperatureTexts.formatCelsius(excursion.peakCelsius),
          temperatureTexts.formatExcursionLength(excursion),
        ],
        ', ',
      ),
    })),
  ];
}

function buildGaps(context: PaperContext, log: TemperatureLog): PrintBlock[] {
  return [
    { kind: 'heading', text: context.temperatureTexts.describeGaps(log) },
    ...buildList(context, log.gaps, MAX_GAP_COUNT, gap => ({
      kind: 'pair',
      label: formatPaperTime(context, gap.from),
      value: context.formatter.formatDuration(getSpanMinuteCount(gap)),
    })),
  ];
}

/** Lists every reading when they are few, and otherwise each interval's extremes. */
function buildReadings(
  context: PaperContext,
  unit: Unit,
  { readings, period }: TemperatureLog,
): PrintBlock[] {
  if (readings.length <= MAX_ROW_COUNT) {
    return buildRows(
      context,
      unit,
      readings.map(reading => ({
        at: reading.at,
        kind: getReadingKind(reading),
        minimum: reading.celsius,
        maximum: reading.celsius,
      })),
    );
  }
  const intervalMin =
    ROW_INTERVALS_MIN.find(
      candidate => getSpanMinuteCount(period) / candidate <= MAX_ROW_COUNT,
    ) ?? MAX_ROW_INTERVAL_MIN;
  const duration = context.formatter.formatDuration(intervalMin);
  return [
    {
      kind: 'paragraph',
      text: context.t('paper.temperatureLog.condensed', { duration }),
    },
    ...buildRows(
      context,
      unit,
      groupReadings(readings, intervalMin * MINUTE_MS),
    ),
  ];
}

/** A heading starts each day, and each UTC offset, because an hour repeats when summer time ends. */
function buildRows(
  { t, formatter, temperatureTexts }: PaperContext,
  unit: Unit,
  groups: ReadingGroup[],
): PrintBlock[] {
  const blocks: PrintBlock[] = [];
  let previousHeading = '';
  for (const group of groups) {
    const time = formatter.toMoment(group.at);
    const heading = time.format('YYYY-MM-DD ([UTC]Z)');
    if (heading !== previousHeading) {
      blocks.push({ kind: 'heading', text: heading });
      previousHeading = heading;
    }
    const deviation =
      getDeviation(group.maximum, unit) ?? getDeviation(group.minimum, unit);
    blocks.push({
      kind: 'pair',
      label: joinParts(
        [
          time.format('HH:mm'),
          group.kind !== 'sensor' && t(`temperatures.kinds.${group.kind}`),
          deviation && t(`advice.temperature.deviations.${deviation}`),
        ],
        ' ',
      ),
      value: temperatureTexts.formatRange(group),
    });
  }
  return blocks;
}
