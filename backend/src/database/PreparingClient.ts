import type {
  PostgresCursor,
  PostgresPoolClient,
  PostgresQueryResult,
} from 'kysely';
import { DatabaseError, type PoolClient, type QueryResult } from 'pg';

/** Bounds each connection's memory if some statement's text varies with its input. */
const MAX_STATEMENT_COUNT = 500;
/** The SQLSTATE classes "data exception" and "integrity constraint violation". */
const INPUT_ERROR_CODE_PATTERN = /^2[23]/;

const statementNames = new Map<string, string>();

/**
 * A pooled connection that runs parameterised statements as named prepared
 * statements, which Kysely does not do. Planning costs more than running most of them.
 */
export class PreparingClient implements PostgresPoolClient {
  private isReusable = true;

  constructor(private readonly client: PoolClient) {}

  query<Row>(
    text: string,
    values: readonly unknown[],
  ): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): never;
  async query(
    text: unknown,
    values: readonly unknown[] = [],
  ): Promise<unknown> {
    if (typeof text !== 'string') {
      throw new TypeError('Expected SQL text: cursors are not supported');
    }
    return this.runStatement(text, [...values]);
  }

  release(shouldDestroy = false): void {
    this.client.release(shouldDestroy || !this.isReusable);
  }

  private async runStatement(
    text: string,
    values: unknown[],
  ): Promise<QueryResult> {
    const name = values.length > 0 ? getStatementName(text) : undefined;
    try {
      return await this.client.query({ name, text, values });
    } catch (error) {
      // After any other error the connection may be dead, still busy with a
      // query that timed out, or hold a statement that a migration invalidated.
      this.isReusable &&= isInputError(error);
      throw error;
    }
  }
}

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function isInputError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    INPUT_ERROR_CODE_PATTERN.test(error.code ?? '')
  );
}
