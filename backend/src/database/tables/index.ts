import type { AccountTables } from './accounts';
import type { RouteTables } from './routes';
import type { WorkingTimeTables } from './workingTime';

export type Tables = AccountTables & RouteTables & WorkingTimeTables;
