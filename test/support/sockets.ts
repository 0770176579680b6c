import { io, type Socket } from 'socket.io-client';

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

export function createSocket(url: string, token: unknown) {
  return io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
}

/** Returns a connected socket. It closes when the backend stops. */
export async function connectSocket(url: string, token: string) {
  const socket = createSocket(url, token);
  await waitForEvent(socket, 'connect');
  return socket;
}
