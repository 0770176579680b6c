import type { Database } from '../../backend/src/database/connection';
import type { Fleet } from '../seed/seedFleet';

/** A confirmation, or rows to print as a table. */
export type DispatchOutput = string | unknown[];

export interface DispatchCommand {
  name: string;
  usage: string;
  /** Gives the command a button in the preview, which runs it without text. */
  buttonLabel?: string;
  runCommand: (
    database: Database,
    fleet: Fleet,
    text: string | undefined,
  ) => Promise<DispatchOutput>;
}
