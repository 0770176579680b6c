import { parseLitres, parsePrice } from '@kilopost/domain';
import fc from 'fast-check';
import { TEST_NOW } from '../../../test/support/testSetup';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/Formatter';
import { LANGUAGES } from '../../i18n/languages';
import { FuelFormatter } from './FuelFormatter';

describe.each(LANGUAGES)('a prefilled field in %s', language => {
  const { t } = createI18n(language);
  const formatter = new FuelFormatter(
    t,
    new Formatter(t, language, 'UTC'),
    () => TEST_NOW,
  );

  it.each([
    { name: 'litres', parseText: parseLitres, divisor: 100 },
    { name: 'price', parseText: parsePrice, divisor: 1_000 },
  ])('parses back to the same $name', ({ parseText, divisor }) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 150_000 }), integer => {
        const expected = integer / divisor;

        const result = parseText(formatter.formatFieldValue(String(expected)));

        expect(Number(result.value)).toBe(expected);
      }),
    );
  });
});
