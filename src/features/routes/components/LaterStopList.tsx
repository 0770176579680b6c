import type { Route, Stop } from '@kilopost/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { CardSegment } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useSave } from '../../../shared/hooks/useSave';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';
import { DraggableStopRow } from './DraggableStopRow';
import { MoveStopSheet } from './MoveStopSheet';
import { StopList } from './StopList';

interface LaterStopListProps {
  route: Route;
  nextStop: Stop;
  /** Scrolls with the list, which cannot be nested in a scroll view. */
  header: ReactNode;
}

/** The pending stops after the next one, which the driver can reorder, and then the visited ones. */
export function LaterStopList({
  route,
  nextStop,
  header,
}: LaterStopListProps): ReactElement {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { isSaving, runSave } = useSave();
  const [savingOrder, setSavingOrder] = useState<Stop[]>([]);
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);

  const pendingStops = route.stops.filter(stop => stop.status === 'pending');
  // The list expects the new order in the same render as the drop, before the write is stored.
  const laterStops = (isSaving ? savingOrder : pendingStops).filter(
    stop => stop.id !== nextStop.id,
  );
  const visitedStops = route.stops.filter(
    stop => stop.status !== 'pending' && stop !== nextStop,
  );
  const selectedStop = pendingStops.find(stop => stop.id === selectedStopId);

  function saveOrder(stops: Stop[]): void {
    setSavingOrder(stops);
    runSave(() => routes.reorderStops(route, stops));
  }

  return (
    <>
      <ReorderableList
        data={laterStops}
        keyExtractor={stop => stop.id}
        keyboardShouldPersistTaps="handled"
        onReorder={({ from, to }) =>
          saveOrder(reorderItems(laterStops, from, to))
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === laterStops.length - 1}
          >
            <DraggableStopRow
              route={route}
              stop={item}
              onPress={() => setSelectedStopId(item.id)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View
            style={[styles.section, laterStops.length > 0 && styles.header]}
          >
            {header}
            {laterStops.length > 0 && (
              <SectionLabel text={t('routes.reorder.label')} />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.section, styles.footer]}>
            {visitedStops.length > 0 && (
              <SectionLabel text={t('routes.visited')} />
            )}
            {visitedStops.length > 0 && (
              <StopList route={route} stops={visitedStops} />
            )}
          </View>
        }
      />
      {selectedStop && (
        <MoveStopSheet
          stop={selectedStop}
          pendingStops={pendingStops}
          onReorder={saveOrder}
          onClose={() => setSelectedStopId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { paddingBottom: SPACING.md },
  footer: { paddingVertical: SPACING.md },
});
