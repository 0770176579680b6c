import {
  clipPeriods,
  getDayAt,
  getDaySpan,
  type DriverStatus,
} from '@kilopost/domain';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { SIZE } from '../../../shared/theme';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { ActivityChart } from '../../workingState/components/ActivityChart';
import { useDriverStatus } from '../../workingState/hooks/useDriverStatus';
import { WorkingStateCard } from './WorkingStateCard';

/** Memoised, so that Home's other updates do not recalculate the limits. */
export const WorkingTimeSection = memo(
  function WorkingTimeContent(): ReactElement {
    const { width, height } = useWindowDimensions();
    const { isLoaded, hasError } = useCollectionView(
      useStores().workingTime.stateLog,
    );
    const isConnected = useIsConnected();
    const status = useDriverStatus();
    const isTablet = Math.min(width, height) >= SIZE.wideWindow;
    if (!status && !isLoaded && !hasError && isConnected) {
      return <Skeleton cardCount={1} />;
    }
    return (
      <>
        <WorkingStateCard status={status} />
        {isTablet && status && <TodayChartCard status={status} />}
      </>
    );
  },
);

/** Today as the limits count it, from all sources. */
function TodayChartCard({ status }: { status: DriverStatus }): ReactElement {
  const { timeZone } = useFormatter();
  const { nowMs } = status.rules.timeline;
  const day = getDayAt(nowMs, timeZone);
  const periods = clipPeriods(status.periods, {
    ...getDaySpan(day, timeZone),
    endMs: nowMs,
  });
  return (
    <Card>
      <ActivityChart
        periods={periods}
        day={day}
        timeZone={timeZone}
        nowMs={nowMs}
        isCompact
      />
    </Card>
  );
}
