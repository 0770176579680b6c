import type { AccountTables } from './accounts';
import type { RouteTables } from './routes';

export type Tables = AccountTables & RouteTables;
