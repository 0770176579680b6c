import {
  calculateRemainingDriving,
  getLimitLevel,
  toIsoString,
  type Period,
  type TimeSpan,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { useDriverStatus } from '../hooks/useDriverStatus';
import { LIMIT_TONES } from '../limitTones';
import { DayStrip } from './DayStrip';
import { RestProgressView } from './RestProgressView';
import { RunningTime } from './RunningTime';
import { TachographMismatchBanner } from './TachographMismatchBanner';

interface CurrentStateCardProps {
  currentPeriod: Period | undefined;
  todayPeriods: Period[];
  todaySpan: TimeSpan;
  now: string;
}

export function CurrentStateCard({
  currentPeriod,
  todayPeriods,
  todaySpan,
  now,
}: CurrentStateCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = useDriverStatus();
  return (
    <Card>
      {currentPeriod ? (
        <View>
          <AppText variant="label" color="textSecondary">
            {t(`workingState.stateSince.${currentPeriod.activity}`, {
              time: formatter.formatShortTime(
                toIsoString(currentPeriod.startMs),
                now,
              ),
            })}
          </AppText>
          <View style={styles.timeRow}>
            <RunningTime startMs={currentPeriod.startMs} hasSeconds />
            {status &&
              !status.restProgress &&
              (currentPeriod.activity === 'driving' ||
                status.limits.continuousDrivingMin > 0) && (
                <BreakChip
                  timeUntilBreakMin={calculateRemainingDriving(status).break}
                />
              )}
          </View>
        </View>
      ) : (
        <View>
          <AppText variant="title">{t('workingState.none.title')}</AppText>
          <AppText color="textSecondary">{t('workingState.none.text')}</AppText>
        </View>
      )}
      {status?.restProgress ? (
        <RestProgressView status={status} />
      ) : (
        <DayStrip periods={todayPeriods} daySpan={todaySpan} />
      )}
      <TachographMismatchBanner
        status={status}
        loggedState={currentPeriod?.activity}
      />
    </Card>
  );
}

function BreakChip({
  timeUntilBreakMin,
}: {
  timeUntilBreakMin: number;
}): ReactElement {
  const { t } = useTranslation();
  const duration = useFormatter().formatHours(timeUntilBreakMin);
  const level = getLimitLevel('break', timeUntilBreakMin);
  return (
    <Chip
      icon="coffee"
      tone={LIMIT_TONES[level]}
      text={
        level === 'reached'
          ? t('workingState.breakDue')
          : t('workingState.breakIn', { duration })
      }
    />
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
