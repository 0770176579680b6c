import {
  getStopNumber,
  isStopOpen,
  type Route,
  type Stop,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { RouteFileList } from '../../files/components/RouteFileList';
import { ArrivedButton } from '../components/ArrivedButton';
import { DoneButton } from '../components/DoneButton';
import { RecordUnavailable } from '../components/RecordUnavailable';
import { SkipButton } from '../components/SkipButton';
import { StopFacts } from '../components/StopFacts';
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
    return (
      <EqualColumns>
        <SkipButton
          stop={stop}
          label={t('stops.skip.action')}
          onSaved={onClosed}
        />
        {stop.status === 'arrived' ? (
          <DoneButton stop={stop} onSaved={onClosed} />
        ) : (
          <ArrivedButton stop={stop} variant="filled" />
        )}
      </EqualColumns>
    );
  }

  return (
    <Screen
      title={stop.name}
      subtitle={joinParts([
        t('stops.number', { number: getStopNumber(route, stop.id) }),
        statusText ?? route.name,
      ])}
      footer={renderFooter()}
    >
      {(route.status === 'active' || !isStopOpen(stop)) && (
        <TimeOnSiteLine stop={stop} />
      )}
      {route.status === 'cancelled' && (
        <Banner
          tone="danger"
          icon="cancel"
          text={t('routes.ended.cancelled.text')}
        />
      )}
      {stop.status === 'skipped' && stop.skipReason ? (
        <Banner
          tone="warning"
          icon="debug-step-over"
          text={t('stops.skippedBecause', { reason: stop.skipReason })}
        />
      ) : null}
      {stop.instructions ? (
        <Banner
          tone="accent"
          icon="information-outline"
          text={stop.instructions}
        />
      ) : null}
      <StopTaskList stop={stop} isEditable={route.status !== 'assigned'} />
      {route.status !== 'assigned' && <StopTiles stop={stop} />}
      <StopProofList stop={stop} />
      <StopFacts stop={stop} />
      <RouteFileList files={route.files} />
    </Screen>
  );
}
