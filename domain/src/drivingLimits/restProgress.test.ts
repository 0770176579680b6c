import {
  buildDriverStatus,
  FULL_DRIVING_SHIFT,
  HOUR_MIN,
  MONDAY,
  repeatSteps,
  STANDBY_DAY,
  THREE_REDUCED_RESTS,
} from '../../../test/builders/shifts';
import {
  addMinutes,
  buildTachoActivities,
} from '../../../test/builders/workingTime';
import { MINUTE_MS, toIsoString } from '../common';
import { calculateDriverStatus } from './driverStatus';
import { findRestShortfall } from './restProgress';

const SHORT_STINT = [['driving', 120]];
const FULL_STINT = [['driving', 270]];
const SPLIT_STINT = [
  ['driving', 120],
  ['rest', 15],
  ['driving', 150],
];
const SPLIT_REST_SHIFT = [
  ['driving', 270],
  ['rest', 180],
  ['driving', 270],
];
const SHIFT_WITHOUT_REDUCTION = [...THREE_REDUCED_RESTS, ...FULL_DRIVING_SHIFT];
/** Ends 140 hours after its start. */
const FULL_WEEK = [
  ...repeatSteps(5, STANDBY_DAY),
  ['rest', 7 * HOUR_MIN],
  ['availability', 13 * HOUR_MIN],
];
const WEEK_AFTER_REDUCED_REST = [
  ...FULL_WEEK,
  ['rest', 24 * HOUR_MIN],
  ...FULL_WEEK,
];

function getProgress(steps, restMin) {
  return buildDriverStatus([...steps, ['rest', restMin]]).restProgress;
}

it.each([
  ['a new break', FULL_STINT, 5, ['breakPart', 15]],
  ['a break past 15 minutes', FULL_STINT, 20, ['fullBreak', 45]],
  ['a second break part', SPLIT_STINT, 5, ['fullBreak', 30]],
  ['a break from work', [['other_work', 360]], 20, ['workBreak', 30]],
  ['a rest past its break', FULL_STINT, 45, ['reducedDailyRest', 540]],
  ['a rest past 9 hours', FULL_STINT, 540, ['dailyRest', 660]],
  [
    'a rest with no reduction left',
    SHIFT_WITHOUT_REDUCTION,
    240,
    ['dailyRest', 660],
  ],
  ['the second part of a split rest', SPLIT_REST_SHIFT, 60, ['dailyRest', 540]],
  ['a rest past 11 hours', FULL_WEEK, 660, ['reducedWeeklyRest', 1440]],
  ['a rest past 24 hours', FULL_WEEK, 1440, ['weeklyRest', 2700]],
  [
    'the weekly rest after a reduced one',
    WEEK_AFTER_REDUCED_REST,
    660,
    ['weeklyRest', 2700],
  ],
])('finds the next threshold of %s', (_name, steps, restMin, expected) => {
  const [{ kind, durationMs }] = getProgress(steps, restMin).thresholds;
  expect([kind, durationMs / MINUTE_MS]).toEqual(expected);
});

describe('the earliest departure', () => {
  it.each([
    [45, '4 h 30 min of driving', FULL_STINT],
    [45, 'parking 20 minutes before the break', [['driving', 250]]],
    [30, 'a first break part', SPLIT_STINT],
    [30, 'six hours of work', [['other_work', 360]]],
    [540, '9 hours of driving', FULL_DRIVING_SHIFT],
    [540, '13 hours on duty', [['availability', 780]]],
    [660, 'three reduced rests', SHIFT_WITHOUT_REDUCTION],
    [
      540,
      'three reduced rests and a 3-hour part',
      [...THREE_REDUCED_RESTS, ...SPLIT_REST_SHIFT],
    ],
    [1440, 'six shifts', FULL_WEEK],
    [2700, 'a reduced weekly rest and six shifts', WEEK_AFTER_REDUCED_REST],
  ])('is %i minutes into the rest after %s', (expectedMin, _name, steps) => {
    const { startMs, departureAtMs } = getProgress(steps, 1);
    expect((departureAtMs - startMs) / MINUTE_MS).toBe(expectedMin);
  });

  it('is now when no limit is near', () => {
    expect(getProgress(SHORT_STINT, 5).departureAtMs).toBeNull();
  });

  it('is now once the break is complete', () => {
    expect(getProgress(FULL_STINT, 45).departureAtMs).toBeNull();
  });

  it('does not allow a fourth reduced rest', () => {
    const { startMs, departureAtMs } = getProgress(
      [...THREE_REDUCED_RESTS, ...SHORT_STINT],
      570,
    );
    expect((departureAtMs - startMs) / MINUTE_MS).toBe(660);
  });

  it('is Monday 00:00 after 56 hours of driving', () => {
    const steps = [
      ...repeatSteps(6, [...FULL_DRIVING_SHIFT, ['rest', 660]]),
      ['driving', 120],
    ];
    expect(toIsoString(getProgress(steps, 1).departureAtMs)).toBe(
      '2027-01-11T00:00:00.000Z',
    );
  });

  it('waits for the tachograph to confirm a break that only it reports', () => {
    const { restProgress } = calculateDriverStatus({
      entries: [],
      tachoActivities: buildTachoActivities(MONDAY, [
        ...FULL_STINT,
        ['rest', 42],
      ]),
      now: addMinutes(MONDAY, 5),
      crewSince: null,
    });
    expect(toIsoString(restProgress.departureAtMs)).toBe(addMinutes(MONDAY, 3));
  });
});

it.each([
  [39, undefined],
  [40, 5],
  [43.5, 2],
  [45, undefined],
  [537, 3],
])(
  'after a rest of %d minutes, reports a shortfall of %s minutes',
  (restMin, expectedMin) => {
    const progress = getProgress(FULL_STINT, restMin);
    const nowMs = progress.startMs + restMin * MINUTE_MS;
    expect(findRestShortfall(progress, nowMs)?.missingMin).toBe(expectedMin);
  },
);
