import { DAY_MS, HOUR_MS, toIsoString } from '../common';
import type { Route } from '../routes';
import { getLatestAttachments } from './attachments';
import type { UnitAttachment } from './schemas';

const MAX_LOG_DURATION_MS = 7 * DAY_MS;

/** How long the log of a detached unit stays on the device. */
const DETACHED_LOG_RETENTION_MS = DAY_MS;

/** ISO times, both inclusive. */
export interface LogSpan {
  from: string;
  to: string;
}

export interface LogPeriod extends LogSpan {
  name: 'sixHours' | 'day' | 'sinceAttached' | 'week';
}

/** Returns the attachments whose temperature log the device keeps, one for each unit. */
export function getLoggedAttachments(
  attachments: UnitAttachment[],
  now: string,
): UnitAttachment[] {
  const cutoff = toIsoString(Date.parse(now) - DETACHED_LOG_RETENTION_MS);
  return getLatestAttachments(attachments).filter(
    ({ detachedAt }) => detachedAt === null || detachedAt > cutoff,
  );
}

/** Returns the whole attachment, or its last 7 days when it is longer. */
export function getFullLogPeriod(
  attachment: UnitAttachment,
  now: string,
): LogPeriod {
  const to = attachment.detachedAt ?? now;
  const weekStart = toIsoString(Date.parse(to) - MAX_LOG_DURATION_MS);
  if (attachment.attachedAt < weekStart) {
    return { name: 'week', from: weekStart, to };
  }
  // The clock that set `attachedAt` can be ahead of this one.
  const from = attachment.attachedAt < to ? attachment.attachedAt : to;
  return { name: 'sinceAttached', from, to };
}

/** Returns the periods that every log offers. The first two can start before the attachment. */
export function listLogPeriods(
  attachment: UnitAttachment,
  now: string,
): [LogPeriod, LogPeriod, LogPeriod] {
  const fullPeriod = getFullLogPeriod(attachment, now);
  const { to } = fullPeriod;
  return [
    { name: 'sixHours', from: toIsoString(Date.parse(to) - 6 * HOUR_MS), to },
    { name: 'day', from: toIsoString(Date.parse(to) - DAY_MS), to },
    fullPeriod,
  ];
}

/** Returns the part of `fullPeriod` since the latest route reached its first loading stop. */
export function findLoadingPeriod(
  routes: Route[],
  fullPeriod: LogSpan,
): (LogSpan & { name: 'sinceLoading' }) | undefined {
  const from = routes
    .flatMap(
      ({ stops }) =>
        stops.find(({ kind, arrivedAt }) => kind === 'load' && arrivedAt)
          ?.arrivedAt ?? [],
    )
    .filter(
      arrivedAt => arrivedAt >= fullPeriod.from && arrivedAt < fullPeriod.to,
    )
    .sort()
    .pop();
  return from ? { name: 'sinceLoading', from, to: fullPeriod.to } : undefined;
}

/** Returns the start, in epoch milliseconds, of each UTC day that any log period touches. */
export function listLogDayStarts(
  attachment: UnitAttachment,
  now: string,
): number[] {
  const periods = listLogPeriods(attachment, now);
  const firstDayIndex = Math.floor(
    Math.min(...periods.map(({ from }) => Date.parse(from))) / DAY_MS,
  );
  const lastDayIndex = Math.floor(Date.parse(periods[0].to) / DAY_MS);
  return Array.from(
    { length: lastDayIndex - firstDayIndex + 1 },
    (_, offset) => (firstDayIndex + offset) * DAY_MS,
  );
}
