/** Why a typed number was refused, by `NumberErrorCode`. */
export const numberErrors = {
  empty: 'Enter a number.',
  invalid_number: 'Use digits, with a comma or a point for decimals.',
  too_many_decimals: 'Use fewer decimal places.',
  odometer_not_whole: 'Enter whole kilometres, without decimals.',
  odometer_out_of_range: 'Enter a reading from 0 to {{maximum, number}} km.',
  litres_ambiguous:
    'This could be {{decimal}} or {{integer}} litres. Type the one you mean.',
  litres_out_of_range:
    'Enter more than 0 and at most {{maximum, number}} litres.',
  price_out_of_range:
    'Enter the price of one litre: more than 0 and at most {{maximum, number}}.',
};
