import { sql, type Expression, type RawBuilder } from 'kysely';

/** Formats a time column inside a JSON aggregate, where the driver's type parsers do not apply. */
export function formatInstant<Value extends string | null>(
  column: Expression<Value>,
): RawBuilder<Value> {
  return sql<Value>`format_instant(${column})`;
}

/** Returns the database's current time plus an interval such as '1 hour' or '-30 days'. */
export function addToNow(interval: string): RawBuilder<string> {
  return sql<string>`now() + ${interval}::interval`;
}

export function equalsIgnoringCase(
  columnName: string,
  text: string,
): RawBuilder<boolean> {
  return sql<boolean>`lower(${sql.ref(columnName)}) = lower(${text})`;
}
