import type { Stop } from '../routes';
import type { Unit, UnitAttachment } from './schemas';

export function isAttachmentOpen(attachment: UnitAttachment): boolean {
  return attachment.detachedAt === null;
}

export function applyUnitAttach(
  attachments: UnitAttachment[],
  unit: Unit,
  attachedAt: string,
): UnitAttachment[] {
  const isApplied = attachments.some(
    attachment =>
      attachment.unit.id === unit.id &&
      (isAttachmentOpen(attachment) || attachment.attachedAt === attachedAt),
  );
  return isApplied
    ? attachments
    : [...attachments, { unit, attachedAt, detachedAt: null }];
}

export function applyUnitDetach(
  attachments: UnitAttachment[],
  unitId: string,
  detachedAt: string,
): UnitAttachment[] {
  return attachments.map(attachment =>
    attachment.unit.id === unitId && isAttachmentOpen(attachment)
      ? { ...attachment, detachedAt }
      : attachment,
  );
}

/** Returns each unit's last attachment. `attachments` is ordered oldest first. */
export function getLatestAttachments(
  attachments: UnitAttachment[],
): UnitAttachment[] {
  return Array.from(
    new Map(
      attachments.map(attachment => [attachment.unit.id, attachment]),
    ).values(),
  );
}

/** Returns the time that a stop's handover describes: the departure, or `now` until then. */
export function getHandoverTime(stop: Stop, now: string): string {
  return stop.doneAt ?? stop.skippedAt ?? now;
}

/** Returns the units on the vehicle during a stop, including one dropped or picked up there. */
export function findUnitsAtStop(
  attachments: UnitAttachment[],
  stop: Stop,
  now: string,
): Unit[] {
  const departedAt = stop.doneAt ?? stop.skippedAt;
  const arrivedAt = stop.arrivedAt ?? getHandoverTime(stop, now);
  const overlapping = attachments.filter(
    ({ attachedAt, detachedAt }) =>
      (departedAt === null || attachedAt <= departedAt) &&
      (detachedAt === null || detachedAt >= arrivedAt),
  );
  return getLatestAttachments(overlapping).map(({ unit }) => unit);
}
