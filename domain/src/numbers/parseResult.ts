export type NumberErrorCode =
  | 'empty'
  | 'invalid_number'
  | 'too_many_decimals'
  | 'odometer_not_whole'
  | 'odometer_out_of_range'
  | 'litres_ambiguous'
  | 'litres_out_of_range'
  | 'price_out_of_range';

export type ParseResult<Value> =
  { value: Value } | { errorCode: NumberErrorCode };
