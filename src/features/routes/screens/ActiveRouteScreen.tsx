import { findNextStop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { RecordUnavailable } from '../components/RecordUnavailable';
import { RouteInProgress } from '../components/RouteInProgress';
import { StopList } from '../components/StopList';
import { describeProgress } from '../describeProgress';

const OUTCOME_SYMBOLS = {
  done: { icon: 'flag-checkered', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'danger' },
  assigned: { icon: 'pause', tone: 'warning' },
} as const;

export function ActiveRouteScreen({
  navigation,
  route: { params },
}: ScreenProps<'ActiveRoute'>): ReactElement {
  const { t } = useTranslation();
  const routes = useCollection(useStores().routes.collection);
  const route = routes.data.find(({ id }) => id === params.routeId);
  if (!route) {
    return <RecordUnavailable subject="routes" status={routes} />;
  }

  const nextStop = findNextStop(route);
  if (route.status === 'active' && nextStop) {
    return (
      <RouteInProgress route={route} nextStop={nextStop} status={routes} />
    );
  }

  const outcome = route.status === 'active' ? 'done' : route.status;
  return (
    <Screen
      title={route.name}
      subtitle={describeProgress(route, t)}
      footer={
        <Button
          icon="home"
          label={t('common.backToHome')}
          onPress={() => navigation.popToTop()}
        />
      }
    >
      <EmptyState
        {...OUTCOME_SYMBOLS[outcome]}
        title={t(`routes.ended.${outcome}.title`)}
        text={t(`routes.ended.${outcome}.text`)}
      />
      <StopList route={route} stops={route.stops} />
    </Screen>
  );
}
