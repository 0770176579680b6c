import { buildReadings } from '../../../test/builders/units';
import { HOUR_MS } from '../common';
import {
  buildTemperatureLog,
  findLatestReading,
  groupReadings,
  mergeReadings,
} from './temperatureLog';

const PERIOD = {
  from: '2027-01-08T08:00:00.000Z',
  to: '2027-01-08T09:00:00.000Z',
};

function buildLog(celsiusByTime) {
  return buildTemperatureLog(buildReadings(celsiusByTime), PERIOD);
}

function getGapTimes(celsiusByTime) {
  return buildLog(celsiusByTime).gaps.map(
    ({ from, to }) => `${from.slice(11, 16)}-${to.slice(11, 16)}`,
  );
}

describe('statistics', () => {
  it('leave out impossible values', () => {
    expect(
      buildLog({ '08:00': -20, '08:10': -127, '08:20': 85, '08:30': -17 }),
    ).toMatchObject({
      statistics: { minimum: -20, maximum: -17, mean: -18.5 },
      faultyCount: 2,
    });
  });

  it('leave out readings outside the period', () => {
    expect(buildLog({ '07:59': 1, '09:01': 9 }).statistics).toBeNull();
  });
});

describe('gaps', () => {
  it('exclude an interval of exactly 30 minutes', () => {
    expect(getGapTimes({ '08:30': 4 })).toEqual([]);
  });

  it('include silence at the start', () => {
    expect(getGapTimes({ '08:31': 4 })).toEqual(['08:00-08:31']);
  });

  it('include silence at the end', () => {
    expect(getGapTimes({ '08:29': 4 })).toEqual(['08:29-09:00']);
  });

  it('are not closed by a faulty reading', () => {
    expect(getGapTimes({ '08:00': 4, '08:25': -127, '08:50': 4 })).toEqual([
      '08:00-08:50',
    ]);
  });

  it('split the readings into runs', () => {
    expect(
      buildLog({ '08:00': 4, '08:05': 4, '08:50': 4 }).runs.map(
        run => run.length,
      ),
    ).toEqual([2, 1]);
  });
});

it('merges overlapping lists in time order without repeats', () => {
  const merged = mergeReadings(
    buildReadings({ '08:00': 1, '08:10': 2, '08:30': 4 }),
    buildReadings({ '08:10': 2, '08:20': 3 }),
  );

  expect(merged.map(({ celsius }) => celsius)).toEqual([1, 2, 3, 4]);
});

it('groups readings by kind and keeps the extremes', () => {
  const readings = [
    ...buildReadings({ '08:00': 4, '08:10': 9, '08:20': -127, '08:30': 2 }),
    { at: '2027-01-08T08:40:00.000Z', celsius: 5, manual: true },
  ];

  expect(groupReadings(readings, HOUR_MS)).toMatchObject([
    { kind: 'sensor', minimum: 2, maximum: 9 },
    { kind: 'faulty', minimum: -127 },
    { kind: 'manual', minimum: 5 },
  ]);
});

it('ignores a reading dated in the future as the latest', () => {
  expect(
    findLatestReading(buildReadings({ '08:30': 4, '23:00': 9 }), PERIOD.to)
      .celsius,
  ).toBe(4);
});
