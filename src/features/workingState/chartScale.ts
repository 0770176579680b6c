import { getDurationMs, type TimeSpan } from '@kilopost/domain';

type Percentage = `${number}%`;

/** Keeps a one-minute activity visible on a phone. */
const MIN_BAR_PERCENT = 0.4;

export function getTimeOffset(timeMs: number, day: TimeSpan): Percentage {
  return `${toPercent(timeMs - day.startMs, day)}%`;
}

/** Returns the SVG attributes of a period's bar in a chart that spans `day`. */
export function getBarBounds(
  period: TimeSpan,
  day: TimeSpan,
): { x: Percentage; width: Percentage } {
  return {
    x: getTimeOffset(period.startMs, day),
    width: `${Math.max(toPercent(getDurationMs(period), day), MIN_BAR_PERCENT)}%`,
  };
}

/** Rounded, so that a tiny value is not printed with an exponent. */
function toPercent(durationMs: number, day: TimeSpan): number {
  return Number(((100 * durationMs) / getDurationMs(day)).toFixed(3));
}
