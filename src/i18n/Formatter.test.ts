import { createI18n } from './createI18n';
import { Formatter } from './Formatter';

const NOW = '2027-01-08T09:42:00Z';

const formatter = new Formatter(createI18n().t, 'en', 'Europe/Prague');

it.each([
  ['2027-01-08T22:59:00Z', '23:59'],
  ['2027-01-08T23:00:00Z', 'Sat 00:00'],
  ['2027-01-15T05:00:00Z', 'Fri 15 Jan 06:00'],
])('shortens the time %s to %s', (time, expected) => {
  expect(formatter.formatShortTime(time, NOW)).toBe(expected);
});

it('counts a 23-hour day as one day', () => {
  expect(
    formatter.formatRelativeDay('2027-03-29T08:00:00Z', '2027-03-28T08:00:00Z'),
  ).toBe('Tomorrow');
});

it.each([
  [48, '48 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
])('formats %i minutes as %s', (minuteCount, expected) => {
  expect(formatter.formatDuration(minuteCount)).toBe(expected);
});

it('applies number options', () => {
  expect(formatter.formatNumber(1234.5, { minimumFractionDigits: 2 })).toBe(
    '1,234.50',
  );
});
