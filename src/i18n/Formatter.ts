import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment-timezone';
import './momentLocales';

const MINUTES_PER_HOUR = 60;

/**
 * Formats ISO times, durations and numbers in one language and one time zone.
 * The zone is explicit because Hermes keeps a stale one after a border crossing.
 */
export class Formatter {
  readonly timeZone: string;

  constructor(
    private readonly t: TFunction,
    readonly language: string,
    timeZone: string,
  ) {
    // PostgreSQL and the device can know zones that the bundled database lacks.
    this.timeZone = moment.tz.zone(timeZone) ? timeZone : 'UTC';
  }

  /** "09:20" */
  formatTime(time: string): string {
    return this.toMoment(time).format('HH:mm');
  }

  /** "Sat 9 Jan" */
  formatDay(time: string): string {
    return this.toMoment(time).format(this.t('formats.day'));
  }

  /** "Today", "Yesterday", "Tomorrow" or "Sat 9 Jan" */
  formatRelativeDay(time: string, now: string): string {
    switch (this.countDaysBetween(now, time)) {
      case -1:
        return this.t('formats.yesterday');
      case 0:
        return this.t('formats.today');
      case 1:
        return this.t('formats.tomorrow');
      default:
        return this.formatDay(time);
    }
  }

  /** "Today, 10:42" or "Sat 9 Jan, 09:00" */
  formatDayAndTime(time: string, now: string): string {
    return `${this.formatRelativeDay(time, now)}, ${this.formatTime(time)}`;
  }

  /** The shortest unambiguous form: "09:20" today, "Sat 06:00" within three days, else with the date. */
  formatShortTime(time: string, now: string): string {
    const dayCount = Math.abs(this.countDaysBetween(now, time));
    if (dayCount === 0) {
      return this.formatTime(time);
    }
    const day =
      dayCount <= 3 ? this.toMoment(time).format('ddd') : this.formatDay(time);
    return `${day} ${this.formatTime(time)}`;
  }

  /** "48 min", "2 h" or "2 h 5 min" */
  formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    if (hours === 0) {
      return this.t('formats.minutes', { minutes });
    }
    return minutes === 0
      ? this.t('formats.hours', { hours })
      : this.t('formats.hoursAndMinutes', { hours, minutes });
  }

  /** "0:48" or "34:20", as a tachograph shows a duration. */
  formatHours(minuteCount: number): string {
    const minutes = String(minuteCount % MINUTES_PER_HOUR).padStart(2, '0');
    return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}:${minutes}`;
  }

  formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
    // i18next caches the Intl formatter, which is slow to construct on Hermes.
    return this.t('formats.number', {
      value,
      formatParams: { value: options },
    });
  }

  toMoment(time: string): Moment {
    return moment.tz(time, this.timeZone).locale(this.language);
  }

  private countDaysBetween(from: string, to: string): number {
    return Math.round(
      this.toMoment(to)
        .startOf('day')
        .diff(this.toMoment(from).startOf('day'), 'days', true),
    );
  }
}
