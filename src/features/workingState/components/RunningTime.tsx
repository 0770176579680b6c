import { floorToMinutes, MINUTE_MS, SECOND_MS } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../../shared/components/AppText';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';

/** The time since `startMs`. It is a component of its own so that each tick renders nothing else. */
export function RunningTime({
  startMs,
  hasSeconds,
}: {
  startMs: number;
  hasSeconds?: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const elapsedMs = Math.max(0, Date.parse(useNow(SECOND_MS)) - startMs);
  const hoursAndMinutes = formatter.formatHours(floorToMinutes(elapsedMs));
  const seconds = String(
    Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS),
  ).padStart(2, '0');
  return (
    <AppText variant="display" isTabular>
      {hasSeconds ? `${hoursAndMinutes}:${seconds}` : hoursAndMinutes}
    </AppText>
  );
}
