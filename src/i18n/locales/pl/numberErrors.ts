export const numberErrors = {
  empty: 'Wpisz liczbę.',
  invalid_number: 'Użyj cyfr, a ułamek oddziel przecinkiem lub kropką.',
  too_many_decimals: 'Wpisz mniej cyfr po przecinku.',
  odometer_not_whole: 'Wpisz pełne kilometry, bez przecinka.',
  odometer_out_of_range: 'Wpisz stan od 0 do {{maximum, number}} km.',
  litres_ambiguous:
    'To może być {{decimal}} L albo {{integer}} L. Wpisz właściwą wartość.',
  litres_out_of_range: 'Wpisz więcej niż 0 i najwyżej {{maximum, number}} L.',
  price_out_of_range:
    'Wpisz cenę jednego litra: więcej niż 0 i najwyżej {{maximum, number}}.',
};
