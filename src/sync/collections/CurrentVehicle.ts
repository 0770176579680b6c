import type { Profile } from '@kilopost/domain';
import { z } from 'zod';
import { createEmitter } from '../../shared/utils/emitter';
import type { OutboxItem } from '../outbox/outboxItem';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../storage/StoredValue';

const NO_VEHICLE_ID = 'none';

/** Null until the first profile is fetched. */
export const CACHED_VEHICLE_ID: StoredValueDefinition<string | null> = {
  key: 'cachedVehicleId',
  schema: z.string().nullable(),
  initialValue: null,
  lifetime: 'signIn',
};

/** Tracks which vehicle the crew's shared caches describe: that of the active driver. */
export class CurrentVehicle {
  private readonly emitter = createEmitter<void>();
  /** Fires when the caches have become those of a previous vehicle. */
  readonly onChange = this.emitter.subscribe;

  constructor(private readonly vehicleId: StoredValue<string | null>) {}

  applyProfile(profile: Profile | null): void {
    const previousId = this.vehicleId.getValue();
    const currentId = profile?.vehicle?.id ?? NO_VEHICLE_ID;
    if (!profile || currentId === previousId) {
      return;
    }
    void this.vehicleId.trySetValue(currentId);
    if (previousId !== null) {
      this.emitter.emit();
    }
  }

  /** The backend assigns a write without a `vehicleId` to its author's current vehicle. */
  isOriginOf({ vehicleId }: Pick<OutboxItem, 'vehicleId'>): boolean {
    const currentId = this.vehicleId.getValue();
    return vehicleId === null || currentId === null || vehicleId === currentId;
  }
}
