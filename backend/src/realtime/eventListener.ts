import { PUSH_EVENT_NAMES, pushMessageSchema } from '@kilopost/domain';
import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';
import { z } from 'zod';
import { CONNECTION_TIMEOUT_MS } from '../database/connection';

const RECONNECT_DELAY_MS = 1_000;
const HEARTBEAT_INTERVAL_MS = 4_000;

/** The payload that the SQL function `publish_event()` builds. */
const databaseEventSchema = pushMessageSchema.extend({
  room: z.string(),
  excludedRoom: z.string().optional(),
  event: z.enum([...PUSH_EVENT_NAMES, 'access:changed']),
});
export type DatabaseEvent = z.infer<typeof databaseEventSchema>;

interface EventListenerOptions {
  databaseUrl: string;
  logger: FastifyBaseLogger;
  onEvent: (event: DatabaseEvent) => void;
  /** Called after a reconnection. The events sent meanwhile are lost. */
  onReconnect: () => void;
}

/** Keeps a LISTEN connection open. Returns a function that closes it. */
export async function startEventListener({
  databaseUrl,
  logger,
  onEvent,
  onReconnect,
}: EventListenerOptions): Promise<() => Promise<void>> {
  let client: Client | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function openConnection(): Promise<void> {
    const newClient = new Client({
      connectionString: databaseUrl,
      application_name: 'kilopost-listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    client = newClient;
    newClient.on('notification', ({ payload = '' }) => forwardEvent(payload));
    newClient.on('error', error => replaceConnection(newClient, error));
    try {
      await newClient.connect();
      await renewSubscription(newClient);
      onReconnect();
    } catch (error) {
      replaceConnection(newClient, error);
    }
  }

  /** Repeating LISTEN doubles as a heartbeat, which detects a connection that died silently. */
  async function renewSubscription(activeClient: Client): Promise<void> {
    await activeClient.query('LISTEN kilopost_events');
    if (isStopped) {
      return;
    }
    timer = setTimeout(() => {
      renewSubscription(activeClient).catch(error =>
        replaceConnection(activeClient, error),
      );
    }, HEARTBEAT_INTERVAL_MS);
  }

  function replaceConnection(failedClient: Client, error: unknown): void {
    if (isStopped || failedClient !== client) {
      return;
    }
    logger.warn(`LISTEN connection failed: ${String(error)}`);
    client = undefined;
    void failedClient.end();
    clearTimeout(timer);
    timer = setTimeout(() => void openConnection(), RECONNECT_DELAY_MS);
  }

  function forwardEvent(payload: string): void {
    try {
      onEvent(databaseEventSchema.parse(JSON.parse(payload)));
    } catch (error) {
      logger.warn(`Ignored a malformed NOTIFY payload: ${String(error)}`);
    }
  }

  await openConnection();
  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await client?.end();
  };
}
