import type { AccountTables } from './accounts';
import type { FuelTables } from './fuel';
import type { ProofTables } from './proof';
import type { MessageTables } from './messages';
import type { RouteTables } from './routes';
import type { UnitTables } from './units';
import type { WorkingTimeTables } from './workingTime';

export type Tables = AccountTables &
  FuelTables &
  MessageTables &
  ProofTables &
  RouteTables &
  UnitTables &
  WorkingTimeTables;
