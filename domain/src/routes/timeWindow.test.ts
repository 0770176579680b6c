import { getWindowStatus } from './timeWindow';

const WINDOW = {
  windowFrom: '2027-01-08T11:30:00Z',
  windowTo: '2027-01-08T13:00:00Z',
};

it.each([
  ['10:42', { phase: 'early', minuteCount: 48 }],
  ['11:30', { phase: 'open' }],
  ['12:30', { phase: 'closing', minuteCount: 30 }],
  ['13:00', { phase: 'closing', minuteCount: 0 }],
  ['13:05', { phase: 'late', minuteCount: 5 }],
])('reports the status of an 11:30 to 13:00 window at %s', (time, expected) => {
  expect(getWindowStatus(WINDOW, `2027-01-08T${time}:00Z`)).toEqual(expected);
});

it('returns null without a window', () => {
  expect(
    getWindowStatus(
      { windowFrom: null, windowTo: null },
      '2027-01-08T12:00:00Z',
    ),
  ).toBeNull();
});
