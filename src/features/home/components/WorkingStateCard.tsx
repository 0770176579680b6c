import {
  calculateRemainingDriving,
  findPeriodAt,
  joinPeriods,
  toIsoString,
  type DriverStatus,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SIZE, SPACING } from '../../../shared/theme';
import { STATE_ICONS, STATE_TONES } from '../../../shared/theme/workingStates';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import {
  describeLimits,
  LimitRings,
} from '../../tachograph/components/LimitRings';
import { describeDataSource } from '../../tachograph/describeDataSource';
import { DrivingAdvice } from '../../workingState/components/DrivingAdvice';
import { RunningTime } from '../../workingState/components/RunningTime';
import { TachographMismatchBanner } from '../../workingState/components/TachographMismatchBanner';
import { useStatePeriods } from '../../workingState/hooks/useStatePeriods';

export function WorkingStateCard({
  status,
}: {
  status: DriverStatus | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const formatter = useFormatter();
  const now = useNow();
  const period = findPeriodAt(joinPeriods(useStatePeriods()), Date.parse(now));
  const remainingDriving = status
    ? calculateRemainingDriving(status)
    : undefined;
  const tone = period && STATE_TONES[period.activity];
  const title = period
    ? t(`workingState.states.${period.activity}`)
    : t('workingState.none.title');
  const detail = period
    ? t('workingState.since', {
        time: formatter.formatShortTime(toIsoString(period.startMs), now),
      })
    : t('workingState.none.text');
  return (
    <Card style={styles.card}>
      <Touchable
        label={joinParts([t('workingState.title'), title, detail], ', ')}
        onPress={() => navigation.navigate('WorkingState')}
        style={styles.header}
      >
        <Disc
          icon={period ? STATE_ICONS[period.activity] : 'timer-outline'}
          tone={tone}
        />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText variant="title" color={tone}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
          {period && <RunningTime startMs={period.startMs} />}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      <Touchable
        label={describeLimits(t, formatter, remainingDriving)}
        onPress={() => navigation.navigate('Tachograph')}
      >
        <LimitRings remainingDriving={remainingDriving} />
      </Touchable>
      {status && (
        <View>
          <DrivingAdvice status={status} isCentered />
          {!status.hasFreshTachoData && (
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered={!status.restProgress}
            >
              {describeDataSource(t, formatter, status)}
            </AppText>
          )}
        </View>
      )}
      <TachographMismatchBanner
        status={status}
        loggedState={period?.activity}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  // A long state name moves the running time to a second line.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  texts: { flexShrink: 1 },
});
