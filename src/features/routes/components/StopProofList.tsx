import { toVisibleScanValue, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { Thumbnail } from '../../files/components/Thumbnail';
import { DeliveryChip } from '../../outbox/components/DeliveryChip';
import { SignatureCard } from '../../signatures/components/SignatureCard';
import { useProofNavigation } from '../hooks/useProofNavigation';

/** The scans, documents and signatures collected at a stop. */
export function StopProofList({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const collectProof = useProofNavigation(stop);
  const { documents, scans, signatures } = stop;
  const lastScan = scans.at(-1);
  const hasRows = scans.length + documents.length > 0;
  if (!hasRows && signatures.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel text={t('proof.collected')} />
      {hasRows && (
        <RowGroup>
          {lastScan && (
            <Row
              leading={<Thumbnail source={null} icon="barcode" />}
              title={t('proof.counts.scan', { count: scans.length })}
              detail={toVisibleScanValue(lastScan.value)}
              // Scans are sent in order, so the last one stands for all.
              trailing={<DeliveryChip recordId={lastScan.id} />}
              maxLineCount={1}
              onPress={() => collectProof('scan')}
            />
          )}
          {documents.map(document => (
            <DocumentRow
              key={document.id}
              document={document}
              timeText={formatter.formatShortTime(document.createdAt, now)}
            />
          ))}
        </RowGroup>
      )}
      {signatures.map(signature => (
        <SignatureCard
          key={signature.id}
          signature={signature}
          timeText={formatter.formatShortTime(signature.signedAt, now)}
        />
      ))}
    </>
  );
}
