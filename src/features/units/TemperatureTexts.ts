import {
  getSpanMinuteCount,
  type Excursion,
  type LogSpan,
  type TemperatureAlarm,
  type TemperatureLog,
  type Unit,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../shared/utils/joinParts';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

/** Words temperatures alike on screen and on paper. */
export class TemperatureTexts {
  constructor(
    private readonly t: TFunction,
    private readonly formatter: Formatter,
  ) {}

  /** "3.8 °C" */
  formatCelsius(celsius: number): string {
    return this.t('temperatures.celsius', { value: this.formatValue(celsius) });
  }

  /** "3.2 to 4.1 °C", or one value when both ends are equal. */
  formatRange({
    minimum,
    maximum,
  }: {
    minimum: number;
    maximum: number;
  }): string {
    return minimum === maximum
      ? this.formatCelsius(minimum)
      : this.t('temperatures.celsiusRange', {
          minimum: this.formatValue(minimum),
          maximum: this.formatValue(maximum),
        });
  }

  /** Returns null when dispatch has set no range. */
  formatSetRange({ minCelsius, maxCelsius }: Unit): string | null {
    if (minCelsius === null) {
      return maxCelsius === null
        ? null
        : this.t('temperatures.atMost', {
            value: this.formatValue(maxCelsius),
          });
    }
    return maxCelsius === null
      ? this.t('temperatures.atLeast', { value: this.formatValue(minCelsius) })
      : this.formatRange({ minimum: minCelsius, maximum: maxCelsius });
  }

  /** "Just now" or "12 min ago" */
  formatAge(at: string, now: string): string {
    const minuteCount = getSpanMinuteCount({ from: at, to: now });
    return minuteCount < 1
      ? this.t('temperatures.justNow')
      : this.t('temperatures.age', {
          duration: this.formatter.formatDuration(minuteCount),
        });
  }

  /** "2 gaps, 3 h in total." */
  describeGaps({ gaps }: TemperatureLog): string {
    return this.t('temperatures.gapNote', {
      count: gaps.length,
      duration: this.formatTotalLength(gaps),
    });
  }

  /** "Out of range 2 times, 35 min in total." */
  describeExcursions(excursions: Excursion[]): string {
    return this.t('advice.temperature.excursionNote', {
      count: excursions.length,
      duration: this.formatTotalLength(excursions),
    });
  }

  /** "25 min" or "25 min, ongoing" */
  formatExcursionLength(excursion: Excursion): string {
    return joinParts(
      [
        this.formatTotalLength([excursion]),
        excursion.isOngoing && this.t('advice.temperature.ongoing'),
      ],
      ', ',
    );
  }

  describeAlarm(
    alarm: TemperatureAlarm,
    now: string,
  ): { title: string; text: string; speech: string } {
    const title = this.t(`advice.temperature.alarms.${alarm.kind}`, {
      number: alarm.unit.number,
    });
    if (alarm.kind === 'silent') {
      const time = this.formatter.formatShortTime(alarm.since, now);
      return {
        title,
        text: this.t('advice.temperature.silentText', { time }),
        speech: this.t('alerts.temperatureSpeech.silent', { title }),
      };
    }
    const text = this.t('advice.temperature.readingText', {
      celsius: this.formatCelsius(alarm.reading.celsius),
      time: this.formatter.formatShortTime(alarm.reading.at, now),
      range: this.formatSetRange(alarm.unit),
    });
    // A speech engine misreads the unit symbol and the short weekday of `text`.
    const speech = this.t('alerts.temperatureSpeech.reading', {
      title,
      value: this.formatValue(alarm.reading.celsius),
    });
    return { title, text, speech };
  }

  private formatTotalLength(spans: LogSpan[]): string {
    return this.formatter.formatDuration(
      spans.reduce((sum, span) => sum + getSpanMinuteCount(span), 0),
    );
  }

  private formatValue(celsius: number): string {
    // Intl would write -0.04 as "-0.0".
    return this.formatter.formatNumber(
      Math.abs(celsius) < 0.05 ? 0 : celsius,
      ONE_DECIMAL,
    );
  }
}
