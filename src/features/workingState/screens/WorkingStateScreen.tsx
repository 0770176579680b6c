import {
  clipPeriods,
  findPeriodAt,
  getDayAt,
  getDaySpan,
  joinPeriods,
  sumStateTotals,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StaleDataBanner } from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Skeleton } from '../../../shared/components/Skeleton';
import { SplitLayout } from '../../../shared/components/SplitLayout';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { useCollection } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import {
  useActiveDriver,
  useCompanyTimeZone,
} from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { AddRecordButton } from '../components/AddRecordButton';
import { CurrentStateCard } from '../components/CurrentStateCard';
import { PeriodList } from '../components/PeriodList';
import { StateChanger } from '../components/StateChanger';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useStatePeriods } from '../hooks/useStatePeriods';

export function WorkingStateScreen(): ReactElement {
  const { t } = useTranslation();
  const log = useCollection(useStores().workingTime.stateLog);
  const periods = useStatePeriods();
  const timeZone = useCompanyTimeZone();
  const isWide = useIsWideWindow();
  const isCardBesideButtons = useIsShortWindow() && isWide;
  const driverName = useActiveDriver()?.name;
  const now = useNow();

  const nowMs = Date.parse(now);
  const todaySpan = getDaySpan(getDayAt(now, timeZone), timeZone);
  const todayPeriods = clipPeriods(periods, { ...todaySpan, endMs: nowMs });
  const currentPeriod = findPeriodAt(joinPeriods(periods), nowMs);
  const runningStartMs = findPeriodAt(periods, nowMs)?.startMs ?? nowMs;
  const earlierPeriods = clipPeriods(periods, {
    ...todaySpan,
    endMs: runningStartMs,
  }).reverse();
  const isLoading = !log.isLoaded && log.isConnected && !log.hasError;

  const card = (
    <CurrentStateCard
      currentPeriod={currentPeriod}
      todayPeriods={todayPeriods}
      todaySpan={todaySpan}
      now={now}
    />
  );
  return (
    <Screen
      title={t('workingState.title')}
      subtitle={driverName}
      isFullWidth={isWide}
      footer={<AddRecordButton />}
    >
      <SplitLayout
        primary={
          <>
            {!isCardBesideButtons && card}
            <StateChanger
              currentState={currentPeriod?.activity}
              totals={sumStateTotals(todayPeriods)}
            />
          </>
        }
        secondary={
          <>
            {isCardBesideButtons && card}
            <StaleDataBanner status={log} />
            <SectionLabel text={t('workingState.earlier.title')} />
            {isLoading && earlierPeriods.length === 0 ? (
              <Skeleton cardCount={1} />
            ) : (
              <PeriodList
                periods={earlierPeriods}
                emptyTitle={t('workingState.earlier.emptyTitle')}
                emptyText={t('workingState.earlier.emptyText')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
