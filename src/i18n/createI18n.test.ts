import { createI18n } from './createI18n';

it.each([
  ['pl', 1, '1 punkt'],
  ['pl', 3, '3 punkty'],
  ['pl', 12, '12 punktów'],
  ['pl', 22, '22 punkty'],
  ['cs', 1, '1 zastávka'],
  ['cs', 3, '3 zastávky'],
  ['cs', 22, '22 zastávek'],
] as const)(
  'selects the %s plural form for %i',
  (language, count, expected) => {
    expect(createI18n(language).t('routes.stopCount', { count })).toBe(
      expected,
    );
  },
);
