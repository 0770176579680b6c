import { NAVIGATION_APPS, type NavigationApp } from '@kilopost/domain';
import { z } from 'zod';
import { LANGUAGES } from '../i18n/languages';
import type { StoredValue } from '../sync/storage/StoredValue';
import type { SyncEngine } from '../sync/SyncEngine';

const appearanceSchema = z.enum(['night', 'day', 'automatic']);
type Appearance = z.infer<typeof appearanceSchema>;

const languageSettingSchema = z.enum(['automatic', ...LANGUAGES]);
export type LanguageSetting = z.infer<typeof languageSettingSchema>;

export interface SettingsStore {
  /** Null until the driver has chosen one. */
  navigationApp: StoredValue<NavigationApp | null>;
  appearance: StoredValue<Appearance>;
  language: StoredValue<LanguageSetting>;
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
    language: sync.addStoredValue({
      key: 'language',
      schema: languageSettingSchema,
      initialValue: 'automatic',
      lifetime: 'device',
    }),
  };
}
