import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { useActiveDriver, useProfile } from '../../../store/hooks/useProfile';
import { CrewButton } from '../../auth/components/CrewButton';
import { CrewExpiryBanner } from '../../auth/components/CrewExpiryBanner';
import { DraftBanners } from '../../documents/components/DraftBanners';
import { PrinterButton } from '../../printing/components/PrinterButton';
import { CurrentRouteSection } from '../../routes/components/CurrentRouteSection';
import { TemperatureAlarmBanners } from '../../units/components/TemperatureAlarmBanners';
import { useAttachedUnitNumbers } from '../../units/hooks/useAttachedUnitNumbers';
import { HomeTiles } from '../components/HomeTiles';
import { WorkingTimeSection } from '../components/WorkingTimeSection';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const driverName = useActiveDriver()?.name ?? '';
  const profile = useProfile();
  const unitNumbers = useAttachedUnitNumbers();

  const routeSection =
    profile?.vehicle === null ? (
      <RowGroup>
        <Row
          leading={<Disc icon="truck-alert-outline" tone="warning" />}
          title={t('home.noVehicle.title')}
          detail={t('home.noVehicle.text')}
        />
      </RowGroup>
    ) : (
      <CurrentRouteSection isExpanded={isWide} />
    );

  return (
    <Screen
      title={driverName}
      subtitle={joinParts([
        profile?.vehicle?.plate ?? profile?.company.name,
        ...unitNumbers,
      ])}
      actions={<PrinterButton />}
      leading={<CrewButton driverName={driverName} />}
      isFullWidth={isWide}
    >
      <TemperatureAlarmBanners />
      <CrewExpiryBanner />
      <DraftBanners />
      {/* Both layouts share one tree, so that a rotation keeps an open sheet. */}
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={[styles.stack, isWide && styles.narrowColumn]}>
          <WorkingTimeSection />
          {isWide && <HomeTiles />}
        </View>
        <View style={[styles.stack, isWide && styles.wideColumn]}>
          {routeSection}
          {!isWide && <HomeTiles />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  stack: { gap: SPACING.md },
  narrowColumn: { flex: 5 },
  wideColumn: { flex: 6 },
});
