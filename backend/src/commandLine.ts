import { createDatabase, type Database } from './database/connection';

/** Runs a program. On failure it prints the error with its causes and exits with code 1. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** Opens a pool for a command-line tool and closes it after `runTask`. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  runTask: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase({
    databaseUrl,
    applicationName: 'kilopost-cli',
    onConnectionError: error => console.error(describeError(error)),
  });
  try {
    return await runTask(database);
  } finally {
    await database.destroy();
  }
}

function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('\n');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause
    ? `${error.message}\nCause: ${describeError(error.cause)}`
    : error.message;
}
