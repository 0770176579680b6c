import { toPrintableText } from './printableText';

it.each([
  ['Dvořák, Łódź, Brașov, −18 °C', 'Dvorák, Lódz, Brasov, -18 °C'],
  ['Hafenstraße, Nu\u0308rnberg', 'Hafenstraße, Nürnberg'],
  ['Жельо Петров, Київ', "Zhel'o Petrov, Kiiv"],
  ['Αθήνα', 'Athina'],
  ['Tromsø – „5 €“ … ½', 'Tromso - "5 EUR" ... 1/2'],
  ['a\u001b@\u001dVb', 'a @ Vb'],
  ['上海 🚚', '__ _'],
])('converts %j for code page 437', (text, expectedText) => {
  expect(toPrintableText(text, false)).toBe(expectedText);
});

it('keeps Central European letters for code page 852', () => {
  expect(toPrintableText('Dvořák, Łódź, Brașov', true)).toBe(
    'Dvořák, Łódź, Braşov',
  );
});
