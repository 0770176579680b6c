export { parseDecimal } from './parseDecimal';
export type { NumberErrorCode, ParseResult } from './parseResult';
export * from './quantities';
