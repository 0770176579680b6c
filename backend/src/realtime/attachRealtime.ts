import { ALL_COLLECTIONS } from '@kilopost/domain';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Database } from '../database/connection';
import { CallerLoader } from '../services/accounts/CallerLoader';
import { startEventListener, type DatabaseEvent } from './eventListener';
import {
  assignRooms,
  authenticateSocket,
  reauthoriseSockets,
  type DriverSocket,
  type SocketServer,
} from './socketAccess';

/** Clients send nothing but the handshake. */
const MAX_CLIENT_PACKET_BYTES = 4 * 1024;

/** Serves socket.io on the app's port and forwards database events to its rooms. */
export async function attachRealtime(
  app: FastifyInstance,
  database: Database,
  databaseUrl: string,
): Promise<void> {
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
  });

  const callerLoader = new CallerLoader(database);
  io.use((socket, next) => {
    authenticateSocket(callerLoader, socket).then(
      isValid => next(isValid ? undefined : new Error('invalid_token')),
      (error: unknown) => {
        app.log.warn(`Socket handshake failed: ${String(error)}`);
        next(new Error('database_unavailable'));
      },
    );
  });

  io.on('connection', socket => {
    assignRooms(socket);
    // A revocation during the handshake found the socket in no room.
    void checkAccess([socket]);
  });

  async function checkAccess(sockets: DriverSocket[]): Promise<void> {
    try {
      await reauthoriseSockets(database, sockets);
    } catch (error) {
      app.log.warn(`Socket authorisation failed: ${String(error)}`);
      // A client reconnects by itself after its transport closes.
      sockets.forEach(socket => socket.conn.close());
    }
  }

  async function resynchroniseSockets(
    socketIds: Iterable<string>,
  ): Promise<void> {
    const sockets = [...socketIds].flatMap(
      id => io.sockets.sockets.get(id) ?? [],
    );
    if (sockets.length > 0) {
      await checkAccess(sockets);
      sockets.forEach(socket =>
        socket.emit('collection:changed', { collection: ALL_COLLECTIONS }),
      );
    }
  }

  function forwardEvent({
    room,
    excludedRoom,
    event,
    ...message
  }: DatabaseEvent): void {
    if (event === 'access:changed') {
      void resynchroniseSockets(io.sockets.adapter.rooms.get(room) ?? []);
    } else {
      io.to(room)
        .except(excludedRoom ?? [])
        .emit(event, message);
    }
  }

  const stopEventListener = await startEventListener({
    databaseUrl,
    logger: app.log,
    onEvent: forwardEvent,
    onReconnect: () => void resynchroniseSockets(io.sockets.sockets.keys()),
  });

  // Open WebSockets would keep the HTTP server from closing.
  app.addHook('preClose', async () => {
    await stopEventListener();
    io.engine.close();
  });
}
