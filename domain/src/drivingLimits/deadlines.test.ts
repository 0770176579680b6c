import {
  buildDriverStatus,
  FULL_DRIVING_DAY,
  FULL_DRIVING_SHIFT,
  HOUR_MIN,
  MONDAY,
  repeatSteps,
  STANDBY_DAY,
  THREE_REDUCED_RESTS,
} from '../../../test/builders/shifts';
import { buildActivities } from '../../../test/builders/workingTime';
import { MINUTE_MS } from '../common';
import { calculateDrivingDeadline } from './calculateDrivingLimits';
import { findFirstDeadline } from './deadlines';

const TEN_HOUR_DAY = [
  ...FULL_DRIVING_SHIFT,
  ['rest', 45],
  ['driving', 60],
  ['rest', 750],
];
const STARTED_TENTH_HOUR = [
  ...FULL_DRIVING_SHIFT,
  ['rest', 45],
  ['driving', 10],
];
/** 54 hours of driving in 124 h 30 min. */
const SIX_SHORT_DAYS = repeatSteps(6, [
  ...FULL_DRIVING_SHIFT,
  ['rest', 11 * HOUR_MIN],
]);

function findDeadlineAfter(
  steps,
  { multiManning = false, start = MONDAY } = {},
) {
  const input = buildActivities(start, steps);
  const { dueAt, reason } = calculateDrivingDeadline({
    ...input,
    multiManning,
  });
  return [reason, (Date.parse(dueAt) - Date.parse(input.now)) / MINUTE_MS];
}

it('returns the deadline as an ISO time', () => {
  const input = buildActivities(MONDAY, [['driving', 60]]);
  expect(calculateDrivingDeadline({ ...input, multiManning: false })).toEqual({
    dueAt: '2027-01-04T10:30:00Z',
    reason: 'break',
  });
});

it.each([
  ['no data', [], ['break', 270]],
  ['an exceeded limit', [['driving', 300]], ['break', 0]],
  [
    'availability, which is no break',
    [
      ['driving', 150],
      ['availability', 50],
      ['driving', 105],
    ],
    ['break', 15],
  ],
  [
    'a break of 30 and then 15 minutes',
    [
      ['driving', 100],
      ['rest', 30],
      ['driving', 100],
      ['rest', 15],
      ['driving', 10],
    ],
    ['break', 60],
  ],
  [
    '3 hours of loading',
    [
      ['other_work', 180],
      ['driving', 60],
    ],
    ['workBreak', 120],
  ],
  [
    'a second stint that ends at 9 hours',
    [
      ['driving', 270],
      ['rest', 45],
      ['driving', 200],
    ],
    ['dailyDriving', 70],
  ],
  ['exactly 9 hours of driving', FULL_DRIVING_SHIFT, ['dailyDriving', 0]],
  ['the start of a tenth hour', STARTED_TENTH_HOUR, ['extendedDriving', 50]],
  [
    'the start of a third extension',
    [...repeatSteps(2, TEN_HOUR_DAY), ...STARTED_TENTH_HOUR],
    ['dailyDriving', 0],
  ],
  [
    '11 hours on duty',
    [
      ['availability', 600],
      ['driving', 60],
    ],
    ['dailyRest', 120],
  ],
  [
    'a stint whose break would pass the 13th hour',
    [
      ['availability', 490],
      ['driving', 200],
    ],
    ['dailyRest', 70],
  ],
  [
    '14 hours on duty',
    [
      ['availability', 780],
      ['driving', 60],
    ],
    ['shortDailyRest', 60],
  ],
  [
    '14 hours on duty with no reduction left',
    [...THREE_REDUCED_RESTS, ['availability', 780], ['driving', 60]],
    ['dailyRest', 0],
  ],
  [
    '55 hours of driving this week',
    [...SIX_SHORT_DAYS, ['driving', 60]],
    ['weeklyDriving', 60],
  ],
  [
    '54 hours of driving last week and 35 this week',
    [
      ...SIX_SHORT_DAYS,
      ['rest', 45 * HOUR_MIN],
      ...repeatSteps(2, TEN_HOUR_DAY),
      ...FULL_DRIVING_DAY,
      ['driving', 270],
      ['rest', 45],
      ['driving', 90],
    ],
    ['fortnightDriving', 60],
  ],
  [
    '59 hours of work this week',
    [
      ...repeatSteps(5, [
        ['other_work', 696],
        ['rest', 744],
      ]),
      ['driving', 60],
    ],
    ['weeklyWork', 60],
  ],
  [
    '142 hours since the weekly rest',
    [
      ...repeatSteps(6, [
        ['availability', 750],
        ['rest', 660],
      ]),
      ['driving', 60],
    ],
    ['weeklyRest', 120],
  ],
  [
    'a sixth shift, whose daily rest would pass the 144th hour',
    [...repeatSteps(5, STANDBY_DAY), ['availability', 600], ['driving', 60]],
    ['weeklyRest', 120],
  ],
])(
  'finds the reason and the minutes left after %s',
  (_name, steps, expected) => {
    expect(findDeadlineAfter(steps)).toEqual(expected);
  },
);

it('gives a crew 21 hours until the daily rest', () => {
  const steps = [
    ['availability', 19 * HOUR_MIN],
    ['driving', 60],
  ];
  expect(findDeadlineAfter(steps, { multiManning: true })).toEqual([
    'dailyRest',
    60,
  ]);
});

it('ignores a weekly limit that Monday 00:00 resets first', () => {
  // The 55th hour ends on Sunday 23:30.
  const steps = [...SIX_SHORT_DAYS, ['driving', 60]];
  expect(findDeadlineAfter(steps, { start: '2027-01-05T18:00:00Z' })).toEqual([
    'break',
    210,
  ]);
});

it.each([
  [45, 'unbroken driving', [['driving', 60]]],
  [
    30,
    'a first break part',
    [
      ['driving', 60],
      ['rest', 15],
      ['driving', 60],
    ],
  ],
  [30, 'six hours of work', [['other_work', 300]]],
  [
    15,
    'six more hours of work that follow 30 minutes of break',
    [
      ['other_work', 240],
      ['rest', 30],
      ['other_work', 300],
    ],
  ],
  [660, '9 hours of driving', FULL_DRIVING_SHIFT],
  [
    540,
    'the 3-hour part of a split rest',
    [
      ['driving', 270],
      ['rest', 180],
      ['driving', 200],
    ],
  ],
])('advises a rest of %i minutes after %s', (expectedMin, _name, steps) => {
  expect(findFirstDeadline(buildDriverStatus(steps).rules).restMs).toBe(
    expectedMin * MINUTE_MS,
  );
});
