import {
  calculateLimitsAfter,
  FULL_WORK_DAY,
  HOUR_MIN,
} from '../../../test/builders/shifts';
import { calculateDrivingLimits } from './calculateDrivingLimits';
import vectors from './driving-hours.vectors.json';

describe('model-labelled vectors', () => {
  it.each(vectors)('$name', ({ expected, ...input }) => {
    expect(calculateDrivingLimits(input)).toMatchObject(expected);
  });
});

describe('breaks', () => {
  it('asks for 30 minutes after a first part', () => {
    expect(
      calculateLimitsAfter([
        ['driving', 60],
        ['rest', 15],
        ['driving', 60],
      ]).requiredBreakMin,
    ).toBe(30);
  });

  it('still asks for 45 minutes while the first break is running', () => {
    expect(
      calculateLimitsAfter([
        ['driving', 60],
        ['rest', 20],
      ]).requiredBreakMin,
    ).toBe(45);
  });

  it('holds no first part before any driving', () => {
    expect(
      calculateLimitsAfter([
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
    expect(calculateLimitsAfter(steps).continuousDrivingMin).toBe(180);
  });

  it('joins a crew member’s availability with adjacent rest', () => {
    const steps = [
      ['driving', 200],
      ['availability', 25],
      ['rest', 20],
    ];
    expect(calculateLimitsAfter(steps, true).continuousDrivingMin).toBe(0);
  });
});

describe('daily limits', () => {
  const LONG_DAY = [
    ['driving', 570],
    ['rest', 14 * HOUR_MIN],
  ];
  const THREE_REDUCTIONS = Array(3)
    .fill([
      ['other_work', 15 * HOUR_MIN],
      ['rest', 9 * HOUR_MIN],
    ])
    .flat();

  it('lets the second extension of the week run on', () => {
    expect(
      calculateLimitsAfter([...LONG_DAY, ['driving', 550]])
        .canExtendDailyDriving,
    ).toBe(true);
  });

  it('allows no third extension', () => {
    expect(
      calculateLimitsAfter([...LONG_DAY, ...LONG_DAY, ['driving', 60]])
        .canExtendDailyDriving,
    ).toBe(false);
  });

  it('offers the 15-hour deadline while a reduction remains', () => {
    expect(calculateLimitsAfter([['driving', 60]]).shortDailyRestDueAt).toBe(
      '2027-01-04T21:00:00Z',
    );
  });

  it('withdraws the 15-hour deadline after three reductions', () => {
    expect(
      calculateLimitsAfter([...THREE_REDUCTIONS, ['driving', 60]])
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
    expect(calculateLimitsAfter(steps).shortDailyRestDueAt).toBe(
      '2027-01-07T21:00:00Z',
    );
  });

  it('has no rest deadline once a running rest reaches 9 hours', () => {
    expect(
      calculateLimitsAfter([
        ['driving', 60],
        ['rest', 9 * HOUR_MIN],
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
    ['the daily rest deadline', [['availability', 12 * HOUR_MIN + 40]], 20],
  ])('ends at %s when that comes first', (_name, steps, expectedMin) => {
    expect(calculateLimitsAfter(steps).permittedDrivingMin).toBe(expectedMin);
  });
});

describe('working time', () => {
  it('counts driving and other work towards the six-hour break', () => {
    expect(
      calculateLimitsAfter([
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
      expect(calculateLimitsAfter(steps, multiManning).continuousWorkMin).toBe(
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
      expect(calculateLimitsAfter(steps).owedWorkBreakMin).toBe(expectedMin);
    },
  );

  it('sums the work of the week', () => {
    expect(
      calculateLimitsAfter([...FULL_WORK_DAY, ['driving', 60]]).weeklyWorkMin,
    ).toBe(14 * HOUR_MIN);
  });
});
