import { getAccount, getCompanyId } from '../../backend/src/admin/accounts';
import { runWithDatabase } from '../../backend/src/commandLine';
import type { Database } from '../../backend/src/database/connection';
import type { Fleet } from '../seed/seedFleet';
import {
  TEST_CO_DRIVER,
  TEST_COMPANY,
  TEST_DRIVER,
  TEST_PLATE,
} from '../testLogins';
import type { DispatchCommand, DispatchOutput } from './DispatchCommand';
import { FUEL_COMMANDS } from './fuelCommands';
import { MESSAGE_COMMANDS } from './messageCommands';
import { PROOF_COMMANDS } from './proofCommands';
import { ROUTE_COMMANDS } from './routeCommands';
import { UNIT_COMMANDS } from './unitCommands';
import { WORKING_TIME_COMMANDS } from './workingTimeCommands';

export const DISPATCH_COMMANDS: DispatchCommand[] = [
  ...ROUTE_COMMANDS,
  ...UNIT_COMMANDS,
  ...PROOF_COMMANDS,
  ...MESSAGE_COMMANDS,
  ...FUEL_COMMANDS,
  ...WORKING_TIME_COMMANDS,
];

/** Runs a command against the test company, in one transaction. */
export async function runDispatchCommand(
  databaseUrl: string,
  name: string | undefined,
  text?: string,
): Promise<DispatchOutput> {
  const command = DISPATCH_COMMANDS.find(candidate => candidate.name === name);
  if (!command) {
    const lines = DISPATCH_COMMANDS.map(
      candidate => `  ${candidate.name.padEnd(16)} ${candidate.usage}`,
    );
    throw new Error(
      ['Usage: npm run dispatch -- <command>', ...lines].join('\n'),
    );
  }
  return runWithDatabase(databaseUrl, async database => {
    const fleet = await getTestFleet(database).catch((error: unknown) => {
      throw new Error(
        'Cannot read the test company. Check DATABASE_URL, and run `npm run dev` once to create it.',
        { cause: error },
      );
    });
    return database
      .transaction()
      .execute(transaction => command.runCommand(transaction, fleet, text));
  });
}

async function getTestFleet(database: Database): Promise<Fleet> {
  const companyCode = TEST_COMPANY.code;
  const companyId = await getCompanyId(database, companyCode);
  const { driverId } = await getAccount(
    database,
    companyCode,
    TEST_DRIVER.username,
  );
  const { driverId: coDriverId } = await getAccount(
    database,
    companyCode,
    TEST_CO_DRIVER.username,
  );
  const { id: vehicleId } = await database
    .selectFrom('vehicles')
    .select('id')
    .where('company_id', '=', companyId)
    .where('plate', '=', TEST_PLATE)
    .executeTakeFirstOrThrow();
  return { companyCode, companyId, driverId, coDriverId, vehicleId };
}
