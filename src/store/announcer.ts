import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import type { LocalNotification } from '../shared/services/alerts';
import type { ScreenParams } from '../shared/types/navigation';
import type { StoredValue } from '../sync/storage/StoredValue';
import type { SyncEngine } from '../sync/SyncEngine';

export type ScreenTarget = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name]
    ? { name: Name; params?: ScreenParams[Name] }
    : { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

export interface Announcement {
  /** The notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  text: string;
  /** The phrase to speak. Defaults to `title` followed by `text`. */
  speech?: string;
  /** The screen that a tap on the notification opens. */
  target: ScreenTarget;
}

/** The only caller of the speaker and of system notifications. No method throws: failures are logged. */
export interface Announcer {
  isVoiceOn: StoredValue<boolean>;
  /** Speaks, unless the voice is off, and shows a notification. Does nothing while signed out. */
  announce: (announcement: Announcement) => void;
  /**
   * Has the system show the notification at the ISO time `at` (on `sync.clock`), also while
   * the app is suspended. Nothing is spoken. A past time only cancels the earlier schedule.
   */
  scheduleNotification: (announcement: Announcement, at: string) => void;
  /** Leaves a notification that is already shown. */
  cancelScheduled: (id: string) => void;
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
    cancelScheduled,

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
      logFailure(
        notifications.showNotification(buildNotification(announcement)),
        `Could not show the notification "${id}"`,
      );
    },

    scheduleNotification(announcement, at) {
      const delayMs = Date.parse(at) - Date.parse(sync.clock.getNow());
      if (delayMs <= 0) {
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
