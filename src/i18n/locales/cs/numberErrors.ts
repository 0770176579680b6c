export const numberErrors = {
  empty: 'Zadejte číslo.',
  invalid_number: 'Použijte číslice a desetinnou čárku nebo tečku.',
  too_many_decimals: 'Zadejte méně desetinných míst.',
  odometer_not_whole: 'Zadejte celé kilometry, bez desetinných míst.',
  odometer_out_of_range: 'Zadejte stav od 0 do {{maximum, number}} km.',
  litres_ambiguous:
    'Může to být {{decimal}} L, nebo {{integer}} L. Zadejte správnou hodnotu.',
  litres_out_of_range: 'Zadejte více než 0 a nejvýše {{maximum, number}} L.',
  price_out_of_range:
    'Zadejte cenu za litr: více než 0 a nejvýše {{maximum, number}}.',
};
