import { setInterval } from 'node:timers';
import { MINUTE_MS } from '@kilopost/domain';
import { runDispatchCommand } from './dispatch/runDispatchCommand';

const READING_INTERVAL_MS = 10 * MINUTE_MS;

/** Simulates telematics, without which the sample trailer would raise its silent-sensor alarm. */
export function startSensorFeed(databaseUrl: string): void {
  function sendReading(): void {
    runDispatchCommand(databaseUrl, 'temperature').catch((error: unknown) =>
      console.warn('Could not insert a sample temperature reading', error),
    );
  }
  sendReading();
  setInterval(sendReading, READING_INTERVAL_MS).unref();
}
