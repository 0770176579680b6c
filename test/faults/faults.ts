import type { FakeNetwork } from '../fakes/FakeNetwork';
import type { SeededRandom } from '../support/SeededRandom';
import type { TestBackend } from '../support/startTestBackend';
import type { BackendProcess } from './BackendProcess';
import type { LossyNetwork } from './LossyNetwork';
import type { SimulatedCrew } from './SimulatedCrew';

const MAX_OPERATIONS_BEFORE_KILL = 12;

export interface FaultTargets {
  backend: TestBackend;
  backendProcess: BackendProcess;
  connectivity: FakeNetwork;
  network: LossyNetwork;
  crew: SimulatedCrew;
  random: SeededRandom;
}

interface Fault {
  name: string;
  /** The mean number of actions between two occurrences. */
  interval: number;
  injectFault: (targets: FaultTargets) => unknown;
}

/**
 * Ends the active driver's session and signs them in again. Writes are blocked meanwhile,
 * because the co-driver's items may overtake a signed-out driver's by design.
 */
async function interruptSession(
  { crew, network }: FaultTargets,
  endSession: (driverId: string) => Promise<unknown>,
) {
  await crew.waitUntilReady();
  const driverId = crew.getActiveDriverId();
  network.isBlockingWrites = true;
  await crew.waitForApp('the driver is signed out', async () => {
    await endSession(driverId);
    return !crew.app.stores.sync.sessions.getSession(driverId);
  });
  await crew.waitUntilReady();
  network.isBlockingWrites = false;
}

export const FAULTS: Fault[] = [
  {
    name: 'app kills',
    interval: 20,
    injectFault: ({ crew, random }) =>
      crew.app.scheduleKill(
        1 + Math.floor(random.drawFraction() * MAX_OPERATIONS_BEFORE_KILL),
      ),
  },
  {
    name: 'crew changes',
    interval: 25,
    injectFault: ({ crew }) => crew.changeCrew(),
  },
  {
    name: 'offline periods',
    interval: 60,
    injectFault: ({ connectivity }) => connectivity.setConnected(false),
  },
  {
    name: 'expired session tokens',
    interval: 60,
    injectFault: ({ backend }) =>
      backend.runSql('update sessions set session_expires_at = now()'),
  },
  {
    name: 'database disconnections',
    interval: 100,
    injectFault: ({ backend }) =>
      backend.runSql(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name like 'kilopost%'`),
  },
  {
    name: 'sign-outs',
    interval: 250,
    injectFault: targets =>
      interruptSession(targets, driverId =>
        targets.crew.app.stores.auth.signOut(driverId),
      ),
  },
  {
    name: 'expired refresh tokens',
    interval: 250,
    injectFault: targets =>
      interruptSession(targets, async driverId => {
        await targets.backend.runSql(
          `update sessions set session_expires_at = now(), refresh_expires_at = now()
           where auth_user_id = (select auth_user_id from drivers where id = $1)`,
          [driverId],
        );
        await targets.crew.app.stores.sync.profile.fetchData();
      }),
  },
  {
    name: 'backend kills',
    interval: 1_000,
    async injectFault({ backendProcess }) {
      await backendProcess.killProcess();
      await backendProcess.startProcess();
    },
  },
];
