import {
  getStopNumber,
  isStopOpen,
  type Route,
  type Stop,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import { SplitLayout } from '../../../shared/components/SplitLayout';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { RouteFileList } from '../../files/components/RouteFileList';
import { CancelledRouteBanner } from '../components/CancelledRouteBanner';
import { RecordUnavailable } from '../components/RecordUnavailable';
import { StopActions } from '../components/StopActions';
import { StopFacts } from '../components/StopFacts';
import { StopNotices } from '../components/StopNotices';
import { StopProofList } from '../components/StopProofList';
import { StopTaskList } from '../components/StopTaskList';
import { StopTiles } from '../components/StopTiles';
import { TimeOnSiteLine } from '../components/TimeOnSiteLine';
import { useStopTexts } from '../hooks/useStopTexts';

export function StopDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'StopDetail'>): ReactElement {
  const routes = useCollection(useStores().routes.collection);
  const stop = routes.data
    .flatMap(({ stops }) => stops)
    .find(({ id }) => id === params.stopId);
  const route = routes.data.find(({ id }) => id === stop?.routeId);
  if (!route || !stop) {
    return <RecordUnavailable subject="stops" status={routes} />;
  }
  return (
    <StopDetail
      route={route}
      stop={stop}
      onClosed={() => navigation.goBack()}
    />
  );
}

interface StopDetailProps {
  route: Route;
  stop: Stop;
  onClosed: () => void;
}

function StopDetail({ route, stop, onClosed }: StopDetailProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const { statusText } = useStopTexts(stop);

  function renderFooter(): ReactElement | null {
    if (route.status === 'assigned') {
      return (
        <AppText color="textSecondary" isCentered>
          {t('stops.notStarted')}
        </AppText>
      );
    }
    if (route.status !== 'active' || !isStopOpen(stop)) {
      return null;
    }
    return <StopActions stop={stop} onClosed={onClosed} />;
  }

  return (
    <Screen
      title={stop.name}
      subtitle={joinParts([
        t('stops.number', { number: getStopNumber(route, stop.id) }),
        statusText ?? route.name,
      ])}
      isFullWidth={isWide}
      footer={renderFooter()}
    >
      {route.status === 'cancelled' && <CancelledRouteBanner />}
      <SplitLayout
        primary={
          <>
            {(route.status === 'active' || !isStopOpen(stop)) && (
              <TimeOnSiteLine stop={stop} />
            )}
            <StopNotices stop={stop} />
            <StopTaskList
              stop={stop}
              isEditable={route.status !== 'assigned'}
            />
          </>
        }
        secondary={
          <>
            {route.status !== 'assigned' && <StopTiles stop={stop} />}
            <StopProofList stop={stop} />
            <StopFacts stop={stop} />
            <RouteFileList files={route.files} />
          </>
        }
      />
    </Screen>
  );
}
