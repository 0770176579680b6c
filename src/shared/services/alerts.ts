import type { Subscribe } from '../utils/emitter';

/** `noVoice`: the engine works, but has no voice for the language. */
export type SpeechStatus = 'ready' | 'noEngine' | 'noVoice';

export interface Speaker {
  /** `language` is a BCP 47 tag. It never rejects. */
  getStatus: (language: string) => Promise<SpeechStatus>;
  /** Queues `phrase` behind earlier ones. Rejects when it will not be spoken. */
  speakPhrase: (phrase: string, language: string) => Promise<void>;
  /** Ends the current phrase and empties the queue. */
  stopSpeaking: () => Promise<void>;
  /** Opens the system's installer for what `status` reports as missing. */
  openInstaller: (status: Exclude<SpeechStatus, 'ready'>) => Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The label of the notification's category in Android's settings. */
  channelName: string;
  /** What `onPress` reports for this notification. */
  payload: string;
}

export interface Notifications {
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** `timestamp` is in the future, in epoch milliseconds on the device's clock. */
  scheduleNotification: (
    notification: LocalNotification,
    timestamp: number,
  ) => Promise<void>;
  cancelScheduled: (id: string) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** Removes the shown and the scheduled notifications. */
  cancelAll: () => Promise<void>;
  /** Reports the payload of a tapped notification, also of one that launched the app. */
  onPress: Subscribe<string>;
}

/** Keeps the app running behind other apps on Android. On iOS it does nothing. */
export interface ForegroundService {
  /** Call it only in the foreground. A repeated call updates the ongoing notification. */
  startService: (
    texts: Pick<LocalNotification, 'title' | 'body' | 'channelName'>,
  ) => Promise<void>;
  stopService: () => Promise<void>;
  /** Whether the system's battery optimisation applies to the app. */
  isBatteryRestricted: () => Promise<boolean>;
  openBatterySettings: () => Promise<void>;
}
