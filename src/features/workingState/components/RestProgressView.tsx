import {
  floorToMinutes,
  FULL_BREAK_MS,
  toIsoString,
  type DriverStatus,
  type RestThreshold,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { formatEarliestTime } from '../formatEarliestTime';
import { BreakAlertButton } from './BreakAlertButton';

/** The next threshold of a running rest, and the earliest legal departure. */
export function RestProgressView({
  status,
}: {
  status: DriverStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!status.restProgress) {
    return null;
  }
  const { thresholds, departureAtMs, breakEndMs } = status.restProgress;
  const { nowMs } = status.rules.timeline;
  const now = toIsoString(nowMs);
  const [next] = thresholds;

  function describeThreshold({
    durationMs,
    reachedAtMs,
  }: RestThreshold): string {
    const isBreak = durationMs <= FULL_BREAK_MS;
    return t(isBreak ? 'advice.rest.nextBreak' : 'advice.rest.nextRest', {
      duration: formatter.formatDuration(floorToMinutes(durationMs)),
      time: formatEarliestTime(formatter, reachedAtMs, now),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ProgressBar
          fraction={next ? 1 - (next.reachedAtMs - nowMs) / next.durationMs : 1}
          tone="success"
        />
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {next ? describeThreshold(next) : t('advice.rest.complete')}
          </AppText>
          <AppText
            variant="captionStrong"
            color={departureAtMs === null ? 'success' : 'text'}
          >
            {departureAtMs === null
              ? t('advice.rest.leaveNow')
              : t('advice.rest.leaveFrom', {
                  time: formatEarliestTime(formatter, departureAtMs, now),
                })}
          </AppText>
        </View>
      </View>
      {breakEndMs !== null && nowMs < breakEndMs && (
        <BreakAlertButton status={status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
