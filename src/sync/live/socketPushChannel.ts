import {
  PUSH_EVENT_NAMES,
  pushMessageSchema,
  SECOND_MS,
  type PushMessage,
} from '@kilopost/domain';
import { io, type Socket } from 'socket.io-client';
import type {
  PushChannel,
  PushStatus,
} from '../../shared/services/PushChannel';
import { createEmitter } from '../../shared/utils/emitter';

const MAX_RECONNECTION_DELAY_MS = 30 * SECOND_MS;

export function createSocketPushChannel(apiUrl: string): PushChannel {
  const messages = createEmitter<PushMessage>();
  const statuses = createEmitter<PushStatus>();
  // socket.io reads the path of its URL as a namespace, so a prefix goes into `path`.
  const pathPrefix = apiUrl.replace(/^https?:\/\/[^/]+/, '');
  const origin = apiUrl.slice(0, apiUrl.length - pathPrefix.length);
  let socket: Socket | undefined;

  function closeSocket(): void {
    socket?.removeAllListeners().disconnect();
    socket = undefined;
  }

  function openSocket(getToken: () => string | undefined): void {
    closeSocket();
    socket = io(origin, {
      path: `${pathPrefix}/socket.io`,
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      auth: sendAuth => sendAuth({ token: getToken() }),
    });
    socket.on('connect', () => statuses.emit('connected'));
    socket.on('connect_error', reportLostConnection);
    socket.on('disconnect', reportLostConnection);
    for (const eventName of PUSH_EVENT_NAMES) {
      socket.on(eventName, (payload: unknown) =>
        messages.emit(pushMessageSchema.parse(payload)),
      );
    }
  }

  /** `active` is false after a refused handshake or a disconnection by the server. */
  function reportLostConnection(): void {
    statuses.emit(socket?.active ? 'disconnected' : 'refused');
  }

  return {
    register: openSocket,
    unregister: closeSocket,
    onMessage: messages.subscribe,
    onStatusChange: statuses.subscribe,
  };
}
