import {
  floorToMinutes,
  getPastMidnightMs,
  MINUTE_MS,
  toIsoString,
  type DriverStatus,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { AppNavigation } from '../../../shared/types/navigation';

/** An older gap no longer affects the driving times. */
const GAP_LOOKBACK_DAY_COUNT = 14;

/** Names each assumption behind the figures. */
export function DataQualityBanners({
  status,
}: {
  status: DriverStatus;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const formatter = useFormatter();
  const { limits, rules, currentPeriod, tachoDataEndMs } = status;
  const now = toIsoString(rules.timeline.nowMs);
  const ageMs =
    tachoDataEndMs === null ? 0 : rules.timeline.nowMs - tachoDataEndMs;
  const lookbackStartMs = getPastMidnightMs(now, GAP_LOOKBACK_DAY_COUNT);
  const gap = limits.assumedRests
    .filter(
      ({ start, end }) =>
        Date.parse(end) > lookbackStartMs &&
        Date.parse(end) - Date.parse(start) >= MINUTE_MS,
    )
    .at(-1);
  return (
    <>
      {ageMs > 0 && !status.hasFreshTachoData && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('tachograph.stale.title', {
            age: formatter.formatDuration(floorToMinutes(ageMs)),
          })}
          text={
            currentPeriod
              ? t('tachograph.stale.counting', {
                  state: t(`workingState.states.${currentPeriod.activity}`),
                })
              : t('tachograph.stale.notCounting')
          }
          action={{
            label: t('tachograph.stale.action'),
            onPress: () => navigation.navigate('WorkingState'),
          }}
        />
      )}
      {gap && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          text={t('tachograph.gap.text', {
            start: formatter.formatShortTime(gap.start, now),
            end: formatter.formatShortTime(gap.end, now),
          })}
          action={{
            label: t('tachograph.gap.action'),
            onPress: () =>
              navigation.navigate('ActivityRecord', { ...gap, state: 'rest' }),
          }}
        />
      )}
      {limits.hasShortHistory && (
        <Banner
          tone="accent"
          icon="history"
          text={t('tachograph.shortHistory')}
        />
      )}
    </>
  );
}
