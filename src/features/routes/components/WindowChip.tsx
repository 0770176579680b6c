import {
  getWindowStatus,
  type Stop,
  type WindowStatus,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { Tone } from '../../../shared/theme';
import { useNow } from '../../../store/hooks/useNow';
import { useArrivalEstimate } from '../hooks/useArrivalEstimate';
import { useStopTexts } from '../hooks/useStopTexts';

const PHASE_TONES: Record<WindowStatus['phase'], Tone> = {
  early: 'success',
  open: 'success',
  closing: 'warning',
  late: 'danger',
};

interface WindowChipProps {
  stop: Stop;
  /** Shows the window itself until it is closing, for a card that has no other place for it. */
  showsWindow?: boolean;
}

/** How the driver stands against a stop's time window, or the arrival time once there. */
export function WindowChip({
  stop,
  showsWindow,
}: WindowChipProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = getWindowStatus(stop, useNow());
  const { statusText, windowText } = useStopTexts(stop);
  const isAtRisk = useArrivalEstimate(stop)?.punctuality === 'late';
  if (statusText) {
    return <Chip tone="accent" icon="map-marker-check" text={statusText} />;
  }
  if (!status || !windowText) {
    return null;
  }
  const hasTimeLeft = status.phase === 'early' || status.phase === 'open';
  // Green would contradict an estimate that misses the window.
  const tone =
    hasTimeLeft && isAtRisk ? 'textSecondary' : PHASE_TONES[status.phase];
  if (showsWindow && hasTimeLeft) {
    return <Chip tone={tone} icon="clock-outline" text={windowText} />;
  }
  const text =
    status.phase === 'open'
      ? t('stops.window.open')
      : t(`stops.window.${status.phase}`, {
          duration: formatter.formatDuration(status.minuteCount),
        });
  return <Chip tone={tone} text={text} />;
}
