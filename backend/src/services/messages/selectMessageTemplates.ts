import { sql, type RawBuilder } from 'kysely';

export function selectMessageTemplates(
  companyId: string,
): RawBuilder<string[]> {
  return sql<string[]>`array(
    select body::text from message_templates where company_id = ${companyId} order by seq, body
  )`;
}
