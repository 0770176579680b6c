import { NAVIGATION_APPS, type NavigationApp } from '@kilopost/domain';
import { z } from 'zod';
import type { StoredValue } from '../sync/storage/StoredValue';
import type { SyncEngine } from '../sync/SyncEngine';

const appearanceSchema = z.enum(['night', 'day', 'automatic']);
export type Appearance = z.infer<typeof appearanceSchema>;

export interface SettingsStore {
  /** Null until the driver has chosen one. */
  navigationApp: StoredValue<NavigationApp | null>;
  appearance: StoredValue<Appearance>;
}

export function createSettingsStore(sync: SyncEngine): SettingsStore {
  return {
    navigationApp: sync.addStoredValue({
      key: 'navigationApp',
      schema: z.enum(NAVIGATION_APPS).nullable(),
      initialValue: null,
      lifetime: 'device',
    }),
    appearance: sync.addStoredValue({
      key: 'appearance',
      schema: appearanceSchema,
      initialValue: 'night',
      lifetime: 'device',
    }),
  };
}
