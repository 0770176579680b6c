import {
  isBreakAlertOn,
  type BreakAlertChoice,
  type DriverStatus,
} from '@kilopost/domain';
import { z } from 'zod';
import type { StoredValue } from '../../sync/storage/StoredValue';
import type { SyncEngine } from '../../sync/SyncEngine';

/** Whether the end of the active driver's running break is announced. */
export interface BreakAlertStore {
  /** Each driver's latest choice, by driver id. Read it through `isAlertOn`. */
  choices: StoredValue<Record<string, BreakAlertChoice>>;
  isAlertOn: (status: DriverStatus) => boolean;
  /** Applies to the running rest only. Rejects when it cannot be stored. */
  setAlertOn: (isOn: boolean) => Promise<void>;
}

export function createBreakAlertStore(sync: SyncEngine): BreakAlertStore {
  const choices = sync.addStoredValue({
    key: 'breakAlertChoices',
    schema: z.record(
      z.string(),
      z.object({ isOn: z.boolean(), chosenAtMs: z.number() }),
    ),
    initialValue: {},
    lifetime: 'signIn',
  });
  return {
    choices,

    isAlertOn(status) {
      const driverId = sync.sessions.getActiveDriverId();
      return isBreakAlertOn(
        status,
        sync.services.locale.getTimeZone(),
        driverId ? choices.getValue()[driverId] : undefined,
      );
    },

    setAlertOn(isOn) {
      const { driverId, createdAt } = sync.getWriteOrigin();
      return choices.setValue({
        ...choices.getValue(),
        [driverId]: { isOn, chosenAtMs: Date.parse(createdAt) },
      });
    },
  };
}
