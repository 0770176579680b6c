import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('Required, for example postgres://user:password@host:5432/kilopost')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  FILE_STORAGE_DIRECTORY: z
    .string('Required, for example /var/lib/kilopost/files')
    .min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.stringbool().default(false),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Configuration = z.infer<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

export function readConfiguration(environment: Environment): Configuration {
  return parseEnvironment(environmentSchema, environment);
}

/** Reads the only variable that the command-line tools need. */
export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(
    environmentSchema.pick({ DATABASE_URL: true }),
    environment,
  ).DATABASE_URL;
}

function parseEnvironment<Result>(
  schema: z.ZodType<Result>,
  environment: Environment,
): Result {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
