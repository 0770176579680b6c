import { findLatestReading, type UnitAttachment } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { SPACING } from '../../../shared/theme';
import { useReadings } from '../hooks/useReadings';
import { LatestReadingCard } from './LatestReadingCard';
import { RecentReadingList } from './RecentReadingList';
import { TemperatureHistory } from './TemperatureHistory';

export function UnitTemperatures({
  attachment,
  now,
}: {
  attachment: UnitAttachment;
  now: string;
}): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const readings = useReadings(attachment.unit.id);
  const latestReading = findLatestReading(readings.data, now);
  if (!latestReading) {
    return readings.isLoaded ? (
      <>
        <StaleDataBanner status={readings} />
        <EmptyState
          icon="thermometer"
          title={t('temperatures.empty.title')}
          text={t('temperatures.empty.text')}
        />
      </>
    ) : (
      <LoadPlaceholder status={readings} />
    );
  }
  const recentReadings = (
    <RecentReadingList
      unit={attachment.unit}
      readings={readings.data}
      now={now}
    />
  );
  // Both layouts share one tree, so that a rotation keeps the chosen period.
  return (
    <>
      <StaleDataBanner status={readings} />
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={[styles.stack, isWide && styles.mainColumn]}>
          <LatestReadingCard
            unit={attachment.unit}
            reading={latestReading}
            now={now}
          />
          {isWide && recentReadings}
        </View>
        <View style={[styles.stack, isWide && styles.historyColumn]}>
          <TemperatureHistory
            attachment={attachment}
            readings={readings.data}
            now={now}
          />
          {!isWide && recentReadings}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  stack: { gap: SPACING.md },
  mainColumn: { flex: 2 },
  historyColumn: { flex: 3 },
});
