import type { AccountTables } from './accounts';
import type { ProofTables } from './proof';
import type { RouteTables } from './routes';
import type { WorkingTimeTables } from './workingTime';

export type Tables = AccountTables &
  ProofTables &
  RouteTables &
  WorkingTimeTables;
