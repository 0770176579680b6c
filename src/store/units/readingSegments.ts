import {
  DAY_MS,
  getLoggedAttachments,
  HOUR_MS,
  listLogDayStarts,
  toIsoString,
  type UnitAttachment,
} from '@kilopost/domain';

export const SEGMENT_NAME_PREFIX = 'temp-readings:';

/** A part of one unit's log that is fetched and stored by itself. */
export interface ReadingSegment {
  name: string;
  unitId: string;
  /** The recent segment overlaps the days. It alone is polled, which keeps the traffic small. */
  isRecent: boolean;
  /** `to` is exclusive. */
  getRange: (now: string) => { from: string; to: string };
}

/** Returns the segments to keep on the device: each unit's UTC days in order, then its recent hours. */
export function listReadingSegments(
  attachments: UnitAttachment[],
  now: string,
): ReadingSegment[] {
  return getLoggedAttachments(attachments, now).flatMap(attachment => {
    const unitId = attachment.unit.id;
    const days = listLogDayStarts(attachment, now).map(startMs =>
      createDaySegment(unitId, startMs),
    );
    return [...days, createRecentSegment(unitId)];
  });
}

function createDaySegment(unitId: string, startMs: number): ReadingSegment {
  const range = {
    from: toIsoString(startMs),
    to: toIsoString(startMs + DAY_MS),
  };
  return {
    name: `${SEGMENT_NAME_PREFIX}${unitId}:${range.from}`,
    unitId,
    isRecent: false,
    getRange: () => range,
  };
}

/** It reaches back at least an hour, which overlaps the 30-minute fetch of the current day. */
function createRecentSegment(unitId: string): ReadingSegment {
  return {
    name: `${SEGMENT_NAME_PREFIX}${unitId}:recent`,
    unitId,
    isRecent: true,
    getRange(now) {
      const hourStartMs = Math.floor(Date.parse(now) / HOUR_MS) * HOUR_MS;
      return {
        from: toIsoString(hourStartMs - HOUR_MS),
        to: toIsoString(hourStartMs + HOUR_MS),
      };
    },
  };
}
