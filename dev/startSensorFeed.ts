import { MINUTE_MS } from '@kilopost/domain';
import { runDispatchCommand } from './dispatch/runDispatchCommand';

const READING_INTERVAL_MS = 10 * MINUTE_MS;

/**
 * Simulates telematics, without which the sample trailer would raise its silent-sensor alarm.
 * Returns a function that stops the feed.
 */
export function startSensorFeed(databaseUrl: string): () => void {
  function sendReading(): void {
    runDispatchCommand(databaseUrl, 'temperature').catch((error: unknown) =>
      console.warn(`Inserting a sample temperature failed: ${String(error)}`),
    );
  }

  sendReading();
  const timer = setInterval(sendReading, READING_INTERVAL_MS);
  return () => clearInterval(timer);
}
