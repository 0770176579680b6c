import { buildReadings, buildUnit } from '../../../test/builders/units';
import { findExcursions, getDeviation } from './excursions';

const CHILLER = buildUnit({ minCelsius: 2, maxCelsius: 6 });

it.each([
  [6, CHILLER, null],
  [2, CHILLER, null],
  [6.1, CHILLER, 'tooWarm'],
  [1.9, CHILLER, 'tooCold'],
  [-127, CHILLER, null],
  [0.5, buildUnit({ maxCelsius: 0 }), 'tooWarm'],
  [-40, buildUnit({ maxCelsius: 0 }), null],
])('classifies %d °C', (celsius, unit, expected) => {
  expect(getDeviation(celsius, unit)).toBe(expected);
});

it('spans an excursion from its first reading to the next one in range', () => {
  const readings = buildReadings({
    '09:00': 4,
    '09:05': 7,
    '09:10': 9,
    '09:15': 8,
    '09:20': 5,
  });
  expect(findExcursions(readings, CHILLER)).toEqual([
    {
      from: '2027-01-08T09:05:00.000Z',
      to: '2027-01-08T09:20:00.000Z',
      deviation: 'tooWarm',
      peakCelsius: 9,
      isOngoing: false,
    },
  ]);
});

it.each([
  [
    'starts another after a reading in range',
    { '09:00': 7, '09:05': 4, '09:10': 8 },
    [7, 8],
  ],
  [
    'starts another at the other end of the range',
    { '09:00': 7, '09:05': 1, '09:10': 0 },
    [7, 0],
  ],
  [
    'continues across a faulty reading',
    { '09:00': 7, '09:05': -127, '09:10': 8 },
    [8],
  ],
])('%s', (_name, celsiusByTime, expectedPeaks) => {
  expect(
    findExcursions(buildReadings(celsiusByTime), CHILLER).map(
      ({ peakCelsius }) => peakCelsius,
    ),
  ).toEqual(expectedPeaks);
});
