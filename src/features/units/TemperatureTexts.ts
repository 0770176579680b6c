import {
  getSpanMinuteCount,
  type TemperatureLog,
  type Unit,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';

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
    const minuteCount = gaps.reduce(
      (sum, gap) => sum + getSpanMinuteCount(gap),
      0,
    );
    return this.t('temperatures.gapNote', {
      count: gaps.length,
      duration: this.formatter.formatDuration(minuteCount),
    });
  }

  private formatValue(celsius: number): string {
    // Intl would write -0.04 as "-0.0".
    return this.formatter.formatNumber(
      Math.abs(celsius) < 0.05 ? 0 : celsius,
      ONE_DECIMAL,
    );
  }
}
