import { MINUTE_MS, toIsoString } from '../common';
import { isAttachmentOpen } from './attachments';
import { findExcursions, hasSetRange, type Deviation } from './excursions';
import type { TempReading, Unit, UnitAttachment } from './schemas';
import { isFaultyReading, MAX_READING_INTERVAL_MS } from './temperatureLog';

/** The device's clock is corrected only when it is further off than this. */
const MAX_CLOCK_OFFSET_MS = 2 * MINUTE_MS;

/** `since` is the start of the episode. */
export type TemperatureAlarm =
  | { kind: Deviation; unit: Unit; since: string; reading: TempReading }
  | { kind: 'silent'; unit: Unit; since: string };

/** Returns the alarms of an attached unit with a set range, an excursion first. `readings` are sorted oldest first. */
export function listTemperatureAlarms(
  attachment: UnitAttachment,
  readings: TempReading[],
  now: string,
): TemperatureAlarm[] {
  if (!isAttachmentOpen(attachment) || !hasSetRange(attachment.unit)) {
    return [];
  }
  const latestAt = toIsoString(Date.parse(now) + MAX_CLOCK_OFFSET_MS);
  const pastReadings = readings.filter(({ at }) => at <= latestAt);
  return [
    findExcursionAlarm(attachment, pastReadings),
    findSilenceAlarm(attachment, pastReadings, now),
  ].filter(alarm => alarm !== null);
}

function findExcursionAlarm(
  { unit, attachedAt }: UnitAttachment,
  readings: TempReading[],
): TemperatureAlarm | null {
  // An earlier reading describes another load.
  const earliestAt = toIsoString(
    Date.parse(attachedAt) - MAX_READING_INTERVAL_MS,
  );
  const validReadings = readings.filter(
    reading => reading.at >= earliestAt && !isFaultyReading(reading),
  );
  const excursion = findExcursions(validReadings, unit).at(-1);
  const reading = validReadings.at(-1);
  return excursion?.isOngoing && reading
    ? { kind: excursion.deviation, unit, since: excursion.from, reading }
    : null;
}

/** A sensor that sends only faulty values is silent. A log of manual readings alone means that there is no sensor. */
function findSilenceAlarm(
  { unit, attachedAt }: UnitAttachment,
  readings: TempReading[],
  now: string,
): TemperatureAlarm | null {
  if (readings.length > 0 && readings.every(({ manual }) => manual)) {
    return null;
  }
  const lastReading = readings
    .filter(reading => !reading.manual && !isFaultyReading(reading))
    .at(-1);
  const since =
    lastReading && lastReading.at > attachedAt ? lastReading.at : attachedAt;
  return Date.parse(now) - Date.parse(since) >= MAX_READING_INTERVAL_MS
    ? { kind: 'silent', unit, since }
    : null;
}
