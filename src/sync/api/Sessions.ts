import { loginResponseSchema } from '@kilopost/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Logger } from '../../shared/services/device';
import { createEmitter } from '../../shared/utils/emitter';
import type { DeviceStorage } from '../storage/DeviceStorage';

const STORAGE_KEY = 'sessions';

const sessionSchema = loginResponseSchema.extend({ autoLogin: z.boolean() });
export type Session = z.infer<typeof sessionSchema>;

const storedSessionsSchema = z.object({
  sessions: z.array(sessionSchema),
  activeDriverId: z.string().nullable(),
});

export interface SessionsState extends z.infer<typeof storedSessionsSchema> {
  /** The driver whose session the backend ended, until the next sign-in. */
  expiredDriverName: string | null;
}

/** The drivers who are signed in on this device, one session each. */
export class Sessions {
  readonly store = createStore<SessionsState>(() => ({
    sessions: [],
    activeDriverId: null,
    expiredDriverName: null,
  }));
  private readonly crewEmitter = createEmitter<void>();
  /** Fires after a sign-in, a sign-out or a change of the active driver. */
  readonly onCrewChange = this.crewEmitter.subscribe;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly logger: Logger,
  ) {}

  async loadSessions(): Promise<void> {
    const stored = await this.storage.readValue(
      STORAGE_KEY,
      storedSessionsSchema,
    );
    if (stored) {
      this.setSessions(stored.sessions, stored.activeDriverId);
    }
  }

  getSession(driverId: string): Session | undefined {
    return this.store
      .getState()
      .sessions.find(session => session.driver.id === driverId);
  }

  getDriverIds(): string[] {
    return this.store.getState().sessions.map(session => session.driver.id);
  }

  getActiveDriverId(): string | null {
    return this.store.getState().activeDriverId;
  }

  /** The first driver to sign in becomes the active one. */
  addSession(session: Session): Promise<void> {
    this.store.setState({ expiredDriverName: null });
    return this.changeCrew(
      [...this.getOtherSessions(session.driver.id), session],
      this.getActiveDriverId(),
    );
  }

  removeSession(driverId: string): Promise<void> {
    return this.changeCrew(
      this.getOtherSessions(driverId),
      this.getActiveDriverId(),
    );
  }

  expireSession({ driver }: Session): Promise<void> {
    this.store.setState({ expiredDriverName: driver.name });
    return this.removeSession(driver.id);
  }

  setActiveDriver(driverId: string): Promise<void> {
    return this.changeCrew(this.store.getState().sessions, driverId);
  }

  setSessionToken(refreshToken: string, sessionToken: string): Promise<void> {
    this.store.setState(({ sessions }) => ({
      sessions: sessions.map(session =>
        session.refreshToken === refreshToken
          ? { ...session, sessionToken }
          : session,
      ),
    }));
    // After a restart, an outdated session token only costs a refresh.
    return this.saveSessions().catch((error: unknown) =>
      this.logger.warn('Could not store the refreshed session token', error),
    );
  }

  private getOtherSessions(driverId: string): Session[] {
    return this.store
      .getState()
      .sessions.filter(session => session.driver.id !== driverId);
  }

  private changeCrew(
    sessions: Session[],
    preferredDriverId: string | null,
  ): Promise<void> {
    this.setSessions(sessions, preferredDriverId);
    const saving = this.saveSessions().catch((error: unknown) => {
      this.logger.warn('Could not store the changed crew', error);
      // A restart must not restore a signed-out driver, or record work as the previous active one.
      return this.storage.removeValue(STORAGE_KEY);
    });
    this.crewEmitter.emit();
    return saving;
  }

  private setSessions(
    sessions: Session[],
    preferredDriverId: string | null,
  ): void {
    const activeSession =
      sessions.find(session => session.driver.id === preferredDriverId) ??
      sessions[0];
    this.store.setState({
      sessions,
      activeDriverId: activeSession?.driver.id ?? null,
    });
  }

  /** Tokens reach storage only for drivers who chose automatic sign-in. */
  private saveSessions(): Promise<void> {
    const { sessions, activeDriverId } = this.store.getState();
    const storedSessions = sessions.filter(session => session.autoLogin);
    return storedSessions.length > 0
      ? this.storage.writeValue(STORAGE_KEY, {
          sessions: storedSessions,
          activeDriverId,
        })
      : this.storage.removeValue(STORAGE_KEY);
  }
}
