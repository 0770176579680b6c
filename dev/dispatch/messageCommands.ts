import { MAX_MESSAGE_LENGTH } from '@kilopost/domain';
import { sql } from 'kysely';
import type { DispatchCommand } from './DispatchCommand';

const DEFAULT_BODY = 'Call the warehouse 30 minutes before you arrive.';
const PRINTED_MESSAGE_COUNT = 30;

export const MESSAGE_COMMANDS: DispatchCommand[] = [
  {
    name: 'message',
    usage: '[text]  Send a message',
    buttonLabel: 'Send a message',
    async runCommand(database, { vehicleId }, body = DEFAULT_BODY) {
      if (body.length > MAX_MESSAGE_LENGTH) {
        throw new Error(
          `text must have at most ${MAX_MESSAGE_LENGTH} characters, received ${body.length}`,
        );
      }
      await database
        .insertInto('messages')
        .values({ vehicle_id: vehicleId, from_role: 'dispatcher', body })
        .execute();
      return `Sent the message "${body}"`;
    },
  },
  {
    name: 'read-messages',
    usage: "Mark the driver's messages as read",
    buttonLabel: "Read the driver's messages",
    async runCommand(database, { vehicleId }) {
      const { numUpdatedRows } = await database
        .updateTable('messages')
        .set({ read_at: sql`now()` })
        .where('vehicle_id', '=', vehicleId)
        .where('from_role', '=', 'driver')
        .where('read_at', 'is', null)
        .executeTakeFirstOrThrow();
      return `Messages marked as read: ${numUpdatedRows}`;
    },
  },
  {
    name: 'messages',
    usage: 'Print the latest messages',
    async runCommand(database, { vehicleId }) {
      const rows = await database
        .selectFrom('messages')
        .select(['sent_at', 'from_role', 'body', 'read_at'])
        .where('vehicle_id', '=', vehicleId)
        .orderBy('sent_at', 'desc')
        .orderBy('seq', 'desc')
        .limit(PRINTED_MESSAGE_COUNT)
        .execute();
      return rows.reverse();
    },
  },
];
