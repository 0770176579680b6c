import type { PushMessage } from '@kilopost/domain';
import type { Subscribe } from '../utils/emitter';

/** After `disconnected` the channel reconnects by itself; after `refused` it waits for `register`. */
export type PushStatus = 'connected' | 'disconnected' | 'refused';

export interface PushChannel {
  /** Opens the channel, replacing an earlier registration. `getToken` is read at each connection. */
  register: (getToken: () => string | undefined) => void;
  unregister: () => void;
  onMessage: Subscribe<PushMessage>;
  onStatusChange: Subscribe<PushStatus>;
}
