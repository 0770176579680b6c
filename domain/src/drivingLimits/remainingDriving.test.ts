import {
  buildDriverStatus,
  FULL_DRIVING_SHIFT,
  HOUR_MIN,
  repeatSteps,
} from '../../../test/builders/shifts';
import { calculateRemainingDriving } from './remainingDriving';

it.each([
  [
    'the plain allowances early in a shift',
    [['driving', 60]],
    { break: 210, daily: 480, weekly: 3300 },
  ],
  [
    'the whole daily allowance when a break and the rest both fit',
    [['driving', 240]],
    { daily: 300 },
  ],
  ['the break after six hours of work', [['other_work', 330]], { break: 30 }],
  [
    'the deadline of the daily rest',
    [['availability', 12 * HOUR_MIN]],
    { daily: 60 },
  ],
  [
    'a break that falls before the daily rest',
    [['availability', 6 * HOUR_MIN]],
    { daily: 7 * HOUR_MIN - 45 },
  ],
  ['an overdue daily rest', [['availability', 16 * HOUR_MIN]], { daily: 0 }],
  [
    'the deadline of the weekly rest',
    [
      ...repeatSteps(6, [
        ['availability', 750],
        ['rest', 660],
      ]),
      ['driving', 60],
    ],
    { daily: 120 },
  ],
  [
    'the weekly driving limit',
    [
      ...repeatSteps(6, [...FULL_DRIVING_SHIFT, ['rest', 660]]),
      ['driving', 30],
    ],
    { daily: 90, weekly: 90 },
  ],
])('applies %s', (_name, steps, expected) => {
  expect(calculateRemainingDriving(buildDriverStatus(steps))).toMatchObject(
    expected,
  );
});
