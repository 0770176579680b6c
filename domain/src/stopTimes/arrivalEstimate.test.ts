import { buildRoute } from '../../../test/builders/routes';
import {
  buildDriverStatus,
  FULL_DRIVING_SHIFT,
  MONDAY,
} from '../../../test/builders/shifts';
import { addMinutes } from '../../../test/builders/workingTime';
import { MINUTE_MS, toIsoString } from '../common';
import { estimateArrival } from './arrivalEstimate';

const STOP_POSITION = { lat: 49, lon: 11 };
/** 111.2 km away, so 144.6 km by road: 124 minutes at 70 km/h. */
const TRUCK_POSITION = { lat: 50, lon: 11 };

/** By default the previous stop is left at the end of `steps`. */
function estimateArrivalAfter(
  steps,
  stop,
  {
    previousStop = {},
    laterStops = [],
    position = null,
    coDriverSteps = null,
  } = {},
) {
  const isCrew = coDriverSteps !== null;
  const status = buildDriverStatus(steps, { isCrew });
  const { nowMs } = status.rules.timeline;
  const estimate = estimateArrival({
    route: buildRoute({
      stops: [
        { status: 'done', doneAt: toIsoString(nowMs), ...previousStop },
        { ...STOP_POSITION, ...stop },
        ...laterStops,
      ],
    }),
    position,
    status,
    coDriverStatus: isCrew
      ? buildDriverStatus(coDriverSteps, { isCrew })
      : null,
  });
  return (
    estimate && {
      ...estimate,
      travelMin: (Date.parse(estimate.arrivalAt) - nowMs) / MINUTE_MS,
    }
  );
}

it.each([
  ['no break for a leg that ends at the limit', [['driving', 210]], 60, 60],
  ['a break', [['driving', 210]], 90, 90 + 45],
  [
    'a second break part',
    [
      ['driving', 100],
      ['rest', 15],
      ['driving', 110],
    ],
    90,
    90 + 30,
  ],
  ['a break from work', [['other_work', 330]], 60, 60 + 30],
  [
    'a daily rest',
    [
      ['driving', 270],
      ['rest', 45],
      ['driving', 240],
    ],
    60,
    60 + 660,
  ],
  ['two breaks and a daily rest', [], 900, 900 + 45 + 660 + 45],
  [
    'the remainder of a required break',
    [
      ['driving', 270],
      ['rest', 20],
    ],
    60,
    60 + 25,
  ],
  [
    'the remainder of a break that saves a later one',
    [
      ['driving', 200],
      ['rest', 40],
    ],
    120,
    120 + 5,
  ],
  [
    'nothing for an optional break',
    [
      ['driving', 60],
      ['rest', 10],
    ],
    60,
    60,
  ],
  [
    'nothing when the last minutes of driving suffice',
    [
      ['driving', 250],
      ['rest', 5],
    ],
    10,
    10,
  ],
  [
    'the remainder of a daily rest',
    [...FULL_DRIVING_SHIFT, ['rest', 480]],
    60,
    60 + 60,
  ],
])('adds %s', (_name, steps, plannedDriveMin, expectedMin) => {
  expect(estimateArrivalAfter(steps, { plannedDriveMin })).toMatchObject({
    travelMin: expectedMin,
    restMin: expectedMin - plannedDriveMin,
  });
});

describe('a crew', () => {
  it('takes turns without a stop', () => {
    const options = { coDriverSteps: [['availability', 200]] };
    expect(
      estimateArrivalAfter(
        [['driving', 200]],
        { plannedDriveMin: 700 },
        options,
      ).travelMin,
    ).toBe(700);
  });

  it('shortens the leg by the driving of both', () => {
    const options = {
      previousStop: { doneAt: MONDAY },
      coDriverSteps: [
        ['driving', 100],
        ['availability', 20],
      ],
    };
    expect(
      estimateArrivalAfter(
        [
          ['availability', 100],
          ['driving', 20],
        ],
        { plannedDriveMin: 150 },
        options,
      ).travelMin,
    ).toBe(30);
  });
});

describe('the driving time', () => {
  const STEPS = [
    ['driving', 40],
    ['other_work', 20],
  ];

  it.each([
    [
      'is the plan less the driving since the previous stop',
      100,
      { doneAt: MONDAY },
      60,
    ],
    ['comes from the distance without a plan', null, {}, 124],
    [
      'comes from the distance once the plan is used up',
      30,
      { doneAt: MONDAY },
      124,
    ],
    [
      'comes from the distance when the previous stop was never reached',
      100,
      { status: 'skipped', doneAt: null, skippedAt: MONDAY },
      124,
    ],
  ])('%s', (_name, plannedDriveMin, previousStop, expectedMin) => {
    expect(
      estimateArrivalAfter(
        STEPS,
        { plannedDriveMin },
        { previousStop, position: TRUCK_POSITION },
      ).travelMin,
    ).toBe(expectedMin);
  });

  it('runs from the previous stop when nothing is recorded', () => {
    const previousStop = { doneAt: addMinutes(MONDAY, -30) };
    expect(
      estimateArrivalAfter([], { plannedDriveMin: 100 }, { previousStop })
        .travelMin,
    ).toBe(70);
  });
});

it.each([
  ['without a plan and a position', {}, null],
  ['once arrived', { status: 'arrived', plannedDriveMin: 60 }, TRUCK_POSITION],
  ['for a stop at 0, 0', { lat: 0, lon: 0 }, TRUCK_POSITION],
])('gives no estimate %s', (_name, stop, position) => {
  expect(estimateArrivalAfter([], stop, { position })).toBeNull();
});

it.each([
  [76, 'onTime', 0],
  [75, 'tight', 0],
  [60, 'tight', 0],
  [59, 'late', 1],
])(
  'rates a 60-minute drive to a window that closes in %i minutes as %s',
  (closingMin, punctuality, lateMin) => {
    const stop = {
      plannedDriveMin: 60,
      windowTo: addMinutes(MONDAY, closingMin),
    };
    expect(estimateArrivalAfter([], stop)).toMatchObject({
      punctuality,
      lateMin,
    });
  },
);

it('does not rate a stop without a window', () => {
  expect(
    estimateArrivalAfter([], { plannedDriveMin: 60 }).punctuality,
  ).toBeNull();
});

it('ignores the plan after a later stop was visited out of order', () => {
  expect(
    estimateArrivalAfter(
      [['driving', 60]],
      { plannedDriveMin: 100 },
      {
        previousStop: { doneAt: MONDAY },
        laterStops: [{ status: 'done', doneAt: addMinutes(MONDAY, 50) }],
      },
    ),
  ).toBeNull();
});

it('counts the first leg from the start, not from a later update of the route', () => {
  const route = buildRoute({
    startedAt: MONDAY,
    updatedAt: addMinutes(MONDAY, 60),
    stops: [{ plannedDriveMin: 100 }],
  });
  expect(
    estimateArrival({
      route,
      position: null,
      status: buildDriverStatus([['driving', 60]]),
      coDriverStatus: null,
    }).arrivalAt,
  ).toBe(addMinutes(MONDAY, 100));
});
