import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls `checkCondition` in real time. `description` completes "Timed out waiting until …". */
export async function waitUntil(
  description: string,
  checkCondition: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Timed out waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
