import { toVisibleScanValue, type StopScan } from '@kilopost/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Card, CardSegment } from '../../../shared/components/Card';
import { ListGap } from '../../../shared/components/ListGap';
import { Row } from '../../../shared/components/Row';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { DeliveryChip } from '../../outbox/components/DeliveryChip';
import { describeSymbology } from '../describeSymbology';

interface ScanListProps {
  scans: (StopScan & { stopName?: string | null })[];
  emptyText: string;
  /** Names each scan's stop instead of its symbology. */
  hasStopNames?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
}

export function ScanList({
  scans,
  emptyText,
  hasStopNames,
  header,
  footer = <ListGap />,
}: ScanListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <FlashList
      data={scans}
      keyExtractor={scan => scan.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === scans.length - 1}>
          <Row
            title={toVisibleScanValue(item.value)}
            detail={joinParts([
              formatter.formatShortTime(item.scannedAt, now),
              (hasStopNames && item.stopName) ||
                describeSymbology(item.symbology, t),
            ])}
            chip={<DeliveryChip recordId={item.id} />}
            maxLineCount={2}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <Card>
          <AppText color="textSecondary">{emptyText}</AppText>
        </Card>
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // A new scan at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
