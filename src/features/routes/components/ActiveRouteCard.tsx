import { getStopNumber, type Route, type Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useArrivalEstimate } from '../hooks/useArrivalEstimate';
import { ArrivalLine } from './ArrivalLine';
import { NextStopActions } from './NextStopActions';
import { StopCardHeader } from './StopCardHeader';
import { TimeOnSiteLine } from './TimeOnSiteLine';
import { WindowChip } from './WindowChip';

/** Home's card for the active route: its next stop and the two most likely actions. */
export function ActiveRouteCard({
  route,
  stop,
}: {
  route: Route;
  stop: Stop;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const estimate = useArrivalEstimate(stop);
  return (
    <Card style={styles.card}>
      <Touchable
        label={joinParts([t('routes.openActive'), route.name, stop.name], ', ')}
        onPress={() =>
          navigation.navigate('ActiveRoute', { routeId: route.id })
        }
        style={styles.summary}
      >
        <StopCardHeader
          label={joinParts([
            route.name,
            `${getStopNumber(route, stop.id)}/${route.stops.length}`,
          ])}
          chip={<WindowChip stop={stop} showsWindow />}
        />
        <View style={styles.stop}>
          <View style={styles.texts}>
            <AppText variant="title" numberOfLines={2}>
              {stop.name}
            </AppText>
            {stop.address ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
              >
                {stop.address}
              </AppText>
            ) : null}
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      </Touchable>
      {estimate && <ArrivalLine stop={stop} estimate={estimate} isCompact />}
      <TimeOnSiteLine stop={stop} isCompact />
      <NextStopActions key={stop.id} stop={stop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  summary: { gap: SPACING.sm },
  stop: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
