import type { LoginRequest } from '@kilopost/domain';
import type { SyncEngine } from '../sync/SyncEngine';

export interface AuthStore {
  /** Rejects with an ApiError or a NetworkError. */
  signIn: (request: LoginRequest) => Promise<void>;
  /** Clears the driver's tokens and cached data, and keeps their unsent items. */
  signOut: (driverId: string) => Promise<void>;
}

export function createAuthStore({ api, sessions }: SyncEngine): AuthStore {
  return {
    async signIn(request) {
      await sessions.addSession(await api.logIn(request));
    },

    async signOut(driverId) {
      const session = sessions.getSession(driverId);
      if (session) {
        void api.logOut(session);
        await sessions.removeSession(driverId);
      }
    },
  };
}
