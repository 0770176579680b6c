import type { Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { SPACING } from '../../../shared/theme';
import { useDriverStatus } from '../../workingState/hooks/useDriverStatus';
import { useArrivalEstimate } from '../hooks/useArrivalEstimate';
import { ArrivalLine } from './ArrivalLine';
import {
  DrivingAdvice,
  hasDrivingAdvice,
} from '../../workingState/components/DrivingAdvice';
import { TimeOnSiteLine } from './TimeOnSiteLine';

/** Every answer for the active route and its next stop. Nothing when there is none. */
export function RouteAdviceCard({ stop }: { stop: Stop }): ReactElement | null {
  const status = useDriverStatus();
  const estimate = useArrivalEstimate(stop);
  const isOnSite = stop.status === 'arrived' && stop.arrivedAt !== null;
  if (!estimate && !isOnSite && !(status && hasDrivingAdvice(status))) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {status && <DrivingAdvice status={status} />}
      {estimate && <ArrivalLine stop={stop} estimate={estimate} />}
      <TimeOnSiteLine stop={stop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
