import { getPlannedStart, isRouteOpen, type Route } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { TouchableCard } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { describeProgress } from '../describeProgress';

const STATUS_TONES = {
  assigned: 'accent',
  active: 'accent',
  done: 'success',
  cancelled: 'danger',
} as const;

interface RouteCardProps {
  route: Route;
  isNew: boolean;
  onPress: () => void;
}

export function RouteCard({
  route,
  isNew,
  onPress,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const formatter = useFormatter();
  const [firstStop, ...laterStops] = route.stops;
  const lastStop = laterStops.at(-1);
  const time = isRouteOpen(route) ? getPlannedStart(route) : route.updatedAt;
  const timeText = time && formatter.formatDayAndTime(time, now);
  const isAssigned = route.status === 'assigned';
  const chipText = isAssigned
    ? isNew && t('routes.new')
    : t(`routes.statuses.${route.status}`);
  const summary = joinParts([
    isAssigned
      ? t('routes.stopCount', { count: route.stops.length })
      : describeProgress(route, t),
    route.files.length > 0 && t('files.count', { count: route.files.length }),
  ]);
  return (
    <TouchableCard
      label={joinParts([route.name, chipText, timeText, summary], ', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="title" numberOfLines={2}>
            {route.name}
          </AppText>
          {timeText ? (
            <AppText variant="caption" color="textSecondary">
              {timeText}
            </AppText>
          ) : null}
        </View>
        {chipText ? (
          <Chip text={chipText} tone={STATUS_TONES[route.status]} />
        ) : null}
      </View>
      {firstStop && (
        <View style={styles.row}>
          <Icon name="circle-outline" color="textSecondary" size={20} />
          <AppText numberOfLines={1} style={styles.fill}>
            {firstStop.name}
          </AppText>
        </View>
      )}
      {lastStop && (
        <View style={styles.row}>
          <Icon name="map-marker" color="accent" size={20} />
          <AppText numberOfLines={1} style={styles.fill}>
            {lastStop.name}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {summary}
        </AppText>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
