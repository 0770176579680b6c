/** A write that a store action reported as saved. */
export interface ConfirmedWrite {
  /** Identifies the write's effect in the table `applied_writes`. */
  marker: string;
  /** Writes of one group must be applied in the order of their confirmation. */
  orderingGroup: string;
  driverId: string;
  /** The write may be dropped in favour of one whose marker has this prefix. */
  replacementPrefix?: string;
}

/** An effect that the database recorded. `driverId` is null where the row stores no author. */
export interface AppliedWrite {
  marker: string;
  driverId: string | null;
}

/** The markers of the writes that break each guarantee. */
export type Violations = Record<
  'lost' | 'duplicated' | 'outOfOrder' | 'misattributed',
  string[]
>;

/**
 * Both lists are in chronological order. An action that a kill interrupted may
 * have stored its write, so `interruptedCount` unconfirmed effects are allowed.
 */
export function compareWrites(
  confirmedWrites: ConfirmedWrite[],
  appliedWrites: AppliedWrite[],
  interruptedCount = 0,
): Violations {
  const violations: Violations = {
    lost: [],
    duplicated: [],
    outOfOrder: [],
    misattributed: [],
  };
  const effectsByMarker = new Map<string, AppliedWrite & { index: number }>();
  for (const [index, effect] of appliedWrites.entries()) {
    if (effectsByMarker.has(effect.marker)) {
      violations.duplicated.push(effect.marker);
    } else {
      effectsByMarker.set(effect.marker, { ...effect, index });
    }
  }

  const lastIndexByGroup = new Map<string, number>();
  for (const write of confirmedWrites) {
    const { marker, orderingGroup, driverId } = write;
    const effect = effectsByMarker.get(marker);
    effectsByMarker.delete(marker);
    if (!effect) {
      if (!isReplaced(write, appliedWrites)) {
        violations.lost.push(marker);
      }
      continue;
    }
    if (effect.index < (lastIndexByGroup.get(orderingGroup) ?? 0)) {
      violations.outOfOrder.push(marker);
    }
    if (effect.driverId !== null && effect.driverId !== driverId) {
      violations.misattributed.push(marker);
    }
    lastIndexByGroup.set(orderingGroup, effect.index);
  }

  if (effectsByMarker.size > interruptedCount) {
    violations.duplicated.push(...effectsByMarker.keys());
  }
  return violations;
}

function isReplaced(
  { replacementPrefix }: ConfirmedWrite,
  appliedWrites: AppliedWrite[],
) {
  return (
    replacementPrefix !== undefined &&
    appliedWrites.some(({ marker }) => marker.startsWith(replacementPrefix))
  );
}
