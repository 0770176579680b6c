import { z } from 'zod';

export const PUSH_EVENT_NAMES = [
  'route:new',
  'message:new',
  'directive:new',
  'collection:changed',
] as const;

/** The `collection` of an event that asks the client to fetch everything. */
export const ALL_COLLECTIONS = 'all';

/** The payload of every socket event. `id` names the new record of a `:new` event. */
export const pushMessageSchema = z.object({
  collection: z.string(),
  id: z.string().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
