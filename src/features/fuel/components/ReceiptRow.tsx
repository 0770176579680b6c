import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Card, RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useFileUri, type FileSource } from '../../files/hooks/useFileUri';

export function ReceiptRow({
  receipt,
}: {
  receipt: FileSource | null;
}): ReactElement {
  const { t } = useTranslation();
  const { uri, download } = useFileUri(receipt);
  const isConnected = useIsConnected();

  function getPlaceholderText(): string {
    if (!receipt) {
      return t('fuel.record.noReceipt');
    }
    if (!isConnected) {
      return t('fuel.record.receiptOffline');
    }
    return download?.status === 'failed'
      ? t('fuel.record.receiptFailed')
      : t('common.loading');
  }

  if (!uri) {
    return (
      <RowGroup>
        <Row
          leading={<Disc icon="receipt-text-outline" tone="textSecondary" />}
          title={t('fuel.form.receipt')}
          detail={getPlaceholderText()}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <Image
        accessible
        aria-label={t('fuel.form.receipt')}
        source={{ uri }}
        resizeMode="contain"
        style={styles.image}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ image: { height: 400 } });
