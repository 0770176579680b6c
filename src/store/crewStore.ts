import type { LoginRequest } from '@kilopost/domain';
import { z } from 'zod';
import { defineWrite } from '../sync/outbox/WriteKind';
import type { SyncEngine } from '../sync/SyncEngine';
import type { WorkingTimeStore } from './workingTime/workingTimeStore';

/** Availability is for a driver who stays in the passenger seat. */
export type OutgoingState = 'rest' | 'availability';

/** The credentials were right, but their owner cannot be this device's co-driver. */
export class CoDriverError extends Error {
  constructor(readonly reason: 'alreadySignedIn' | 'notInCrew') {
    super(`The co-driver was refused: ${reason}`);
  }
}

export interface CrewStore {
  /** Returns since when two drivers are signed in, or null for a lone driver. */
  getCrewSince: () => string | null;
  /** Rejects with a CoDriverError, an ApiError or a NetworkError. */
  signInCoDriver: (request: LoginRequest) => Promise<void>;
  /** Makes the co-driver the active driver, and opens `outgoingState` for the previous one. */
  changeCrew: (outgoingState: OutgoingState) => Promise<void>;
  dismissExpiryNotice: () => void;
}

/** Its author is the incoming driver. */
const crewChangeWrite = defineWrite({
  kind: 'crewChange',
  schema: z.object({ vehicleId: z.string(), driverName: z.string() }),
  getOrderingKey: () => 'crew',
  buildRequest: ({ createdAt, payload }) => ({
    method: 'PUT',
    path: `/vehicles/${payload.vehicleId}/active-driver`,
    body: { changedAt: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'account-switch',
    title: t('crew.change.title'),
    detail: payload.driverName,
  }),
});

export function createCrewStore(
  sync: SyncEngine,
  workingTime: WorkingTimeStore,
): CrewStore {
  const { api, clock, profile, sessions } = sync;
  const crewChange = sync.addWriteKind(crewChangeWrite);
  const coDriverSignedInAt = sync.addStoredValue({
    key: 'coDriverSignedInAt',
    schema: z.string().nullable(),
    initialValue: null,
    lifetime: 'signIn',
  });

  /** The device caches one vehicle's data, which a driver of another vehicle must not see. */
  function findRefusal(driverId: string): CoDriverError | undefined {
    if (sessions.getSession(driverId)) {
      return new CoDriverError('alreadySignedIn');
    }
    const isInCrew = profile
      .getView()
      .data?.crew.some(({ id }) => id === driverId);
    return isInCrew ? undefined : new CoDriverError('notInCrew');
  }

  return {
    getCrewSince: () =>
      sessions.getDriverIds().length > 1 ? coDriverSignedInAt.getValue() : null,

    async signInCoDriver(request) {
      const [session] = await Promise.all([
        api.logIn(request),
        profile.fetchData(),
      ]);
      const refusal = findRefusal(session.driver.id);
      if (refusal) {
        void api.logOut(session);
        throw refusal;
      }
      await coDriverSignedInAt.trySetValue(clock.getNow());
      await sessions.addSession(session);
    },

    async changeCrew(outgoingState) {
      const { sessions: crew, activeDriverId } = sessions.store.getState();
      const incoming = crew.find(
        ({ driver }) => driver.id !== activeDriverId,
      )?.driver;
      if (!incoming) {
        throw new Error('A crew change requires a signed-in co-driver');
      }
      await workingTime.changeState(outgoingState);
      const vehicleId = profile.getView().data?.vehicle?.id;
      if (vehicleId) {
        await crewChange.enqueueWrite(
          { vehicleId, driverName: incoming.name },
          { driverId: incoming.id },
        );
      }
      await sessions.setActiveDriver(incoming.id);
    },

    dismissExpiryNotice: () =>
      sessions.store.setState({ expiredDriverName: null }),
  };
}
