import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Database } from '../database/connection';
import type { CallerLoader } from '../services/accounts/CallerLoader';
import {
  findCallersBySessionIds,
  type Caller,
} from '../services/accounts/callers';

interface SocketData {
  caller: Caller;
}
export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;
export type DriverSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

/** Checks the handshake's `auth.token` and returns whether it is valid. */
export async function authenticateSocket(
  callerLoader: CallerLoader,
  socket: DriverSocket,
): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  const caller =
    typeof token === 'string'
      ? await callerLoader.findCaller(token)
      : undefined;
  if (caller) {
    socket.data.caller = caller;
  }
  return caller !== undefined;
}

/** Puts a socket in exactly the rooms of its caller. */
export function assignRooms(socket: DriverSocket): void {
  const { sessionId, driverId, companyId, vehicleId } = socket.data.caller;
  const rooms = [
    socket.id,
    `session:${sessionId}`,
    `driver:${driverId}`,
    `company:${companyId}`,
  ];
  if (vehicleId) {
    rooms.push(`vehicle:${vehicleId}`);
  }
  // The in-memory adapter joins and leaves synchronously.
  for (const room of socket.rooms) {
    if (!rooms.includes(room)) {
      void socket.leave(room);
    }
  }
  void socket.join(rooms);
}

/** Disconnects the sockets whose session is gone, and moves the others to their current vehicle. */
export async function reauthoriseSockets(
  database: Database,
  sockets: DriverSocket[],
): Promise<void> {
  const sessionIds = sockets.map(socket => socket.data.caller.sessionId);
  const callers = await findCallersBySessionIds(database, sessionIds);
  const callersBySessionId = new Map(
    callers.map(caller => [caller.sessionId, caller]),
  );
  for (const socket of sockets.filter(({ connected }) => connected)) {
    const caller = callersBySessionId.get(socket.data.caller.sessionId);
    if (caller) {
      socket.data.caller = caller;
      assignRooms(socket);
    } else {
      socket.disconnect(true);
    }
  }
}
