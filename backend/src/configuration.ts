import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('Required, for example postgres://user:password@host:5432/kilopost')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.stringbool().default(false),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Configuration = z.infer<typeof environmentSchema>;

export function readConfiguration(
  environment: Record<string, string | undefined>,
): Configuration {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
