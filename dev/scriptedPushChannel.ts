import type { PushMessage } from '@kilopost/domain';
import type {
  PushChannel,
  PushStatus,
} from '../src/shared/services/PushChannel';
import { createEmitter } from '../src/shared/utils/emitter';

/** A PushChannel whose events come from a script. It stays disconnected until told otherwise. */
export interface ScriptedPushChannel extends PushChannel {
  /** The token of each `register` call. */
  registeredTokens: (string | undefined)[];
  emitMessage: (message: PushMessage) => void;
  emitStatus: (status: PushStatus) => void;
}

export function createScriptedPushChannel(): ScriptedPushChannel {
  const messages = createEmitter<PushMessage>();
  const statuses = createEmitter<PushStatus>();
  const registeredTokens: (string | undefined)[] = [];
  let isRegistered = false;
  return {
    registeredTokens,
    register(getToken) {
      isRegistered = true;
      registeredTokens.push(getToken());
    },
    unregister() {
      isRegistered = false;
    },
    onMessage: messages.subscribe,
    onStatusChange: statuses.subscribe,
    emitStatus: statuses.emit,
    emitMessage(message) {
      if (isRegistered) {
        messages.emit(message);
      }
    },
  };
}
