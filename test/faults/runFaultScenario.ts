import { createConnectedDevice } from '../support/headlessApp';
import { SeededRandom } from '../support/SeededRandom';
import { startTcpProxy } from '../support/startTcpProxy';
import { startTestBackend } from '../support/startTestBackend';
import { listAppliedWrites, recordAppliedWrites } from './appliedWrites';
import { BackendProcess } from './BackendProcess';
import { compareWrites, type Violations } from './compareWrites';
import { FAULTS, type FaultTargets } from './faults';
import { launchKillableApp } from './KillableApp';
import { LossyNetwork } from './LossyNetwork';
import { SimulatedCrew } from './SimulatedCrew';
import { insertWorkloadData, planActions, type DriverAction } from './workload';

/** The crew waits above this, so that faults meet items that are being sent. */
const MAX_UNSENT_ITEM_COUNT = 30;

interface ScenarioResult {
  violations: Violations;
  /** How many writes and faults of each kind the run had. */
  counts: Record<string, number>;
}

/**
 * Drives the real stores against a backend process on a temporary database. The seed fixes
 * the order of actions and faults; which request a fault meets also depends on timing.
 */
export async function runFaultScenario(
  seed: number,
  actionCount: number,
): Promise<ScenarioResult> {
  const random = new SeededRandom(`plan ${seed}`);
  const plan = planActions(actionCount, random);
  const backend = await startTestBackend();
  const fleet = await backend.createFleet();
  const proxy = await startTcpProxy();
  const backendProcess = new BackendProcess(backend.environment, proxy);
  const device = createConnectedDevice(proxy.url);
  const network = new LossyNetwork(
    device.network,
    new SeededRandom(`network ${seed}`),
  );
  const crew = new SimulatedCrew(
    await launchKillableApp(device),
    device,
    network,
    fleet,
  );
  try {
    await insertWorkloadData(backend, fleet, plan);
    await recordAppliedWrites(backend);
    await backendProcess.startProcess();

    const faultCounts = await runPlan(plan, {
      backend,
      backendProcess,
      connectivity: device.network,
      network,
      crew,
      random,
    });

    return {
      violations: compareWrites(
        crew.confirmedWrites,
        await listAppliedWrites(backend),
        crew.interruptedCount,
      ),
      counts: {
        'confirmed writes': crew.confirmedWrites.length,
        'dropped requests': network.droppedRequestCount,
        'dropped responses': network.droppedResponseCount,
        ...faultCounts,
        // A kill that is scheduled before the previous one has happened replaces it.
        'app kills': crew.restartCount,
      },
    };
  } finally {
    crew.app.killApp();
    await backendProcess.killProcess();
    await proxy.stopProxy();
    await backend.stopBackend();
  }
}

/** Runs the actions with every fault at least once between them. Resolves to the count of each fault. */
async function runPlan(plan: DriverAction[], targets: FaultTargets) {
  const { crew, random } = targets;
  const faultCounts: Record<string, number> = {};
  const schedule = FAULTS.flatMap(fault =>
    Array.from({ length: Math.ceil(plan.length / fault.interval) }, () => ({
      ...fault,
      actionIndex: Math.floor(random.drawFraction() * plan.length),
    })),
  );
  for (const [index, action] of plan.entries()) {
    await crew.performAction(action, index);
    for (const { name, injectFault } of schedule.filter(
      ({ actionIndex }) => actionIndex === index,
    )) {
      await injectFault(targets);
      faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    }
    await crew.drainOutbox(MAX_UNSENT_ITEM_COUNT);
  }
  await crew.drainOutbox(0);
  return faultCounts;
}
