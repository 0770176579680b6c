import { parseLitres, parseOdometer, parsePrice } from './quantities';

const EUROPEAN_LOCALES = [
  'en-GB',
  'de-DE',
  'de-AT',
  'de-CH',
  'fr-FR',
  'cs-CZ',
  'pl-PL',
  'es-ES',
  'it-IT',
  'ro-RO',
  'hu-HU',
  'bg-BG',
  'lt-LT',
  'sv-SE',
  'tr-TR',
  'uk-UA',
];

describe('parseOdometer', () => {
  it.each([
    '100000',
    '100,000',
    '100.000',
    '100 000',
    "100'000",
    '100 000 km',
    '100.000km',
    '0100000',
  ])('parses %j as 100000', text => {
    expect(parseOdometer(text)).toEqual({ value: 100_000 });
  });

  it.each(EUROPEAN_LOCALES)('parses a reading formatted for %s', locale => {
    expect(parseOdometer((1_007_000).toLocaleString(locale))).toEqual({
      value: 1_007_000,
    });
  });

  it.each(['412318.7', '412.318,7', '412 318,7'])(
    'drops the tenths of %j',
    text => {
      expect(parseOdometer(text)).toEqual({ value: 412_318 });
    },
  );

  it.each(['412,3', '412.31', '4123,185'])(
    'does not guess what %j means',
    text => {
      expect(parseOdometer(text)).toEqual({ errorCode: 'odometer_not_whole' });
    },
  );

  it.each(['-1', '10 000 000'])('reports %j as out of range', text => {
    expect(parseOdometer(text)).toEqual({ errorCode: 'odometer_out_of_range' });
  });
});

describe('parseLitres', () => {
  it.each(['412,5', '412.5', ' 412,5 ', '412,5 l', '412.5L', '412,5 Liter'])(
    'parses %j as 412.5',
    text => {
      expect(parseLitres(text)).toEqual({ value: '412.5' });
    },
  );

  it.each(EUROPEAN_LOCALES)('parses a volume formatted for %s', locale => {
    expect(parseLitres((1_200.25).toLocaleString(locale))).toEqual({
      value: '1200.25',
    });
  });

  it.each(['1,200', '1.200', '1.200 l', '2,000'])(
    'reports %j as ambiguous',
    text => {
      expect(parseLitres(text)).toEqual({ errorCode: 'litres_ambiguous' });
    },
  );

  it('reads three decimals where thousands are impossible', () => {
    expect(parseLitres('412,500')).toEqual({ value: '412.500' });
  });

  it.each([
    ['0,01', '0.01'],
    ['1500', '1500'],
    ['1 500', '1500'],
  ])('accepts the bound %j', (text, value) => {
    expect(parseLitres(text)).toEqual({ value });
  });

  it.each(['0', '0,00', '-5', '1500,01', '1501'])(
    'reports %j as out of range',
    text => {
      expect(parseLitres(text)).toEqual({ errorCode: 'litres_out_of_range' });
    },
  );

  it('rejects more decimals than are stored', () => {
    expect(parseLitres('412,5001')).toEqual({ errorCode: 'too_many_decimals' });
  });
});

describe('parsePrice', () => {
  it.each([
    ['1,600', '1.600'],
    ['1.600', '1.600'],
    ['1,68⁹', '1.689'],
    ['€1.689', '1.689'],
    ['1,689 €/l', '1.689'],
    ['34,90 Kč', '34.90'],
    ['35,-', '35'],
    ['615,9 Ft', '615.9'],
    ['CHF 1.92', '1.92'],
    ['Fr. 2.–', '2'],
    ['kr. 14', '14'],
  ])('parses %j as %s', (text, value) => {
    expect(parsePrice(text)).toEqual({ value });
  });

  it.each(['145.9p', '168,9 ct'])(
    'does not read the minor units of %j as major units',
    text => {
      expect(parsePrice(text)).toEqual({ errorCode: 'invalid_number' });
    },
  );

  it.each(['0', '-1,6', '10000'])('reports %j as out of range', text => {
    expect(parsePrice(text)).toEqual({ errorCode: 'price_out_of_range' });
  });

  it('rejects more decimals than are stored', () => {
    expect(parsePrice('1,68999')).toEqual({ errorCode: 'too_many_decimals' });
  });
});
