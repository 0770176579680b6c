import { MINUTE_MS, SECOND_MS, toIsoString } from '@kilopost/domain';
import { z } from 'zod';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { StoredValue } from '../storage/StoredValue';

const OFFSET_THRESHOLD_MS = 2 * MINUTE_MS;
/** A slower response, or one that a suspended app read late, is too imprecise to measure with. */
const MAX_ROUND_TRIP_MS = 20 * SECOND_MS;

const contactSchema = z.object({
  offsetMs: z.number(),
  lastContactAt: z.string().nullable(),
});

/** The device's clock, corrected by its last measured offset from the backend's. */
export class ServerClock {
  readonly contact: StoredValue<z.infer<typeof contactSchema>>;

  constructor(storage: DeviceStorage) {
    this.contact = new StoredValue(
      {
        key: 'serverContact',
        schema: contactSchema,
        initialValue: { offsetMs: 0, lastContactAt: null },
        lifetime: 'device',
      },
      storage,
    );
  }

  /** Returns the corrected time as an ISO string. */
  getNow(): string {
    return toIsoString(Date.now() + this.contact.getValue().offsetMs);
  }

  recordResponse(serverTime: string, requestStartMs: number): void {
    const previous = this.contact.getValue();
    const offsetMs = this.measureOffset(serverTime, requestStartMs);
    const elapsedMs = Math.abs(
      Date.parse(serverTime) -
        Date.parse(previous.lastContactAt ?? toIsoString(0)),
    );
    if (offsetMs !== previous.offsetMs || elapsedMs >= MINUTE_MS) {
      void this.contact.trySetValue({ offsetMs, lastContactAt: serverTime });
    }
  }

  private measureOffset(serverTime: string, requestStartMs: number): number {
    const previousOffsetMs = this.contact.getValue().offsetMs;
    const roundTripMs = Date.now() - requestStartMs;
    const measuredMs = Math.round(
      Date.parse(serverTime) - (requestStartMs + roundTripMs / 2),
    );
    // Ignoring changes within the measuring error keeps consecutive taps in order.
    if (
      Math.abs(roundTripMs) > MAX_ROUND_TRIP_MS ||
      Math.abs(measuredMs - previousOffsetMs) < MAX_ROUND_TRIP_MS
    ) {
      return previousOffsetMs;
    }
    return Math.abs(measuredMs) > OFFSET_THRESHOLD_MS ? measuredMs : 0;
  }
}
