import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kilopost/domain';
import { FULL_DRIVING_SHIFT, repeatSteps } from '../../../test/builders/shifts';
import { buildTaps } from '../../../test/builders/workingTime';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW } from '../../../test/support/testSetup';

const SATURDAY_EVENING = '2027-01-09T18:00:00.000Z';
const BREAK_END_PHRASE = 'Break finished. You may drive again.';

function startAppAfter(steps, now = TEST_NOW) {
  return renderApp({ now, tables: { stateEntries: buildTaps(now, steps) } });
}

describe('the warning ahead of a deadline', () => {
  it.each([
    [
      'Daily driving limit in 30 minutes',
      [
        ...repeatSteps(2, [
          ['driving', 240],
          ['rest', 45],
        ]),
        ['driving', 29],
      ],
    ],
    [
      'Weekly limit in 30 minutes',
      [
        ...repeatSteps(6, [...FULL_DRIVING_SHIFT, ['rest', 660]]),
        ['driving', 89],
      ],
    ],
    ['Daily rest due in 30 minutes', [['availability', 749]]],
    [
      'Weekly rest due in 30 minutes',
      [
        ...repeatSteps(6, [
          ['availability', 750],
          ['rest', 660],
        ]),
        ['driving', 149],
      ],
    ],
    ['Break from work due in 30 minutes', [['other_work', 329]]],
  ])('says "%s" once', async (title, steps) => {
    const { device } = await startAppAfter(steps, SATURDAY_EVENING);
    await advanceTime(5 * MINUTE_MS);
    expect(device.speaker.phrases).toEqual([`${title}. Plan where to stop.`]);
  });

  it('says so when the deadline has already passed', async () => {
    const { device } = await startAppAfter([['availability', 901]]);
    expect(device.speaker.phrases).toEqual([
      'Daily rest due now. Plan where to stop.',
    ]);
  });

  it('is not repeated after a restart', async () => {
    const { device, restartApp } = await startAppAfter([['availability', 755]]);
    await restartApp();
    expect(device.speaker.phrases).toHaveLength(1);
  });

  it('is scheduled as a system notification', async () => {
    const { device } = await startAppAfter([['driving', 60]]);
    expect(
      device.notifications.scheduled.get('drivingWarning:dailyDriving'),
    ).toMatchObject({
      title: 'Daily driving limit in 30 minutes',
      timestamp: Date.parse(TEST_NOW) + 7.5 * HOUR_MS + 10 * SECOND_MS,
    });
  });
});

describe('a finished break', () => {
  it.each([
    [
      '45 minutes',
      [
        ['driving', 240],
        ['rest', 44],
      ],
    ],
    [
      'a second part of 30 minutes',
      [
        ['driving', 100],
        ['rest', 15],
        ['driving', 100],
        ['rest', 29],
      ],
    ],
  ])('is announced once after %s', async (_name, steps) => {
    const { device } = await startAppAfter(steps);
    await advanceTime(5 * MINUTE_MS);
    expect(device.speaker.phrases).toEqual([BREAK_END_PHRASE]);
  });

  it('is not announced again after a restart', async () => {
    const { device, restartApp } = await startAppAfter([
      ['driving', 240],
      ['rest', 45],
    ]);
    await restartApp();
    expect(device.speaker.phrases).toEqual([BREAK_END_PHRASE]);
  });
});

it.each([
  ['45 minutes', 44],
  ['the deadline of the daily rest', 194],
  ['9 hours', 539],
  ['11 hours', 659],
])('stays silent when a daily rest passes %s', async (_name, restMin) => {
  const { device } = await startAppAfter([
    ...FULL_DRIVING_SHIFT,
    ['rest', restMin],
  ]);
  expect(device.notifications.scheduled.size).toBe(0);
  await advanceTime(3 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([]);
});
