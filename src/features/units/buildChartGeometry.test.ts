import { buildTemperatureLog } from '@kilopost/domain';
import {
  buildReadings,
  buildReadingSeries,
  buildUnit,
} from '../../../test/builders/units';
import { buildChartGeometry } from './buildChartGeometry';

const AREA = { left: 0, top: 0, width: 240, height: 100 };
const DAY = {
  from: '2027-01-08T00:00:00.000Z',
  to: '2027-01-09T00:00:00.000Z',
};

function buildGeometry(readings, unit = buildUnit()) {
  return buildChartGeometry(buildTemperatureLog(readings, DAY), unit, AREA);
}

it('draws no line across a gap', () => {
  expect(
    buildGeometry(buildReadings({ '06:00': 4, '06:30': 4, '12:00': 4 }))
      .linePath,
  ).toBe('M60 50V50L65 50V50M120 50V50');
});

it('keeps a one-minute spike in a condensed line', () => {
  const readings = buildReadingSeries(1_440, DAY.to);
  readings[700].celsius = 7;

  const { linePath, ticks } = buildGeometry(readings);

  expect(linePath).toContain(
    `V${ticks.find(({ celsius }) => celsius === 7).y}`,
  );
});

it('extends the scale to the set range', () => {
  const { ticks } = buildGeometry(
    buildReadings({ '06:00': -20 }),
    buildUnit({ minCelsius: -25, maxCelsius: -18 }),
  );

  expect(ticks.map(({ celsius }) => celsius)).toEqual([
    -26, -24, -22, -20, -18, -16,
  ]);
});
