import { buildDriverStatus } from '../../../test/builders/shifts';
import { MINUTE_MS } from '../common';
import { isBreakAlertOn } from './breakEndAlert';

// Each shift starts at 06:00 UTC, which is 22:00 in Los Angeles.
const DAY_ZONE = 'UTC';
const NIGHT_ZONE = 'America/Los_Angeles';
const SHORT_SHIFT = [['driving', 120]];
const LONG_SHIFT = [
  ['availability', 360],
  ['driving', 120],
];

function buildRestingStatus(steps) {
  return buildDriverStatus([...steps, ['rest', 5]]);
}

function buildChoice(status, isOn, minutesAfterRestStart) {
  return {
    isOn,
    chosenAtMs: status.restProgress.startMs + minutesAfterRestStart * MINUTE_MS,
  };
}

it.each([
  ['on early in a day shift', SHORT_SHIFT, DAY_ZONE, true],
  ['off after a shift of 8 hours', LONG_SHIFT, DAY_ZONE, false],
  ['off at night', SHORT_SHIFT, NIGHT_ZONE, false],
  ['on at night when the break was due', [['driving', 240]], NIGHT_ZONE, true],
])('is %s', (_name, steps, timeZone, expected) => {
  expect(isBreakAlertOn(buildRestingStatus(steps), timeZone)).toBe(expected);
});

it.each([
  [true, LONG_SHIFT],
  [false, SHORT_SHIFT],
])('follows the choice isOn=%s against the default', (isOn, steps) => {
  const status = buildRestingStatus(steps);
  const choice = buildChoice(status, isOn, 1);
  expect(isBreakAlertOn(status, DAY_ZONE, choice)).toBe(isOn);
});

it('keeps a choice when the start of the rest is corrected by 3 minutes', () => {
  const status = buildRestingStatus(SHORT_SHIFT);
  const choice = buildChoice(status, false, -3);
  expect(isBreakAlertOn(status, DAY_ZONE, choice)).toBe(false);
});

it('ignores the choice of an earlier rest', () => {
  const status = buildRestingStatus(SHORT_SHIFT);
  const choice = buildChoice(status, false, -60);
  expect(isBreakAlertOn(status, DAY_ZONE, choice)).toBe(true);
});
