import type { Position } from '@kilopost/domain';
import type { Subscribe } from '../utils/emitter';

export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setItem: (key: string, value: string) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface Connectivity {
  /** Whether the device has a network. It says nothing about the backend. */
  isConnected: () => boolean;
  onChange: Subscribe<boolean>;
}

export interface Lifecycle {
  isInForeground: () => boolean;
  onChange: Subscribe<boolean>;
}

export interface Locale {
  /** Returns the device's current IANA time zone. */
  getTimeZone: () => string;
  /** Returns the ISO 639 codes of the device's languages, the preferred one first. */
  getLanguageCodes: () => string[];
}

export interface SystemAppearance {
  /** Themes the dialogs and pickers that the system draws for this app. `unspecified` follows the device. */
  setColorScheme: (colorScheme: 'dark' | 'light' | 'unspecified') => void;
}

export interface KeepAwake {
  activate: () => void;
  deactivate: () => void;
}

export interface PositionFix extends Position {
  /** Epoch milliseconds on the device's clock. */
  timestamp: number;
}

export interface LocationProvider {
  /** Resolves to null without permission or a fix. It never prompts. */
  getFix: (maximumAgeMs: number) => Promise<PositionFix | null>;
}

export type PermissionName =
  'location' | 'camera' | 'bluetooth' | 'notifications';

/** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export interface LinkOpener {
  /** Resolves to false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
}

export interface Logger {
  warn: (message: string, error?: unknown) => void;
}
