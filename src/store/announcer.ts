import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import type { LocalNotification } from '../shared/services/alerts';
import type { ScreenTarget } from '../shared/types/navigation';
import type { StoredValue } from '../sync/storage/StoredValue';
import type { SyncEngine } from '../sync/SyncEngine';
import {
  createPressedNotificationStore,
  type PressedNotificationStore,
} from './pressedNotificationStore';

export interface Announcement {
  /** The notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  text: string;
  /** The phrase to speak. Defaults to `title` followed by `text`. */
  speech?: string;
  /** The screen that a tap on the notification opens. */
  target: ScreenTarget;
  /** Omits the notification, for news that the driver already sees. */
  isSpeechOnly?: boolean;
}

/** Delivers every announcement. A failure of the speaker or of a notification is logged, never thrown. */
export interface Announcer {
  isVoiceOn: StoredValue<boolean>;
  /** Turning it on speaks a sample; turning it off ends the current phrase. Rejects when it cannot be stored. */
  setVoiceOn: (isOn: boolean) => Promise<void>;
  pressedNotification: PressedNotificationStore;
  /** Speaks, unless the voice is off, and shows a notification. Does nothing while signed out. */
  announce: (announcement: Announcement) => void;
  /**
   * Has the system show the notification at the ISO time `at` (on `sync.clock`), also while
   * the app is suspended. Nothing is spoken. A past time only cancels the earlier schedule.
   */
  scheduleNotification: (announcement: Announcement, at: string) => void;
  /** Leaves a notification that is already shown. */
  cancelScheduled: (id: string) => void;
  dismissNotification: (id: string) => void;
}

export function createAnnouncer(sync: SyncEngine, i18n: I18n): Announcer {
  const { logger, notifications, speaker } = sync.services;
  const isVoiceOn = sync.addStoredValue({
    key: 'isVoiceOn',
    schema: z.boolean(),
    initialValue: true,
    lifetime: 'device',
  });

  function logFailure(operation: Promise<void>, message: string): void {
    operation.catch((error: unknown) => logger.warn(message, error));
  }

  function buildNotification(announcement: Announcement): LocalNotification {
    return {
      id: announcement.id,
      title: announcement.title,
      body: announcement.text,
      channelName: i18n.t('alerts.channelName'),
      payload: JSON.stringify(announcement.target),
    };
  }

  function cancelScheduled(id: string): void {
    logFailure(
      notifications.cancelScheduled(id),
      `Could not cancel the scheduled notification "${id}"`,
    );
  }

  return {
    isVoiceOn,
    pressedNotification: createPressedNotificationStore(sync.services),
    cancelScheduled,

    dismissNotification: id =>
      logFailure(
        notifications.dismissNotification(id),
        `Could not dismiss the notification "${id}"`,
      ),

    setVoiceOn(isOn) {
      const sample = i18n.t('alerts.voice.confirmation');
      logFailure(
        isOn
          ? speaker.speakPhrase(sample, i18n.language)
          : speaker.stopSpeaking(),
        `Could not apply isVoiceOn=${isOn} to the speaker`,
      );
      return isVoiceOn.setValue(isOn);
    },

    announce(announcement) {
      if (!sync.sessions.getActiveDriverId()) {
        return;
      }
      const { id, title, text, speech = `${title}. ${text}` } = announcement;
      if (isVoiceOn.getValue()) {
        logFailure(
          speaker.speakPhrase(speech, i18n.language),
          `Could not speak the announcement "${id}"`,
        );
      }
      if (!announcement.isSpeechOnly) {
        logFailure(
          notifications.showNotification(buildNotification(announcement)),
          `Could not show the notification "${id}"`,
        );
      }
    },

    scheduleNotification(announcement, at) {
      const delayMs = Date.parse(at) - Date.parse(sync.clock.getNow());
      if (delayMs <= 0 || !sync.sessions.getActiveDriverId()) {
        cancelScheduled(announcement.id);
        return;
      }
      logFailure(
        notifications.scheduleNotification(
          buildNotification(announcement),
          Date.now() + delayMs,
        ),
        `Could not schedule the notification "${announcement.id}"`,
      );
    },
  };
}
