import fc from 'fast-check';
import { buildActivities } from '../../../test/builders/workingTime';
import { WORKING_STATES } from '../workingTime';
import { calculateDrivingLimits } from './calculateDrivingLimits';
import vectors from './driving-hours.vectors.json';

const MONDAY = '2027-01-04T06:00:00Z';
const HOUR = 60;
const SHIFT = [
  ['other_work', 13 * HOUR],
  ['rest', 11 * HOUR],
];
/** Monday 06:00 to Saturday 18:00. */
const SIX_SHIFTS = [...Array(5).fill(SHIFT).flat(), ['other_work', 12 * HOUR]];

function calculateAfter(steps, multiManning = false, start = MONDAY) {
  return calculateDrivingLimits({
    ...buildActivities(start, steps),
    multiManning,
  });
}

describe('model-labelled vectors', () => {
  it.each(vectors)('$name', ({ expected, ...input }) => {
    expect(calculateDrivingLimits(input)).toMatchObject(expected);
  });
});

describe('timeline', () => {
  it('reports no data for an empty list', () => {
    expect(calculateAfter([])).toMatchObject({
      dataEndAt: null,
      dailyRestDueAt: null,
      weeklyRestDueAt: null,
    });
  });

  it('counts a gap between entries as rest and flags it', () => {
    expect(
      calculateAfter([
        ['driving', 200],
        ['gap', 45],
        ['driving', 10],
      ]),
    ).toMatchObject({
      continuousDrivingMin: 10,
      assumedRests: [
        { start: '2027-01-04T09:20:00Z', end: '2027-01-04T10:05:00Z' },
      ],
    });
  });

  it('earns no rest between the end of the data and now', () => {
    expect(
      calculateAfter([
        ['driving', 200],
        ['rest', 10],
        ['gap', 12 * HOUR],
      ]),
    ).toMatchObject({
      continuousDrivingMin: 200,
      dataEndAt: '2027-01-04T09:30:00Z',
    });
  });

  it('ends an open activity where the next open one starts', () => {
    const activities = [
      { activity: 'rest', start: '2027-01-04T07:00:00Z', end: null },
      { activity: 'driving', start: MONDAY, end: null },
    ];
    const limits = calculateDrivingLimits({
      activities,
      now: '2027-01-04T07:20:00Z',
      multiManning: false,
    });
    expect(limits.dailyDrivingMin).toBe(60);
  });

  it('drops reversed and unparseable activities', () => {
    const activities = [
      { activity: 'driving', start: '2027-01-04T07:00:00Z', end: MONDAY },
      { activity: 'driving', start: 'invalid', end: null },
      { activity: 'driving', start: MONDAY, end: 'invalid' },
    ];
    const limits = calculateDrivingLimits({
      activities,
      now: '2027-01-04T08:00:00Z',
      multiManning: false,
    });
    expect(limits.dataEndAt).toBeNull();
  });

  it('sums seconds before it floors to minutes', () => {
    const steps = Array(10)
      .fill([
        ['driving', 0.75],
        ['other_work', 1],
      ])
      .flat();
    expect(calculateAfter(steps).continuousDrivingMin).toBe(7);
  });

  it('flags a history that does not cover the previous week', () => {
    expect(calculateAfter([['driving', 60]]).hasShortHistory).toBe(true);
  });

  it('rejects an unparseable now', () => {
    expect(() =>
      calculateDrivingLimits({
        activities: [],
        now: 'soon',
        multiManning: false,
      }),
    ).toThrow('now must be an ISO time');
  });

  it('gives the same result for any order and repetition of the input', () => {
    const step = fc.tuple(
      fc.constantFrom(...WORKING_STATES, 'gap'),
      fc.integer({ min: 1, max: 700 }),
    );
    const log = fc
      .array(step, { minLength: 1, maxLength: 30 })
      .map(steps => buildActivities(MONDAY, steps));
    fc.assert(
      fc.property(log, log, fc.boolean(), (first, second, multiManning) => {
        const activities = [...first.activities, ...second.activities];
        const input = { activities, now: first.now, multiManning };
        const reordered = [...activities, ...first.activities].reverse();
        expect(
          calculateDrivingLimits({ ...input, activities: reordered }),
        ).toEqual(calculateDrivingLimits(input));
      }),
      { seed: 561 },
    );
  });
});

describe('breaks', () => {
  it('asks for 30 minutes after a first part', () => {
    expect(
      calculateAfter([
        ['driving', 60],
        ['rest', 15],
        ['driving', 60],
      ]).requiredBreakMin,
    ).toBe(30);
  });

  it('still asks for 45 minutes while the first break is running', () => {
    expect(
      calculateAfter([
        ['driving', 60],
        ['rest', 20],
      ]).requiredBreakMin,
    ).toBe(45);
  });

  it('holds no first part before any driving', () => {
    expect(
      calculateAfter([
        ['other_work', 30],
        ['rest', 20],
        ['driving', 60],
      ]).requiredBreakMin,
    ).toBe(45);
  });

  it('does not add three 15-minute stops to a break', () => {
    const steps = Array(3)
      .fill([
        ['driving', 60],
        ['rest', 15],
      ])
      .flat();
    expect(calculateAfter(steps).continuousDrivingMin).toBe(180);
  });

  it('joins a crew member’s availability with adjacent rest', () => {
    const steps = [
      ['driving', 200],
      ['availability', 25],
      ['rest', 20],
    ];
    expect(calculateAfter(steps, true).continuousDrivingMin).toBe(0);
  });
});

describe('daily limits', () => {
  const LONG_DAY = [
    ['driving', 570],
    ['rest', 14 * HOUR],
  ];
  const THREE_REDUCTIONS = Array(3)
    .fill([
      ['other_work', 15 * HOUR],
      ['rest', 9 * HOUR],
    ])
    .flat();

  it('lets the second extension of the week run on', () => {
    expect(
      calculateAfter([...LONG_DAY, ['driving', 550]]).canExtendDailyDriving,
    ).toBe(true);
  });

  it('allows no third extension', () => {
    expect(
      calculateAfter([...LONG_DAY, ...LONG_DAY, ['driving', 60]])
        .canExtendDailyDriving,
    ).toBe(false);
  });

  it('offers the 15-hour deadline while a reduction remains', () => {
    expect(calculateAfter([['driving', 60]]).shortDailyRestDueAt).toBe(
      '2027-01-04T21:00:00Z',
    );
  });

  it('withdraws the 15-hour deadline after three reductions', () => {
    expect(
      calculateAfter([...THREE_REDUCTIONS, ['driving', 60]])
        .shortDailyRestDueAt,
    ).toBeNull();
  });

  it('restores the 15-hour deadline after a 3-hour first part', () => {
    const steps = [
      ...THREE_REDUCTIONS,
      ['driving', 60],
      ['rest', 180],
      ['driving', 60],
    ];
    expect(calculateAfter(steps).shortDailyRestDueAt).toBe(
      '2027-01-07T21:00:00Z',
    );
  });

  it('has no rest deadline once a running rest reaches 9 hours', () => {
    expect(
      calculateAfter([
        ['driving', 60],
        ['rest', 9 * HOUR],
      ]),
    ).toMatchObject({
      dailyRestDueAt: null,
      dailyDrivingMin: 0,
      reducedRestCount: 0,
    });
  });
});

describe('permitted driving', () => {
  it.each([
    ['the break', [['driving', 200]], 70],
    ['the six-hour working break', [['other_work', 300]], 60],
    ['the daily rest deadline', [['availability', 12 * HOUR + 40]], 20],
  ])('ends at %s when that comes first', (_name, steps, expectedMin) => {
    expect(calculateAfter(steps).permittedDrivingMin).toBe(expectedMin);
  });
});

describe('weekly rest', () => {
  const REDUCED_WEEKEND = [...SIX_SHIFTS, ['rest', 36 * HOUR], ['driving', 60]];

  it('is due 144 hours after the previous one ended', () => {
    expect(calculateAfter(REDUCED_WEEKEND).weeklyRestDueAt).toBe(
      '2027-01-17T06:00:00Z',
    );
  });

  it('has no deadline once a running rest reaches 24 hours', () => {
    expect(
      calculateAfter([...SIX_SHIFTS, ['rest', 24 * HOUR]]).weeklyRestDueAt,
    ).toBeNull();
  });

  it('is due by Sunday night when a straddling rest counted for the week before', () => {
    // Starts on Sunday 23:00, and rests from Saturday 23:00 to Tuesday 11:00.
    const steps = [
      ...Array(5).fill(SHIFT).flat(),
      ['other_work', 24 * HOUR],
      ['rest', 60 * HOUR],
      ['driving', 60],
    ];
    expect(
      calculateAfter(steps, false, '2027-01-03T23:00:00Z').weeklyRestDueAt,
    ).toBe('2027-01-17T23:59:00Z');
  });

  it('is not postponed by a second reduced rest in a row', () => {
    // Reduced rests end on Sunday 10 and on Friday 15, so the week to Sunday 17 needs a regular one.
    const steps = [
      ...SIX_SHIFTS,
      ['rest', 24 * HOUR],
      ...Array(3).fill(SHIFT).flat(),
      ['other_work', 13 * HOUR],
      ['rest', 24 * HOUR],
      ['driving', 60],
    ];
    expect(
      calculateAfter(steps, false, '2027-01-03T23:00:00Z').weeklyRestDueAt,
    ).toBe('2027-01-17T23:59:00Z');
  });

  it('must be regular after a reduced one', () => {
    expect(calculateAfter(REDUCED_WEEKEND).requiredWeeklyRestMin).toBe(
      45 * HOUR,
    );
  });

  it('owes the shortfall by the end of the third following week', () => {
    expect(calculateAfter(REDUCED_WEEKEND).restCompensations).toEqual([
      { owedMin: 9 * HOUR, dueAt: '2027-02-01T00:00:00Z' },
    ]);
  });

  it('accepts the shortfall attached to a 9-hour rest', () => {
    const steps = [...REDUCED_WEEKEND, ['rest', 18 * HOUR], ['driving', 60]];
    expect(calculateAfter(steps).restCompensations).toEqual([]);
  });

  it('does not accept the shortfall in parts', () => {
    const part = [
      ['rest', 14 * HOUR],
      ['driving', 60],
    ];
    expect(
      calculateAfter([...REDUCED_WEEKEND, ...part, ...part]).restCompensations,
    ).toHaveLength(1);
  });

  it('owes nothing for a day off between two timely weekly rests', () => {
    const steps = [
      ['driving', 240],
      ['rest', 30 * HOUR],
      ['driving', 240],
      ['rest', 45 * HOUR],
      ['driving', 60],
    ];
    expect(calculateAfter(steps).restCompensations).toEqual([]);
  });
});

describe('working time', () => {
  it('counts driving and other work towards the six-hour break', () => {
    expect(
      calculateAfter([
        ['other_work', 200],
        ['driving', 130],
      ]).timeUntilWorkBreakMin,
    ).toBe(30);
  });

  it.each([
    ['rest', 15, false, 60],
    ['rest', 14, false, 260],
    ['availability', 60, false, 260],
    ['availability', 15, true, 60],
  ])(
    'after %s of %i min with multiManning %s has %i min of continuous work',
    (activity, durationMin, multiManning, expectedMin) => {
      const steps = [
        ['other_work', 200],
        [activity, durationMin],
        ['driving', 60],
      ];
      expect(calculateAfter(steps, multiManning).continuousWorkMin).toBe(
        expectedMin,
      );
    },
  );

  it.each([
    [360, 0],
    [361, 15],
    [541, 30],
  ])(
    'after %i min of work with one 15-minute break owes %i min',
    (workMin, expectedMin) => {
      const steps = [
        ['other_work', 200],
        ['rest', 15],
        ['other_work', workMin - 200],
      ];
      expect(calculateAfter(steps).owedWorkBreakMin).toBe(expectedMin);
    },
  );

  it('sums the work of the week', () => {
    expect(calculateAfter([...SHIFT, ['driving', 60]]).weeklyWorkMin).toBe(
      14 * HOUR,
    );
  });
});
