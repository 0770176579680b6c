import {
  messageDaysQuerySchema,
  messagePageQuerySchema,
  newMessageSchema,
  readReceiptSchema,
} from '@kilopost/domain';
import type { Database } from '../database/connection';
import type { Api } from '../http/api';
import { notifyCrew } from '../realtime/notifyCrew';
import { listMessageDays } from '../services/messages/listMessageDays';
import { listMessagesAsJson } from '../services/messages/listMessages';
import {
  insertMessage,
  markMessagesRead,
} from '../services/messages/messageWrites';

export function registerMessageEndpoints(api: Api, database: Database): void {
  api.get(
    '/messages',
    { schema: { querystring: messagePageQuerySchema } },
    async ({ caller, query }, reply) => {
      const json = await listMessagesAsJson(database, caller, query);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  api.get(
    '/messages/days',
    { schema: { querystring: messageDaysQuerySchema } },
    ({ caller, query }) => listMessageDays(database, caller, query.timeZone),
  );

  api.post(
    '/messages',
    { schema: { body: newMessageSchema } },
    async ({ caller, body }) => {
      await insertMessage(database, caller, body);
      await notifyCrew(database, caller, 'messages');
      return { id: body.id };
    },
  );

  api.post(
    '/messages/read',
    { schema: { body: readReceiptSchema } },
    async ({ caller, body }) => {
      await markMessagesRead(database, caller, body);
      await notifyCrew(database, caller, 'messages');
      return { ids: body.ids };
    },
  );
}
