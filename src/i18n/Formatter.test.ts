import { parseOdometer } from '@kilopost/domain';
import moment from 'moment';
import { createI18n } from './createI18n';
import { Formatter } from './Formatter';
import { LANGUAGES, type Language } from './languages';

const NOW = '2027-01-08T09:42:00Z';

function createFormatter(language: Language) {
  return new Formatter(createI18n(language).t, language, 'Europe/Prague');
}

const formatter = createFormatter('en');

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

it.each([
  ['de', 'Fr. 8. Jan.'],
  ['pl', 'pt 8 sty'],
  ['cs', 'pá 8. 1.'],
] as const)('formats a day in %s as %s', (language, expected) => {
  expect(createFormatter(language).formatDay(NOW)).toBe(expected);
});

it.each([
  ['de', '12.345,6'],
  ['pl', '12\u00a0345,6'],
  ['cs', '12\u00a0345,6'],
] as const)('formats a number in %s as %s', (language, expected) => {
  expect(createFormatter(language).formatNumber(12_345.6)).toBe(expected);
});

it('leaves the global moment locale unchanged', () => {
  createFormatter('de').formatDay(NOW);

  expect(moment.locale()).toBe('en');
});

it.each(LANGUAGES)(
  'formats odometer readings in %s so that they parse back',
  language => {
    const readings = [0, 999, 1_000, 9_870, 412_662, 1_200_000];

    const results = readings.map(reading =>
      parseOdometer(createFormatter(language).formatNumber(reading)),
    );

    expect(results).toEqual(readings.map(value => ({ value })));
  },
);
