import { setTimeout as waitForDelay } from 'node:timers/promises';
import { MINUTE_MS } from '@kilopost/domain';
import { runDispatchCommand } from './dispatch/runDispatchCommand';

const READING_INTERVAL_MS = 10 * MINUTE_MS;

/** Simulates telematics, without which the sample trailer would raise its silent-sensor alarm. */
export function startSensorFeed(databaseUrl: string): void {
  insertReadings(databaseUrl).catch((error: unknown) =>
    console.warn('The sample temperature feed has stopped', error),
  );
}

async function insertReadings(databaseUrl: string): Promise<never> {
  while (true) {
    await runDispatchCommand(databaseUrl, 'temperature');
    await waitForDelay(READING_INTERVAL_MS, undefined, { ref: false });
  }
}
