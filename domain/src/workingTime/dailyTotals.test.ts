import fc from 'fast-check';
import {
  addMinutes,
  buildStateEntry,
  buildTaps,
} from '../../../test/builders/workingTime';
import { calculateDailyTotals } from './dailyTotals';
import { WORKING_STATES } from './schemas';

const NOW = '2027-01-08T12:00:00.000Z';

function calculateTotals(entries, now = NOW, timeZone = 'Europe/Prague') {
  return calculateDailyTotals({ entries, now, timeZone });
}

function buildRecord(state, startMin, endMin, createdAt = NOW) {
  return buildStateEntry({
    state,
    manual: true,
    start: addMinutes(NOW, startMin),
    end: addMinutes(NOW, endMin),
    createdAt,
  });
}

function sumMinutes(days) {
  return days.reduce(
    (sum, day) =>
      sum + day.drivingMin + day.workMin + day.availMin + day.restMin,
    0,
  );
}

it('sums each state, the open entry up to now', () => {
  const entries = buildTaps(NOW, [
    ['other_work', 15],
    ['driving', 90],
    ['availability', 5],
    ['rest', 30],
  ]);
  expect(calculateTotals(entries)).toEqual([
    {
      day: '2027-01-08',
      drivingMin: 90,
      workMin: 15,
      availMin: 5,
      restMin: 30,
    },
  ]);
});

it('splits an entry at local midnight on the night of a clock change', () => {
  const entry = buildStateEntry({
    state: 'rest',
    start: '2027-03-27T22:00:00+01:00',
    end: '2027-03-28T07:00:00+02:00',
  });
  expect(calculateTotals([entry], '2027-04-01T00:00:00Z')).toMatchObject([
    { day: '2027-03-27', restMin: 120 },
    { day: '2027-03-28', restMin: 360 },
  ]);
});

it('gives the autumn clock change 25 hours', () => {
  const entry = buildStateEntry({
    state: 'rest',
    start: '2026-10-24T12:00:00Z',
  });
  expect(calculateTotals([entry], '2026-10-26T12:00:00Z')[1]).toMatchObject({
    day: '2026-10-25',
    restMin: 1500,
  });
});

it('rounds once, after summing', () => {
  const entries = buildTaps(
    NOW,
    Array(30)
      .fill([
        ['driving', 0.4],
        ['rest', 0.6],
      ])
      .flat(),
  );
  expect(calculateTotals(entries)).toMatchObject([
    { drivingMin: 12, restMin: 18 },
  ]);
});

it('leaves unrecorded time out', () => {
  const entries = buildTaps(NOW, [
    ['driving', 60],
    ['gap', 60],
    ['driving', 60],
  ]);
  expect(sumMinutes(calculateTotals(entries))).toBe(120);
});

it('lets a manual record override the taps that it covers', () => {
  const entries = [
    ...buildTaps(NOW, [['driving', 120]]),
    buildRecord('rest', -90, -45),
  ];
  expect(calculateTotals(entries)).toMatchObject([
    { drivingMin: 75, restMin: 45 },
  ]);
});

it('lets the later of two manual records win', () => {
  const entries = [
    buildRecord('rest', -90, -30),
    buildRecord('driving', -60, 0, addMinutes(NOW, -1)),
  ];
  expect(calculateTotals(entries)).toMatchObject([
    { drivingMin: 30, restMin: 60 },
  ]);
});

describe('for random logs around midnight and clock changes', () => {
  const WINDOW_MIN = 4_000;
  const spans = fc.array(
    fc.record({
      state: fc.constantFrom(...WORKING_STATES),
      manual: fc.boolean(),
      offsetMin: fc.nat(WINDOW_MIN),
      durationMin: fc.integer({ min: 1, max: 1_600 }),
      createdMin: fc.nat(3),
    }),
    { maxLength: 12 },
  );
  const origins = fc.constantFrom(
    '2027-03-26T20:00:00Z',
    '2026-10-23T20:00:00Z',
    '2026-12-30T20:00:00Z',
  );
  // The Azores change their clocks at midnight.
  const timeZones = fc.constantFrom(
    'Europe/Prague',
    'Atlantic/Azores',
    'Asia/Kathmandu',
  );

  function buildEntries(origin, entrySpans) {
    return entrySpans.map(({ offsetMin, durationMin, createdMin, ...fields }) =>
      buildStateEntry({
        ...fields,
        start: addMinutes(origin, offsetMin),
        end: addMinutes(origin, offsetMin + durationMin),
        createdAt: addMinutes(origin, createdMin),
      }),
    );
  }

  it('adds up to the covered time', () => {
    fc.assert(
      fc.property(spans, origins, timeZones, (entrySpans, origin, timeZone) => {
        const coverage = Array(WINDOW_MIN).fill(false);
        entrySpans.forEach(({ offsetMin, durationMin }) =>
          coverage.fill(true, offsetMin, offsetMin + durationMin),
        );
        const days = calculateTotals(
          buildEntries(origin, entrySpans),
          addMinutes(origin, WINDOW_MIN),
          timeZone,
        );
        expect(sumMinutes(days)).toBe(coverage.filter(Boolean).length);
      }),
      { seed: 561, numRuns: 300 },
    );
  });

  it('does not depend on the input order', () => {
    fc.assert(
      fc.property(spans, origins, (entrySpans, origin) => {
        const entries = buildEntries(origin, entrySpans);
        const now = addMinutes(origin, WINDOW_MIN);
        expect(calculateTotals([...entries].reverse(), now)).toEqual(
          calculateTotals(entries, now),
        );
      }),
      { seed: 561 },
    );
  });

  it('gives a fully recorded day 1,440 minutes, whatever the seconds of its taps', () => {
    const step = fc.tuple(
      fc.constantFrom(...WORKING_STATES),
      fc.integer({ min: 1, max: 7_000 }).map(seconds => seconds / 60),
    );
    fc.assert(
      fc.property(fc.array(step), steps => {
        const midnight = '2027-01-08T23:00:00.000Z';
        const entries = buildTaps(addMinutes(midnight, 1), [
          ['rest', 1_500],
          ...steps,
        ]);
        expect(sumMinutes(calculateTotals(entries, midnight).slice(-1))).toBe(
          1_440,
        );
      }),
      { seed: 561 },
    );
  });
});
