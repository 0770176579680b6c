import {
  findExcursions,
  groupReadings,
  isFaultyReading,
  type LogSpan,
  type TemperatureLog,
  type Unit,
} from '@kilopost/domain';

const TICK_STEPS_CELSIUS = [1, 2, 5, 10, 20];
const MAX_TICK_STEP_CELSIUS = 50;
const MAX_STEP_COUNT = 4;
/** Keeps a line off the plot's edge, and gives a constant temperature a range. */
const PADDING_CELSIUS = 0.3;
/** Readings closer than this on screen are drawn as their lowest and highest. */
const POINT_SPACING = 1;
/** Keeps an excursion of one reading visible. */
const MIN_BAND_WIDTH = 3;

interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A time span, drawn over the plot's full height. */
export interface Band {
  x: number;
  width: number;
}

interface ChartGeometry {
  ticks: { celsius: number; y: number }[];
  limitYs: number[];
  /** An SVG path with one subpath for each run of readings, so that no line crosses a gap. */
  linePath: string;
  gaps: Band[];
  excursions: Band[];
  manualPoints: Point[];
  faultyXs: number[];
}

export function buildChartGeometry(
  log: TemperatureLog,
  unit: Unit,
  area: PlotArea,
): ChartGeometry {
  const limits = [unit.minCelsius, unit.maxCelsius].filter(
    limit => limit !== null,
  );
  const { minimum = 0, maximum = 0 } = log.statistics ?? {};
  const tickValues = listTickValues(
    Math.min(minimum, ...limits),
    Math.max(maximum, ...limits),
  );
  const highestTick = Math.max(...tickValues);
  const celsiusSpan = highestTick - Math.min(...tickValues);
  const fromMs = Date.parse(log.period.from);
  const msPerPoint =
    Math.max(1, Date.parse(log.period.to) - fromMs) / area.width;

  const getX = (at: string): number =>
    roundCoordinate(area.left + (Date.parse(at) - fromMs) / msPerPoint);
  const getY = (celsius: number): number =>
    roundCoordinate(
      area.top + ((highestTick - celsius) / celsiusSpan) * area.height,
    );

  const getBand = ({ from, to }: LogSpan): Band => ({
    x: getX(from),
    width: Math.max(MIN_BAND_WIDTH, getX(to) - getX(from)),
  });

  const runs = log.runs.map(run =>
    groupReadings(run, msPerPoint * POINT_SPACING),
  );
  const subpaths = runs.map(
    groups =>
      `M${groups.map(group => `${getX(group.at)} ${getY(group.minimum)}V${getY(group.maximum)}`).join('L')}`,
  );
  return {
    ticks: tickValues.map(celsius => ({ celsius, y: getY(celsius) })),
    limitYs: limits.map(getY),
    linePath: subpaths.join(''),
    gaps: log.gaps.map(getBand),
    excursions: findExcursions(log.readings, unit).map(getBand),
    manualPoints: runs
      .flat()
      .filter(({ kind }) => kind === 'manual')
      .map(group => ({ x: getX(group.at), y: getY(group.minimum) })),
    faultyXs: groupReadings(
      log.readings.filter(isFaultyReading),
      msPerPoint * POINT_SPACING,
    ).map(({ at }) => getX(at)),
  };
}

/** Returns evenly spaced round values that enclose the range. */
function listTickValues(minimum: number, maximum: number): number[] {
  const low = minimum - PADDING_CELSIUS;
  const high = maximum + PADDING_CELSIUS;
  const step =
    TICK_STEPS_CELSIUS.find(
      candidate => (maximum - minimum) / candidate <= MAX_STEP_COUNT,
    ) ?? MAX_TICK_STEP_CELSIUS;
  const firstIndex = Math.floor(low / step);
  return Array.from(
    { length: Math.ceil(high / step) - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * step,
  );
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}
