import { parseArgs } from 'node:util';
import {
  createTextSchema,
  MAX_LOGIN_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '@kilopost/domain';
import moment from 'moment-timezone';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { revokeAllSessions } from '../services/accounts/sessions';
import {
  createApiKey,
  createCompany,
  createDriver,
  createVehicle,
  getAccount,
  getCompanyId,
  setPassword,
} from './accounts';

const MIN_PASSWORD_LENGTH = 8;

const USAGE = `Usage: npm run admin -- <command>
  create-company   --code <code> --name <name> --time-zone <IANA name>
  create-driver    --company <code> --username <username> --name <name>   (password on standard input)
  set-password     --company <code> --username <username>                 (password on standard input)
  create-vehicle   --company <code> --plate <plate> [--driver <username>]
  create-api-key   --company <code>
  revoke-sessions  --company <code> --username <username>`;

const textSchema = createTextSchema(MAX_LOGIN_NAME_LENGTH);
/** The SQL domain `time_zone_name` refuses abbreviations and fixed offsets, such as CET and Etc/GMT+1. */
const TIME_ZONE_NAMES = moment.tz
  .names()
  .filter(name => /^(UTC|\D+\/\D+)$/.test(name));
const timeZoneSchema = textSchema.refine(
  name => TIME_ZONE_NAMES.includes(name),
  'Expected an IANA time zone such as Europe/Prague',
);
const accountOptions = { company: textSchema, username: textSchema };

/** Runs one admin command and returns its output. */
export async function runAdminCommand(
  database: Database,
  [commandName, ...args]: string[],
  readPassword: () => Promise<string>,
): Promise<string> {
  switch (commandName) {
    case 'create-company': {
      const options = parseOptions(args, {
        code: textSchema,
        name: textSchema,
        'time-zone': timeZoneSchema,
      });
      return createCompany(database, {
        ...options,
        timeZone: options['time-zone'],
      });
    }
    case 'create-driver': {
      const { company, username, name } = parseOptions(args, {
        ...accountOptions,
        name: textSchema,
      });
      const companyId = await getCompanyId(database, company);
      const password = validatePassword(await readPassword());
      return createDriver(database, { companyId, username, name, password });
    }
    case 'set-password': {
      const { company, username } = parseOptions(args, accountOptions);
      const { authUserId } = await getAccount(database, company, username);
      await setPassword(
        database,
        authUserId,
        validatePassword(await readPassword()),
      );
      return 'Password set and sessions revoked';
    }
    case 'create-vehicle': {
      const { company, plate, driver } = parseOptions(args, {
        company: textSchema,
        plate: textSchema,
        driver: textSchema.optional(),
      });
      const companyId = await getCompanyId(database, company);
      const account = driver
        ? await getAccount(database, company, driver)
        : null;
      return createVehicle(database, {
        companyId,
        plate,
        driverId: account?.driverId ?? null,
      });
    }
    case 'create-api-key': {
      const { company } = parseOptions(args, { company: textSchema });
      return createApiKey(database, await getCompanyId(database, company));
    }
    case 'revoke-sessions': {
      const { company, username } = parseOptions(args, accountOptions);
      const { authUserId } = await getAccount(database, company, username);
      return `Sessions revoked: ${await revokeAllSessions(database, authUserId)}`;
    }
    default:
      throw new Error(USAGE);
  }
}

function parseOptions<Shape extends z.ZodRawShape>(
  args: string[],
  shape: Shape,
): z.infer<z.ZodObject<Shape>> {
  const options = Object.fromEntries(
    Object.keys(shape).map(name => [name, { type: 'string' as const }]),
  );
  const result = z
    .object(shape)
    .safeParse(parseArgs({ args, options }).values, {
      error: issue => (issue.input === undefined ? 'Required' : undefined),
    });
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `--${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(messages.join('\n'));
  }
  return result.data;
}

function validatePassword(password: string): string {
  if (
    password.length < MIN_PASSWORD_LENGTH ||
    password.length > MAX_PASSWORD_LENGTH
  ) {
    throw new Error(
      `The password on standard input must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
    );
  }
  return password;
}
