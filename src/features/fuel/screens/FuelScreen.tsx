import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { StaleDataBanner } from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { Tabs } from '../../../shared/components/Tabs';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { SPACING } from '../../../shared/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { fuelRecordWrite } from '../../../store/fuel/fuelWrites';
import { useCollection } from '../../../store/hooks/useCollection';
import { useProfile } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { DirectivePane } from '../components/DirectivePane';
import { FuelUnavailable } from '../components/FuelUnavailable';
import { LogPane } from '../components/LogPane';
import { useDirectives } from '../hooks/useDirectives';
import { useFuelFormatter } from '../hooks/useFuelFormatter';

const TABS = ['directive', 'log'] as const;

/** The directive and the log: as tabs on a phone, side by side in a wide window. */
export function FuelScreen({
  navigation,
  route,
}: ScreenProps<'Fuel'>): ReactElement {
  const { t } = useTranslation();
  const { fuel, sync } = useStores();
  const formatter = useFuelFormatter();
  const isWide = useIsWideWindow();
  const vehicle = useProfile()?.vehicle;
  const directives = useDirectives();
  const records = useCollection(fuel.records);
  const tab = route.params?.tab ?? 'directive';

  // After saving, the driver returns to the log, where the refuel now stands.
  useEffect(
    () =>
      sync.outbox.onEvent(({ type, item }) => {
        if (type === 'added' && item.kind === fuelRecordWrite.kind) {
          navigation.setParams({ tab: 'log' });
        }
      }),
    [navigation, sync],
  );

  if (!vehicle) {
    return <FuelUnavailable />;
  }

  const validity =
    directives.current &&
    t('fuel.directive.validity', {
      period: formatter.formatValidity(directives.current),
    });
  const tabSubtitle =
    tab === 'directive' && validity ? validity : vehicle.plate;
  const status = tab === 'directive' ? directives.status : records;
  const panes = {
    directive: <DirectivePane {...directives} />,
    log: <LogPane status={records} />,
  };

  return (
    <Screen
      title={t('fuel.title')}
      subtitle={isWide ? joinParts([vehicle.plate, validity]) : tabSubtitle}
      isScrollable={false}
      isFullWidth={isWide}
      footer={
        <Button
          icon="plus"
          label={t('fuel.add')}
          onPress={() => navigation.navigate('RefuelForm')}
        />
      }
    >
      {status.isLoaded && <StaleDataBanner status={status} />}
      {isWide ? (
        <View style={styles.columns}>
          <View style={styles.column}>{panes.directive}</View>
          <View style={styles.column}>{panes.log}</View>
        </View>
      ) : (
        <>
          <Tabs
            options={TABS.map(value => ({
              value,
              label: t(`fuel.${value}.tab`),
            }))}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
          {panes[tab]}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
});
