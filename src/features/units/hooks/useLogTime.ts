import { MINUTE_MS, toIsoString } from '@kilopost/domain';
import { useNow } from '../../../store/hooks/useNow';

/**
 * Returns the last millisecond of the current minute. A log that ends there holds
 * the newest reading, and is recomputed once a minute instead of at each render.
 */
export function useLogTime(): string {
  const minuteIndex = Math.floor(Date.parse(useNow()) / MINUTE_MS);
  return toIsoString((minuteIndex + 1) * MINUTE_MS - 1);
}
