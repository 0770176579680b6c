import {
  findLatestReading,
  findUnitsAtStop,
  getHandoverTime,
  listHandoverStops,
  type RouteStop,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceRow } from '../../../shared/components/ChoiceRow';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import {
  useCollection,
  useCollectionView,
  useRefresh,
} from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import type { PrintDocument } from '../../../store/printing/PrintJobs';
import { buildHandoverBlocks } from '../documents/buildHandoverBlocks';
import { usePaperContext } from '../hooks/usePaperContext';
import { PrintLayout } from './PrintLayout';

/** The sheet is not virtualised. Any other stop is printed from its own screen. */
const MAX_CHOICE_COUNT = 30;

interface HandoverPrintProps {
  tabs: ReactNode;
  stopId: string | undefined;
  onSelectStop: (stopId: string) => void;
}

export function HandoverPrint({
  tabs,
  stopId,
  onSelectStop,
}: HandoverPrintProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const routes = useCollection(useStores().routes.collection);
  const candidates = listHandoverStops(routes.data, stopId);
  // No other stop replaces a requested one, or its handover could be printed by mistake.
  const selected = stopId
    ? candidates.find(({ stop }) => stop.id === stopId)
    : candidates[0];
  if (!selected) {
    const textKey = stopId ? 'stops.unavailable' : 'printing.noStops';
    const placeholder = routes.isLoaded ? (
      <EmptyState
        icon="receipt-text-outline"
        title={t(`${textKey}.title`)}
        text={t(`${textKey}.text`)}
        action={{
          label: t('routes.title'),
          onPress: () => navigation.navigate('Routes'),
        }}
      />
    ) : (
      <LoadPlaceholder status={routes} cardCount={2} />
    );
    return <PrintLayout tabs={tabs} placeholder={placeholder} />;
  }
  const choices = candidates
    .filter(
      (candidate, index) => index < MAX_CHOICE_COUNT || candidate === selected,
    )
    .map(({ route, stop }) => ({
      value: stop.id,
      title: stop.name,
      detail: joinParts([
        route.name,
        stop.status !== 'pending' && t(`stops.statuses.${stop.status}`),
      ]),
    }));
  return (
    <StopHandoverPrint tabs={tabs} {...selected}>
      <ChoiceRow
        icon="map-marker"
        title={t('printing.stop')}
        choices={choices}
        value={selected.stop.id}
        onSelect={onSelectStop}
      />
    </StopHandoverPrint>
  );
}

function StopHandoverPrint({
  tabs,
  route,
  stop,
  children,
}: RouteStop & { tabs: ReactNode; children: ReactNode }): ReactElement {
  const { temperatures, units } = useStores();
  const context = usePaperContext(stop.timeZone);
  const attachments = useCollectionView(units.attachments).data;
  const readingViews = useStore(temperatures.store);
  useRefresh(temperatures);

  const document = useMemo((): PrintDocument => {
    const unitsWithReadings = findUnitsAtStop(
      attachments,
      stop,
      context.now,
    ).map(unit => ({
      unit,
      reading: findLatestReading(
        readingViews[unit.id]?.data ?? [],
        getHandoverTime(stop, context.now),
      ),
    }));
    return {
      key: `handover:${stop.id}`,
      template: 'handover',
      subject: stop.name,
      blocks: buildHandoverBlocks(context, {
        route,
        stop,
        units: unitsWithReadings,
      }),
    };
  }, [attachments, context, readingViews, route, stop]);

  return (
    <PrintLayout tabs={tabs} document={document}>
      {children}
    </PrintLayout>
  );
}
